import type { Answer, Athlete, Friendship } from '@eqt/core/api/friends';
import { standingOf } from '@eqt/core/friends/friendship';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { perform } from '../data/perform';
import { listRecords } from '../data/records';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

/** By name, and one for each athlete: an unsent request can cross one that a pull has brought. */
export async function listFriendships(
  sql: Sql,
  accountId: string,
): Promise<Friendship[]> {
  const rows = (await listRecords(sql, accountId, 'friendship')).filter(
    row => row.state !== 'declined',
  );
  const byAthlete = new Map(rows.map(row => [row.other.id, row]));
  return [...byAthlete.values()].sort((a, b) =>
    a.other.displayName.localeCompare(b.other.displayName),
  );
}

const labelOf = ({ displayName }: Athlete): string =>
  t('Friendship with {{name}}', { name: displayName });

export async function sendRequest(
  sql: Sql,
  accountId: string,
  other: Athlete,
): Promise<void> {
  const known = (await listFriendships(sql, accountId)).find(
    row => row.other.id === other.id,
  );
  const id = known?.id ?? randomUUID();
  await perform(
    sql,
    accountId,
    { type: 'saveFriendship', id, addresseeId: other.id, other },
    labelOf(other),
  );
}

export const answerRequest = (
  sql: Sql,
  accountId: string,
  { id, other }: Friendship,
  state: Answer,
): Promise<void> =>
  perform(
    sql,
    accountId,
    { type: 'saveFriendship', id, state },
    labelOf(other),
  );

/** Withdraws a request, or removes a friend. */
export const endFriendship = (
  sql: Sql,
  accountId: string,
  { id, other }: Friendship,
): Promise<void> =>
  perform(sql, accountId, { type: 'endFriendship', id }, labelOf(other));

export const useFriendships = localQuery(['friendship'], listFriendships);

/** The requests that wait for the athlete's answer. */
export const useFriendRequests = (): Friendship[] =>
  useFriendships().data?.filter(
    friendship => standingOf(friendship) === 'asksMe',
  ) ?? [];
