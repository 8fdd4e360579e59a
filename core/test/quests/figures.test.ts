import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { catalogueQuests } from '../../src/catalogue/quests';
import { dailyRate, forecast } from '../../src/quests/forecast';
import {
  formatAmount,
  formatGain,
  formatLeft,
  formatProgress,
  percentDone,
  progressParts,
} from '../../src/quests/format';
import { day, join, ride, run, T0 } from './fixtures';

const hundred = join('The First Hundred');
const eightDays = join('500 km in 8 Days');

describe('display', () => {
  test.each([
    [9997, 'km', '10/100 km', 10],
    [99_997, 'km', '99.9/100 km', 99],
    [104_000, 'km', '100/100 km', 100],
    [10_000, 'mi', '6.2/62.1 mi', 10],
  ])('%i m in %s reads %s', (progress, units, text, percent) => {
    expect(formatProgress({ ...hundred, progress }, units)).toBe(text);
    expect(percentDone({ ...hundred, progress })).toBe(percent);
  });

  test('a few metres left never read as none', () => {
    expect(formatAmount('distance', 3, 'km')).toBe('0.1 km');
    expect(formatAmount('reps', 1, 'km')).toBe('1 rep');
    expect(formatAmount('volume', 100_000, 'mi')).toBe('220,462 lb');
  });

  test('what was done, what is added and what is left add up as shown', () => {
    const tenths = text =>
      Math.round(10 * parseFloat((text ?? '0').replaceAll(',', '')));
    fc.assert(
      fc.property(
        fc.integer({ min: 20_000, max: 2_000_000 }),
        fc.nat(19_999),
        fc.oneof(fc.nat(200), fc.nat(30_000)),
        fc.constantFrom('km', 'mi'),
        (target, before, added, units) => {
          const at = progress => ({ ...hundred, target, progress });
          const was = progressParts(at(before), units);
          const after = at(before + added);
          expect(
            tenths(was.value) + tenths(formatLeft(at(before), target, units)),
          ).toBe(tenths(was.target));
          expect(
            tenths(was.value) + tenths(formatGain(after, before, units)),
          ).toBe(tenths(progressParts(after, units).value));
        },
      ),
    );
  });

  test('nothing reads as complete early', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...catalogueQuests),
        fc.double({ min: 0.001, max: 1000, noNaN: true }),
        fc.constantFrom('km', 'mi'),
        (quest, short, units) => {
          const standing = { ...quest, progress: quest.target - short };
          const { value, target } = progressParts(standing, units);
          expect(value).not.toBe(target);
          expect(percentDone(standing)).toBeLessThan(100);
        },
      ),
    );
  });
});

describe('forecast', () => {
  test('a short history is averaged over its own length, but at least a week', () => {
    expect(dailyRate(hundred, [run(day(-1), 14)], T0)).toBe(2000);
    expect(dailyRate(hundred, [run(day(-14), 14)], T0)).toBe(1000);
    expect(dailyRate(hundred, [run(day(-1), 14), run(day(-99), 5)], T0)).toBe(
      250,
    );
  });

  test('other sports and duplicates give no rate, and no rate gives no date', () => {
    const others = [
      ride(day(-1), 50),
      run(day(-1), 5, 1, { duplicateOf: 'a' }),
    ];
    expect(dailyRate(hundred, others, T0)).toBe(0);
    expect(forecast(hundred, 0, T0).finishAt).toBeNull();
  });

  test('a deadline gives the daily need and the lead over an even pace', () => {
    expect(
      forecast({ ...eightDays, progress: 200_000 }, 50_000, day(4)),
    ).toEqual({
      left: 300_000,
      endAt: day(8),
      finishAt: day(10),
      neededPerDay: 75_000,
      lead: -50_000,
    });
    expect(forecast(eightDays, 0, day(7.9)).neededPerDay).toBe(500_000);
  });

  test('keeping to the daily need finishes on the deadline', () => {
    fc.assert(
      fc.property(fc.nat(499_999), fc.nat(7), (progress, days) => {
        const midway = { ...eightDays, progress };
        const { neededPerDay } = forecast(midway, 0, day(days));
        expect(forecast(midway, neededPerDay, day(days)).finishAt).toBe(day(8));
      }),
    );
  });
});
