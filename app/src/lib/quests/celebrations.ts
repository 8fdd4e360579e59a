import type { Badge } from '@eqt/core/api/quests';
import { getNote, setNote } from '../data/notes';
import { listRecords } from '../data/records';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

/**
 * A badge is celebrated only if this phone saw its quest or attempt unfinished.
 * So a new phone replays nothing, while a badge that an import dates years back still gets its moment.
 * A quest that is reopened is awaited again.
 */
type Stages = Record<string, 'awaited' | 'shown'>;

const NOTE = 'celebrations';

const readStages = async (sql: Sql, accountId: string): Promise<Stages> =>
  (await getNote<Stages>(sql, accountId, NOTE)) ?? {};

export async function awaitBadges(
  sql: Sql,
  accountId: string,
  sourceIds: string[],
): Promise<void> {
  const awaited = Object.fromEntries(sourceIds.map(id => [id, 'awaited']));
  await setNote(sql, accountId, NOTE, {
    ...(await readStages(sql, accountId)),
    ...awaited,
  });
}

export async function markShown(
  sql: Sql,
  accountId: string,
  badges: Badge[],
): Promise<void> {
  await setNote(sql, accountId, NOTE, {
    ...(await readStages(sql, accountId)),
    ...Object.fromEntries(badges.map(badge => [badge.sourceId, 'shown'])),
  });
}

export async function celebrations(
  sql: Sql,
  accountId: string,
): Promise<{ due: Badge[]; unnoted: string[] }> {
  const stages = await readStages(sql, accountId);
  const sources = [
    ...(await listRecords(sql, accountId, 'enrollment')),
    ...(await listRecords(sql, accountId, 'attempt')),
  ];
  const badges = await listRecords(sql, accountId, 'badge');
  return {
    due: badges
      .filter(badge => stages[badge.sourceId] === 'awaited')
      .sort((a, b) => a.earnedAt.localeCompare(b.earnedAt)),
    unnoted: sources
      .filter(
        ({ id, state }) =>
          stages[id] !== 'awaited' &&
          state !== 'completed' &&
          state !== 'finished',
      )
      .map(({ id }) => id),
  };
}

export const useCelebrations = localQuery(
  ['note', 'enrollment', 'attempt', 'badge'],
  celebrations,
);
