import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatProgress, percentDone } from '../../src/quests/format';
import { abandon, replace } from '../../src/quests/join';
import { withRecording } from '../../src/quests/live';
import {
  badgeFor,
  contribution,
  evaluateEnrollment,
  relevantSpan,
} from '../../src/quests/progress';
import { HOUR_MS, toInstant } from '../../src/time';
import { KG_PER_LB } from '../../src/units/measures';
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

const hundred = join('The First Hundred');
const eightDays = join('500 km in 8 Days');
const evaluate = (enrollment, activities, now = day(1)) =>
  evaluateEnrollment(enrollment, activities, now);

describe('what counts', () => {
  test('Check 4: a 10 km run is 10/100 km, 10%', () => {
    const after = evaluate(hundred, [run(T0, 10)]);
    expect(formatProgress(after, 'km')).toBe('10/100 km');
    expect(percentDone(after)).toBe(10);
  });

  test.each([
    ['began a moment early', run(T0 - 1, 10)],
    ['is another sport', ride(T0, 10)],
    ['is a duplicate', run(T0, 10, 1, { duplicateOf: 'twin' })],
    ['was deleted', run(T0, 10, 1, { deletedAt: toInstant(T0) })],
  ])('nothing from an activity that %s', (_, activity) => {
    expect(contribution(hundred, activity)).toBe(0);
  });

  test('a hidden start counts for a quest joined that day, and not the next', () => {
    const hidden = run(T0 - 12 * HOUR_MS + 1000, 100, 9, { hiddenStart: true });
    expect(evaluate(hundred, [hidden])).toMatchObject({
      state: 'completed',
      completedAt: hundred.startedAt,
    });
    const atMidnight = join('The First Hundred', T0 + 12 * HOUR_MS);
    expect(contribution(atMidnight, hidden)).toBe(0);
  });

  test('Check 5: the last ten pull-ups complete the quest, however they are spelt', () => {
    const before = [lift(T0, ['Pull-up', 990], ['Push-up', 50])];
    const pullUps = join('1,000 Pull-ups');
    expect(evaluate(pullUps, before).progress).toBe(990);
    const done = evaluate(
      pullUps,
      [...before, lift(day(1), ['pullups', 10])],
      day(2),
    );
    expect(badgeFor(done)).toMatchObject({
      id: pullUps.id,
      designId: pullUps.questId,
      earnedAt: toInstant(day(1) + HOUR_MS),
    });
  });

  test('Y2: volume adds reps times load over every exercise', () => {
    const session = lift(T0, ['Squat', 10, 100], ['Row', 10, 100 * KG_PER_LB]);
    expect(contribution(join('100,000 kg'), session)).toBeCloseTo(1453.59, 2);
    expect(contribution(join('Fifty Tonnes of Deadlifts'), session)).toBe(0);
  });

  test.each([3, 7, 10, 11, 49, 365])(
    '%i equal parts reach the whole',
    parts => {
      const runs = Array.from({ length: parts }, (_, i) =>
        run(day(i), 100 / parts),
      );
      expect(evaluate(hundred, runs).state).toBe('completed');
    },
  );

  test('one metre short is not complete', () => {
    expect(evaluate(hundred, [run(T0, 99.999)]).state).toBe('active');
  });
});

describe('deadlines', () => {
  test('a ride past the deadline counts for the share of its time before it', () => {
    expect(contribution(eightDays, ride(day(8) - HOUR_MS, 100, 4))).toBe(
      25_000,
    );
    expect(contribution(eightDays, ride(day(8), 100, 0))).toBe(0);
  });

  test('a share of reps is whole', () => {
    const late = lift(day(30) - HOUR_MS / 2, ['push-up', 25]);
    expect(contribution(join('The Push-up Month'), late)).toBe(12);
  });

  test('the quest fails at the deadline and not before', () => {
    expect(evaluate(eightDays, [], day(8) - 1).state).toBe('active');
    expect(evaluate(eightDays, [], day(8)).state).toBe('failed');
  });

  test('work that syncs late revives a failed quest, dated no later than the deadline', () => {
    const early = ride(T0, 450, 20);
    const failed = evaluate(eightDays, [early], day(9));
    const late = ride(day(8) - 2 * HOUR_MS, 100, 4);
    expect(evaluate(failed, [early, late], day(20))).toMatchObject({
      state: 'completed',
      completedAt: eightDays.deadline,
    });
    expect(evaluate(replace(failed), [early, late]).state).toBe('abandoned');
  });
});

test('a completion stands, whatever is deleted or abandoned later', () => {
  const done = evaluate(hundred, [run(T0, 101)]);
  expect(evaluate(done, [])).toEqual(done);
  expect(abandon(done, toInstant(day(1)))).toEqual(done);
});

test('a recording in progress moves only the quests that it will count toward', () => {
  const moved = (startedAt, km, now) =>
    withRecording(
      [hundred, eightDays],
      { sport: 'ride', distanceM: km * 1000, startedAt },
      now,
    ).map(e => e.progress);
  expect(moved(T0, 0, T0)).toEqual([0]);
  expect(moved(T0, 40, day(1))).toEqual([40_000]);
  expect(moved(T0 - 1, 40, day(1))).toEqual([]);
  expect(moved(day(7), 600, day(9))).toEqual([]);
});

describe('properties', () => {
  test('arrival order changes nothing, to the last bit', () => {
    const shuffled = anyHistory.chain(all =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray(all, { minLength: all.length }),
      ),
    );
    fc.assert(
      fc.property(anyTitle, shuffled, (title, [one, other]) => {
        expect(evaluate(join(title), one)).toEqual(
          evaluate(join(title), other),
        );
      }),
    );
  });

  test('any order of adding, editing and deleting gives a fresh sum', () => {
    const slots = fc.infiniteStream(fc.nat(9));
    fc.assert(
      fc.property(anyHistory, slots, (writes, slot) => {
        const stored = new Map();
        let enrollment = join('Race Across America');
        for (const write of writes) {
          stored.set(slot.next().value, { ...write, hiddenStart: false });
          enrollment = evaluate(enrollment, [...stored.values()]);
        }
        const sum = [...stored.values()]
          .filter(a => a.sport === 'ride' && !a.deletedAt && !a.duplicateOf)
          .filter(a => a.startedAt >= enrollment.startedAt)
          .reduce((total, a) => total + a.distanceM, 0);
        expect(enrollment.progress).toBeCloseTo(sum, 2);
      }),
    );
  });

  test('nothing outside the relevant span counts', () => {
    fc.assert(
      fc.property(anyTitle, anyHistory, (title, all) => {
        const { from, to } = relevantSpan(join(title));
        const within = all.filter(
          a => Date.parse(a.startedAt) >= from && Date.parse(a.startedAt) < to,
        );
        expect(evaluate(join(title), within)).toEqual(
          evaluate(join(title), all),
        );
      }),
    );
  });
});
