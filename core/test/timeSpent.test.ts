import { expect, test } from 'vitest';
import { formatTimeSpent } from '../src/units/timeSpent';

test.each([
  [0, '0 s'],
  [59.6, '1 min'],
  [2996, '50 min'],
  [3590, '1 h'],
  [112_320, '31 h 12 min'],
  [359_990, '100 h'],
  [13_413_000, '3,726 h'],
])('%d s read as %s', (seconds, text) => {
  expect(formatTimeSpent(seconds)).toBe(text);
});
