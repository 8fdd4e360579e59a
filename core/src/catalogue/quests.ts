import type { Quest } from '../api/quests';
import goals from './quests.json' with { type: 'json' };
import catalogue from './races.json' with { type: 'json' };

const races = catalogue.races.map(
  ({ id, title, sport, target, description, checkpoints }) => ({
    id,
    title,
    sport,
    target,
    description,
    checkpoints,
    kind: 'distance',
    exercise: null,
    timeLimitDays: null,
    inspiredBy: title,
  }),
);

const routeless = goals.map(({ scenery: _, ...goal }) => ({
  ...goal,
  inspiredBy: null,
  checkpoints: [],
}));

/**
 * Enrolments and badges refer to these ids, so an id must never change or go.
 * A race's course stays packed until `withCourse` or `trailOf` asks for it.
 * A test holds these against `questSchema`, which spares every launch the parse.
 */
export const catalogueQuests = [...races, ...routeless].map(quest => ({
  ...quest,
  ownerId: null,
  routeGeoJson: null,
})) as Quest[];

const byId = new Map(catalogueQuests.map(quest => [quest.id, quest]));

export const findCatalogueQuest = (id: string): Quest | undefined =>
  byId.get(id);

const sceneries = new Map(
  [...catalogue.races, ...goals].map(({ id, scenery }) => [id, scenery]),
);

/** The name of the landscape in a catalogue quest's pictures. */
export const sceneryOf = (id: string): string | undefined => sceneries.get(id);

export interface RaceFacts {
  countries: string[];
  /** What else the race is called: "UTMB", "RAAM". */
  shortNames: string[];
  /** 1 is the best known. */
  fame: number;
  /** Null where the heights are only sketched. */
  climbM: number | null;
}

const facts = new Map(catalogue.races.map(race => [race.id, race]));

export const raceFactsOf = (id: string): RaceFacts | undefined => facts.get(id);
