import fc from 'fast-check';
import { placeFixes, readClock, startTimeline } from '~/lib/recorder/timeline';
import { fixAt, START } from './fixes';

const SECONDS = 120;
const anyError = fc.oneof(
  fc.constant(0),
  fc.integer({ min: -60_000, max: 60_000 }),
  fc.integer({ min: -4e10, max: 4e10 }),
);

const story = fc.record({
  errorMs: anyError,
  /** Whether fixes carry the phone's time, as on iOS, or the satellites'. */
  datedByPhone: fc.boolean(),
  firstFixSec: fc.nat(40),
  batchSize: fc.constantFrom(1, 5),
  stepSec: fc.integer({ min: 1, max: 100 }),
  stepMs: anyError,
  latenciesMs: fc.array(fc.nat(900), { minLength: 7, maxLength: 7 }),
});

/** Returns the placed fixes, each with the true second at which it was taken as its height. */
function play({
  errorMs,
  datedByPhone,
  firstFixSec,
  batchSize,
  stepSec,
  stepMs,
  latenciesMs,
}) {
  const startedAt = START + errorMs;
  const timeline = startTimeline(startedAt, null);
  const placed = [];
  let batch = [];
  let readAt = START;
  for (let second = firstFixSec; second <= SECONDS; second++) {
    const wrongMs = errorMs + (second >= stepSec ? stepMs : 0);
    const fix = fixAt(second, 0, { altM: second });
    batch.push({ ...fix, t: fix.t + (datedByPhone ? wrongMs : 0) });
    if (batch.length < batchSize && second < SECONDS) continue;
    const now = fix.t + latenciesMs[second % 7];
    readClock(timeline, now + wrongMs, now - readAt);
    readAt = now;
    placed.push(...placeFixes(timeline, batch, startedAt));
    batch = [];
  }
  return placed.filter(({ t }) => t >= startedAt);
}

test('whatever the clock does, the fixes keep their order, and all but a few are placed', () => {
  fc.assert(
    fc.property(story, given => {
      const placed = play(given).sort((a, b) => a.t - b.t);
      const seconds = placed.map(({ altM }) => altM);
      expect(seconds.at(-1)).toBe(SECONDS);
      expect(seconds[0]).toBeLessThanOrEqual(given.firstFixSec + 5);
      expect(seconds.length).toBeGreaterThan(SECONDS - given.firstFixSec - 10);
      // A step of under a second is not corrected, and may swap two neighbours.
      expect(
        seconds.filter((second, i) => second < seconds[i - 1] - 1),
      ).toEqual([]);
    }),
    {
      seed: Number(process.env.SEED ?? 1),
      numRuns: Number(process.env.RUNS ?? 300),
    },
  );
});
