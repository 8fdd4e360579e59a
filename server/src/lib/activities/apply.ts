import type { StoredActivity } from '@eqt/core/activities/revise';
import { resettle } from '@eqt/core/duplicates/settle';
import { groupByOverlap, type Span } from '@eqt/core/duplicates/spans';
import { DAY_MS } from '@eqt/core/time';
import { together } from '../db/together';
import type { Db } from '../db/types';
import type { Turn } from '../db/withAthlete';
import { findMoves, type QuestNews, storeMoves } from '../quests/progress';
import { openEnrollments } from '../quests/store';
import { periodsAround } from '../quests/tally';
import { type OutlineReader, outlineReader } from './reader';
import { type Outline, writeActivities, writeDuplicateOf } from './store';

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

async function settleAround(
  { bulk }: Turn,
  reader: OutlineReader,
  touched: StoredActivity[],
): Promise<Outline[]> {
  const resettled: Outline[] = [];
  for (const stretch of stretchesOf(touched)) {
    // Reads what the quests' tallies will need too. Most of an import is older than any quest.
    const periods = bulk ? stretch : periodsAround(stretch);
    const rows = await resettle(stretch, ({ from, to }) =>
      reader.load({
        from: Math.min(from, periods.from),
        to: Math.max(to, periods.to),
      }),
    );
    reader.assume(rows);
    resettled.push(...rows);
  }
  return resettled;
}

/** Every write to activities ends here: it stores, settles duplicates, moves quests, awards and tells. */
export async function applyChanges(
  tx: Db,
  turn: Turn,
  changes: Change[],
): Promise<Applied> {
  const stored = new Map(changes.map(({ after }) => [after.id, after]));
  if (changes.length === 0) {
    return { stored, resettled: [], progress: [], badges: [] };
  }
  const touched = changes
    .flatMap(({ before, after }) => (before ? [before, after] : [after]))
    .filter(row => !row.deletedAt);
  // Settling comes before the write, so that each row is written once and never read back.
  const reader = outlineReader(tx, turn.userId);
  reader.assume([...stored.values()]);
  const [resettled, open] = await together(
    () => settleAround(turn, reader, touched),
    () => openEnrollments(tx, turn.userId),
  );
  for (const { id, duplicateOf } of resettled) {
    const row = stored.get(id);
    if (row) stored.set(id, { ...row, duplicateOf });
  }
  const neighbours = resettled.filter(({ id }) => !stored.has(id));
  if (neighbours.length > 0) await writeDuplicateOf(tx, neighbours);

  async function moveQuests(): Promise<QuestNews> {
    const moves = await findMoves(tx, turn, {
      open,
      reader,
      touched: [...touched, ...resettled],
    });
    const added = changes
      .filter(({ before, after }) => !before && !after.deletedAt)
      .map(({ after }) => stored.get(after.id)!);
    return storeMoves(tx, turn, moves, added);
  }
  const [, news] = await together(
    () => writeActivities(tx, [...stored.values()]),
    moveQuests,
  );
  return { ...news, stored, resettled };
}
