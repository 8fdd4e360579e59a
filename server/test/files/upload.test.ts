import {
  mkdirSync,
  readdirSync,
  statfsSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { request } from 'node:http';
import { join as joinPath } from 'node:path';
import { json } from 'node:stream/consumers';
import { stravaArchive, zipOf } from '@eqt/utils/files/archive';
import { gpxFile } from '@eqt/utils/files/xmlFiles';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { imports, importTasks } from '../../src/lib/db/schema/imports';
import { takeTurn } from '../../src/lib/turns';
import { beginImport } from '../../src/lib/imports/report/lifecycle';
import { checkRoom } from '../../src/lib/imports/uploads/folder';
import { athleteOf, ok } from '../support/client';
import { join, RUN_100_KM } from '../support/fixtures';
import { startTestServer, testClock } from '../support/server';
import { endOfImport, importFile, sendFile } from '@eqt/utils/files/drive';
import { HOUR, line, row, START } from './support';

const GPX = gpxFile({ sport: 'running', segments: [line()] });
const LONG_HISTORY = stravaArchive(
  Array.from({ length: 600 }, (_, n) =>
    row(n, { startMs: START - n * 5 * HOUR }),
  ),
);
const eventually = check => vi.waitFor(check, { timeout: 60_000 });

let server;
let ann;
let folder;
beforeAll(async () => {
  server = await startTestServer({ clock: testClock('2026-08-01') });
  folder = joinPath(server.storage.env.DATA_DIR, 'uploads');
  mkdirSync(folder, { recursive: true });
});
beforeEach(async () => void (ann = await server.signUp('Ann')));
afterEach(() =>
  eventually(async () => {
    expect(readdirSync(folder)).toEqual([]);
    expect(await server.services.db.select().from(importTasks)).toEqual([]);
  }),
);
afterAll(() => server.close());

test('an archive moves a backdated quest, and the report names what stayed out', async () => {
  await join(ann, RUN_100_KM, '2026-07-01T00:00:00Z');
  const archive = stravaArchive([
    row(0, {
      distanceM: 10_000,
      file: { name: 'activities/1.gpx', content: GPX },
    }),
    row(1, {
      distanceM: 5000,
      file: { name: 'activities/2.fit.gz', content: 'damaged' },
    }),
    row(2, { type: 'Hike', distanceM: 7000 }),
    row(3, { title: `\0${'long '.repeat(100)}`, distanceM: 1000 }),
    row(4, { title: 'Next year', startMs: START + 9000 * HOUR }),
  ]);
  const report = await importFile(ann, 'export.zip', archive);
  expect(report).toMatchObject({
    kind: 'file',
    state: 'done',
    imported: 3,
    unsupported: 1,
    walks: 1,
    unreadable: 2,
  });
  const { rows } = await ok(
    ann.get(`/imports/${report.id}/rows?outcome=unreadable`),
  );
  expect(rows.map(({ title }) => title)).toEqual([
    'activities/2.fit.gz',
    'Next year',
  ]);
  const { enrollments, activities } = await ann.pull();
  expect(enrollments[0].progress).toBe(16_000);
  expect(activities.map(({ source, origin }) => `${source} ${origin}`)).toEqual(
    Array(3).fill('strava archive'),
  );

  const again = await importFile(ann, 'export.zip', archive, {
    includeWalks: 'true',
  });
  expect(again).toMatchObject({ imported: 1, duplicates: 3, walks: 0 });
  expect((await ann.pull()).enrollments[0].progress).toBe(23_000);
});

test("a file that can't be read is reported under the name that the phone gave", async () => {
  const report = await importFile(ann, 'copy-1.fit', 'junk', {
    name: '../Crête <b>.fit',
  });
  const { rows } = await ok(
    ann.get(`/imports/${report.id}/rows?outcome=unreadable`),
  );
  expect(rows).toMatchObject([
    { title: '../Crête <b>.fit', reason: 'It is not a FIT, GPX or TCX file.' },
  ]);
});

test('the file may be the whole body, with its name in the query', async () => {
  const reply = await fetch(
    `${server.url}/imports/file?name=Cr%C3%AAte%20%26.zip`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ann.token}`,
        'content-type': 'application/octet-stream',
      },
      body: zipOf({ 'a.gpx': GPX, 'again/b.gpx': GPX }),
    },
  );
  const report = await endOfImport(ann, (await reply.json()).id);
  expect(report).toMatchObject({
    name: 'Crête &.zip',
    imported: 1,
    duplicates: 1,
  });
  for (const [outcome, file] of [
    ['imported', 'a.gpx'],
    ['duplicates', 'again/b.gpx'],
  ])
    expect(
      await ok(ann.get(`/imports/${report.id}/rows?outcome=${outcome}`)),
    ).toMatchObject({ rows: [{ file }] });
});

test('older reports follow page by page', async () => {
  const names = Array.from({ length: 23 }, (_, n) => `${n}.fit`);
  await server.services.db.insert(imports).values(
    names.map((name, n) => ({
      userId: ann.id,
      kind: 'file',
      name,
      createdAt: server.clock.at(),
      finishedAt: n === 0 ? null : server.clock.at(),
    })),
  );
  const first = await ok(ann.get('/imports'));
  const second = await ok(ann.get(`/imports?before=${first.next}`));
  expect([...first.imports, ...second.imports].map(({ name }) => name)).toEqual(
    ['0.fit', ...names.slice(1).reverse()],
  );
  expect(second.next).toBeNull();
});

test('a zip that is no archive fails with its cause', async () => {
  expect(await importFile(ann, 'a.zip', zipOf({ 'a.txt': 'a' }))).toMatchObject(
    {
      state: 'failed',
      error: { message: expect.stringMatching(/holds no FIT, GPX or TCX/) },
    },
  );
});

describe('a bad request', () => {
  const formOf = (...fields) => {
    const form = new FormData();
    for (const field of fields) form.append(field, new Blob([GPX]), 'a.gpx');
    return form;
  };
  const OPENING =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.gpx"\r\n\r\n<gpx>';
  const begin = (headers = {}) =>
    request(`${server.url}/imports/file`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${ann.token}`,
        'content-type': 'multipart/form-data; boundary=x',
        ...headers,
      },
    }).on('error', () => {});
  const answerTo = sending =>
    new Promise(resolve =>
      sending.on('response', async reply =>
        resolve({ status: reply.statusCode, body: await json(reply) }),
      ),
    );

  test.each([
    ['in JSON', () => ann.post('/imports/file', {}), 400, /not a form/],
    [
      'with no file',
      () => ann.post('/imports/file', formOf('photo')),
      400,
      /no file/,
    ],
    [
      'with two files',
      () => ann.post('/imports/file', formOf('file', 'file')),
      400,
      /several files/,
    ],
    [
      'with a bad switch',
      () => sendFile(ann, 'a', GPX, { includeWalks: 'maybe' }),
      400,
      /includeWalks/,
    ],
    [
      'with an unfinished form',
      () => answerTo(begin().end(OPENING)),
      400,
      /broke off/,
    ],
    ['with no token', () => sendFile(server, 'a', GPX), 401, /./],
  ])('%s is refused, and starts nothing', async (_, send, status, cause) => {
    expect(await send()).toMatchObject({
      status,
      body: { error: { message: expect.stringMatching(cause) } },
    });
    expect((await ok(ann.get('/imports'))).imports).toEqual([]);
  });

  test('over the size limit is refused before its body is sent', async () => {
    const sending = begin({ 'content-length': 21e9 });
    sending.write(OPENING);
    expect(await answerTo(sending)).toMatchObject({
      status: 413,
      body: { error: { message: expect.stringMatching(/20 GB/) } },
    });
    sending.destroy();
  });

  test.each([{}, { 'content-type': 'application/octet-stream' }])(
    'whose sender hangs up leaves nothing behind (%#)',
    async headers => {
      const sending = begin(headers);
      sending.write(OPENING + ' '.repeat(100_000));
      await eventually(() => expect(readdirSync(folder)).toHaveLength(1));
      sending.destroy();
      await eventually(() => expect(readdirSync(folder)).toEqual([]));
    },
  );
});

