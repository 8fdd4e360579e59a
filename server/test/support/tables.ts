import { sql } from 'drizzle-orm';
import { listTables } from '../../src/lib/backup/format';
import type { Db } from '../../src/lib/db/types';

/** Every row of every table, as text. */
export async function dumpTables(db: Db): Promise<Record<string, string[]>> {
  const dump: Record<string, string[]> = {};
  for (const { name } of await listTables(db)) {
    const { rows } = await db.execute<{ row: string }>(
      sql`select to_jsonb(t)::text as row from ${sql.identifier(name)} t`,
    );
    dump[name] = rows.map(({ row }) => row).sort();
  }
  return dump;
}

export const tablesHolding = async (db: Db, text: string): Promise<string[]> =>
  Object.entries(await dumpTables(db))
    .filter(([, rows]) => rows.some(row => row.includes(text)))
    .map(([name]) => name);
