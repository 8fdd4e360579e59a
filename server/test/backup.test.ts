import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@eqt/core/time';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { operate } from '../src/commands/operate';
import { readSettings } from '../src/lib/settings';
import { athleteOf } from './support/client';
import { runAt, save } from './support/fixtures';
import { liveALittle } from './support/history';
import { startTestServer } from './support/server';
import {
  embeddedStorage,
  freshStorage,
  removeFolder,
  tempFolder,
} from './support/storage';
import { dumpTables } from './support/tables';

const folder = await tempFolder();
afterAll(() => removeFolder(folder));

const command = (storage, ...args) => operate(readSettings(storage.env), args);

async function temporary(makeStorage) {
  const storage = await makeStorage();
  onTestFinished(storage.remove);
  return storage;
}

async function serverOn(storage, options = {}) {
  const server = await startTestServer({ storage, ...options });
  onTestFinished(server.close);
  return server;
}

/** A server with some history, and its backup. */
async function backedUp(storage, name) {
  const server = await serverOn(storage);
  const ann = await server.signUp('Ann');
  await liveALittle(ann, server.clock.now());
  const file = join(folder, name);
  const backUp = () => command(storage, 'backup', file);
  await (storage.env.DATABASE_URL ? backUp() : server.restart(backUp));
  return { server, ann, file };
}

async function restoredFrom({ server, ann, file }, storage) {
  await command(storage, 'restore', file);
  const restored = await serverOn(storage, { clock: server.clock });
  return { restored, annThere: athleteOf(() => restored.url, ann) };
}

async function expectSameData(a, b) {
  const [{ installation: _a, ...rowsA }, { installation: _b, ...rowsB }] = [
    await dumpTables(a.services.db),
    await dumpTables(b.services.db),
  ];
  expect(rowsB).toEqual(rowsA);
  expect(
    await b.services.secrets.open(await a.services.secrets.seal('token')),
  ).toBe('token');
}

test('a restore brings back every row, and a phone that was ahead of it notices and misses nothing', async () => {
  const source = await backedUp(await temporary(freshStorage), 'restore');
  expect((await stat(source.file)).mode & 0o077).toBe(0);
  const { restored, annThere } = await restoredFrom(
    source,
    await temporary(freshStorage),
  );
  await expectSameData(source.server, restored);

  const { clock } = restored;
  const lost = [];
  for (const hours of [4, 6, 8])
    lost.push(await save(source.ann, runAt(clock.at(-hours * HOUR_MS))));
  const ahead = await source.ann.pull();
  // Its revision is one that the first phone's cursor has passed.
  const fromOtherPhone = await save(annThere, runAt(clock.at(-2 * HOUR_MS)));

  const noticed = await annThere.pull(ahead.cursor);
  expect(noticed.epoch).not.toBe(ahead.epoch);
  expect(noticed.activities).toContainEqual(fromOtherPhone);
  for (const activity of ahead.activities.filter(each => !each.deletedAt))
    await save(annThere, activity, activity.id);
  expect(await annThere.pull(noticed.cursor)).toMatchObject({
    epoch: noticed.epoch,
    activities: lost,
    enrollments: [{ progress: 61_097.5 }],
  });
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'an embedded database moves to PostgreSQL with its sessions and sealed tokens',
  async () => {
    const source = await backedUp(await temporary(embeddedStorage), 'move');
    const { restored, annThere } = await restoredFrom(
      source,
      await temporary(freshStorage),
    );
    await expectSameData(source.server, restored);
    const { cursor: _cursor, epoch: _epoch, ...held } = await source.ann.pull();
    expect(await annThere.pull()).toMatchObject(held);
  },
);

test('a backup overwrites no file, and a restore loads no damaged file and overwrites no account', async () => {
  const storage = await temporary(freshStorage);
  const { server, ann, file } = await backedUp(storage, 'guards');
  const { epoch } = await ann.pull();
  await server.restart(async () => {
    await expect(command(storage, 'backup', file)).rejects.toThrow('exists');
    await expect(command(storage, 'restore', file)).rejects.toThrow(
      'already in use',
    );
  });
  expect((await ann.pull()).epoch).toBe(epoch);

  const target = await temporary(freshStorage);
  await writeFile(`${file}.cut`, (await readFile(file)).subarray(0, -12));
  await writeFile(`${file}.txt`, 'shopping list');
  for (const bad of ['cut', 'txt', 'missing']) {
    await expect(command(target, 'restore', `${file}.${bad}`)).rejects.toThrow(
      "can't be read as a whole backup",
    );
  }
  expect(await command(target, 'restore', file)).toMatch(/^Restored \d+ rows/);
});

test('after a restore with other tools, mark-restored makes every phone pull afresh', async () => {
  const storage = await temporary(freshStorage);
  const server = await serverOn(storage);
  const ann = await server.signUp();
  await save(ann, runAt(server.clock.at(-2 * HOUR_MS)));
  const { cursor, epoch } = await ann.pull();
  await server.restart();
  expect(await ann.pull(cursor)).toMatchObject({ epoch, activities: [] });
  await server.restart(() => command(storage, 'mark-restored'));
  expect((await ann.pull(cursor)).activities).toHaveLength(1);
});
