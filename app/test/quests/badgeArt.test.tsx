import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { catalogueQuests, sceneryOf } from '@eqt/core/catalogue/quests';
import { render } from '@testing-library/react-native';
import { designOf } from '~/views/components/badgeArt/design';
import { Medal } from '~/views/components/badgeArt/medal';
import { SCENERIES } from '~/views/components/scenery/sceneries';

const questDesign = quest =>
  designOf(
    { sourceType: 'quest', designId: quest.id, title: quest.title },
    quest,
    'km',
  );

const outlines = design =>
  JSON.stringify(render(<Medal design={design} size={40} />).toJSON())
    .match(/"d":"[^"]*"/g)
    .join();

test('every quest and challenge has a drawing of its own', () => {
  const designs = [
    ...catalogueQuests.map(questDesign),
    ...challengeTemplates.map(({ id, title }) =>
      designOf({ sourceType: 'challenge', designId: id, title }, null, 'km'),
    ),
  ];
  expect(designs.filter(design => !design.emblem)).toEqual([]);
  const drawings = designs.map(outlines);
  expect(new Set(drawings).size).toBe(designs.length);
  expect(drawings.join()).not.toMatch(/NaN|Infinity/);
});

test('every scenery that the catalogue names exists', () => {
  expect(Object.keys(SCENERIES)).toEqual(
    expect.arrayContaining(catalogueQuests.map(({ id }) => sceneryOf(id))),
  );
});

test.each([
  [
    'due east',
    [
      [0, 0],
      [1, 0],
    ],
  ],
  [
    'over the date line',
    [
      [179, 10],
      [-179, 11],
    ],
  ],
  [
    'with a repeated waypoint',
    [
      [5, 60],
      [5, 60],
      [5, 61],
      [5, 60],
    ],
  ],
])('an expedition %s fits its badge', (_, coordinates) => {
  const expedition = {
    ...catalogueQuests[0],
    id: 'mine',
    checkpoints: [],
    ownerId: 'me',
    routeGeoJson: { coordinates },
  };
  const figures = outlines(questDesign(expedition));
  expect(figures).not.toMatch(/NaN|Infinity|\d{3}\./);
});
