import type { Import, Outcome, QuestMove } from '@eqt/core/api/imports';
import type { Effects } from '@eqt/core/changes/context';
import { eq } from 'drizzle-orm';
import { removeActivities, takeInActivities } from '../../changes/imports';
import { imports } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import type { Turn } from '../../turns';
import type { Admitted } from './admit';
import { admitAll, type Known } from './copies';
import type { UploadEntry } from './entry';
import { sortOutWalks } from './heldWalks';
import { findUnfinished, type StoredImport } from './lifecycle';
import {
  leftOutLine,
  type Line,
  reviseLines,
  seenKeys,
  storedLine,
  writeLines,
} from './lines';

function withMoves(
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

function cameWith(
  earlier: Import['came'],
  added: Line[],
  covered: Line[],
): Import['came'] {
  const starts = [
    ...(earlier ? [earlier.firstAt, earlier.lastAt] : []),
    ...added.map(line => line.startedAt!),
  ].sort();
  const total = (figure: 'distanceM' | 'elevGainM'): number => {
    const sum = (lines: Line[]): number =>
      lines.reduce((sum, line) => sum + (line[figure] ?? 0), 0);
    return Math.max(0, (earlier?.[figure] ?? 0) + sum(added) - sum(covered));
  };
  return {
    distanceM: total('distanceM'),
    elevGainM: total('elevGainM'),
    firstAt: starts[0]!,
    lastAt: starts.at(-1)!,
  };
}

async function store(tx: Db, turn: Turn, entries: UploadEntry[]) {
  const admitted = await admitAll(tx, turn, entries);
  const walks = await sortOutWalks(
    tx,
    turn,
    admitted.flatMap(entry => ('known' in entry ? [] : entry)),
  );
  const intake = await takeInActivities(
    tx,
    turn,
    walks.entries.flatMap(entry => ('activity' in entry ? entry.activity : [])),
  );
  return {
    ...intake,
    entries: [...walks.entries, ...admitted.filter(entry => 'known' in entry)],
    progress: [...walks.progress, ...intake.progress],
  };
}

const isWalkLeftOut = (entry: Admitted | Known): boolean =>
  'outcome' in entry && Boolean(entry.walk);

async function tally(
  tx: Db,
  turn: Turn,
  report: StoredImport,
  given: UploadEntry[],
): Promise<void> {
  const keyed = new Map(given.map(entry => [entry.key, entry]));
  const seen = await seenKeys(tx, report.id, [...keyed.keys()]);
  const fresh = [...keyed.values()].filter(({ key }) => !seen.has(key));
  if (fresh.length === 0) return;

  const { entries, rows, resettled, progress } = await store(tx, turn, fresh);
  let next = 0;
  const lines = entries.map(entry => {
    if ('known' in entry)
      return storedLine(entry, { activity: entry.known, isNew: false });
    return 'activity' in entry
      ? storedLine(entry, rows[next++]!)
      : leftOutLine(entry);
  });
  const added = new Set(
    rows.flatMap(row => (row.isNew ? row.activity.id : [])),
  );
  const { freed, covered } = await reviseLines(
    tx,
    report.id,
    resettled.filter(({ id, source }) => source !== 'gps' && !added.has(id)),
  );
  const before =
    report.imported +
    report.duplicates +
    report.unsupported +
    report.unreadable;
  await writeLines(tx, report.id, before, lines);

  const those = (outcome: Outcome): Line[] =>
    lines.filter(line => line.outcome === outcome);
  const total = (outcome: Outcome): number =>
    report[outcome] + those(outcome).length;
  const gained = freed.length - covered.length;
  const imported = total('imported') + gained;
  const twins = lines.filter(({ match }) => match === 'covered');
  await tx
    .update(imports)
    .set({
      imported,
      came: imported
        ? cameWith(report.came, [...those('imported'), ...freed], covered)
        : null,
      duplicates: total('duplicates') - gained,
      twice: report.twice + twins.length - gained,
      unsupported: total('unsupported'),
      unreadable: total('unreadable'),
      walks: report.walks + entries.filter(isWalkLeftOut).length,
      quests: withMoves(report.quests, progress),
    })
    .where(eq(imports.id, report.id));
}

/** Stores what a source gave. Under an import, each entry is taken once and gets a line in its report. */
export async function takeIn(
  tx: Db,
  turn: Turn,
  importId: string | null,
  entries: UploadEntry[],
): Promise<void> {
  const report = importId && (await findUnfinished(tx, importId));
  await (report ? tally(tx, turn, report, entries) : store(tx, turn, entries));
}

/** Removes the activities that their source has withdrawn. */
export async function takeBack(
  tx: Db,
  turn: Turn,
  importId: string | null,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const { progress } = await removeActivities(tx, turn, ids);
  const report = importId && (await findUnfinished(tx, importId));
  if (!report) return;
  await tx
    .update(imports)
    .set({
      removed: report.removed + ids.length,
      quests: withMoves(report.quests, progress),
    })
    .where(eq(imports.id, report.id));
}
