import type { Badge, Enrollment } from '@eqt/core/api/quests';
import {
  badgeFor,
  type Effort,
  evaluateEnrollment,
  isOverdue,
  relevantSpan,
} from '@eqt/core/quests/progress';
import { tidyTotal } from '@eqt/core/quests/steps';
import { loadOutlines } from '../activities/store';
import type { Db } from '../db/types';
import type { Turn } from '../db/with-athlete';
import { awardBadges } from './badges';
import {
  openEnrollments,
  type StoredEnrollment,
  writeEnrollments,
} from './store';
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

export async function storeMoves(tx: Db, moves: Move[]): Promise<QuestNews> {
  const rows = moves.map(({ after }) => after);
  await writeEnrollments(tx, rows);
  const completed = rows.filter(({ state }) => state === 'completed');
  return {
    progress: moves,
    badges: await awardBadges(tx, completed.map(badgeFor)),
  };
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

/** Brings the athlete's quests up to date. `touched` holds changed activities, as they were and as they are. */
export async function updateProgress(
  tx: Db,
  turn: Turn,
  touched: Effort[],
): Promise<QuestNews> {
  const sports = new Set(touched.map(({ sport }) => sport));
  const concerned = (await openEnrollments(tx, turn.userId)).filter(
    ({ sport }) => sports.has(sport),
  );
  const periods = concerned.length ? [...new Set(touched.map(periodOf))] : [];

  const efforts = new Map<string, Effort>();
  for (const span of spansOfPeriods(periods)) {
    for (const row of await loadOutlines(tx, turn.userId, span)) {
      efforts.set(row.id, row);
    }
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
  return storeMoves(tx, moves);
}
