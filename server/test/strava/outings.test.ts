import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runAt, save } from '../support/fixtures';
import { HOUR, MINUTE, useStrava } from './support';

const world = useStrava();

/** The copies that each kind of outing leaves. `share` is how much of it a copy holds. */
const COPIES = {
  phoneOnly: [{ from: 'phone' }],
  watchOnly: [{ from: 'strava' }],
  both: [{ from: 'phone' }, { from: 'strava' }],
  twinsInStrava: [{ from: 'strava' }, { from: 'strava' }],
  twinsAndPhone: [{ from: 'strava' }, { from: 'strava' }, { from: 'phone' }],
  twoPhones: [{ from: 'phone' }, { from: 'phone' }],
  phoneDied: [{ from: 'phone', share: 0.3 }, { from: 'strava' }],
};

const anyOuting = fc.record({
  kind: fc.constantFrom(...Object.keys(COPIES)),
  minutes: fc.integer({ min: 20, max: 1800 }),
  restMinutes: fc.integer({ min: 0, max: 3000 }),
  skews: fc.array(fc.integer({ min: -90, max: 90 }), {
    minLength: 3,
    maxLength: 3,
  }),
});

/** Lays the outings end to end. Each copy has its own clock and measures its own distance. */
function copiesOf(outings, first: number) {
  let start = first;
  return outings.flatMap(({ kind, minutes, restMinutes, skews }, outing) => {
    const copies = COPIES[kind].map(({ from, share = 1 }, copy) => ({
      from,
      id: randomUUID(),
      title: `outing ${outing}${share < 1 ? ', cut short' : ''}`,
      start: start + skews[copy] * 1000,
      minutes: Math.round(minutes * share),
      distance: Math.round(minutes * share * (160 + skews[copy] / 30)),
    }));
    start += (minutes + restMinutes) * MINUTE;
    return copies;
  });
}

test('every real outing counts once, in whatever order and however often its copies arrive', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyOuting, { minLength: 1, maxLength: 7 }),
      fc.infiniteStream(fc.nat(1000)),
      async (outings, dice) => {
        const roll = () => dice.next().value;
        const ann = await world.athlete();
        const copies = copiesOf(outings, world.clock.now() - 600 * HOUR);
        const deliveries = [...copies, ...copies.filter(() => roll() % 3 === 0)]
          .map(copy => ({ copy, order: roll() }))
          .sort((a, b) => a.order - b.order);

        for (const { copy } of deliveries) {
          const { title, start, minutes, distance } = copy;
          if (copy.from === 'phone') {
            await save(
              ann,
              runAt(start, { title, minutes, distanceM: distance }),
              copy.id,
            );
            continue;
          }
          const id = 1 + copies.indexOf(copy);
          ann.onStrava.upload({
            id,
            name: title,
            start,
            elapsed_time: minutes * 60,
            distance,
          });
          if (roll() % 3 === 0) await ann.runImport();
        }
        await ann.runImport();

        expect(await ann.stored()).toHaveLength(copies.length);
        expect((await ann.counting()).map(row => row.title).sort()).toEqual(
          outings.map((_, outing) => `outing ${outing}`),
        );
      },
    ),
    { numRuns: 20 },
  ));
