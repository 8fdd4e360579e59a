import type { Activity } from '@eqt/core/api/activities';
import type { Badge, Enrollment } from '@eqt/core/api/quests';
import {
  badgeFor,
  type Effort,
  evaluateEnrollment,
  isOverdue,
  relevantSpan,
} from '@eqt/core/quests/progress';
import { tidyTotal } from '@eqt/core/quests/steps';
import type { OutlineReader } from '../activities/reader';
import { loadOutlines } from '../activities/store';
import { together } from '../db/together';
import type { Db } from '../db/types';
import type { Turn } from '../db/withAthlete';
import { notify } from '../notifications/notify';
import { awardBadges } from './badges';
import { type StoredEnrollment, writeEnrollments } from './store';
import { periodOf, spansOfPeriods, tallyOf, totalOf } from './tally';

/** Within this of the target, the order of adding could matter, so the full calculation decides. */
const ROUNDING = 0.002;

export type QuestNews = {
  progress: { before: Enrollment; after: Enrollment }[];
  /** Only those that were newly awarded. */
  badges: Badge[];
};

type Move = { before: StoredEnrollment; after: StoredEnrollment };

/** The full calculation, over every activity that can count. */
export async function evaluateAfresh(
  tx: Db,
  { userId, now }: Turn,
  enrollment: Enrollment,
): Promise<StoredEnrollment> {
  const efforts = await loadOutlines(tx, userId, relevantSpan(enrollment));
  const after = evaluateEnrollment(enrollment, efforts, now);
  return { ...after, tally: after.completedAt ? {} : tallyOf(after, efforts) };
}

/** Stores the moves, awards their badges, and tells of both and of any new `activities`. */
export async function storeMoves(
  tx: Db,
  { userId, ...turn }: Turn,
  progress: Move[],
  activities: Activity[] = [],
): Promise<QuestNews> {
  const rows = progress.map(({ after }) => after);
  async function awardAndTell(): Promise<QuestNews> {
    const completed = rows.filter(({ state }) => state === 'completed');
    const badges = await awardBadges(tx, completed.map(badgeFor));
    await notify(tx, {
      ...turn,
      athleteId: userId,
      activities,
      progress,
      badges,
    });
    return { progress, badges };
  }
  const [, news] = await together(
    () => writeEnrollments(tx, rows),
    awardAndTell,
  );
  return news;
}

function mayCountToward(enrollment: Enrollment): (effort: Effort) => boolean {
  const { from, to } = relevantSpan(enrollment);
  return ({ sport, startedAt }) =>
    sport === enrollment.sport &&
    Date.parse(startedAt) >= from &&
    Date.parse(startedAt) <= to;
}

function recount(
  enrollment: StoredEnrollment,
  periods: number[],
  efforts: Effort[],
  now: number,
): StoredEnrollment {
  const fresh = tallyOf(enrollment, efforts);
  const stale = periods.filter(each => enrollment.tally[each] !== fresh[each]);
  if (stale.length === 0) return enrollment;
  const tally = { ...enrollment.tally };
  for (const period of stale) {
    if (fresh[period]) tally[period] = fresh[period];
    else delete tally[period];
  }
  return {
    ...enrollment,
    tally,
    progress: tidyTotal(totalOf(tally)),
    state: isOverdue(enrollment, now) ? 'failed' : enrollment.state,
  };
}

/** How the `open` enrolments move. `touched` holds the changed activities, as they were and as they are. */
export async function findMoves(
  tx: Db,
  turn: Turn,
  {
    open,
    touched,
    reader,
  }: { open: StoredEnrollment[]; touched: Effort[]; reader: OutlineReader },
): Promise<Move[]> {
  const concerned = open.filter(each => touched.some(mayCountToward(each)));
  const periods = [
    ...new Set(
      concerned.flatMap(each =>
        touched.filter(mayCountToward(each)).map(periodOf),
      ),
    ),
  ];

  const efforts = new Map<string, Effort>();
  for (const span of spansOfPeriods(periods)) {
    for (const row of await reader.load(span)) efforts.set(row.id, row);
  }

  const moves: Move[] = [];
  for (const before of concerned) {
    const after = recount(before, periods, [...efforts.values()], turn.now);
    if (after === before) continue;
    const mayBeDone = after.progress >= after.target - ROUNDING;
    moves.push({
      before,
      after: mayBeDone ? await evaluateAfresh(tx, turn, after) : after,
    });
  }
  return moves;
}
