import { randomUUID } from 'node:crypto';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { settleDuplicates } from '@eqt/core/duplicates/settle';
import { evaluateEnrollment } from '@eqt/core/quests/progress';
import { DAY_MS, HOUR_MS } from '@eqt/core/time';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  PULL_UPS_1000,
  RIDE_500_KM_IN_8_DAYS,
  RUN_100_KM,
  runAt,
} from './support/fixtures';
import { startTestServer, testClock } from './support/server';

const server = await startTestServer({ clock: testClock('2026-06-01') });
const { clock } = server;
afterAll(() => server.close());

const LONGEST_RUN = catalogueQuests
  .filter(quest => quest.sport === 'run')
  .sort((a, b) => b.target - a.target)[0];

// Few days and few slots, so that activities overlap, move and cross the tally's periods.
const startTime = fc
  .tuple(
    fc.constantFrom(3, 4, 5, 11, 12, 18, 19, 60),
    fc.integer({ min: -3, max: 3 }),
  )
  .map(([days, hours]) => clock.at(-days * DAY_MS + hours * HOUR_MS));
const slot = fc.nat(7);
const activity = fc
  .record({
    start: startTime,
    minutes: fc.constantFrom(30, 200, 2000),
    sport: fc.constantFrom('run', 'run', 'ride', 'strength'),
    source: fc.constantFrom('gps', 'manual', 'strava'),
    distanceM: fc
      .integer({ min: 0, max: 6e8 })
      .map(tenthsOfMm => tenthsOfMm / 10_007),
    sets: fc.array(
      fc.record({
        exercise: fc.constantFrom('Pull-up', 'squat'),
        reps: fc.integer({ min: 1, max: 400 }),
      }),
      { maxLength: 2 },
    ),
  })
  .map(({ start, ...fields }) => runAt(start, fields));
const edit = fc.oneof(
  fc.record({ sport: fc.constantFrom('run', 'ride') }),
  fc.record({ choice: fc.constantFrom('instead', 'both', null) }),
);
const quest = fc.constantFrom(
  RUN_100_KM,
  LONGEST_RUN,
  RIDE_500_KM_IN_8_DAYS,
  PULL_UPS_1000,
);

const write = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ method: fc.constant('put'), slot, body: activity }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ method: fc.constant('patch'), slot, body: edit }),
  },
  fc.record({ method: fc.constant('delete'), slot }),
  fc.record({ method: fc.constant('post'), slot }),
  {
    weight: 2,
    arbitrary: fc.record({
      questId: quest.map(({ id }) => id),
      startedAt: startTime,
    }),
  },
);

test('after any order of writes, the server holds what a phone works out afresh from its pulls', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(write, { minLength: 15, maxLength: 30 }),
      async writes => {
        const ann = await server.signUp();
        const ids = Array.from({ length: 8 }, () => randomUUID());
        const phone = {
          activities: new Map(),
          enrollments: new Map(),
          badges: new Map(),
          cursor: '',
        };

        for (const { method, slot, body, ...joining } of writes) {
          const { status } = await (method
            ? ann[method](
                `/activities/${ids[slot]}${method === 'post' ? '/restore' : ''}`,
                body,
              )
            : ann.put(`/enrollments/${randomUUID()}`, joining));
          expect(status).toBeLessThan(500);

          const changes = await ann.pull(phone.cursor);
          phone.cursor = changes.cursor;
          for (const row of changes.activities)
            phone.activities.set(row.id, row);
          const activities = [...phone.activities.values()];
          expect(
            new Map(activities.map(row => [row.id, row.duplicateOf])),
          ).toEqual(settleDuplicates(activities));

          const completedEarlier = new Set(phone.badges.keys());
          for (const row of changes.enrollments) {
            expect(completedEarlier).not.toContain(row.id);
            phone.enrollments.set(row.id, row);
          }
          for (const row of changes.badges) phone.badges.set(row.id, row);
          for (const row of phone.enrollments.values()) {
            expect(phone.badges.has(row.id)).toBe(row.state === 'completed');
            if (completedEarlier.has(row.id) || row.state === 'abandoned')
              continue;
            const fresh = evaluateEnrollment(
              { ...row, state: 'active', progress: 0, completedAt: null },
              activities,
              clock.now(),
            );
            expect(row).toEqual(fresh);
          }
        }
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 15) },
  );
});
