import equal from 'fast-deep-equal';
import type { Enrollment } from '../api/quests';
import type { Effort } from '../quests/contribution';
import {
  badgeFor,
  isOpen,
  relevantSpan,
  withCredits,
  withTally,
} from '../quests/progress';
import { creditsOf, fromGrains, grainsOf, type Credit } from '../quests/steps';
import { periodOf, spansOfPeriods, tallyOf } from '../quests/tally';
import { RULES_VERSION } from '../rulesVersion';
import { DAY_MS, toInstant } from '../time';
import type { Context } from './context';

/** `before` is missing for a new enrolment. */
export type Move = { before?: Enrollment; after: Enrollment };

/** Stores the enrolments that moved. A finish brings its badge, and one that is taken back gives it up. */
export async function storeMoves(
  { store, effects, now }: Context,
  all: Move[],
): Promise<void> {
  const moves = all.filter(({ before, after }) => !equal(before, after));
  await store.putEnrollments(moves.map(({ after }) => after));
  for (const { before, after } of moves) {
    effects.progress.push({
      before: before ?? { ...after, progress: 0 },
      after,
    });
    const retitled = after.completedAt && after.title !== before?.title;
    if (after.completedAt === (before?.completedAt ?? null) && !retitled)
      continue;
    const badge = after.completedAt
      ? badgeFor(after)
      : { ...badgeFor(before!), deletedAt: toInstant(now) };
    await store.putBadges([badge]);
    if (!before?.completedAt) effects.badges.push(badge);
  }
}

/** Short, since a server answers other athletes only between two reads. */
const READ_MS = 60 * DAY_MS;

/** Reads a stretch at a time, and only as far as `enough`. */
async function readCredits(
  { store, now }: Context,
  enrollment: Enrollment,
  enough: number,
): Promise<Credit[]> {
  const span = relevantSpan(enrollment);
  const credits = new Map<string, Credit>();
  let total = 0;
  for (let from = span.from, to = from; to < span.to; from = to) {
    to = from + READ_MS > now ? span.to : Math.min(from + READ_MS, span.to);
    const read = creditsOf(enrollment, await store.outlines({ from, to }));
    for (const credit of read) credits.set(credit.activity.id, credit);
    // One that ends later may yet be overtaken by one that has not been read.
    total += grainsOf(read.filter(({ at }) => at >= from && at < to));
    if (fromGrains(total) >= enough) break;
  }
  return [...credits.values()];
}

/** From the activities that can count, as far as the finish. */
export async function countAfresh(
  context: Context,
  enrollment: Enrollment,
): Promise<Enrollment> {
  if (!isOpen(enrollment)) return enrollment;
  const credits = await readCredits(context, enrollment, enrollment.target);
  return withCredits(enrollment, credits, context.now);
}

function mayCountToward(enrollment: Enrollment): (effort: Effort) => boolean {
  const { from, to } = relevantSpan(enrollment);
  return ({ sport, startedAt }) =>
    sport === enrollment.sport &&
    Date.parse(startedAt) >= from &&
    Date.parse(startedAt) <= to;
}

/** `touched` holds the changed activities, as they were and as they are. Only their periods are counted again. */
export async function moveQuests(
  context: Context,
  touched: Effort[],
  { mayFinish }: { mayFinish: boolean },
): Promise<void> {
  const { store, now } = context;
  const periods = new Set<number>();
  const concerned = (await store.enrollments('unfinished')).filter(
    enrollment => {
      if (!isOpen(enrollment)) return false;
      const own = touched.filter(mayCountToward(enrollment));
      for (const effort of own) periods.add(periodOf(effort));
      return own.length > 0;
    },
  );

  const efforts = new Map<string, Effort>();
  for (const span of spansOfPeriods(periods)) {
    for (const row of await store.outlines(span))
      if (periods.has(periodOf(row))) efforts.set(row.id, row);
  }

  const moves: Move[] = [];
  for (const before of concerned) {
    const usable = before.tally?.rulesVersion === RULES_VERSION;
    const kept = usable ? { ...before.tally?.periods } : {};
    for (const period of periods) delete kept[period];
    const credits = usable
      ? creditsOf(before, [...efforts.values()])
      : await readCredits(context, before, Infinity);
    const after = withTally(before, tallyOf(credits, kept), now);
    const finishes = mayFinish && after.progress >= after.target;
    moves.push({
      before,
      after: finishes ? await countAfresh(context, after) : after,
    });
  }
  await storeMoves(context, moves);
}
