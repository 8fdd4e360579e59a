import type { Activity } from '../api/activities';
import type { Attempt } from '../api/challenges';
import { templateOf } from '../catalogue/challenges';
import {
  countsForWindows,
  distanceWithin,
  spansOf,
} from '../challenges/distance';
import { applyProof, PROOF_GRACE_MS } from '../challenges/proof';
import {
  resultIn,
  windowAt,
  windowOf,
  type ChallengeWindow,
} from '../challenges/windows';
import { spansMeet } from '../duplicates/spans';
import { DAY_MS, toInstant } from '../time';
import { judgeAttempts, storeAttempt } from './attempts';
import type { Context } from './context';
import type { Store } from './store';

/** A phone's clock may be this far off. */
const CLOCK_MS = DAY_MS;

/** The runs that count for windows, whole, from around a span. */
export async function runsAround(
  store: Store,
  { from, to }: { from: number; to: number },
): Promise<Activity[]> {
  const near = await store.outlines({
    from: from - CLOCK_MS,
    to: to + CLOCK_MS,
  });
  return store.activities(near.filter(countsForWindows).map(({ id }) => id));
}

/** The windows that have begun, and can still take proof. */
function provable(attempt: Attempt, now: number): ChallengeWindow[] {
  const { requiredM, totalWindows } = templateOf(attempt);
  if (requiredM === null || attempt.state === 'cancelled') return [];
  const first = windowAt(attempt, now - PROOF_GRACE_MS).index;
  const last = Math.min(windowAt(attempt, now).index, totalWindows ?? Infinity);
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, offset) =>
    windowOf(attempt, first + offset),
  ).filter(({ from }) => from < now);
}

function measured(
  attempt: Attempt,
  window: ChallengeWindow,
  runs: Activity[],
  { all, now, madeAt }: { all: Attempt[]; now: number; madeAt: number },
): Attempt {
  const { index } = window;
  const span = { from: window.from, to: Math.min(window.to, now) };
  const doneM = Math.round(10 * distanceWithin(runs, span)) / 10;
  const enough = doneM >= templateOf(attempt).requiredM!;
  const blank = { index, doneM: 0, measuredAt: null, loopMarkedAt: null };

  let result = resultIn(attempt, index);
  if (result?.restsOnActivities && !enough && madeAt < window.to) {
    const withdrawnAt = toInstant(
      Math.max(madeAt, Date.parse(result.measuredAt!)),
    );
    attempt = applyProof(attempt, { ...blank, withdrawnAt }, all, now);
    result = resultIn(attempt, index);
  }
  if (doneM === 0) return attempt;

  const times = [
    ...runs
      .flatMap(spansOf)
      .flatMap(piece => (spansMeet(piece, span) ? piece.to : [])),
    ...(result?.withdrawnAt ? [Date.parse(result.withdrawnAt) + 1] : []),
  ];
  const measuredAt = toInstant(
    Math.min(Math.max(...times), now + 1, window.to - 1),
  );
  const proved = applyProof(attempt, { ...blank, doneM, measuredAt }, all, now);
  return {
    ...proved,
    results: proved.results.map(each =>
      each.index === index && each.passed && enough
        ? { ...each, restsOnActivities: true }
        : each,
    ),
  };
}

/** Lets the stored runs pass distance windows. A pass that rested on them goes if they shrink while its window is open. */
export async function measureWindows(context: Context): Promise<void> {
  const { store, now, madeAt } = context;
  const stored = await store.attempts();
  if (!stored.some(attempt => provable(attempt, now).length)) return;

  const all = await judgeAttempts(context);
  for (const before of all) {
    const windows = provable(before, now);
    if (!windows.length) continue;
    const runs = await runsAround(store, { from: windows[0]!.from, to: now });
    let attempt = before;
    for (const window of windows) {
      // What follows a missed window is no part of the attempt.
      if (window.index > attempt.windowsDone + 1) break;
      attempt = measured(attempt, window, runs, { all, now, madeAt });
    }
    await storeAttempt(context, attempt, before);
  }
}
