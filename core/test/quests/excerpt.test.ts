import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  curveOf,
  readingFor,
  spanAround,
  stepsAmong,
} from '../../src/quests/excerpt';
import { forecast } from '../../src/quests/forecast';
import { stepsOf } from '../../src/quests/ledger';
import { evaluateEnrollment } from '../../src/quests/progress';
import { DAY_MS, HOUR_MS, toInstant } from '../../src/time';
import { day, join, run, T0 } from './fixtures';

// From midnight UTC, where the tally's periods meet.
const history = fc
  .uniqueArray(fc.integer({ min: -5, max: 400 }), {
    maxLength: 150,
    size: 'max',
  })
  .map(days =>
    days.map(index =>
      run(day(index) - 12 * HOUR_MS, 1 + (Math.abs(index) % 7) / 1.3, 1, {
        duplicateOf: index % 11 ? null : 'twin',
      }),
    ),
  );

const within =
  ({ from, to }) =>
  ({ startedAt }) =>
    Date.parse(startedAt) >= from && Date.parse(startedAt) <= to;

test("an excerpt's steps are the whole ledger's, with the latest and each that reached a mark", () => {
  fc.assert(
    fc.property(
      history,
      fc.constantFrom('Spine Race', 'The First Hundred'),
      (all, title) => {
        const enrollment = evaluateEnrollment(join(title), all, day(500));
        const whole = stepsOf(enrollment, all);
        const marks = [25_000, 80_000, 300_000];
        const { spans, ids } = readingFor(enrollment, marks);
        const steps = stepsAmong(
          enrollment,
          all.filter(
            each =>
              ids.includes(each.id) || spans.some(span => within(span)(each)),
          ),
        );
        const wanted = [
          ...marks.flatMap(
            mark => whole.find(({ after }) => after >= mark) ?? [],
          ),
          ...whole.slice(-3),
        ];
        expect(whole).toEqual(expect.arrayContaining(steps));
        expect(steps).toEqual(expect.arrayContaining(wanted));

        const curve = curveOf(enrollment, steps);
        expect(curve.at(-1)?.[1] ?? 0).toBeCloseTo(enrollment.progress);
        expect(curve).toEqual(
          curve.toSorted((a, b) => a[0] - b[0] || a[1] - b[1]),
        );

        for (const step of wanted) {
          const span = spanAround(enrollment, step.activity);
          const near = span ? all.filter(within(span)) : [step.activity];
          expect(stepsAmong(enrollment, near)).toContainEqual(step);
        }
      },
    ),
    { numRuns: 40 },
  );
});

test('a finish-by date sets the pace until it has passed, and a deadline caps it', () => {
  const needed = (title, days, now) =>
    forecast(
      { ...join(title), finishBy: toInstant(T0 + days * DAY_MS) },
      0,
      day(now),
    ).neededPerDay;
  expect(needed('The First Hundred', 20, 10)).toBe(10_000);
  expect(needed('The First Hundred', 20, 21)).toBeNull();
  expect(needed('The Base Month', 50, 10)).toBe(10_000);
  expect(needed('The Base Month', 5, 10)).toBe(10_000);
});
