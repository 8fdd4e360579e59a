import polyline from '@mapbox/polyline';
import type { Quest } from '../api/quests';
import { toPosition } from '../geo/route';
import packedCourses from './courses.json' with { type: 'json' };
import writtenPlaces from './places.json' with { type: 'json' };
import { raceFactsOf } from './quests';

export interface CourseCredit {
  source: string;
  /** What the data's licences ask to be shown with it. */
  notices: string[];
}

interface PackedCourse extends CourseCredit {
  hasHeights: boolean;
  /** Encoded polylines: latitude and longitude, then the mark and the height in whole metres. */
  line: string;
  profile: string;
}

/** Both are keyed by the race's name. A place is its setting and its text. */
const COURSES: Record<string, PackedCourse> = packedCourses;
const PLACES: Record<string, Record<string, string[]>> = writtenPlaces;

type Race = Pick<Quest, 'inspiredBy'>;

/** Undefined where the race has no real line. */
export const creditOf = (quest: Race): CourseCredit | undefined =>
  COURSES[quest.inspiredBy ?? ''];

/** What a catalogue checkpoint's card shows, such as "town" or "pass". */
export const settingOf = (quest: Race, name: string): string | undefined =>
  PLACES[quest.inspiredBy ?? '']?.[name]?.[0];

function unpack(
  { line, profile, hasHeights }: PackedCourse,
  climbM: number | null,
): Pick<Quest, 'routeGeoJson' | 'routeProfile'> {
  const pairs = polyline.decode(profile, 0);
  return {
    routeGeoJson: polyline.toGeoJSON(line) as Quest['routeGeoJson'],
    routeProfile: {
      marksM: pairs.map(pair => pair[0]),
      heightsM: hasHeights ? pairs.map(pair => pair[1]) : null,
      climbM,
    },
  };
}

/** A race with no real line runs straight from one checkpoint to the next. */
const sketch = ({
  checkpoints,
}: Quest): Pick<Quest, 'routeGeoJson' | 'routeProfile'> => ({
  routeGeoJson: {
    type: 'LineString',
    coordinates: checkpoints.map(toPosition),
  },
  routeProfile: {
    marksM: checkpoints.map(({ km }) => Math.round(km * 1000)),
    heightsM: null,
    climbM: null,
  },
});

/** A catalogue race with its line, heights and texts. Any other quest is whole already. */
export function withCourse(quest: Quest): Quest {
  const facts = raceFactsOf(quest.id);
  if (!facts) return quest;
  const packed = COURSES[quest.title];
  return {
    ...quest,
    ...(packed ? unpack(packed, facts.climbM) : sketch(quest)),
    checkpoints: quest.checkpoints.map(checkpoint => ({
      ...checkpoint,
      about: PLACES[quest.title]?.[checkpoint.name]?.[1],
    })),
  };
}
