import fc from 'fast-check';
import { expect, test } from 'vitest';
import { trackDetailSchema } from '../../src/api/activities';
import {
  addFixes,
  liveFigures,
  openLegs,
  pauseTrack,
  replayTrack,
  resumeTrack,
  startTrack,
  summariseTrack,
} from '../../src/track/track';
import { at, fixAt, START } from './paths';

const stretch = fc.record({
  fixes: fc.integer({ min: 1, max: 40 }),
  every: fc.constantFrom(1, 1, 1, 0.2, 5, 15, 90),
  speed: fc.constantFrom(0, 0.3, 1, 3, 12, 40),
  heading: fc.integer({ min: 0, max: 6 }),
  offM: fc.constantFrom(0, 0, 0, 22, 3000),
  rise: fc.constantFrom(0, 0.2, -0.2, null),
  accuracyM: fc.constantFrom(null, 4, 25, 80),
  isPaused: fc.constantFrom(false, false, false, true),
});

/** Runs, halts, gaps, jumps and pauses in any order. */
const outing = fc
  .array(stretch, { maxLength: 14, size: 'max' })
  .map(stretches => {
    const fixes = [];
    const pauses = [];
    let [second, north, east, altM] = [0, 0, 0, 500];
    for (const {
      every,
      speed,
      heading,
      offM,
      rise,
      accuracyM,
      ...rest
    } of stretches) {
      if (rest.isPaused)
        pauses.push([
          Math.round(at(second)) + 1,
          Math.round(at(second + every * rest.fixes)) + 1,
        ]);
      for (let i = 0; i < rest.fixes; i++) {
        second += every;
        north += speed * every * Math.cos(heading);
        east += speed * every * Math.sin(heading);
        altM += (rise ?? 0) * every;
        const fix = fixAt(
          second,
          north + Math.sin(i * i),
          east + offM,
          rise === null ? null : altM,
        );
        fixes.push({ ...fix, t: Math.round(fix.t), accuracyM });
      }
    }
    return { fixes, pauses };
  });

const sport = fc.constantFrom('run', 'ride');
const sum = (items, value) =>
  items.reduce((total, item) => total + value(item), 0);

test('batches, snapshots and looking at the figures change nothing', () => {
  fc.assert(
    fc.property(
      sport,
      outing,
      fc.infiniteStream(fc.integer({ min: 1, max: 30 })),
      (sport, { fixes, pauses }, sizes) => {
        let track = startTrack(sport, START);
        const presses = pauses.flatMap(([from, to]) => [
          [from, pauseTrack],
          [to, resumeTrack],
        ]);
        for (let first = 0; first < fixes.length;) {
          const batch = fixes.slice(first, (first += sizes.next().value));
          while (presses[0]?.[0] <= batch.at(-1).t) {
            const [t, press] = presses.shift();
            press(track, t);
          }
          addFixes(track, [...batch.toReversed(), batch[0]]);
          summariseTrack(track);
          track = JSON.parse(JSON.stringify(track));
        }
        for (const [t, press] of presses) press(track, t);
        const whole = summariseTrack(replayTrack(sport, fixes, pauses, START));
        expect(summariseTrack(track)).toEqual(whole);
        const { distanceM, movingSec, elevGainM } = whole;
        expect(liveFigures(track)).toMatchObject({
          distanceM,
          movingSec,
          elevGainM,
        });
      },
    ),
  );
});

test('legs and splits add up to the totals, and no leg overlaps another or a pause', () => {
  fc.assert(
    fc.property(sport, outing, (sport, { fixes, pauses }) => {
      const track = replayTrack(sport, [], pauses, START);
      const legs = [...addFixes(track, fixes), ...openLegs(track)];
      const { distanceM, movingSec, elevGainM, detail } = summariseTrack(track);
      expect(sum(legs, leg => leg.metres)).toBeCloseTo(distanceM, 6);
      expect(sum(legs, leg => leg.toT - leg.fromT) / 1000).toBeCloseTo(
        movingSec,
        6,
      );
      const isSound = ({ fromT, toT }, i) =>
        fromT < toT &&
        fromT >= (legs[i - 1]?.toT ?? START) &&
        !pauses.some(([from, to]) => fromT < to && toT > from);
      expect(legs.filter((leg, i) => !isSound(leg, i))).toEqual([]);
      trackDetailSchema.parse(detail);
      for (const splits of [detail.kmSplits, detail.mileSplits]) {
        for (const [figure, total] of Object.entries({
          distanceM,
          movingSec,
          elevGainM,
        })) {
          expect(
            Math.abs(sum(splits, split => split[figure]) - total),
          ).toBeLessThanOrEqual(0.051 * splits.length);
        }
      }
    }),
    { numRuns: 300 },
  );
});
