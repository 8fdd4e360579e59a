import type { Enrollment } from '@eqt/core/api/quests';
import type { Step } from '@eqt/core/quests/steps';
import { DAY_MS } from '@eqt/core/time';

/** A time and an amount. */
export type Reading = [number, number];

export interface ChartInput {
  enrollment: Enrollment;
  steps: readonly Step[];
  finishAt: number | null;
  now: number;
}

export interface Series {
  from: number;
  to: number;
  done: Reading[];
  needed: Reading[];
  expected: Reading[];
}

export function chartSeries({
  enrollment,
  steps,
  finishAt,
  now,
}: ChartInput): Series {
  const { target, state } = enrollment;
  const from = Date.parse(enrollment.startedAt);
  const deadline = enrollment.deadline ? Date.parse(enrollment.deadline) : null;
  const lastAt = steps.at(-1)?.at ?? from;
  const reached = Math.min(target, steps.at(-1)?.after ?? 0);
  const running = state === 'active' || state === 'failed';
  const until = Math.max(lastAt, running ? Math.min(now, deadline ?? now) : 0);
  // A far-off forecast is cut short, or it would squeeze what was done into a corner.
  const horizon = Math.min(
    finishAt ?? until,
    from + Math.max(4 * (until - from), 56 * DAY_MS),
  );
  const to = deadline ?? Math.max(until, horizon, from + DAY_MS);

  const expected: Reading[] = [];
  if (finishAt !== null && finishAt > until) {
    const end = Math.min(to, finishAt);
    expected.push(
      [until, reached],
      [
        end,
        reached + ((target - reached) * (end - until)) / (finishAt - until),
      ],
    );
  }
  return {
    from,
    to,
    done: [
      [from, 0],
      ...steps.map(({ at, after }): Reading => [at, Math.min(target, after)]),
      [until, reached],
    ],
    needed:
      deadline === null
        ? []
        : [
            [from, 0],
            [deadline, target],
          ],
    expected,
  };
}
