import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDuration, formatNumber } from '../src/units/format';
import {
  parseCount,
  parseDistance,
  parseDuration,
  parseLoad,
  parseNumber,
} from '../src/units/parse';

const outcome = parsed =>
  parsed.problem ?? Math.round(parsed.value * 1000) / 1000;

test.each([
  ['62,5', 62.5],
  [' 62.5 ', 62.5],
  ['６２．５', 62.5],
  [',5', 0.5],
  ['5.', 5],
  ['0,125', 0.125],
  ['1,250.5', 1250.5],
  ['1.250,5', 1250.5],
  ['1\u202f250', 1250],
  ["1'250", 1250],
  ['1,000,000', 1e6],
  ['1,000', 'ambiguous'],
  ['1.000', 'ambiguous'],
  ['  ', 'empty'],
  ['-5', 'invalid'],
  ['1e3', 'invalid'],
  ['1,2,3', 'invalid'],
  ['1,000,5', 'invalid'],
  ['1 2', 'invalid'],
  ['.', 'invalid'],
])('the number %j reads as %s', (text, expected) => {
  expect(outcome(parseNumber(text))).toBe(expected);
});

test.each([
  ['10', 10],
  ['1,000', 1000],
  ['1.000', 1000],
  ['10.0', 10],
  ['7,5', 'invalid'],
  ['', 'empty'],
])('the count %j reads as %s', (text, expected) => {
  expect(outcome(parseCount(text))).toBe(expected);
});

test.each([
  ['62,5', 'kg', 62.5],
  ['100', 'lb', 45.359],
  ['100 LBS', 'kg', 45.359],
  ['20kg', 'lb', 20],
  ['1,000', 'lb', 'ambiguous'],
  ['61.235', 'kg', 61.235],
  ['10 stone', 'kg', 'invalid'],
  ['kg', 'kg', 'invalid'],
])('the load %j in %s reads as %s', (text, unit, expected) => {
  expect(outcome(parseLoad(text, unit))).toBe(expected);
});

test.each([
  ['21.097', 'km', 21_097],
  ['10k', 'mi', 10_000],
  ['6', 'mi', 9656.064],
  ['800 m', 'km', 800],
  ['1,000', 'km', 'ambiguous'],
  ['far', 'km', 'invalid'],
])('the distance %j in %s reads as %s', (text, units, expected) => {
  expect(outcome(parseDistance(text, units))).toBe(expected);
});

test.each([
  ['1:05:00', 3900],
  ['1.05.00', 3900],
  ['49:56', 2996],
  ['90:00', 5400],
  ['45', 2700],
  ['7,5', 450],
  ['1h05', 3900],
  ['1 H 5 min 3 s', 3903],
  ['1,5 hours', 5400],
  ['20m30', 1230],
  ['40s', 40],
  ['45.30', 'ambiguous'],
  ['1:75:00', 'invalid'],
  ['1 05', 'invalid'],
  ['soon', 'invalid'],
  ['', 'empty'],
])('the duration %j reads as %s', (text, expected) => {
  expect(outcome(parseDuration(text))).toBe(expected);
});

test('what the app prints reads back as the same value', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), whole => {
      expect(parseDuration(formatDuration(whole))).toEqual({ value: whole });
      expect(parseCount(formatNumber(whole))).toEqual({ value: whole });
      expect(parseNumber(formatNumber(whole / 100, 2))).toEqual({
        value: whole / 100,
      });
    }),
  );
});
