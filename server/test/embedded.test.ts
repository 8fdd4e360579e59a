import { fsyncSync } from 'node:fs';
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

test('upkeep keeps a table that is rewritten often from growing', async () => {
  const storage = await embeddedStorage();
  onTestFinished(storage.remove);
  const pglite = await PGlite.create(embeddedFolder(storage.env.DATA_DIR));
  onTestFinished(() => pglite.close());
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
