import { instantSchema } from '@eqt/core/api/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Intake } from '../../changes/imports';
import { prepared } from '../../db/prepared';
import { importRows } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import { tidy } from './admit';
import type { ImportEntry, LeftOut } from './entry';

export type Line = Omit<
  typeof importRows.$inferSelect,
  'importId' | 'position'
>;

type Source = Pick<ImportEntry, 'key' | 'file'>;

const REASON_LENGTH = 500;

const fileOf = ({ file }: Source): string | null => (file ? tidy(file) : null);

export const leftOutLine = (entry: Source & LeftOut): Line => ({
  key: entry.key,
  file: fileOf(entry),
  outcome: entry.outcome,
  activityId: null,
  title: tidy(entry.title),
  startedAt: instantSchema.safeParse(entry.startedAt).data ?? null,
  distanceM: null,
  elevGainM: null,
  match: null,
  reason: tidy(entry.reason, REASON_LENGTH),
});

function matchOf({ activity, isNew }: Intake['rows'][number]): Line['match'] {
  if (activity.deletedAt) return 'deleted';
  if (!isNew) return 'known';
  return activity.duplicateOf ? 'covered' : null;
}

export function storedLine(
  entry: Source & { note?: string },
  row: Intake['rows'][number],
): Line {
  const { id, title, startedAt, distanceM, elevGainM } = row.activity;
  const match = matchOf(row);
  // Only an import can be restored, so this line leads nowhere.
  const isGone = match === 'deleted' && !row.activity.origin;
  const note = isGone ? 'Deleted by you.' : entry.note;
  return {
    key: entry.key,
    file: fileOf(entry),
    outcome: match ? 'duplicates' : 'imported',
    activityId: isGone ? null : id,
    title,
    startedAt,
    distanceM,
    elevGainM,
    match,
    reason: note ? tidy(note, REASON_LENGTH) : null,
  };
}

export async function seenKeys(
  tx: Db,
  importId: string,
  keys: string[],
): Promise<Set<string>> {
  const { rows } = await tx.execute<{ key: string }>(sql`
    select key from unnest(${sql.param(keys)}::text[]) as given(key)
    where (select true from ${importRows} as line where line.import_id = ${importId} and line.key = given.key)`);
  return new Set(rows.map(({ key }) => key));
}

// One JSON parameter costs far less than a parameter for each cell.
const insertLines = prepared(db =>
  db
    .insert(importRows)
    .select(
      sql`
      select ${sql.placeholder('importId')}::uuid, * from json_to_recordset(${sql.placeholder('rows')}::text::json)
      as given(key text, position int, outcome text, "activityId" uuid, title text, file text,
        "startedAt" timestamptz, "distanceM" float8, "elevGainM" float8, match text, reason text)`,
    )
    .prepare('write_import_rows'),
);

export async function writeLines(
  tx: Db,
  importId: string,
  before: number,
  lines: Line[],
): Promise<void> {
  const rows = lines.map((line, index) => ({
    position: before + index + 1,
    ...line,
  }));
  await insertLines(tx).execute({ importId, rows: JSON.stringify(rows) });
}

/** A later batch can cover what an earlier one brought, or free it. Gives the lines that moved. */
export async function reviseLines(
  tx: Db,
  importId: string,
  resettled: Intake['resettled'],
): Promise<{ freed: Line[]; covered: Line[] }> {
  async function move(covered: boolean): Promise<Line[]> {
    const ids = resettled.flatMap(row =>
      Boolean(row.duplicateOf) === covered ? row.id : [],
    );
    if (ids.length === 0) return [];
    return tx
      .update(importRows)
      .set(
        covered
          ? { outcome: 'duplicates', match: 'covered' }
          : { outcome: 'imported', match: null },
      )
      .where(
        and(
          sql`${importRows.activityId} = any(${sql.param(ids)}::uuid[])`,
          eq(importRows.importId, importId),
          eq(importRows.outcome, covered ? 'imported' : 'duplicates'),
          covered ? isNull(importRows.match) : eq(importRows.match, 'covered'),
        ),
      )
      .returning();
  }
  return { freed: await move(false), covered: await move(true) };
}
