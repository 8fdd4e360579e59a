import fc from 'fast-check';
import { expect, test } from 'vitest';
import { abandon } from '../../src/quests/join';
import { ledgerOf } from '../../src/quests/ledger';
import { evaluateEnrollment } from '../../src/quests/progress';
import { toInstant } from '../../src/time';
import {
  anyHistory,
  anyTitle,
  day,
  join,
  lift,
  ride,
  run,
  T0,
} from './fixtures';

const settled = (title, activities) =>
  evaluateEnrollment(join(title), activities, day(20));
const reasons = ledger => ledger.skipped.map(entry => entry.reason);

test('each activity that did not count has its reason', () => {
  const all = [
    ride(day(-1), 10),
    ride(day(8), 10),
    run(day(1), 10),
    ride(day(1), 10, 1, { duplicateOf: 'twin' }),
    ride(day(2), 0),
  ];
  expect(reasons(ledgerOf(settled('500 km in 8 Days', all), all))).toEqual([
    'beforeStart',
    'afterDeadline',
    'otherSport',
    'duplicate',
    'nothingToAdd',
  ]);
  expect(
    reasons(ledgerOf(join('1,000 Pull-ups'), [lift(T0, ['Squat', 5, 60])])),
  ).toEqual(['otherExercise']);
});

test('a finished quest keeps deleted kilometres, and later runs do not fill the gap', () => {
  const [first, second, later] = [
    run(T0, 60),
    run(day(1), 45),
    run(day(2), 70),
  ];
  const done = settled('The First Hundred', [first, second]);
  const ledger = ledgerOf(done, [second, later]);
  expect(ledger.steps).toMatchObject([
    { activity: second, before: 60_000, after: 105_000 },
  ]);
  expect(reasons(ledger)).toEqual(['afterFinish']);
});

test('an older run that arrives after the finish takes no place in it', () => {
  const finishers = [run(day(1), 60), run(day(2), 45)];
  const done = settled('The First Hundred', finishers);
  const ledger = ledgerOf(done, [run(T0, 50), ...finishers]);
  expect(ledger.steps.map(step => step.activity)).toEqual(finishers);
  expect(reasons(ledger)).toEqual(['arrivedAfterFinish']);
});

test('an abandoned quest lists only what it had reached', () => {
  const first = run(T0, 10);
  const left = abandon(
    settled('The First Hundred', [first]),
    toInstant(day(1)),
  );
  const ledger = ledgerOf(left, [first, run(day(1), 5)]);
  expect(ledger.steps.map(step => step.activity)).toEqual([first]);
  expect(reasons(ledger)).toEqual(['afterAbandoning']);
});

test('the ledger accounts for every activity once, and adds up to the progress', () => {
  fc.assert(
    fc.property(anyTitle, anyHistory, (title, all) => {
      const enrollment = settled(title, all);
      const { steps, skipped } = ledgerOf(enrollment, all);
      expect(steps.length + skipped.length).toBe(all.length);
      expect(steps.map(step => step.before)).toEqual(
        [0, ...steps.map(step => step.after)].slice(0, -1),
      );
      expect(steps.at(-1)?.after ?? 0).toBe(enrollment.progress);
    }),
  );
});