test('an upload that would fill the disk is refused', async () => {
  const { bavail, bsize } = statfsSync(folder);
  await expect(
    checkRoom(server.services.settings, bavail * bsize * 2),
  ).rejects.toMatchObject({ status: 413, code: 'no_room' });
});

test('cancelling stops the reading', async () => {
  const { id } = await ok(sendFile(ann, 'a.zip', LONG_HISTORY));
  const atCancel = await ok(ann.post(`/imports/${id}/cancel`, {}));
  await eventually(() => expect(readdirSync(folder)).toEqual([]));
  expect(await endOfImport(ann, id)).toMatchObject({
    state: 'done',
    cancelled: true,
    imported: atCancel.imported,
  });
  expect((await ann.pull()).activities).toHaveLength(atCancel.imported);
});

test('deleting the account deletes its upload', async () => {
  await ok(sendFile(ann, 'a.zip', LONG_HISTORY));
  await ok(ann.delete('/account'));
  await eventually(() => expect(readdirSync(folder)).toEqual([]));
});

test('a restart resumes an import, and each activity comes in once', async () => {
  const { id } = await ok(sendFile(ann, 'a.zip', LONG_HISTORY));
  await eventually(async () =>
    expect((await ok(ann.get(`/imports/${id}`))).imported).toBeGreaterThan(0),
  );
  await server.restart(async () => expect(readdirSync(folder)).toHaveLength(1));
  expect(await endOfImport(ann, id)).toMatchObject({
    state: 'done',
    imported: 600,
    duplicates: 0,
  });
});

