import { newActivity } from '@eqt/core/activities/create';
import { activityInputSchema } from '@eqt/core/api/activities';
import { HOUR_MS, toInstant } from '@eqt/core/time';
import fc from 'fast-check';
import { storeRows } from '~/lib/data/storage';
import { transact } from '~/lib/db';
import { totalsSince } from '~/lib/quests/totals';

const NEW_YEAR = Date.UTC(2026, 0);
const time = fc
  .constantFrom(-2000, -2, -1, 0, 1, 800)
  .map(hours => NEW_YEAR + hours * HOUR_MS);

const anyRow = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  start: time,
  sport: fc.constantFrom('run', 'ride', 'strength'),
  amount: fc.integer({ min: 1, max: 99 }),
  fate: fc.constantFrom(
    {},
    {},
    { duplicateOf: 'twin' },
    { deletedAt: toInstant(NEW_YEAR) },
  ),
});

const rowOf = ({ id, start, sport, amount, fate }) => ({
  ...newActivity({
    id,
    userId: 'athlete',
    input: activityInputSchema.parse({
      sport,
      source: 'manual',
      title: 'Outing',
      startedAt: toInstant(start),
      endedAt: toInstant(start + HOUR_MS),
      movingSec: amount,
      distanceM: sport === 'strength' ? 0 : amount,
      elevGainM: 0,
      sets:
        sport === 'strength'
          ? [{ exercise: 'squat', reps: amount, loadKg: 2 }]
          : [],
    }),
  }),
  ...fate,
});

test('totals follow activities as they are stored, moved, set aside and deleted', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyRow, { maxLength: 20, size: 'max' }),
      time,
      (writes, since) =>
        transact(async sql => {
          const accountId = crypto.randomUUID();
          for (const write of writes)
            await storeRows(sql, accountId, 'activity', [rowOf(write)]);
          const counting = [
            ...new Map(writes.map(write => [write.id, write])).values(),
          ].filter(
            ({ start, fate }) =>
              start >= since && !fate.duplicateOf && !fate.deletedAt,
          );
          const sum = (...sports) =>
            counting.reduce(
              (total, { sport, amount }) =>
                total + (sports.includes(sport) ? amount : 0),
              0,
            );
          expect(await totalsSince(sql, accountId, since)).toEqual({
            activities: counting.length,
            runM: sum('run'),
            rideM: sum('ride'),
            movingSec: sum('run', 'ride', 'strength'),
            elevGainM: 0,
            reps: sum('strength'),
            volumeKg: 2 * sum('strength'),
          });
        }),
    ),
    { numRuns: 40, seed: 1 },
  ));
