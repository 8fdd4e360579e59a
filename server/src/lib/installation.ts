import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, sql } from 'drizzle-orm';
import { prepared } from './db/prepared';
import { installation } from './db/schema/installation';
import type { Db } from './db/types';
import { randomToken } from './secrets';
import type { Settings } from './settings';

const NOT_YET = '';

const keyFile = (settings: Settings): string =>
  join(settings.DATA_DIR, 'secret.key');

const byName = prepared(db =>
  db
    .select()
    .from(installation)
    .where(eq(installation.name, sql.placeholder('name')))
    .prepare('installation_value'),
);

const read = async (db: Db, name: string): Promise<string> =>
  (await byName(db).execute({ name }))[0]!.value;

/** When processes start together, the first value stored is the one that all use. */
async function readOrCreate(db: Db, name: string): Promise<string> {
  await db
    .insert(installation)
    .values({ name, value: randomToken() })
    .onConflictDoNothing();
  return read(db, name);
}

async function replace(db: Db, name: string, value: string): Promise<void> {
  await db
    .insert(installation)
    .values({ name, value })
    .onConflictDoUpdate({ target: installation.name, set: { value } });
}

export const ensureEpoch = (db: Db): Promise<string> =>
  readOrCreate(db, 'epoch');

export const readEpoch = (db: Db): Promise<string> => read(db, 'epoch');

/** Voids every sync cursor, and tells each phone to hand back what it holds. */
export async function beginNewEpoch(db: Db): Promise<void> {
  await replace(db, 'epoch', randomToken());
  await replace(db, 'restoredAt', NOT_YET);
}

/** When the first phone came back after the last restore, by the server's clock. 0 if there was none. */
export async function readRestoredAt(db: Db, now: number): Promise<number> {
  const [row] = await byName(db).execute({ name: 'restoredAt' });
  if (row?.value !== NOT_YET) return Number(row?.value ?? 0);
  await replace(db, 'restoredAt', String(now));
  return now;
}

/** Notes that the server is running, and gives how long ago that was last noted. */
export async function noteRunning(db: Db, now: number): Promise<number> {
  const [row] = await byName(db).execute({ name: 'runningAt' });
  await replace(db, 'runningAt', String(now));
  return row ? now - Number(row.value) : 0;
}

/** It lies beside an embedded database, and inside a shared one, where every process finds it. */
export async function generatedKey(
  db: Db,
  settings: Settings,
): Promise<string> {
  if (settings.DATABASE_URL) return readOrCreate(db, 'key');
  if (!existsSync(keyFile(settings))) {
    await replaceGeneratedKey(db, settings, randomToken());
  }
  return (await readFile(keyFile(settings), 'utf8')).trim();
}

export async function replaceGeneratedKey(
  db: Db,
  settings: Settings,
  key: string,
): Promise<void> {
  if (settings.DATABASE_URL) return replace(db, 'key', key);
  const draft = `${keyFile(settings)}.new`;
  await writeFile(draft, key, { mode: 0o600, flush: true });
  await rename(draft, keyFile(settings));
}
