import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { NEXT_REVISION } from './columns';
import { notYours } from './ownership';
import { prepared } from './prepared';
import type { Db } from './types';

type SyncedTable = PgTable & Record<'id' | 'userId' | 'revision', PgColumn>;

/**
 * Makes the function that writes whole rows of a synced table, new or changed, each with a new revision.
 * They travel as one JSON parameter, so one prepared statement serves a single row and an import's page.
 */
export function rowWriter<Table extends SyncedTable>(
  table: Table,
): (
  tx: Db,
  rows: Omit<Table['$inferSelect'], 'revision' | 'bytes'>[],
) => Promise<void> {
  const columns = Object.entries(getTableColumns(table as SyncedTable)).filter(
    ([, column]) => !column.generated,
  );
  const values = columns.map(([key]) =>
    key === 'revision' ? NEXT_REVISION : sql.identifier(key),
  );
  const shape = columns.map(([key, type]) => `"${key}" ${type.getSQLType()}`);
  const changing = columns.filter(([key]) => !['id', 'userId'].includes(key));

  const statement = prepared(db =>
    db
      .insert(table as SyncedTable)
      .select(
        sql`select ${sql.join(values, sql`, `)}
            from json_to_recordset(${sql.placeholder('rows')}::text::json)
            as given(${sql.raw(shape.join(', '))})`,
      )
      .onConflictDoUpdate({
        target: table.id,
        set: Object.fromEntries(
          changing.map(([key]) => [
            key,
            sql`excluded.${sql.identifier(toSnakeCase(key))}`,
          ]),
        ),
        setWhere: sql`${table.userId} = excluded.user_id`,
      })
      .returning({ id: table.id })
      .prepare(`write_${getTableName(table)}`),
  );

  return async (tx, rows) => {
    if (rows.length === 0) return;
    const written = await statement(tx).execute({ rows: JSON.stringify(rows) });
    if (written.length < rows.length) throw notYours();
  };
}
