import type { Tally } from '../api/quests';
import { groupByOverlap, type Span } from '../duplicates/spans';
import { RULES_VERSION } from '../rulesVersion';
import { DAY_MS } from '../time';
import { contribution, type Effort, type Scope } from './contribution';
import { fromGrains, toGrains } from './steps';

// A change recounts its own period from the stored activities, so a save costs the same however long
// the history, and no error can build up. To change this length, raise the rules' version.
const PERIOD_MS = 28 * DAY_MS;

export const periodOf = ({ startedAt }: Pick<Effort, 'startedAt'>): number =>
  Math.floor(Date.parse(startedAt) / PERIOD_MS);

/** The periods as stretches of time, with neighbours joined. */
export const spansOfPeriods = (periods: Iterable<number>): Span[] =>
  groupByOverlap(
    [...periods].map(period => ({
      from: period * PERIOD_MS,
      to: (period + 1) * PERIOD_MS + 1,
    })),
  );

/** Adds up `efforts` by period. They replace what `kept` holds for their periods. */
export function tallyOf(
  scope: Scope,
  efforts: readonly Effort[],
  kept: Tally['periods'] = {},
): Tally {
  const periods: Tally['periods'] = {};
  for (const effort of efforts) {
    const grains = toGrains(contribution(scope, effort));
    if (grains === 0) continue;
    const period = periodOf(effort);
    periods[period] = (periods[period] ?? 0) + grains;
  }
  return { rulesVersion: RULES_VERSION, periods: { ...kept, ...periods } };
}

export const totalOf = ({ periods }: Tally): number =>
  fromGrains(Object.values(periods).reduce((sum, grains) => sum + grains, 0));
