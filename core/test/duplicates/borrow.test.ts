import { expect, test } from 'vitest';
import { borrowedDetail, titleOf } from '../../src/duplicates/borrow';
import { filed, imported } from './support';

const detailOf = (km, samples = 100) => ({
  kmSplits: Array(km).fill({ distanceM: 1000, movingSec: 300, elevGainM: 0 }),
  mileSplits: [],
  heights: Array.from({ length: samples }, (_, n) => [
    (n * km * 1000) / samples,
    400,
  ]),
});
const row = imported('row', '07:00', '08:00', 10.8, { detail: null });
const file = (from, km) =>
  filed('file', from, '09:00', km, { detail: detailOf(km) });

test('a copy of about the same length lends what the activity lacks', () => {
  const lender = file('07:02', 11);
  expect(borrowedDetail(row, [lender])).toEqual({
    splits: lender,
    heights: lender,
  });
  const level = { ...row, detail: detailOf(11, 0) };
  expect(borrowedDetail(level, [lender])).toEqual({
    splits: null,
    heights: lender,
  });
});

test('a raw file lends only the part that the crop kept', () => {
  const { splits, heights } = borrowedDetail(row, [file('07:00', 31)]);
  expect(splits.detail.kmSplits).toHaveLength(10);
  expect(heights.detail.heights.at(-1)[0]).toBeLessThanOrEqual(10_800);
});

test('a fragment, or a file whose start was cropped away, lends nothing', () => {
  expect(borrowedDetail(row, [file('07:00', 4), file('06:00', 31)])).toEqual({
    splits: null,
    heights: null,
  });
});

test('a title that was typed here stands, even if it looks like a default', () => {
  const own = {
    title: 'Morning run',
    twins: { title: 'Club hills' },
    editedAt: {},
  };
  expect(titleOf(own)).toBe('Club hills');
  expect(
    titleOf({ ...own, editedAt: { title: '2026-05-04T09:00:00.000Z' } }),
  ).toBe('Morning run');
});
