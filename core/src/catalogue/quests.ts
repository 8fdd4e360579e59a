import { z } from 'zod';
import { questSchema, type Quest } from '../api/quests';
import goals from './quests.json' with { type: 'json' };
import courses from './races.json' with { type: 'json' };

const races = courses.races.map(race => ({
  ...race,
  kind: 'distance',
  exercise: null,
  timeLimitDays: null,
  inspiredBy: race.title,
  routeGeoJson: {
    type: 'LineString',
    coordinates: race.checkpoints.map(({ lon, lat }) => [lon, lat]),
  },
}));

const routeless = goals.map(goal => ({
  ...goal,
  inspiredBy: null,
  routeGeoJson: null,
  checkpoints: [],
}));

/** Enrolments and badges refer to these ids, so an id must never change or go. */
export const catalogueQuests: Quest[] = z
  .array(questSchema)
  .parse([...races, ...routeless].map(quest => ({ ...quest, ownerId: null })));

const byId = new Map(catalogueQuests.map(quest => [quest.id, quest]));

export const findCatalogueQuest = (id: string): Quest | undefined =>
  byId.get(id);

const sceneries = new Map(
  [...courses.races, ...goals].map(({ id, scenery }) => [id, scenery]),
);

/** The name of the landscape on a catalogue quest's badge. */
export const sceneryOf = (id: string): string | undefined => sceneries.get(id);
