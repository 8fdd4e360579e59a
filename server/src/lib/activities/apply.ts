import type { StoredActivity } from '@eqt/core/activities/revise';
import { resettle } from '@eqt/core/duplicates/settle';
import { groupByOverlap, type Span } from '@eqt/core/duplicates/spans';
import { DAY_MS } from '@eqt/core/time';
import type { Db } from '../db/types';
import type { Turn } from '../db/with-athlete';
import { notify } from '../notifications/notify';
import { type QuestNews, updateProgress } from '../quests/progress';
import {
  loadOutlines,
  type Outline,
  writeActivities,
  writeDuplicateOf,
} from './store';

/** Changes this close together are settled from one read. */
const NEARBY_MS = 30 * DAY_MS;

/** `before` is missing for a new row. */
export type Change = { before?: StoredActivity; after: StoredActivity };

export type Applied = QuestNews & {
  /** The changed rows by id, with `duplicateOf` settled. */
  stored: Map<string, StoredActivity>;
  /** Every row whose `duplicateOf` changed, the athlete's other activities included. */
  resettled: Outline[];
};

const stretchesOf = (rows: StoredActivity[]): Span[] =>
  groupByOverlap(
    rows.map(row => ({
      from: Date.parse(row.startedAt),
      to: Date.parse(row.endedAt) + NEARBY_MS,
    })),
  ).map(({ from, to }) => ({ from, to: to - NEARBY_MS }));

/** Every write to activities ends here: it stores, settles duplicates, moves quests, awards and tells. */
export async function applyChanges(
  tx: Db,
  turn: Turn,
  changes: Change[],
): Promise<Applied> {
  const stored = new Map(changes.map(({ after }) => [after.id, after]));
  const resettled: Outline[] = [];
  if (changes.length === 0) {
    return { stored, resettled, progress: [], badges: [] };
  }
  await writeActivities(tx, [...stored.values()]);

  const touched = changes
    .flatMap(({ before, after }) => (before ? [before, after] : [after]))
    .filter(row => !row.deletedAt);
  for (const stretch of stretchesOf(touched)) {
    const rows = await resettle(stretch, span =>
      loadOutlines(tx, turn.userId, span),
    );
    await writeDuplicateOf(tx, rows);
    resettled.push(...rows);
  }
  for (const { id, duplicateOf } of resettled) {
    const row = stored.get(id);
    if (row) stored.set(id, { ...row, duplicateOf });
  }

  const news = await updateProgress(tx, turn, [...touched, ...resettled]);
  await notify(tx, {
    ...news,
    athleteId: turn.userId,
    now: turn.now,
    bulk: turn.bulk,
    activities: changes
      .filter(({ before, after }) => !before && !after.deletedAt)
      .map(({ after }) => stored.get(after.id)!),
  });
  return { ...news, stored, resettled };
}
