import type { ActivitySummary } from '@eqt/core/api/activities';
import { settleDuplicates } from '@eqt/core/duplicates/settle';
import { DAY_MS } from '@eqt/core/time';
import {
  activitiesStarting,
  duplicatesOf,
  selectActivities,
} from '../data/activities';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

/** `duplicate` is set aside for `twin`, or would be had the athlete not said that both count. */
export interface Pair {
  duplicate: ActivitySummary;
  twin: ActivitySummary;
}

const NEARBY_MS = 3 * DAY_MS;

async function findSummary(
  sql: Sql,
  accountId: string,
  id: string | null,
): Promise<ActivitySummary | undefined> {
  return (await selectActivities(sql, accountId, 'AND id = ?', id))[0];
}

/** Nothing stored names the twin of one that counts beside it, so the rules are asked again. */
const countedTogether = (nearby: ActivitySummary[]): Pair[] =>
  nearby
    .filter(({ choice }) => choice === 'both')
    .flatMap(duplicate => {
      const twins = settleDuplicates(
        nearby.map(each =>
          each === duplicate ? { ...each, choice: null } : each,
        ),
      );
      const twin = nearby.find(
        ({ id }) =>
          twins.get(duplicate.id) === id || twins.get(id) === duplicate.id,
      );
      return twin ? { duplicate, twin } : [];
    });

/** Every pair that the activity is part of; null if it is not on this phone. */
async function pairsOf(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Pair[] | null> {
  const own = await findSummary(sql, accountId, id);
  if (!own) return null;
  const twin = await findSummary(sql, accountId, own.duplicateOf);
  const duplicates = await duplicatesOf(sql, accountId, id);
  const nearby = await activitiesStarting(sql, accountId, {
    from: Date.parse(own.startedAt) - NEARBY_MS,
    to: Date.parse(own.startedAt) + NEARBY_MS,
  });
  return [
    ...(twin ? [{ duplicate: own, twin }] : []),
    ...duplicates.map(duplicate => ({ duplicate, twin: own })),
    ...countedTogether(nearby).filter(
      pair => pair.duplicate.id === id || pair.twin.id === id,
    ),
  ];
}

export const usePairs = localQuery(['activity'], pairsOf);
