import type { Activity } from '@eqt/core/api/activities';
import type { DistanceSport } from '@eqt/core/api/common';
import type { Sql } from '../db/database';
import { setNote } from './notes';

/** How new rules moved the athlete's totals. */
export interface Recounted {
  moves: { sport: DistanceSport; metres: number }[];
  /** The activities that now count, or no longer do. */
  ids: string[];
}

/** Less than this is a choice between two copies of one outing, which no total shows. */
const SHOWN_M = 100;
const MOST_LISTED = 200;

export async function noteRecount(
  sql: Sql,
  accountId: string,
  resettled: Activity[],
): Promise<void> {
  const moves = (['run', 'ride'] as const)
    .map(sport => ({
      sport,
      metres: resettled
        .filter(row => row.sport === sport)
        .reduce(
          (sum, row) => sum + (row.duplicateOf ? -1 : 1) * row.distanceM,
          0,
        ),
    }))
    .filter(({ metres }) => Math.abs(metres) >= SHOWN_M);
  if (moves.length === 0) return;
  const ids = [...resettled]
    .sort((a, b) => b.startedAt.localeCompare(a.startedAt))
    .slice(0, MOST_LISTED)
    .map(({ id }) => id);
  await setNote(sql, accountId, 'recounted', {
    moves,
    ids,
  } satisfies Recounted);
}

export const dismissRecount = (sql: Sql, accountId: string): Promise<void> =>
  setNote(sql, accountId, 'recounted', null);
