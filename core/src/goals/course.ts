import { GOAL_LIMITS, type OwnCourse } from '../api/goals';
import { haversineM } from '../geo/distance';
import { checkpointsOf, clipped, isPlace } from './checkpoints';
import { badCourse, GPX_LIMITS, readGpx, type GpxLine } from './gpx';
import { climbOf, measured, thinned, type Marked } from './line';

/** A course that a file offers. */
export interface FoundCourse {
  name: string;
  lengthM: number;
  course: OwnCourse;
}

const MOST_OFFERED = 6;
const SAME_PLACE_M = 1000;

/** To about a metre. */
const degrees = (value: number): number => Math.round(value * 1e5) / 1e5;

const meet = (a?: GpxLine['points'][number], b?: typeof a): boolean =>
  haversineM(a!, b!) < SAME_PLACE_M;

/**
 * Several lines are a race's stages, or the distances that it offers. Stages follow on from each other, and
 * their whole comes first. Lines that all leave from one place are likelier to be a choice, so the longest does.
 */
function readings(
  lines: GpxLine[],
  fileName: string,
): { name: string; line: Marked[] }[] {
  const each = lines
    .map(({ name, points }) => ({
      name: name || fileName,
      line: measured(points),
    }))
    .sort((a, b) => b.line.at(-1)!.markM - a.line.at(-1)!.markM);
  const later = lines.slice(1);
  const followOn = later.every(({ points }, index) =>
    meet(lines[index]!.points.at(-1), points[0]),
  );
  if (!later.length || !followOn) return each;
  const whole = {
    name: fileName,
    line: measured(lines.flatMap(({ points }) => points)),
  };
  return later.every(({ points }) => meet(lines[0]!.points[0], points[0]))
    ? [each[0]!, whole, ...each.slice(1)]
    : [whole, ...each];
}

/** The courses in a GPX file, the likeliest first. There is at least one, or a refusal that says why not. */
export function coursesIn(text: string, fileName: string): FoundCourse[] {
  const gpx = readGpx(text);
  if (!gpx.lines.length)
    throw badCourse('This GPX file holds no track or route.');
  const places = gpx.waypoints.filter(isPlace);
  if (places.length > GPX_LIMITS.waypoints)
    throw badCourse(
      `This GPX file has ${places.length} waypoints, and at most ${GPX_LIMITS.waypoints} can be read.`,
    );
  const fitting = readings(gpx.lines, gpx.name || fileName).filter(
    ({ line }) => {
      const { markM } = line.at(-1)!;
      return markM >= GOAL_LIMITS.minM && markM <= GOAL_LIMITS.maxM;
    },
  );
  if (!fitting.length)
    throw badCourse(
      'This course is too short for a quest, or longer than twice around the world.',
    );

  return fitting.slice(0, MOST_OFFERED).map(({ name, line }) => {
    const kept = thinned(line, GOAL_LIMITS.points);
    const climbM = climbOf(line);
    return {
      name: clipped(name, GOAL_LIMITS.titleChars),
      lengthM: Math.round(line.at(-1)!.markM),
      course: {
        coordinates: kept.map(({ lon, lat }) => [degrees(lon), degrees(lat)]),
        marksM: kept.map(({ markM }) => Math.round(markM)),
        heightsM:
          climbM === null
            ? null
            : kept.map(({ heightM }) => Math.round(heightM!)),
        climbM,
        checkpoints: checkpointsOf(line, places).map(checkpoint => ({
          ...checkpoint,
          lat: degrees(checkpoint.lat),
          lon: degrees(checkpoint.lon),
        })),
      },
    };
  });
}
