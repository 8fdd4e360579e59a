import { findShortfalls } from '@eqt/core/changes/shortfalls';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { changeActivity, deleteActivity } from '~/lib/data/activityWrites';
import { perform } from '~/lib/data/perform';
import { sqliteStore } from '~/lib/data/sqliteStore';
import {
  PULL_UPS_1000,
  RIDE_500_KM_IN_8_DAYS,
  RUN_100_KM,
} from '../../server/test/support/fixtures';
import { joinQuest, record, shownOn, startSite } from './simulation/household';

vi.useFakeTimers({ toFake: ['Date'] });

const site = await startSite();
afterAll(site.close);

const SLOTS = 5;
const isWorkout = slot => slot === 0;

// Each entry has hours of its own, on any day, so that no two are one outing.
const VALUES = {
  day: fc.integer({ min: 1, max: 12 }),
  sport: fc.constantFrom('run', 'ride'),
  distanceM: fc.constantFrom(8000, 45_000, 104_607, 520_000),
  movingSec: fc.constantFrom(1800, 4320),
  reps: fc.constantFrom(10, 990, 1010),
};
const step = fc.record({
  phone: fc.nat(1),
  slot: fc.nat(SLOTS - 1),
  act: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'edit',
    'sync',
    'sync',
    'delete',
  ),
  values: fc.record(VALUES, { requiredKeys: [] }),
});

function fieldsOf(origin, slot, { day, sport, distanceM, movingSec, reps }) {
  const startedAt =
    day && toInstant(origin - day * DAY_MS + 2 * slot * HOUR_MS);
  const fields = isWorkout(slot)
    ? { startedAt, sets: reps && [{ exercise: 'pull-up', reps }] }
    : { startedAt, sport, distanceM, movingSec };
  return JSON.parse(JSON.stringify(fields));
}

async function enter(phone, origin, slot, values) {
  const { startedAt, movingSec = 0, ...rest } = fieldsOf(origin, slot, values);
  return record(phone, 0, 0, {
    ...{ source: 'manual', sport: 'strength', startedAt, movingSec, ...rest },
    endedAt: toInstant(Date.parse(startedAt) + movingSec * 1000),
  });
}

async function onThreeQuests(origin) {
  const home = await site.household();
  for (const quest of [RUN_100_KM, RIDE_500_KM_IN_8_DAYS, PULL_UPS_1000])
    await joinQuest(home.a, (Date.now() - origin) / DAY_MS + 10, quest);
  return home;
}

/** The athlete takes each offer to reopen. */
const reopenWhatIsShort = phone =>
  phone.run(async (sql, accountId) => {
    const store = sqliteStore(sql, accountId);
    for (const { finished } of await findShortfalls(
      store,
      () => true,
      Date.now(),
    ))
      await perform(
        sql,
        accountId,
        { type: 'reopenQuest', id: finished.id },
        '',
      );
  });

async function totalsOn(phone) {
  const { activities, enrollments, badges } = await shownOn(phone);
  return {
    activities: activities.map(
      ({ id, userId, editedAt, ...figures }) => figures,
    ),
    quests: enrollments
      .map(({ title, state, progress, target }) => [
        title,
        state,
        Math.min(progress, target),
      ])
      .sort(),
    badges: badges.map(({ title }) => title).sort(),
  };
}

test('any run of corrections, on either phone and in any order of syncing, gives the totals of entering the right thing first', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record(VALUES), { minLength: SLOTS, maxLength: SLOTS }),
      fc.array(step, { minLength: 8, maxLength: 16 }),
      fc.boolean(),
      async (entered, steps, aSyncsFirst) => {
        const origin = Date.now();
        const { a, b, syncAll } = await onThreeQuests(origin);
        const ids = [];
        for (const [slot, values] of entered.entries())
          ids.push(await enter(a, origin, slot, values));
        await syncAll();

        const right = new Map(entered.entries());
        for (const { phone: which, slot, act, values } of steps) {
          vi.setSystemTime(Date.now() + MINUTE_MS);
          const phone = [a, b][which];
          const shown = (await shownOn(phone)).activities;
          if (act === 'sync' || !shown.some(({ id }) => id === ids[slot])) {
            await phone.sync();
          } else if (act === 'delete') {
            await phone.run(deleteActivity, ids[slot]);
            right.delete(slot);
          } else {
            await phone.run(
              changeActivity,
              ids[slot],
              fieldsOf(origin, slot, values),
            );
            if (right.has(slot))
              right.set(slot, { ...right.get(slot), ...values });
          }
          await reopenWhatIsShort(phone);
        }
        await (aSyncsFirst ? syncAll(a, b) : syncAll(b, a));
        await reopenWhatIsShort(b);
        await syncAll(b, a);

        const careful = await onThreeQuests(origin);
        for (const [slot, values] of right)
          await enter(careful.a, origin, slot, values);
        await careful.a.sync();
        const expected = await totalsOn(careful.a);
        expect(await totalsOn(a)).toEqual(expected);
        expect(await totalsOn(b)).toEqual(expected);
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 12), endOnFailure: true },
  );
});
