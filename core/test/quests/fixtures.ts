import fc from 'fast-check';
import { catalogueQuests } from '../../src/catalogue/quests';
import { checkStart, newEnrollment } from '../../src/quests/join';
import { DAY_MS, HOUR_MS, toInstant } from '../../src/time';

export const T0 = Date.UTC(2026, 4, 1, 12);
export const day = days => T0 + days * DAY_MS;

export const quest = title => catalogueQuests.find(q => q.title === title);

export const request = (title, start = T0, existing = [], now = start) => ({
  id: `try-${existing.length}`,
  userId: 'athlete',
  quest: quest(title),
  startedAt: toInstant(start),
  existing,
  now,
});

export function join(...args) {
  checkStart(request(...args));
  return newEnrollment(request(...args));
}

let made = 0;

export const run = (start, km, hours = 1, rest = {}) => ({
  id: `activity-${made++}`,
  movingSec: hours * 3600,
  elevGainM: 0,
  sport: 'run',
  startedAt: toInstant(start),
  endedAt: toInstant(start + hours * HOUR_MS),
  distanceM: km * 1000,
  sets: [],
  hiddenStart: false,
  duplicateOf: null,
  deletedAt: null,
  ...rest,
});

export const ride = (start, km, hours = 1, rest = {}) =>
  run(start, km, hours, { sport: 'ride', ...rest });

export const lift = (start, ...sets) =>
  run(start, 0, 1, {
    sport: 'strength',
    sets: sets.map(([exercise, reps, loadKg = 0]) => ({
      exercise,
      reps,
      loadKg,
    })),
  });

const rarely = (usual, rare) =>
  fc.oneof(
    { weight: 6, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constant(rare) },
  );

/** Whole hours, so that ties and exact boundaries come up often. */
const anyActivity = fc
  .tuple(
    fc.integer({ min: -48, max: 240 }),
    fc.integer({ min: 0, max: 90_000_000 }),
    fc.integer({ min: 0, max: 30 }),
    fc.record({
      sport: fc.constantFrom('run', 'ride'),
      hiddenStart: rarely(false, true),
      duplicateOf: rarely(null, 'twin'),
      deletedAt: rarely(null, toInstant(T0)),
    }),
  )
  .map(([hour, mm, hours, rest]) =>
    run(T0 + hour * HOUR_MS, mm / 1_000_003, hours, rest),
  );

export const anyHistory = fc.array(anyActivity, { maxLength: 40, size: 'max' });

export const anyTitle = fc.constantFrom(
  'The First Hundred',
  '500 km in 8 Days',
  'The Hundred-Mile Week',
  'Spine Race',
);
