import { expect, test } from 'vitest';
import { catalogueQuests } from '../../src/catalogue/quests';
import { evaluateEnrollment } from '../../src/quests/progress';
import { racesWithinReach } from '../../src/quests/withinReach';
import { day, join, run, T0 } from './fixtures';

const WEEKLY = Array.from({ length: 10 }, (_, week) => run(day(7 * week), 17));
const reach = (activities, enrollments = []) =>
  racesWithinReach(catalogueQuests, enrollments, activities, {
    from: T0,
    now: day(100),
  });

test('the longest races covered come first, then the nearest to their finish', () => {
  const races = reach([run(day(-1), 500), ...WEEKLY]);
  const lengths = catalogueQuests
    .filter(quest => quest.inspiredBy && quest.sport === 'run')
    .map(({ target }) => target)
    .sort((a, b) => a - b);
  const beyond = lengths.findIndex(target => target > 170_000);
  expect(races.map(({ quest }) => quest.target)).toEqual([
    ...lengths.slice(beyond - 3, beyond).reverse(),
    ...lengths.slice(beyond, beyond + 2),
  ]);
  expect(races.map(({ enrollment }) => enrollment.state)).toEqual([
    ...Array(3).fill('completed'),
    ...Array(2).fill('active'),
  ]);
});

test('no race is offered that is joined, was finished since, or has had no training', () => {
  expect(reach([])).toEqual([]);
  const [covered, , , ahead] = reach(WEEKLY).map(({ quest }) => quest.title);
  const enrollments = [covered, ahead].map(title =>
    evaluateEnrollment(join(title), WEEKLY, day(100)),
  );
  const titles = reach(WEEKLY, enrollments).map(({ quest }) => quest.title);
  expect(titles).not.toContain(covered);
  expect(titles).not.toContain(ahead);
});
