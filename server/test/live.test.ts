import { HOUR_MS } from '@eqt/core/time';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { athleteOf, ok } from './support/client';
import { runAt, save } from './support/fixtures';
import { ask, befriend, turnOn } from './support/friends';
import { startTestServer } from './support/server';

// With no timeout to end a wait, only a wake can.
vi.mock('@eqt/core/api/notifications', async original => ({
  ...(await original()),
  LIVE_WAIT_MS: 3_600_000,
}));

let server, ann, bea;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  [ann, bea] = await Promise.all([server.signUp('Ann'), server.signUp('Bea')]);
});

/** Resolves once `holder` has the call. Like the app, it asks again after a wake that brought nothing. */
async function startWaiting(athlete, holder = server, once = false) {
  const { changes } = await ok(athlete.get('/notifications?token=phone'));
  const wait = vi.spyOn(holder.services.live, 'wait');
  const poll = async () => {
    const outbox = await ok(
      athlete.get(`/notifications?token=phone&changes=${changes}`),
    );
    return once || outbox.entries.length || outbox.changes !== changes
      ? outbox
      : poll();
  };
  const reply = poll();
  await vi.waitFor(() => expect(wait).toHaveBeenCalled(), 60_000);
  wait.mockRestore();
  return { changes, reply };
}

const recordRun = athlete =>
  save(athlete, runAt(server.clock.at(-2 * HOUR_MS)));

it('brings a friend’s news at once', async () => {
  await befriend(ann, bea);
  await turnOn(bea, { friends: true });
  const { changes, reply } = await startWaiting(bea);
  await recordRun(ann);
  expect(await reply).toMatchObject({
    changes,
    entries: [{ news: { type: 'friendActivity' } }],
  });
});

it.each([
  ['another phone saves', () => recordRun(bea)],
  ['a request arrives', () => ask(ann, bea)],
])(
  'says that data has changed when %s, with every toggle off',
  async (_, change) => {
    const { changes, reply } = await startWaiting(bea);
    await change();
    expect((await reply).changes).not.toBe(changes);
  },
);

it('answers at once for a change that came between two calls', async () => {
  const { changes } = await ok(bea.get('/notifications'));
  await recordRun(bea);
  expect(
    (await ok(bea.get(`/notifications?changes=${changes}`))).changes,
  ).not.toBe(changes);
});

it('lets the oldest wait go when one athlete holds too many', async () => {
  const hangUp = new AbortController();
  const waits = Array.from({ length: 21 }, () =>
    server.services.live.wait('nobody', AbortSignal.any([hangUp.signal])),
  );
  expect(
    await Promise.race(waits.map((wait, index) => wait.then(() => index))),
  ).toBe(0);
  hangUp.abort();
  await Promise.all(waits);
});

it('ends with a proper reply as the server shuts down', async () => {
  const { changes, reply } = await startWaiting(bea, server, true);
  await server.restart();
  expect(await reply).toEqual({ changes, entries: [] });
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'is woken by another process on the same PostgreSQL',
  async () => {
    const other = await startTestServer({
      storage: server.storage,
      clock: server.clock,
    });
    try {
      await befriend(ann, bea);
      await turnOn(bea, { friends: true });
      const { reply } = await startWaiting(
        athleteOf(() => other.url, bea),
        other,
      );
      await recordRun(ann);
      expect((await reply).entries).toHaveLength(1);
    } finally {
      await other.close();
    }
  },
);
