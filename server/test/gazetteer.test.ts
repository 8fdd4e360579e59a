import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { expect, test } from 'vitest';
import { searchPlaces } from '../src/lib/places/search';

test.each([
  ['tromso', 'Tromsø', 'Norway'],
  ['  TROMSØ ', 'Tromsø', 'Norway'],
  ['lodz', 'Łódź', 'Poland'],
  ['koeln', 'Köln', 'Germany'],
  ['olympic val', 'Olympic Valley', 'United States'],
  ['western states', 'Olympic Valley', 'United States'],
  ['saint moritz', 'St. Moritz', 'GR, Switzerland'],
  ['perth united kingdom', 'Perth', 'SCT, United Kingdom'],
  ['Portland, ME', 'Portland', 'ME, United States'],
  ['Leadville, Colorado', 'Leadville', 'CO, United States'],
])('"%s" finds %s first', async (query, name, region) => {
  expect((await searchPlaces(query))[0]).toMatchObject({ name, region });
});

test('lists at most ten, biggest first', async () => {
  const sizes = (await searchPlaces('san')).map(place => place.population);
  expect(sizes).toHaveLength(10);
  expect(sizes).toEqual(sizes.toSorted((a, b) => b - a));
});

test('keeps a small town whose whole name was typed', async () => {
  expect((await searchPlaces('bar')).map(place => place.name)).toContain('Bar');
});

test("finds every race's start once", async () => {
  for (const {
    checkpoints: [start],
    inspiredBy,
  } of catalogueQuests.filter(quest => quest.checkpoints.length)) {
    const found = (await searchPlaces(start.name)).filter(place =>
      place.startOf?.includes(inspiredBy),
    );
    expect(found, start.name).toHaveLength(1);
  }
});

test.each(['', ' ', '%', ',,', 'zzzqqq'])('"%s" finds nothing', async query => {
  expect(await searchPlaces(query)).toEqual([]);
});
