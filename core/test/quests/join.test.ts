import fc from 'fast-check';
import { expect, test } from 'vitest';
import { abandon, closeEarlierTries } from '../../src/quests/join';
import { ledgerOf } from '../../src/quests/ledger';
import { previewJoin } from '../../src/quests/preview';
import { evaluateEnrollment } from '../../src/quests/progress';
import { Refusal } from '../../src/refusal';
import { HOUR_MS, toInstant } from '../../src/time';
import {
  anyHistory,
  anyTitle,
  day,
  join,
  request,
  ride,
  run,
  T0,
} from './fixtures';

const HUNDRED = 'The First Hundred';
const TIMED = '500 km in 8 Days';

test('the time limit runs from the chosen start', () => {
  expect(join(TIMED, T0, [], day(3)).deadline).toBe(toInstant(day(8)));
});

test('a start more than a day ahead is refused', () => {
  expect(() => join(HUNDRED, day(1) + 1, [], T0)).toThrow('a day ahead');
});

test('one active enrolment per quest', () => {
  const first = join(HUNDRED);
  expect(() => join(HUNDRED, T0, [first])).toThrow('already on this quest');
  expect(join(HUNDRED, T0, [abandon(first, toInstant(T0))]).state).toBe(
    'active',
  );
  expect(join(TIMED, T0, [first]).state).toBe('active');
});

test('a repeat starts after the last completion', () => {
  const done = evaluateEnrollment(join(HUNDRED), [run(T0, 100, 0)], day(1));
  expect(() => join(HUNDRED, T0, [done], day(1))).toThrow('must start after');
  expect(join(HUNDRED, T0 + 1, [done], day(1)).state).toBe('active');
});

test('an activity that ends in the future dates no badge there, and does not count for a repeat', () => {
  const ahead = [run(T0 + 2 * HOUR_MS, 100, 9)];
  const done = evaluateEnrollment(join(HUNDRED), ahead, T0);
  expect(done.completedAt).toBe(toInstant(T0));
  const repeat = join(HUNDRED, T0 + 1, [done]);
  expect(evaluateEnrollment(repeat, ahead, day(1)).progress).toBe(0);
});

test('a hidden start does not count again for a repeat joined the same day', () => {
  const hidden = [run(T0 - 12 * HOUR_MS + 1000, 100, 9, { hiddenStart: true })];
  const done = evaluateEnrollment(join(HUNDRED), hidden, T0);
  const repeat = join(HUNDRED, T0 + HOUR_MS, [done]);
  expect(evaluateEnrollment(repeat, hidden, day(1)).progress).toBe(0);
});

test('a try that ran out of time is abandoned only by one that shares its days', () => {
  const overdue = [join(TIMED)];
  const closedBy = start =>
    closeEarlierTries(join(TIMED, start, overdue, day(9)), overdue);
  expect(closedBy(day(3))).toMatchObject([{ state: 'abandoned' }]);
  expect(closedBy(day(8))).toEqual([]);
  expect(closedBy(day(-7))).toMatchObject([{ state: 'abandoned' }]);
  expect(closedBy(day(-40))).toEqual([]);
});

test('no activity ever counts toward two badges of one quest', () => {
  const starts = fc.array(fc.integer({ min: -100, max: 250 }), {
    minLength: 4,
  });
  fc.assert(
    fc.property(anyTitle, anyHistory, starts, (title, all, hours) => {
      let tries = [];
      const credited = [];
      hours.forEach((hour, turn) => {
        try {
          const joined = join(title, T0 + hour * HOUR_MS, tries, day(20));
          const closed = closeEarlierTries(joined, tries);
          tries = [
            ...tries.map(e => closed.find(c => c.id === e.id) ?? e),
            hour % 3 ? joined : abandon(joined, toInstant(day(5))),
          ];
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        const synced = all.slice(0, (all.length * (turn + 1)) / hours.length);
        tries = tries.map(before => {
          const after = evaluateEnrollment(before, synced, day(20));
          if (after.completedAt && !before.completedAt)
            credited.push(
              ...ledgerOf(after, synced).steps.map(s => s.activity),
            );
          return after;
        });
      });
      expect(new Set(credited).size).toBe(credited.length);
    }),
    { numRuns: 500 },
  );
});

test('the preview says what already counts and when the rest would be done', () => {
  const weekly = Array.from({ length: 12 }, (_, week) =>
    run(day(-1 - 7 * week), 14),
  );
  const preview = previewJoin(request(HUNDRED, day(-10), [], T0), weekly);
  expect(preview).toMatchObject({
    enrollment: { progress: 28_000 },
    activityCount: 2,
    ratePerDay: 2000,
    forecast: { finishAt: day(36) },
  });
});

test('the preview holds for a start that is days ahead of a wrong clock', () => {
  const preview = previewJoin(request(HUNDRED, day(9), [], T0), []);
  expect(preview.enrollment).toMatchObject({ state: 'active', progress: 0 });
});

test('the preview shows a start so early that time has already run out', () => {
  const preview = previewJoin(request(TIMED, T0, [], day(9)), [ride(T0, 50)]);
  expect(preview.enrollment.state).toBe('failed');
});
