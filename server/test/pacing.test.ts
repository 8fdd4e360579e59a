import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { partsByTime } from '../src/lib/pacing';

afterEach(() => vi.restoreAllMocks());

async function partsOf(inParts, items, msEach) {
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => now);
  const parts = [];
  for await (const each of inParts(items)) {
    parts.push(each);
    now += msEach * each.part.length;
  }
  return parts;
}

const upTo = length => Array.from({ length }, (_, index) => index);

test('the parts hold each item once, in order, and only the last says that it is', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(300), fc.nat(50), async (length, tenths) => {
      const parts = await partsOf(partsByTime(50), upTo(length), tenths / 10);
      expect(parts.flatMap(({ part }) => part)).toEqual(upTo(length));
      expect(parts.findIndex(({ isLast }) => isLast)).toBe(parts.length - 1);
    }),
  ));

test('parts grow while the work is quick, and shrink when it is slow', async () => {
  const inParts = partsByTime(50);
  const sizesAt = async msEach =>
    (await partsOf(inParts, upTo(200), msEach)).map(({ part }) => part.length);
  expect(await sizesAt(0.2)).toEqual([50, 150]);
  expect(await sizesAt(2)).toEqual([200]);
  expect(await sizesAt(2)).toEqual([50, 50, 50, 50]);
});
