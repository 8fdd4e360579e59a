import type { Tally } from '../api/quests';
import type { Span } from '../duplicates/spans';
import { RULES_VERSION } from '../rulesVersion';
import { DAY_MS } from '../time';
import type { Effort } from './contribution';
import { fromGrains, toGrains, type Credit } from './steps';

// A change recounts its own period from the stored activities, so a save costs the same however long
// the history, and no error can build up. To change this length, raise the rules' version.
const PERIOD_MS = 28 * DAY_MS;

export const periodOf = ({ startedAt }: Pick<Effort, 'startedAt'>): number =>
  Math.floor(Date.parse(startedAt) / PERIOD_MS);

/** From the first millisecond of each run of periods to its last. */
export function spansOfPeriods(periods: Iterable<number>): Span[] {
  const spans: Span[] = [];
  for (const period of [...new Set(periods)].sort((a, b) => a - b)) {
    const from = period * PERIOD_MS;
    const to = from + PERIOD_MS - 1;
    const last = spans.at(-1);
    if (last?.to === from - 1) last.to = to;
    else spans.push({ from, to });
  }
  return spans;
}

/** Adds up `credits` by period. They replace what `kept` holds for their periods. */
export function tallyOf(
  credits: readonly Credit[],
  kept: Tally['periods'] = {},
): Tally {
  const periods: Tally['periods'] = {};
  for (const { activity, amount } of credits) {
    const grains = toGrains(amount);
    if (grains === 0) continue;
    const period = periodOf(activity);
    periods[period] = (periods[period] ?? 0) + grains;
  }
  return { rulesVersion: RULES_VERSION, periods: { ...kept, ...periods } };
}

export const totalOf = ({ periods }: Tally): number =>
  fromGrains(Object.values(periods).reduce((sum, grains) => sum + grains, 0));
