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
  ['UTMB', 'Chamonix-Mont-Blanc', 'France'],
  ['saint moritz', 'St. Moritz', 'Grisons, Switzerland'],
  ['perth united kingdom', 'Perth', 'Scotland, United Kingdom'],
  ['Perth Scotland', 'Perth', 'Scotland, United Kingdom'],
  ['London UK', 'London', 'England, United Kingdom'],
  ['London, Ontario, Canada', 'London', 'Ontario, Canada'],
  ['Victoria BC', 'Victoria', 'British Columbia, Canada'],
  ['Boulder Colorado', 'Boulder', 'Colorado, United States'],
  ['Portland, ME', 'Portland', 'Maine, United States'],
  ['Portland, Maine', 'Portland', 'Maine, United States'],
  ['portland mai', 'Portland', 'Maine, United States'],
  ['Keswick, Lake District', 'Keswick', ''],
  ['München', 'Munich', 'Bavaria, Germany'],
  ['Wien Österreich', 'Vienna', 'Austria'],
  ['Roma', 'Rome', 'Italy'],
  ['Salem', 'Salem', 'India'],
  ['københ', 'Copenhagen', 'Denmark'],
])('"%s" finds %s first', async (query, name, region) => {
  expect((await searchPlaces(query))[0]).toMatchObject({
    name,
    region: expect.stringContaining(region),
  });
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
