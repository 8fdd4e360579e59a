// A quest of several years has thousands of steps. Its stored sums say where each part of them begins,
// so a screen reads only the parts that it shows.
import type { Enrollment } from '../api/quests';
import type { Span } from '../duplicates/spans';
import { RULES_VERSION } from '../rulesVersion';
import type { Effort } from './contribution';
import { stepsOf } from './ledger';
import { relevantSpan } from './progress';
import { fromGrains, stepsToward, toGrains, type Step } from './steps';
import { periodOf, spansOfPeriods } from './tally';

const LATEST_PERIODS = 3;
export const LATEST_STEPS = 6;
const MOST_READINGS = 120;

/** A period of the tally, with the progress on either side of it in grains. */
type Chapter = { period: number; before: number; after: number };

/** Null where the stored sums can't be used. */
function chaptersOf({ tally }: Enrollment): Chapter[] | null {
  if (tally?.rulesVersion !== RULES_VERSION) return null;
  let total = 0;
  return Object.entries(tally.periods)
    .map(([period, grains]) => ({ period: Number(period), grains }))
    .sort((a, b) => a.period - b.period)
    .map(({ period, grains }) => ({
      period,
      before: total,
      after: (total += grains),
    }));
}

/** The activities to read: those that start within `spans`, which are in order, and those named. */
export type Reading = { spans: Span[]; ids: string[] };

/** What holds the latest steps, and each that reached one of `marks`. Between its spans, every activity counts in full. */
export function readingFor(enrollment: Enrollment, marks: number[]): Reading {
  const grains = marks.map(toGrains);
  const holdsMark = (before: number, after: number): boolean =>
    grains.some(mark => before < mark && mark <= after);
  const { finish } = enrollment;
  if (finish) {
    let total = 0;
    const steps = finish.steps.filter(
      ({ amount }, index, all) =>
        holdsMark(total, (total += toGrains(amount))) ||
        index >= all.length - LATEST_STEPS,
    );
    return { spans: [], ids: steps.map(step => step.activityId) };
  }
  const chapters = chaptersOf(enrollment)?.filter(
    ({ before, after }, index, all) =>
      !index ||
      holdsMark(before, after) ||
      index >= all.length - LATEST_PERIODS,
  );
  return {
    spans: chapters
      ? spansOfPeriods(chapters.map(({ period }) => period))
      : [relevantSpan(enrollment)],
    ids: [],
  };
}

/** Where the activities start that give one activity its place. A finish's record needs none. */
export function spanAround(
  enrollment: Enrollment,
  effort: Effort,
): Span | null {
  if (enrollment.finish) return null;
  return chaptersOf(enrollment)
    ? spansOfPeriods([periodOf(effort)])[0]!
    : relevantSpan(enrollment);
}

/** The steps of the activities that were read, each at its place in the whole quest. */
export function stepsAmong<A extends Effort>(
  enrollment: Enrollment,
  activities: readonly A[],
): Step<A>[] {
  const chapters = enrollment.finish ? null : chaptersOf(enrollment);
  if (!chapters) return stepsOf(enrollment, activities);
  const byPeriod = new Map<number, A[]>();
  for (const activity of activities) {
    const period = periodOf(activity);
    if (!byPeriod.get(period)?.push(activity)) byPeriod.set(period, [activity]);
  }
  return chapters.flatMap(({ period, after: end }) => {
    const steps = stepsToward(enrollment, byPeriod.get(period) ?? []);
    // Counted back from the period's end, since a new phone gets its newest activities first.
    let total = steps.reduce((left, step) => left - toGrains(step.amount), end);
    return steps.map(step => ({
      ...step,
      before: fromGrains(total),
      after: fromGrains((total += toGrains(step.amount))),
    }));
  });
}

/** A time and the progress at it. */
export type Level = [at: number, amount: number];

const rises = ({
  at,
  before,
  after,
}: Omit<Step, 'activity' | 'amount'>): Level[] => [
  [at, before],
  [at, after],
];

/** Progress over time, to be joined by straight lines: step by step for the latest periods, evenly before them. */
export function curveOf(
  enrollment: Enrollment,
  steps: readonly Step[],
): Level[] {
  const start = Date.parse(enrollment.startedAt);
  const { finish } = enrollment;
  if (finish) {
    const stride = Math.ceil(finish.steps.length / MOST_READINGS);
    let total = 0;
    return finish.steps.flatMap(({ at, amount }, index, all): Level[] => {
      const before = total;
      total += amount;
      if (stride === 1)
        return rises({ at: Date.parse(at), before, after: total });
      return (all.length - 1 - index) % stride ? [] : [[Date.parse(at), total]];
    });
  }
  const early = chaptersOf(enrollment)?.slice(0, -LATEST_PERIODS) ?? [];
  const reached = fromGrains(early.at(-1)?.after ?? 0);
  return [
    ...early.flatMap(({ period, before, after }): Level[] => {
      const { from, to } = spansOfPeriods([period])[0]!;
      return [
        [Math.max(start, from), fromGrains(before)],
        [Math.max(start, to), fromGrains(after)],
      ];
    }),
    ...steps.filter(({ after }) => after > reached).flatMap(rises),
  ];
}