describe('after a process was killed', () => {
  /** What it leaves: a task that is due, and the file if its disk is this one. */
  async function leftBehind({ onThisDisk, crashes = 1 }) {
    const subject = crypto.randomUUID();
    if (onThisDisk) writeFileSync(joinPath(folder, subject), GPX);
    const longAgo = server.clock.at(-9_000_000);
    const importId = await takeTurn(
      server.services,
      ann.id,
      async (tx, turn) => {
        const importId = await beginImport(tx, turn, { kind: 'file' });
        await tx.insert(importTasks).values({
          userId: ann.id,
          kind: 'upload',
          subject,
          importId,
          place: { name: 'a.gpx', from: 0 },
          crashes,
          createdAt: longAgo,
          dueAt: longAgo,
        });
        return importId;
      },
    );
    await server.services.jobs.runSweeps();
    return importId;
  }
  const FAILED = {
    state: 'failed',
    error: { message: expect.stringMatching(/Send it again/) },
  };

  test('the process that has the file reads it, however long it was down', async () => {
    const id = await leftBehind({ onThisDisk: true });
    expect(await endOfImport(ann, id)).toMatchObject({
      state: 'done',
      imported: 1,
    });
  });

  test('a process without the file waits for the other, then fails the import', async () => {
    const id = await leftBehind({ onThisDisk: false });
    expect((await ok(ann.get(`/imports/${id}`))).state).toBe('running');
    server.clock.advance(180_000);
    await server.services.jobs.runSweeps();
    expect(await endOfImport(ann, id)).toMatchObject(FAILED);
  });

  test('a file that was being read at three crashes is given up', async () => {
    const id = await leftBehind({
      onThisDisk: true,
      crashes: 3,
    });
    expect(await endOfImport(ann, id)).toMatchObject(FAILED);
  });

  test('half an upload is deleted once it has gone quiet', async () => {
    const path = joinPath(folder, crypto.randomUUID());
    writeFileSync(path, 'half');
    await server.services.jobs.runSweeps();
    expect(readdirSync(folder)).toHaveLength(1);
    utimesSync(path, 0, 0);
    await server.services.jobs.runSweeps();
    expect(readdirSync(folder)).toEqual([]);
  });
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a second process, with a disk of its own, reports an import and leaves it alone',
  async () => {
    const { storage, clock } = server;
    const DATA_DIR = joinPath(storage.env.DATA_DIR, 'other');
    const other = await startTestServer({ storage, clock, env: { DATA_DIR } });
    const { id } = await ok(sendFile(ann, 'a.zip', LONG_HISTORY));
    await other.services.jobs.runSweeps();
    const report = await endOfImport(
      athleteOf(() => other.url, ann),
      id,
    );
    await other.close();
    expect(report).toMatchObject({ state: 'done', imported: 600 });
  },
);
