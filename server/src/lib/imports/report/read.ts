import type { Import, ImportRow, Outcome } from '@eqt/core/api/imports';
import { and, desc, eq, gt, isNotNull } from 'drizzle-orm';
import { ownRow } from '../../db/ownership';
import { importRows, imports } from '../../db/schema/imports';
import type { Db } from '../../db/types';
import type { StoredImport } from './lifecycle';

const LATEST = 20;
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

export async function latestImports(db: Db, userId: string): Promise<Import[]> {
  const rows = await db
    .select()
    .from(imports)
    .where(eq(imports.userId, userId))
    .orderBy(isNotNull(imports.finishedAt), desc(imports.number))
    .limit(LATEST);
  return rows.map(describe);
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
