import { z } from 'zod';
import type { Db } from '../db/types';

// A backup is gzipped lines of JSON: this header, then the rows of each table as one line per
// batch. It holds no SQL, so either kind of database can load what the other wrote.
export const FORMAT = 'endurance-quest-tracker backup 1';

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  /** How many migrations the database had. */
  migrations: z.int().positive(),
  /** The generated key, without which sealed tokens would not open. */
  key: z.string(),
  sequences: z.record(z.string(), z.string()),
});
export type Header = z.infer<typeof headerSchema>;

export const batchSchema = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  /** The rows' JSON as the database wrote it, so that no number passes through a double. */
  rows: z.string(),
});
export type Batch = z.infer<typeof batchSchema>;

export async function appliedMigrations(db: Db): Promise<number> {
  const { rows: found } = await db.execute(
    `select from pg_tables where tablename = '__drizzle_migrations'`,
  );
  if (found.length === 0) return 0;
  const { rows } = await db.execute('select from drizzle.__drizzle_migrations');
  return rows.length;
}

type Table = { name: string; columns: string[]; parents: string[] };

/** Every table, each after those that it refers to. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(`
    select relname as name,
      array(select attname::text from pg_attribute
            where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
      array(select confrelid::regclass::text from pg_constraint
            where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
    from pg_class t where relnamespace = 'public'::regnamespace and relkind = 'r' order by relname`);
  const ordered = new Set<Table>();
  function add(table: Table): void {
    rows.filter(({ name }) => table.parents.includes(name)).forEach(add);
    ordered.add(table);
  }
  rows.forEach(add);
  return [...ordered];
}
