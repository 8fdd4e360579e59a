import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { startServer } from '../../src/express/server';
import { MIGRATIONS_DIR } from '../../src/lib/paths';
import { readSettings } from '../../src/lib/settings';

export type Storage = {
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
};

export const tempFolder = (): Promise<string> =>
  mkdtemp(join(tmpdir(), 'eqt-test-'));

export const removeFolder = (folder: string): Promise<void> =>
  rm(folder, { recursive: true, force: true });

/** Making a PGlite database takes seconds, so one is made per schema and then copied. */
async function embeddedTemplate(): Promise<string> {
  const schema = createHash('sha256')
    .update(
      readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR })
        .map(({ hash, folderMillis }) => hash + folderMillis)
        .join(),
    )
    .digest('hex');
  const template = join(tmpdir(), `eqt-template-${schema.slice(0, 16)}`);
  if (!existsSync(template)) {
    const DATA_DIR = await tempFolder();
    const settings = readSettings({ DATA_DIR, PORT: '0', LOG_LEVEL: 'error' });
    await (await startServer({ settings })).close();
    // Fails when another test file was quicker.
    await rename(join(DATA_DIR, 'database'), template).catch(() => {});
    await removeFolder(DATA_DIR);
  }
  return template;
}

export async function embeddedStorage(): Promise<Storage> {
  const DATA_DIR = await tempFolder();
  cpSync(await embeddedTemplate(), join(DATA_DIR, 'database'), {
    recursive: true,
  });
  return { env: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };
}

export async function postgresStorage(serverUrl: string): Promise<Storage> {
  async function run(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  const DATA_DIR = await tempFolder();
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await run(`drop database ${name} with (force)`);
      await removeFolder(DATA_DIR);
    },
  };
}

/** An empty database: on `TEST_DATABASE_URL` where that is set, and embedded otherwise. */
export const freshStorage = (): Promise<Storage> =>
  process.env.TEST_DATABASE_URL
    ? postgresStorage(process.env.TEST_DATABASE_URL)
    : embeddedStorage();

/** As `freshStorage`, but with no tables yet. */
export async function blankStorage(): Promise<Storage> {
  if (process.env.TEST_DATABASE_URL) return freshStorage();
  const DATA_DIR = await tempFolder();
  return { env: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };
}
