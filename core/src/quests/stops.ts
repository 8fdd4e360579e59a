import type { Point } from '../api/common';
import type { Quest } from '../api/quests';
import { routeLengthM, toPoint } from '../geo/route';
import { milestonesOf, type Course } from './milestones';
import type { Step } from './steps';

/** A place on the way: a checkpoint, or the finish, which has no name where there is no course. */
export type Stop = { name: string | null; amount: number };

export const stopsOf = (course: Course): Stop[] => [
  ...milestonesOf(course),
  { name: course.checkpoints.at(-1)?.name ?? null, amount: course.target },
];

/** The next checkpoint, or the finish where there are none, and what is left to it. */
export function nextStop(
  course: Course,
  progress: number,
): (Stop & { left: number }) | null {
  const stops = stopsOf(course).slice(course.checkpoints.length ? 0 : -1);
  const stop = stops.find(({ amount }) => amount > progress);
  return stop ? { ...stop, left: stop.amount - progress } : null;
}

/** The step that carried the athlete to or past an amount. */
export const stepReaching = <A>(
  steps: readonly Step<A>[],
  amount: number,
): Step<A> | undefined => steps.find(step => step.after >= amount);

export const routePoints = (
  quest: Pick<Quest, 'routeGeoJson'> | undefined,
): Point[] => quest?.routeGeoJson?.coordinates.map(toPoint) ?? [];

/**
 * How far along the drawn line the marker sits. A catalogue line runs straight between checkpoints
 * and is shorter than the course, so each leg is scaled to its km marks.
 */
export function drawnMetres(course: Course, progress: number): number {
  const { checkpoints } = course;
  if (checkpoints.length === 0) return progress;
  const marks = [0, ...stopsOf(course).map(stop => stop.amount)];
  const leg = marks.findIndex(mark => mark > progress);
  if (leg < 0) return routeLengthM(checkpoints);
  const [from = 0, to = 0] = marks.slice(leg - 1);
  return (
    routeLengthM(checkpoints.slice(0, leg)) +
    (routeLengthM(checkpoints.slice(leg - 1, leg + 1)) * (progress - from)) /
      (to - from)
  );
}
