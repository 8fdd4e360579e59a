import { expect, test } from 'vitest';
import { searchCatalogue, searchChallenges } from '../../src/catalogue/search';

const titles = (...args) => searchCatalogue(...args).map(({ title }) => title);

test.each([
  ['otztaler', ['Ötztaler Radmarathon']],
  [' STYRKEPROVEN ', ['Styrkeprøven Trondheim-Oslo']],
  ['utmb', ['Ultra-Trail du Mont-Blanc']],
  ['RAAM', ['Race Across America']],
  ['foresthill', ['Western States 100']],
  ['1000 pullups', ['1,000 Pull-ups']],
  [
    'Scotland',
    ['Spine Race', 'West Highland Way Race', 'London-Edinburgh-London'],
  ],
  ['cycling italy', ['Ötztaler Radmarathon']],
  ['usa 50 miles', ['JFK 50 Mile']],
  ['(', titles('')],
  ['nowhere', []],
])('a search for "%s" finds its quests', (text, expected) => {
  expect(titles(text)).toEqual(expected);
});

test('a name comes before a mention', () => {
  expect(titles('tor').slice(0, 1)).toEqual(['Tor des Géants']);
  expect(titles('america')[0]).toBe('Race Across America');
});

test("the famous races of the athlete's own sports come first", () => {
  expect(titles('', ['run']).slice(0, 2)).toEqual([
    'Ultra-Trail du Mont-Blanc',
    'Western States 100',
  ]);
  expect(titles('', ['ride']).slice(0, 2)).toEqual([
    'Tour Divide',
    'Paris-Brest-Paris',
  ]);
});

test('"backyard" finds the loop challenges, and no words find none', () => {
  expect(searchChallenges('backyard').map(each => each.requireLoop)).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect(searchChallenges(' ')).toEqual([]);
});
