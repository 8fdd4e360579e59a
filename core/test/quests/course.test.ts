import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  catalogueQuests,
  findCatalogueQuest,
} from '../../src/catalogue/quests';
import {
  furthestMilestone,
  milestonesOf,
  milestonesPassed,
} from '../../src/quests/milestones';
import { nextStop } from '../../src/quests/stops';
import { exercises } from '../../src/strength/exercises';
import { quest } from './fixtures';

const races = catalogueQuests.filter(q => q.inspiredBy);
const westernStates = quest('Western States 100');

describe('the catalogue', () => {
  test('has 25 races, and every id finds its own quest', () => {
    expect(races).toHaveLength(25);
    for (const q of catalogueQuests) expect(findCatalogueQuest(q.id)).toBe(q);
  });

  test('names only exercises that can be picked', () => {
    expect(exercises.map(exercise => exercise.id)).toEqual(
      expect.arrayContaining(catalogueQuests.flatMap(q => q.exercise ?? [])),
    );
  });

  test.each(races)('$title has rising marks from 0 to its target', race => {
    const marks = race.checkpoints.map(checkpoint => checkpoint.km);
    expect(marks).toEqual([...new Set(marks)].sort((a, b) => a - b));
    expect(marks[0]).toBe(0);
    expect(marks.at(-1) * 1000).toBeCloseTo(race.target);
  });
});

describe('milestones', () => {
  test('only the furthest is announced', () => {
    expect(furthestMilestone(westernStates, 70_000, 99_779).name).toBe(
      'Foresthill',
    );
    expect(furthestMilestone(westernStates, 99_779, 110_000)).toBeNull();
    expect(furthestMilestone(quest('1,000 Pull-ups'), 0, 600).name).toBe('50%');
  });

  test('each is passed exactly once, however the way is divided', () => {
    const cuts = fc.array(fc.double({ min: 0, max: 1, noNaN: true }));
    fc.assert(
      fc.property(fc.constantFrom(...catalogueQuests), cuts, (q, shares) => {
        const ends = [...shares, 1]
          .sort((a, b) => a - b)
          .map(s => s * q.target);
        const passed = ends.flatMap((end, i) =>
          milestonesPassed(q, ends[i - 1] ?? 0, end),
        );
        expect(passed).toEqual(milestonesOf(q));
      }),
    );
  });

  test('the next stop is a checkpoint, else the finish, else nothing', () => {
    expect(nextStop(westernStates, 95_000)).toMatchObject({
      name: 'Foresthill',
      left: 4779,
    });
    expect(nextStop(quest('The First Hundred'), 10_000)).toMatchObject({
      name: null,
      left: 90_000,
    });
    expect(nextStop(westernStates, westernStates.target)).toBeNull();
  });
});
