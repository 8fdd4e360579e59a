import { expect, test } from 'vitest';
import { ALL_TIME, useStrava } from './support';

const world = useStrava();
const { athlete, hoursAgo } = world;

const reads = () =>
  world.strava.requests.filter(line => line.includes('/api/')).length;

const upload = (ann, count, fieldsOf) =>
  Array.from({ length: count }, (_, n) =>
    ann.onStrava.upload({ start: hoursAgo(13 * n + 2), ...fieldsOf(n) }),
  );

test.each([
  ['known starts', () => ({})],
  ['hidden starts', () => ({ hideStart: true, utc_offset: -11 * 3600 })],
  ['mixed starts', n => ({ hideStart: n % 3 > 0, utc_offset: 13 * 3600 })],
  ['short pages', n => ({ private: n % 10 === 5 })],
])('deletions between pages skip nothing, with %s', async (_name, fieldsOf) => {
  const ann = await athlete({ private: false });
  const ids = upload(ann, 450, fieldsOf);
  const shown = ids.filter((_, n) => !fieldsOf(n).private);
  world.strava.interruptListing(2, () => ann.onStrava.remove(ids[0]));
  world.strava.interruptListing(3, () =>
    ids.slice(1, 30).forEach(id => ann.onStrava.remove(id)),
  );
  const { imported, duplicates } = await ann.runImport(ALL_TIME);
  const stored = await ann.stored();
  expect(stored.map(row => Number(row.externalId)).sort()).toEqual(shown);
  expect([imported + duplicates, duplicates, reads()]).toEqual([
    shown.length,
    stored.filter(row => row.duplicateOf).length,
    4,
  ]);
});

test('500 rows at one start are all read', async () => {
  const ann = await athlete();
  upload(ann, 800, n => ({
    elapsed_time: 0,
    ...(n >= 150 && n < 650 && { start: hoursAgo(13 * 150 + 2) }),
  }));
  expect(await ann.runImport(ALL_TIME)).toMatchObject({
    state: 'done',
    imported: 800,
    duplicates: 0,
  });
});

test('rows with no start or id are each reported once, also where pages overlap', async () => {
  const ann = await athlete();
  const ids = upload(ann, 700, n => (n < 300 ? { start_date: null } : {}));
  ids.slice(595, 605).forEach(id => ann.onStrava.edit(id, { id: null }));
  expect(await ann.runImport(ALL_TIME)).toMatchObject({
    state: 'done',
    imported: 390,
    duplicates: 0,
    unreadable: 310,
  });
});

test.each([
  ['ignores `before`', (list, after) => list(after, Infinity)],
  ['gives the oldest first', (list, ...bounds) => list(...bounds).reverse()],
  [
    'has no order',
    (list, ...bounds) =>
      list(...bounds).sort((a, b) => (a.row.id % 7) - (b.row.id % 7)),
  ],
])('a listing that %s is read to its end', async (_name, answer) => {
  const ann = await athlete();
  ann.uploadMany(650);
  const list = ann.onStrava.startingBetween.bind(ann.onStrava);
  ann.onStrava.startingBetween = (...bounds) => answer(list, ...bounds);
  expect(await ann.runImport(ALL_TIME)).toMatchObject({
    state: 'done',
    imported: 650,
    duplicates: 0,
  });
  expect(reads()).toBeLessThanOrEqual(6);
});
