import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { migrate, migrationCount } from '../db/open';
import type { Database, Db } from '../db/types';
import { beginNewEpoch, replaceGeneratedKey } from '../installation';
import type { Settings } from '../settings';
import {
  appliedMigrations,
  type Batch,
  batchSchema,
  type Header,
  headerSchema,
  listTables,
} from './format';

async function* readLines(file: string): AsyncGenerator<unknown> {
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (error) {
    const { code = 'not JSON' } = error as NodeJS.ErrnoException;
    throw new Error(`${file} can't be read as a whole backup (${code}).`);
  } finally {
    input.destroy();
  }
}

async function checkTarget(db: Db, header: Header): Promise<void> {
  if (header.migrations > migrationCount()) {
    throw new Error('A newer version wrote this backup. Upgrade first.');
  }
  const applied = await appliedMigrations(db);
  const hasAccounts =
    applied > 0 &&
    (await db.execute('select from athletes limit 1')).rows.length > 0;
  if (hasAccounts || applied > header.migrations) {
    throw new Error(
      'This database is already in use. Restore into a new DATA_DIR or a new database.',
    );
  }
}

async function insertBatch(tx: Db, batch: Batch): Promise<number> {
  const table = sql.identifier(batch.table);
  const columns = sql.join(batch.columns.map(sql.identifier), sql`, `);
  const { rows } = await tx.execute(sql`
    insert into ${table} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${table}, ${batch.rows}::text::json)
    returning 1`);
  return rows.length;
}

/** Loads all of it or none of it, at the schema it was written with, and then migrates. Gives the number of rows. */
export async function restoreBackup(
  database: Database,
  settings: Settings,
  file: string,
): Promise<number> {
  const lines = readLines(file);
  const { data: header } = headerSchema.safeParse((await lines.next()).value);
  if (!header) throw new Error(`${file} is not a backup of this server.`);
  await checkTarget(database.db, header);
  await migrate(database, header.migrations);

  let count = 0;
  await database.transaction(async tx => {
    const tables = (await listTables(tx)).map(({ name }) =>
      sql.identifier(name),
    );
    await tx.execute(sql`truncate ${sql.join(tables, sql`, `)}`);
    for await (const line of lines) {
      count += await insertBatch(tx, batchSchema.parse(line));
    }
    for (const [name, value] of Object.entries(header.sequences)) {
      await tx.execute(
        sql`select setval(${name}::text::regclass, ${value}::text::bigint)`,
      );
    }
    await beginNewEpoch(tx);
    await replaceGeneratedKey(tx, settings, header.key);
  });
  await migrate(database);
  await database.db.execute('analyze');
  return count;
}
