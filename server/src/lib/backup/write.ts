import { createWriteStream, existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { isAlive } from '../db/folderLock';
import type { Database, Db } from '../db/types';
import { generatedKey } from '../installation';
import type { Settings } from '../settings';
import {
  appliedMigrations,
  type Batch,
  FORMAT,
  type Header,
  listTables,
} from './format';

const BATCH_ROWS = 100;

async function readSequences(db: Db): Promise<Header['sequences']> {
  const { rows } = await db.execute<{ name: string; value: string }>(`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

async function* rowsOf(tx: Db, table: string): AsyncGenerator<string[]> {
  await tx.execute(
    sql`declare backup cursor for select row_to_json(t)::text as row from ${sql.identifier(table)} t`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ row: string }>(
      `fetch ${BATCH_ROWS} from backup`,
    );
    if (rows.length === 0) break;
    yield rows.map(({ row }) => row);
  }
  await tx.execute('close backup');
}

/** What backups that were killed have left in the folder. */
async function removeDeadDrafts(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const pid = Number(/\.backup-draft-(\d+)\.part$/.exec(name)?.[1]);
    if (pid && (pid === process.pid || !(await isAlive(pid))))
      await rm(join(folder, name), { force: true });
  }
}

/** Writes one snapshot, so servers on PostgreSQL may keep running. Gives the number of rows. */
export async function writeBackup(
  database: Database,
  settings: Settings,
  file: string,
): Promise<number> {
  if (existsSync(file)) throw new Error(`${file} exists. Choose a new name.`);
  const migrations = await appliedMigrations(database.db);
  if (migrations === 0) throw new Error('The database is empty.');
  const key = await generatedKey(database.db, settings);

  let count = 0;
  async function* lines(tx: Db): AsyncGenerator<string> {
    const sequences = await readSequences(tx);
    const header: Header = { format: FORMAT, migrations, key, sequences };
    yield `${JSON.stringify(header)}\n`;
    for (const { name: table, columns } of await listTables(tx)) {
      for await (const rows of rowsOf(tx, table)) {
        const batch: Batch = { table, columns, rows: `[${rows.join()}]` };
        yield `${JSON.stringify(batch)}\n`;
        count += rows.length;
      }
    }
  }

  // Only a finished backup gets the name.
  await removeDeadDrafts(dirname(file));
  const draft = `${file}.backup-draft-${process.pid}.part`;
  try {
    await database.transaction(
      tx =>
        pipeline(
          lines(tx),
          createGzip(),
          createWriteStream(draft, { mode: 0o600, flush: true }),
        ),
      { snapshot: true },
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
  return count;
}
