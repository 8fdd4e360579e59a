import type { Enrollment } from '@eqt/core/api/quests';
import type { Level } from '@eqt/core/quests/excerpt';
import { DAY_MS } from '@eqt/core/time';

export interface ChartInput {
  enrollment: Enrollment;
  curve: readonly Level[];
  /** What an even pace aims at, and the forecast. */
  endAt: number | null;
  finishAt: number | null;
  now: number;
}

export interface Series {
  from: number;
  to: number;
  done: Level[];
  needed: Level[];
  expected: Level[];
}

export function chartSeries({
  enrollment,
  curve,
  endAt,
  finishAt,
  now,
}: ChartInput): Series {
  const { target, state } = enrollment;
  const from = Date.parse(enrollment.startedAt);
  const deadline = enrollment.deadline ? Date.parse(enrollment.deadline) : null;
  const [lastAt, lastAmount] = curve.at(-1) ?? [from, 0];
  const reached = Math.min(target, lastAmount);
  const running = state === 'active' || state === 'failed';
  const until = Math.max(lastAt, running ? Math.min(now, deadline ?? now) : 0);
  // A far-off forecast is cut short, or it would squeeze what was done into a corner.
  const horizon = Math.min(
    finishAt ?? until,
    from + Math.max(4 * (until - from), 56 * DAY_MS),
  );
  const to = Math.max(until, endAt ?? Math.max(horizon, from + DAY_MS));

  const expected: Level[] = [];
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
      ...curve.map(([at, amount]): Level => [at, Math.min(target, amount)]),
      [until, reached],
    ],
    needed:
      endAt === null
        ? []
        : [
            [from, 0],
            [endAt, target],
          ],
    expected,
  };
}
