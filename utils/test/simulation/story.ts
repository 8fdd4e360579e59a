import { changesSchema } from '@eqt/core/api/sync';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { settleAll } from '@eqt/core/duplicates/settle';
import { evaluateEnrollment } from '@eqt/core/quests/progress';
import { Refusal } from '@eqt/core/refusal';
import { DAY_MS, HOUR_MS, toInstant } from '@eqt/core/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ApiError } from '~/lib/api/call';
import { getActivity, selectActivities } from '~/lib/data/activities';
import {
  changeActivity,
  deleteActivity,
  storeActivity,
} from '~/lib/data/activityWrites';
import { listEnrollments } from '~/lib/data/enrollments';
import {
  abandonEnrollment,
  storeEnrollment,
} from '~/lib/data/enrollmentWrites';
import { listRecords } from '~/lib/data/records';
import { listWriteRefs } from '~/lib/data/writes';
import { faultyNetwork } from './network';
import { Phone } from './phone';

const STEPS = 30;
export const [BACKUP_DAY, RESTORE_DAY] = [10, 20];
const QUESTS = catalogueQuests
  .filter(
    quest =>
      quest.sport === 'run' && quest.target <= 100_000 && !quest.timeLimitDays,
  )
  .slice(0, 3);
const byId = rows => Object.fromEntries(rows.map(row => [row.id, row]));

/** Whatever has or hasn't been sent, a phone's progress follows from the activities that it shows. */
async function expectOwnFiguresRight(phone) {
  const activities = await phone.run(selectActivities, '');
  expect(activities).toEqual(await settleAll(activities, async () => []));
  for (const enrollment of await phone.run(listEnrollments)) {
    expect(enrollment).toEqual(
      evaluateEnrollment(enrollment, activities, Date.now()),
    );
  }
}

