import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@eqt/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { operate } from '../src/commands/operate';
import { athleteOf, signUp } from './support/client';
import { runAt, save } from './support/fixtures';
import { spawnServer } from './support/process';
import { startTestServer } from './support/server';
import { embeddedStorage, removeFolder, tempFolder } from './support/storage';

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a full disk ends an embedded server with the cause, and costs no acknowledged save',
  async () => {
    const storage = await embeddedStorage();
    const FULL_WHILE = join(storage.env.DATA_DIR, 'full');
    const first = await spawnServer(
      { ...storage.env, FULL_WHILE },
      join(import.meta.dirname, 'support/fillingDisk.mjs'),
    );
    const ann = await signUp(() => first.url);
    const kept = await save(ann, runAt(Date.now() - 2 * DAY_MS));
    await writeFile(FULL_WHILE, '');
    await expect(save(ann, runAt(Date.now() - DAY_MS))).rejects.toThrow();
    expect(await first.stop()).toMatchObject({
      code: 1,
      output: expect.stringContaining('the disk is full'),
    });

    await rm(FULL_WHILE);
    const second = await startTestServer({ storage });
    onTestFinished(() => second.close().then(storage.remove));
    expect((await athleteOf(() => second.url, ann).pull()).activities).toEqual([
      kept,
    ]);
  },
);

test('a start with the clock a year ahead signs nobody out, and a killed backup leaves nothing after the next', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const [ann, idle] = [await server.signUp(), await server.signUp()];
  const { clock } = server;
  const folder = await tempFolder();
  onTestFinished(() => removeFolder(folder));
  for (const name of ['monday.backup-draft-999999999.part', 'film.7.part'])
    await writeFile(join(folder, name), '');

  await server.restart(async () => {
    await operate(server.services.settings, [
      'backup',
      join(folder, 'tuesday'),
    ]);
    clock.advance(365 * DAY_MS);
  });
  expect(await readdir(folder)).toEqual(['film.7.part', 'tuesday']);

  await server.services.jobs.runSweeps();
  expect((await ann.get('/sync')).status).toBe(200);
  clock.advance(-365 * DAY_MS);
  await server.services.jobs.runSweeps();
  expect((await ann.get('/sync')).status).toBe(200);
  clock.advance(181 * DAY_MS);
  expect((await idle.get('/sync')).status).toBe(401);
});
