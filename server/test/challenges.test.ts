import { randomUUID } from 'node:crypto';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { HOUR_MS, MINUTE_MS } from '@eqt/core/time';
import { afterAll, expect, test } from 'vitest';
import { postgresStore } from '../src/lib/changes/store';
import { ok } from './support/client';
import { runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { clock } = server;
afterAll(() => server.close());

const [miles, untilFailure, sixLoops] = challengeTemplates;

const put = (athlete, template, id = randomUUID(), startAt = clock.at()) =>
  athlete.put(`/attempts/${id}`, { templateId: template.id, startAt });
const report = (athlete, { id }, proof) =>
  athlete.post(`/attempts/${id}/results`, proof);
const markLoop = (athlete, attempt, index, loopMarkedAt = clock.at()) =>
  report(athlete, attempt, { index, loopMarkedAt });
const refused = (status, code) => ({ status, body: { error: { code } } });

async function begin(template) {
  const ann = await server.signUp();
  return [ann, await ok(put(ann, template))];
}

test('Checks 7 and 8: a loop passes window 1, and window 2 expires with none', async () => {
  const [ann, attempt] = await begin(untilFailure);
  clock.advance(50 * MINUTE_MS);
  expect(await ok(markLoop(ann, attempt, 1))).toMatchObject({
    state: 'live',
    windowsDone: 1,
  });

  clock.advance(70 * MINUTE_MS - 1);
  const { attempts, cursor } = await ann.pull();
  expect(attempts).toMatchObject([{ state: 'live' }]);
  clock.advance(1);
  expect(await ann.pull(cursor)).toMatchObject({
    attempts: [{ state: 'failed', windowsDone: 1, endedAt: clock.at() }],
    badges: [],
  });
});

test('the sweep fails an attempt whose window closed while the server was down', async () => {
  const [, attempt] = await begin(sixLoops);
  await server.restart(async () => clock.advance(3 * HOUR_MS));
  await server.services.jobs.runSweeps();
  const store = postgresStore(server.services.db, attempt.userId);
  expect((await store.attempts())[0]).toMatchObject({
    state: 'failed',
    endedAt: clock.at(-2 * HOUR_MS),
  });
});

test('every window earns one badge, however often the last is sent', async () => {
  const [ann, attempt] = await begin(miles);
  for (let index = 1; index <= 12; index++) {
    clock.advance(HOUR_MS);
    const proof = { index, doneM: 6500, measuredAt: clock.at() };
    await Promise.all([
      ok(report(ann, attempt, proof)),
      ok(report(ann, attempt, proof)),
    ]);
    clock.advance(3 * HOUR_MS);
  }
  expect(await ann.pull()).toMatchObject({
    attempts: [{ state: 'finished', windowsDone: 12 }],
    badges: [
      {
        id: attempt.id,
        sourceType: 'challenge',
        title: miles.title,
        earnedAt: clock.at(-3 * HOUR_MS),
      },
    ],
  });
});

test('of eight racing starts one goes live, and repeating it changes nothing', async () => {
  const ann = await server.signUp();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => put(ann, sixLoops)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([
    200,
    ...Array(7).fill(409),
  ]);

  const { attempts, cursor } = await ann.pull();
  expect(await ok(put(ann, sixLoops, attempts[0].id))).toEqual(attempts[0]);
  expect(await put(ann, miles, attempts[0].id)).toMatchObject(
    refused(409, 'id_taken'),
  );
  expect((await ann.pull(cursor)).attempts).toEqual([]);
});

test('a scheduled attempt holds the slot, goes live by itself, and frees the slot when cancelled', async () => {
  const ann = await server.signUp();
  const attempt = await ok(put(ann, sixLoops, undefined, clock.at(HOUR_MS)));
  expect(await put(ann, miles)).toMatchObject(refused(409, 'attempt_live'));
  clock.advance(HOUR_MS);
  expect([attempt.state, (await ann.pull()).attempts[0].state]).toEqual([
    'scheduled',
    'live',
  ]);
  expect(
    await ok(ann.post(`/attempts/${attempt.id}/cancel`, {})),
  ).toMatchObject({ state: 'cancelled', endedAt: clock.at() });
  await ok(put(ann, miles));
});

test('a cancellation made in time stands, however late it arrives', async () => {
  const [ann, attempt] = await begin(sixLoops);
  clock.advance(26 * HOUR_MS);
  const reply = ann.post(`/attempts/${attempt.id}/cancel`, {
    endedAt: attempt.startAt,
  });
  expect(await ok(reply)).toMatchObject({ state: 'cancelled' });
});

test('a pass that syncs 23 hours late counts, and one 25 hours late gets a 409', async () => {
  const [ann, annAttempt] = await begin(untilFailure);
  const [bo, boAttempt] = await begin(untilFailure);
  const markedAt = clock.at(50 * MINUTE_MS);

  clock.advance((1 + 23) * HOUR_MS);
  expect(await ok(markLoop(ann, annAttempt, 1, markedAt))).toMatchObject({
    windowsDone: 1,
  });
  clock.advance(2 * HOUR_MS);
  expect(await markLoop(bo, boAttempt, 1, markedAt)).toMatchObject(
    refused(409, 'window_too_late'),
  );
  expect((await bo.pull()).attempts).toMatchObject([
    { state: 'failed', windowsDone: 0 },
  ]);
  expect(await ok(markLoop(ann, annAttempt, 1, markedAt))).toMatchObject({
    windowsDone: 1,
  });
});

test('late proof reinstates a failed attempt, unless a newer one has begun', async () => {
  const [ann, annAttempt] = await begin(sixLoops);
  const [bo, boAttempt] = await begin(sixLoops);
  const markedAt = clock.at(50 * MINUTE_MS);
  clock.advance(90 * MINUTE_MS);
  expect((await ann.pull()).attempts[0].state).toBe('failed');
  await ok(put(bo, miles));

  expect(await ok(markLoop(ann, annAttempt, 1, markedAt))).toMatchObject({
    state: 'live',
    endedAt: null,
  });
  expect(await ok(markLoop(bo, boAttempt, 1, markedAt))).toMatchObject({
    state: 'failed',
  });
});

test('an attempt made wholly offline finishes when its queue arrives', async () => {
  const ann = await server.signUp();
  const attempt = await ok(
    put(ann, sixLoops, undefined, clock.at(-10 * HOUR_MS)),
  );
  for (let index = 1; index <= 6; index++) {
    await ok(
      markLoop(ann, attempt, index, clock.at((index - 10.25) * HOUR_MS)),
    );
  }
  expect(await ann.pull()).toMatchObject({
    attempts: [{ state: 'finished' }],
    badges: [{ id: attempt.id }],
  });
});

test("a loop stamped by a clock an hour fast is refused, and the phone's verdict is ignored", async () => {
  const [ann, attempt] = await begin(sixLoops);
  expect(await markLoop(ann, attempt, 2, clock.at(HOUR_MS))).toMatchObject(
    refused(400, 'proof_in_future'),
  );
  const [bo, run] = await begin(miles);
  const claim = { index: 1, doneM: 10, measuredAt: clock.at(), passed: true };
  expect(await ok(report(bo, run, claim))).toMatchObject({
    windowsDone: 0,
    results: [{ passed: false }],
  });
});

test("another athlete's attempt, and what doesn't exist, are refused", async () => {
  const [, attempt] = await begin(sixLoops);
  const bo = await server.signUp();
  const replies = [
    await put(bo, sixLoops, attempt.id),
    await markLoop(bo, attempt, 1),
    await bo.post(`/attempts/${attempt.id}/cancel`, {}),
    await markLoop(bo, { id: randomUUID() }, 1),
    await put(bo, { id: randomUUID() }),
  ];
  expect(replies.map(reply => reply.status)).toEqual([403, 404, 404, 404, 404]);
});

test('a watch’s run passes a distance window, in time, and a cut takes that back only while it is open', async () => {
  const byDistance = challengeTemplates.find(each => each.requiredM);
  const [ann, attempt] = await begin(byDistance);
  const standing = async () => (await ann.pull()).attempts[0];
  const leg = (hours, fields) =>
    save(
      ann,
      runAt(Date.parse(attempt.startAt) + hours * HOUR_MS, {
        source: 'strava',
        ...fields,
      }),
    );
  const cut = (id, distanceM) =>
    ok(ann.patch(`/activities/${id}`, { distanceM }));

  clock.advance(3 * HOUR_MS);
  await leg(0, { source: 'manual', minutes: 30 });
  expect(await standing()).toMatchObject({ windowsDone: 0 });
  const { id } = await leg(1);
  expect(await standing()).toMatchObject({ windowsDone: 1 });
  await cut(id, 2000);
  expect(await standing()).toMatchObject({ windowsDone: 0 });
  clock.advance(MINUTE_MS);
  await cut(id, 7000);
  expect(await standing()).toMatchObject({ windowsDone: 1 });

  clock.advance(6 * HOUR_MS);
  await cut(id, 2000);
  expect(await standing()).toMatchObject({ state: 'failed', windowsDone: 1 });
  await leg(5);
  expect(await standing()).toMatchObject({ state: 'live', windowsDone: 2 });
  clock.advance(28 * HOUR_MS);
  await leg(9);
  expect(await standing()).toMatchObject({ state: 'failed', windowsDone: 2 });
});
