import { randomUUID } from 'node:crypto';
import { contract } from '@eqt/core/api/contract/index';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { applyChange } from '@eqt/core/changes/apply';
import { settleAll } from '@eqt/core/duplicates/settle';
import { evaluateEnrollment } from '@eqt/core/quests/progress';
import { Refusal } from '@eqt/core/refusal';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { postgresStore } from '@eqt/server/lib/changes/store';
import { withAthlete } from '@eqt/server/lib/turns';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { listRecords } from '~/lib/data/records';
import { sqliteStore } from '~/lib/data/sqliteStore';
import {
  PULL_UPS_1000,
  RIDE_500_KM_IN_8_DAYS,
  RUN_100_KM,
  runAt,
} from '../../server/test/support/fixtures';
import { startTestServer, testClock } from '../../server/test/support/server';
import { arrayStore } from '../src/memoryServer/store';
import { newAccount } from '../src/memoryServer/tables';
import { Phone } from './simulation/phone';

const T0 = Date.UTC(2026, 5, 1);
const server = await startTestServer({ clock: testClock(T0) });
afterAll(() => server.close());

// Few days and few ids, so that activities overlap, move and cross the tally's periods.
const time = fc
  .tuple(
    fc.constantFrom(3, 4, 5, 11, 12, 19, 60),
    fc.integer({ min: -3, max: 3 }),
  )
  .map(([days, hours]) => toInstant(T0 - days * DAY_MS + hours * HOUR_MS));
const metres = fc.nat(9e8).map(amount => amount / 10_007);
const sets = fc.array(
  fc.record({
    exercise: fc.constantFrom('Pull-up', 'squat'),
    reps: fc.integer({ min: 1, max: 700 }),
  }),
  { maxLength: 2 },
);
const some = fields => fc.record(fields, { requiredKeys: [] });

const change = (type, table, fields = fc.constant({}), weight = 1) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    slot: fc.nat(table === 'activity' ? 6 : 2).map(slot => `${table}${slot}`),
    fields,
    at: fc.option(time, { nil: undefined }),
    waitMs: fc.constantFrom(0, 0, 0, 10 * MINUTE_MS, HOUR_MS, 2 * DAY_MS),
  }),
});

const anyChange = fc.oneof(
  change(
    'saveActivity',
    'activity',
    fc
      .record({
        start: time,
        minutes: fc.constantFrom(30, 200, 2000),
        sport: fc.constantFrom('run', 'run', 'ride', 'strength'),
        source: fc.constantFrom('gps', 'manual', 'strava', 'file'),
        externalId: fc.constantFrom(null, '1', '2'),
        distanceM: metres,
        sets,
      })
      .map(({ start, ...fields }) => runAt(start, fields)),
    9,
  ),
  change(
    'editActivity',
    'activity',
    some({
      sport: fc.constantFrom('run', 'ride'),
      choice: fc.constantFrom('instead', 'both', null),
      startedAt: time,
      distanceM: metres,
    }),
    4,
  ),
  change('deleteActivity', 'activity', undefined, 2),
  change('restoreActivity', 'activity'),
  change(
    'joinQuest',
    'quest',
    fc.record({
      questId: fc.constantFrom(
        ...[RUN_100_KM, RUN_100_KM, RIDE_500_KM_IN_8_DAYS, PULL_UPS_1000].map(
          ({ id }) => id,
        ),
      ),
      startedAt: time,
    }),
    4,
  ),
  change('abandonQuest', 'quest', some({ abandonedAt: time })),
  change(
    'editEnrollment',
    'quest',
    some({ startedAt: time, finishBy: fc.option(time) }),
    3,
  ),
  change('reopenQuest', 'quest', undefined, 2),
  change(
    'startAttempt',
    'attempt',
    fc.constant(now => ({
      templateId: challengeTemplates.find(each => each.requireLoop).id,
      startAt: toInstant(now),
    })),
  ),
  change(
    'reportWindow',
    'attempt',
    fc
      .integer({ min: 1, max: 2 })
      .map(index => now => ({ index, loopMarkedAt: toInstant(now) })),
    2,
  ),
  change('cancelAttempt', 'attempt'),
);

const sorted = rows => rows.toSorted((a, b) => a.id.localeCompare(b.id));
const standing = badges => sorted(badges.filter(badge => !badge.deletedAt));

/** Each runs some work on its store within a transaction, and lists its badges. */
async function threeStores() {
  const ann = await server.signUp();
  const account = newAccount('', '', '');
  const phone = Object.assign(new Phone(), { accountId: ann.id });
  phone.session = { profile: account.profile };
  phone.launch();
  const stores = [
    {
      run: work =>
        withAthlete(server.services, ann.id, tx =>
          work(postgresStore(tx, ann.id)),
        ),
      badges: async () => (await ann.pull()).badges,
    },
    {
      run: work => phone.run((sql, id) => work(sqliteStore(sql, id))),
      badges: () => phone.run(listRecords, 'badge'),
    },
    { run: work => work(arrayStore(account)), badges: () => account.badges },
  ];
  return { userId: ann.id, stores };
}

test('any run of changes leaves PostgreSQL, SQLite and arrays equal, and as counting afresh would', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyChange, { minLength: 25, maxLength: 40 }),
      async changes => {
        const { userId, stores } = await threeStores();
        const ids = {};
        let now = T0;
        const everywhere = async work => {
          const answers = [];
          for (const store of stores) answers.push(await work(store));
          expect(answers[1]).toEqual(answers[0]);
          expect(answers[2]).toEqual(answers[0]);
          return answers[0];
        };
        const apply = made =>
          everywhere(({ run }) =>
            run(store =>
              applyChange({ store, userId, now, checksDates: true }, made),
            ).then(
              ({ result }) => result,
              error =>
                error instanceof Refusal ? error.code : Promise.reject(error),
            ),
          );

        for (const { type, slot, fields, at, waitMs } of changes) {
          now += waitMs;
          await apply({ type: 'passTime' });
          const given = typeof fields === 'function' ? fields(now) : fields;
          const id = (ids[slot] ??= randomUUID());
          await apply({
            type,
            ...contract[type].input.parse({ ...given, id, at }),
          });
        }

        const { activities, enrollments } = await everywhere(({ run }) =>
          run(async store => ({
            activities: sorted(await store.activities(Object.values(ids))),
            enrollments: sorted(await store.enrollments('all')),
            attempts: sorted(await store.attempts()),
          })),
        );
        const badges = await everywhere(async store =>
          standing(await store.badges()),
        );

        expect(activities).toEqual(
          await settleAll(activities, async () => activities),
        );
        for (const row of enrollments)
          expect(evaluateEnrollment(row, activities, now)).toEqual(row);
        expect(badges.map(({ id }) => id)).toEqual(
          enrollments.flatMap(({ id, completedAt }) => (completedAt ? id : [])),
        );
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 20), endOnFailure: true },
  );
});
