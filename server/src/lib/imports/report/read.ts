import type { Import, ImportRow, Outcome } from '@eqt/core/api/imports';
import {
  and,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  lt,
  type SQL,
} from 'drizzle-orm';
import { ownRow } from '../../db/ownership';
import { importRows, imports } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import type { StoredImport } from './lifecycle';

const IMPORTS_A_PAGE = 20;
const ROWS_A_PAGE = 50;

function stateOf({
  finishedAt,
  error,
  waiting,
}: StoredImport): Import['state'] {
  if (finishedAt) return error ? 'failed' : 'done';
  return waiting ? 'waiting' : 'running';
}

const describe = (row: StoredImport): Import => ({
  ...row,
  state: stateOf(row),
  known: row.duplicates - row.twice,
  waiting: row.waiting ?? undefined,
  error: row.error ?? undefined,
});

export async function readImport(
  db: Db,
  userId: string,
  id: string,
): Promise<Import> {
  const [row] = await db.select().from(imports).where(eq(imports.id, id));
  return describe(ownRow(row, userId, 'import'));
}

export async function listImports(
  db: Db,
  userId: string,
  { before }: { before?: number },
): Promise<{ imports: Import[]; next: number | null }> {
  const newest = (...conditions: SQL[]) =>
    db
      .select()
      .from(imports)
      .where(and(eq(imports.userId, userId), ...conditions))
      .orderBy(desc(imports.number));
  const isFirstPage = before === undefined;
  const unfinished = isFirstPage
    ? await newest(isNull(imports.finishedAt))
    : [];
  const found = await newest(
    isNotNull(imports.finishedAt),
    ...(isFirstPage ? [] : [lt(imports.number, before)]),
  ).limit(IMPORTS_A_PAGE + 1);
  const page = found.slice(0, IMPORTS_A_PAGE);
  // One may have finished between the two reads.
  const rows = [
    ...unfinished.filter(row => !page.some(({ id }) => id === row.id)),
    ...page,
  ];
  return {
    imports: rows.map(describe),
    next: found.length > page.length ? page.at(-1)!.number : null,
  };
}

export async function readRows(
  db: Db,
  { id, outcome, after }: { id: string; outcome: Outcome; after: number },
): Promise<{ rows: ImportRow[]; next: number | null }> {
  const found = await db
    .select()
    .from(importRows)
    .where(
      and(
        eq(importRows.importId, id),
        eq(importRows.outcome, outcome),
        gt(importRows.position, after),
      ),
    )
    .orderBy(importRows.position)
    .limit(ROWS_A_PAGE + 1);
  const rows = found.slice(0, ROWS_A_PAGE);
  return {
    rows,
    next: found.length > rows.length ? rows.at(-1)!.position : null,
  };
}
