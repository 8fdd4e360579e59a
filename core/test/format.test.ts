import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatDistance,
  formatDuration,
  formatRate,
} from '../src/units/format';

test('R13: hours run past 24', () => {
  expect(formatDuration(102_568)).toBe('28:29:28');
  expect(formatRate('run', 120_000, 102_568, 'km')).toBe('14:15 /km');
});

test('R14: pace never reads 4:60', () => {
  expect(formatRate('run', 10_000, 2996, 'km')).toBe('5:00 /km');
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e6 }),
      fc.integer({ min: 1, max: 1e6 }),
      (metres, seconds) => {
        expect(formatRate('run', metres, seconds, 'mi')).toMatch(
          /^\d+:[0-5]\d \/mi$/,
        );
      },
    ),
  );
});

test('R15: miles', () => {
  expect(formatDistance(9656.064, 'mi')).toBe('6.00 mi');
  expect(formatRate('run', 9656.064, 3600, 'mi')).toBe('10:00 /mi');
});

test('rides show speed, and no distance shows a dash', () => {
  expect(formatRate('ride', 30_000, 3600, 'km')).toBe('30.0 km/h');
  expect(formatRate('run', 0, 60, 'km')).toBe('–');
});
