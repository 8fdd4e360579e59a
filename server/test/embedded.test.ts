import { fsyncSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { PGlite } from '@electric-sql/pglite';
import { expect, onTestFinished, test, vi } from 'vitest';
import { embeddedFolder } from '../src/lib/db/embedded';
import { tidyUp } from '../src/lib/db/upkeep';
import { runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';
import { embeddedStorage } from './support/storage';

vi.mock('node:fs', async original => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('a save is flushed to the disk before it is acknowledged', async () => {
  const storage = await embeddedStorage();
  onTestFinished(storage.remove);
  const server = await startTestServer({ storage });
  onTestFinished(server.close);
  const ann = await server.signUp();
  for (const hours of [1, 3, 5]) {
    fsyncSync.mockClear();
    await save(ann, runAt(server.clock.at(-hours * 3_600_000)));
    expect(fsyncSync).toHaveBeenCalled();
  }
});

async function openDatabase() {
  const storage = await embeddedStorage();
  onTestFinished(storage.remove);
  const pglite = await PGlite.create(embeddedFolder(storage.env.DATA_DIR));
  onTestFinished(() => pglite.close());
  return pglite;
}

test('upkeep keeps a table that is rewritten often from growing', async () => {
  const pglite = await openDatabase();
  const size = async () =>
    (await pglite.query(`select pg_relation_size('busy') as bytes`)).rows[0]
      .bytes;

  await pglite.exec(
    'create table busy as select generate_series(1, 5000) as n',
  );
  const atFirst = await size();
  for (let round = 0; round < 10; round++) {
    await pglite.exec('update busy set n = n + 1');
    await tidyUp(pglite);
  }
  expect(await size()).toBeLessThan(3 * atFirst);
});

test('a call gets its turn between two tables of the upkeep', async () => {
  const pglite = await openDatabase();
  for (const name of ['grown_a', 'grown_b'])
    await pglite.exec(
      `create table ${name} as select generate_series(1, 5000)`,
    );
  const analysed = async () =>
    (await pglite.query(`select from pg_stats where tablename like 'grown%'`))
      .rows.length;

  const seen = new Set();
  let isDone = false;
  const upkeep = tidyUp(pglite).finally(() => (isDone = true));
  while (!isDone) seen.add(await setImmediate().then(analysed));
  await upkeep;
  expect(seen).toContain(1);
  expect(await analysed()).toBe(2);
});