/** One athlete, two phones and a bad week, told from a seed. Throws if a kilometre is lost or doubled. */
export async function tellStory(seed, server, met, dawnOf = async () => {}) {
  const numbers = fc.sample(fc.noBias(fc.integer({ min: 0, max: 999_999 })), {
    seed,
    numRuns: 2000,
  });
  let drawn = 0;
  const random = () => numbers[drawn++ % numbers.length] / 1e6;
  const pick = items => items[Math.floor(random() * items.length)];

  const faults = { on: true, met };
  const credentials = {
    email: `${crypto.randomUUID()}@example.com`,
    password: 'a long password',
  };
  const newPhone = () =>
    new Phone(faultyNetwork(server.url, random, faults), credentials);
  const phones = [newPhone(), newPhone()];
  const origin = Date.now() - 90 * DAY_MS;

  /** What really happened: each activity that a phone confirmed as saved. */
  const truth = new Map();

  async function patiently(work) {
    for (let tries = 0; ; tries++) {
      await server.ready;
      try {
        return await work();
      } catch (error) {
        if (!(error instanceof ApiError) || error.status !== null || tries > 20)
          throw error;
      }
    }
  }

  async function act(phone, work, ...args) {
    const killed = random() < 0.15;
    const alive = await phone.survives(
      killed ? Math.floor(random() * 25) : Infinity,
      () => work(...args),
    );
    if (!alive) met.phoneKill = (met.phoneKill ?? 0) + 1;
    return alive;
  }

  async function record(phone, day, distanceM, twinned) {
    const id = crypto.randomUUID();
    const start = origin + day * DAY_MS;
    const fields = {
      sport: 'run',
      source: 'gps',
      title: 'Run',
      startedAt: toInstant(start),
      endedAt: toInstant(start + HOUR_MS),
      movingSec: 3600,
      distanceM,
      elevGainM: 10,
      polyline: '_ibE_ibEo}@?',
    };
    if (await act(phone, phone.run, storeActivity, id, fields))
      truth.set(id, { day, distanceM, twinned, title: 'Run' });
  }

  const someActivity = async phone =>
    pick(await phone.run(selectActivities, 'ORDER BY started_at, distance_m'));

  async function correct(phone, edit) {
    const id = (await someActivity(phone))?.id;
    if (
      truth.has(id) &&
      (await act(phone, phone.run, changeActivity, id, edit))
    )
      Object.assign(truth.get(id), edit);
  }

  async function sync(phone, day) {
    // In every other story the second phone knows nothing of what the backup lacks.
    if (
      seed % 2 &&
      phone === phones[1] &&
      day >= BACKUP_DAY &&
      day < RESTORE_DAY
    )
      return;
    try {
      await act(phone, phone.sync);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.status === 401) await patiently(() => phone.signIn());
    }
  }

  const moves = [
    sync,
    sync,
    sync,
    (phone, day) =>
      record(phone, day, 5000 + Math.floor(random() * 20_000), false),
    (phone, day) =>
      record(phone, day, 5000 + Math.floor(random() * 20_000), false),
    async (_phone, day) => {
      for (const phone of phones)
        await record(phone, day, 10_000 + Math.floor(random() * 200), true);
    },
    (phone, day) => correct(phone, { title: `Run ${day}` }),
    phone =>
      correct(phone, { distanceM: 1000 + Math.floor(random() * 40_000) }),
    async phone => {
      const id = (await someActivity(phone))?.id;
      if (
        id &&
        !truth.get(id)?.twinned &&
        (await act(phone, phone.run, deleteActivity, id))
      )
        truth.delete(id);
    },
    async phone => {
      const request = {
        id: crypto.randomUUID(),
        quest: pick(QUESTS),
        startedAt: toInstant(origin + random() * 10 * DAY_MS),
      };
      await act(phone, phone.run, storeEnrollment, request).catch(error =>
        expect(error).toBeInstanceOf(Refusal),
      );
    },
    async phone => {
      const enrollment = pick(await phone.run(listEnrollments));
      if (enrollment?.state === 'active' && random() < 0.3)
        await act(phone, phone.run, abandonEnrollment, enrollment);
    },
  ];

  await patiently(() =>
    phones[0]
      .signIn('signUp')
      .catch(error =>
        error.status === 409 ? phones[0].signIn() : Promise.reject(error),
      ),
  );
  await patiently(() => phones[1].signIn());
  const killAt = seed % 10 === 0 ? Math.floor(random() * STEPS) : -1;
  for (let day = 0; day < STEPS; day++) {
    await dawnOf(day);
    await server.ready;
    const move = pick(moves)(pick(phones), day);
    if (day === killAt) {
      met.serverKill = (met.serverKill ?? 0) + 1;
      server.killAndRestart();
    }
    await move;
    for (const phone of phones) await expectOwnFiguresRight(phone);
  }

  faults.on = false;
  phones.push(newPhone());
  for (const phone of phones) await patiently(() => phone.signIn());
  for (const phone of phones) await patiently(phone.sync);
  for (const phone of phones) await patiently(phone.sync);

  const changes = await patiently(() =>
    phones[0].send({ method: 'GET', path: '/sync' }, changesSchema),
  );
  const living = changes.activities.filter(activity => !activity.deletedAt);
  const titles = entries =>
    Object.fromEntries([...entries].map(([id, { title }]) => [id, title]));
  expect(titles(Object.entries(byId(living)))).toEqual(titles(truth));

  const outings = new Map();
  for (const { day, distanceM } of truth.values())
    outings.set(day, Math.max(distanceM, outings.get(day) ?? 0));
  const counted = living
    .filter(activity => !activity.duplicateOf)
    .map(activity => activity.distanceM);
  expect(counted.sort()).toEqual([...outings.values()].sort());

  for (const enrollment of changes.enrollments)
    expect(evaluateEnrollment(enrollment, living, Date.now())).toEqual(
      enrollment,
    );
  const active = changes.enrollments.filter(({ state }) => state === 'active');
  expect(new Set(active.map(({ questId }) => questId)).size).toBe(
    active.length,
  );
  const completed = changes.enrollments.filter(
    enrollment => enrollment.state === 'completed',
  );
  expect(changes.badges.map(badge => badge.sourceId).sort()).toEqual(
    completed.map(({ id }) => id).sort(),
  );

  for (const phone of phones) {
    const summaries = await phone.run(selectActivities, '');
    expect(
      byId(
        await Promise.all(
          summaries.map(({ id }) => phone.run(getActivity, id)),
        ),
      ),
    ).toEqual(byId(living));
    expect(byId(await phone.run(listRecords, 'enrollment'))).toEqual(
      byId(changes.enrollments),
    );
    expect(byId(await phone.run(listRecords, 'badge'))).toEqual(
      byId(changes.badges),
    );
    expect(await phone.run(listWriteRefs)).toEqual([]);
    phone.disk.close();
  }
}
