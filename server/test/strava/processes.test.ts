import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { connect, importWhen } from '../../../utils/src/strava/drive';
import { startStravaStandIn } from '../../../utils/src/strava/standIn';
import { athleteOf, ok, signUp } from '../support/client';
import { spawnServer } from '../support/process';
import { freshStorage } from '../support/storage';
import { ALL_TIME, HOUR } from './support';

let strava, storage, servers, stravaAhead;

beforeEach(async () => {
  [servers, stravaAhead] = [[], 0];
  strava = await startStravaStandIn({ now: () => Date.now() + stravaAhead });
  storage = await freshStorage();
  for (let n = 1; n <= 450; n++)
    strava.athlete().upload({ start: Date.now() - 2 * n * HOUR });
});

afterEach(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await strava.close();
  await storage.remove();
});

async function spawn() {
  servers.push(await spawnServer({ ...storage.env, ...strava.env }));
  return servers.at(-1);
}

const begin = async athlete =>
  (
    await ok(
      athlete.post('/imports', { ...ALL_TIME, to: new Date().toISOString() }),
    )
  ).id;
const end = (athlete, id) =>
  importWhen(athlete, id, state => ['done', 'failed'].includes(state), 100);

test('an import goes on from its page after the process is killed', async () => {
  const first = await spawn();
  const ann = await signUp(() => servers.at(-1).url);
  await connect(ann, strava);
  const killed = new Promise(resolve =>
    strava.interruptListing(2, () => first.stop('SIGKILL').then(resolve)),
  );
  const id = await begin(ann);
  await killed;
  await spawn();
  expect(await end(ann, id)).toMatchObject({
    state: 'done',
    imported: 450,
    duplicates: 0,
  });
  const [firstRead, ...later] = strava.requests.filter(line =>
    line.includes('/activities'),
  );
  expect(later).not.toContain(firstRead);
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'S13: two processes refresh a token once, and store each activity once',
  async () => {
    const both = [await spawn(), await spawn()];
    const ann = await signUp(() => both[0].url);
    await connect(ann, strava);
    stravaAhead = 7 * HOUR;
    strava.requests.length = 0;
    strava.interrupt(/token/, () => sleep(1000));
    const phones = both.map(({ url }) => athleteOf(() => url, ann));
    const [one, other] = await Promise.all(
      phones.map(async phone => end(phone, await begin(phone))),
    );
    expect([
      one.imported + other.imported,
      one.duplicates + other.duplicates,
    ]).toEqual([450, 450]);
    expect(
      strava.requests.filter(line => line.includes('/token')),
    ).toHaveLength(1);
  },
);
