import type { Outcome, QuestMove } from '@eqt/core/api/imports';
import { eq } from 'drizzle-orm';
import { takeInActivities } from '../../changes/imports';
import { imports } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import type { Turn } from '../../db/withAthlete';
import type { Effects } from '@eqt/core/changes/context';
import type { Services } from '../../services';
import { admit } from './admit';
import type { ImportEntry } from './entry';
import { whileUnfinished, type StoredImport } from './lifecycle';
import {
  leftOutLine,
  reviseLines,
  seenKeys,
  storedLine,
  writeLines,
} from './lines';

export function withMoves(
  earlier: QuestMove[],
  progress: Effects['progress'],
): QuestMove[] {
  const moves = new Map(earlier.map(move => [move.id, move]));
  for (const { before, after } of progress) {
    const { id, title, kind, target } = after;
    const first = moves.get(id)?.before ?? before.progress;
    moves.set(id, {
      id,
      title,
      kind,
      target,
      before: first,
      after: after.progress,
    });
  }
  return [...moves.values()].filter(move => move.before !== move.after);
}

/** Stores the entries that the import has not seen, and adds them to its report. */
export async function tallyBatch(
  tx: Db,
  turn: Turn,
  report: StoredImport,
  entries: ImportEntry[],
): Promise<void> {
  const keyed = new Map(entries.map(entry => [entry.key, entry]));
  const seen = await seenKeys(tx, report.id, [...keyed.keys()]);
  const fresh = [...keyed.values()].flatMap(entry =>
    seen.has(entry.key) ? [] : admit(entry, turn),
  );
  if (fresh.length === 0) return;

  const { rows, resettled, progress } = await takeInActivities(
    tx,
    { ...turn, bulk: true },
    fresh.flatMap(entry => ('activity' in entry ? entry.activity : [])),
  );
  let next = 0;
  const lines = fresh.map(entry =>
    'activity' in entry
      ? storedLine(entry.key, rows[next++]!, entry.note)
      : leftOutLine(entry.key, entry),
  );
  const added = new Set(
    rows.flatMap(row => (row.isNew ? row.activity.id : [])),
  );
  const freed = await reviseLines(
    tx,
    report.id,
    resettled.filter(({ id, source }) => source !== 'gps' && !added.has(id)),
  );
  const { imported, duplicates, unsupported, unreadable } = report;
  await writeLines(
    tx,
    report.id,
    imported + duplicates + unsupported + unreadable,
    lines,
  );

  const total = (outcome: Outcome): number =>
    report[outcome] + lines.filter(line => line.outcome === outcome).length;
  await tx
    .update(imports)
    .set({
      imported: total('imported') + freed,
      duplicates: total('duplicates') - freed,
      unsupported: total('unsupported'),
      unreadable: total('unreadable'),
      walks:
        report.walks +
        fresh.filter(entry => 'walk' in entry && entry.walk).length,
      quests: withMoves(report.quests, progress),
    })
    .where(eq(imports.id, report.id));
}

/** One transaction. False means that the import has been cancelled, and its job should stop. */
export const takeInBatch = (
  services: Services,
  importId: string,
  entries: ImportEntry[],
): Promise<boolean> =>
  whileUnfinished(services, importId, (tx, turn, report) =>
    tallyBatch(tx, turn, report, entries),
  );
