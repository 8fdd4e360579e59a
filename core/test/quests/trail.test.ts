import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { questSchema } from '../../src/api/quests';
import { creditOf, withCourse } from '../../src/catalogue/courses';
import { catalogueQuests, raceFactsOf } from '../../src/catalogue/quests';
import { suggestAfter } from '../../src/catalogue/suggest';
import { haversineM } from '../../src/geo/distance';
import { routeLengthM } from '../../src/geo/route';
import { climbAlong, heightAt, legAt, pointAt } from '../../src/trail/along';
import { effortTo } from '../../src/trail/ownClimb';
import { trailOf } from '../../src/trail/trail';
import { quest } from './fixtures';

const races = catalogueQuests.filter(q => q.inspiredBy);
const utmb = trailOf(quest('Ultra-Trail du Mont-Blanc'));

test('every catalogue quest is a valid one, packed or not', () => {
  for (const q of [...catalogueQuests, ...races.map(withCourse)])
    expect(questSchema.parse(q)).toEqual(q);
});

describe.each(races)('$title', race => {
  const trail = trailOf(race);

  test('passes each checkpoint at its mark and its height', () => {
    expect(trail.marksM).toEqual(trail.marksM.toSorted((a, b) => a - b));
    for (const place of trail.places) {
      expect(haversineM(pointAt(trail, place.amount), place)).toBeLessThan(3);
      expect(heightAt(trail.relief, place.amount)).toBeCloseTo(
        place.heightM,
        0,
      );
    }
  });

  test('has two or three sentences on each, with no figure that would need a unit', () => {
    for (const { name, about } of trail.places) {
      expect(about.match(/[.!?]"?( |$)/g).length, name).toBeOneOf([2, 3]);
      expect(about).not.toMatch(/\d ?(k?m|ft|miles?|metres?|feet)\b/);
    }
  });

  test('has a line of about its length, where the line is real', () => {
    const share = routeLengthM(trail.points) / race.target;
    expect(share).toBeGreaterThan(creditOf(race) ? 0.85 : 0.5);
    expect(share).toBeLessThan(1.05);
  });

  test('claims a climb only where its heights are real', () => {
    const { climbM } = raceFactsOf(race.id);
    expect(climbAlong(trail, [0, race.target])?.upM ?? null).toBe(climbM);
  });
});

test('a climb is never less than its rise, nor a descent negative', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const measured = races.filter(race => raceFactsOf(race.id).climbM);
  fc.assert(
    fc.property(fc.constantFrom(...measured), share, share, (race, a, b) => {
      const stretch = [a, b].sort((x, y) => x - y).map(s => s * race.target);
      const { upM, downM } = climbAlong(trailOf(race), stretch);
      expect(Math.min(upM, downM)).toBeGreaterThanOrEqual(-1e-6);
    }),
  );
});

test('a leg begins on its checkpoint, and there is none after the finish', () => {
  expect(legAt(utmb, 0).to.name).toBe('Les Houches');
  expect(legAt(utmb, 44_000).from.name).toBe('Croix du Bonhomme');
  expect(legAt(utmb, 170_000)).toBeNull();
});

test('an enrolment with another target still ends at the finish', () => {
  const longer = trailOf(quest('Ultra-Trail du Mont-Blanc'), 340_000);
  expect(haversineM(pointAt(longer, 88_000), utmb.places[4])).toBeLessThan(3);
});

test("an athlete's own row gives a trail, with heights or without", () => {
  const row = {
    ...utmb.quest,
    id: 'mine',
    ownerId: 'me',
    inspiredBy: null,
    routeProfile: { ...utmb.quest.routeProfile, climbM: null },
  };
  expect(climbAlong(trailOf(row), [0, row.target]).upM).toBeCloseTo(9800, -2.5);
  const drawn = { ...row, routeProfile: undefined, checkpoints: [] };
  expect(trailOf(drawn)).toMatchObject({ relief: null, places: [] });
  expect(trailOf(quest('The First Hundred'))).toBeNull();
});

test("the athlete's climb counts an activity's share, and the finish keeps its record", () => {
  const activity = { distanceM: 10_000, elevGainM: 500 };
  const steps = [0, 10_000].map(before => ({
    activity,
    before,
    after: before + 10_000,
  }));
  const finish = { elevGainM: 1000, steps };
  const enrollment = { target: 18_000, finish };
  expect(effortTo(enrollment, steps, 10_000)).toEqual({
    climbM: 500,
    count: 1,
  });
  expect(effortTo(enrollment, steps, 12_000)).toEqual({
    climbM: 600,
    count: 2,
  });
  expect(effortTo(enrollment, [], 18_000)).toEqual({ climbM: 1000, count: 2 });
});

test('the next quest is a step up in the same sport, and never one under way or done', () => {
  const tried = (title, state) => ({ questId: quest(title).id, state });
  const after = (title, ...others) =>
    suggestAfter(quest(title), [tried(title, 'completed'), ...others])?.title;
  expect(after('Two Oceans Marathon')).toBe('JFK 50 Mile');
  expect(after('Two Oceans Marathon', tried('JFK 50 Mile', 'active'))).toBe(
    'Comrades Marathon',
  );
  expect(after('Race Across America')).toBe('Tour Divide');
  expect(after('1,000 Pull-ups')).toBe('1,500 Dips');
});
