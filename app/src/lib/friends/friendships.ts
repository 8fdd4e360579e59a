import type { Answer, Athlete, Friendship } from '@eqt/core/api/friends';
import {
  answerFriend,
  askFriend,
  standingOf,
} from '@eqt/core/friends/friendship';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { listRecords } from '../data/records';
import { applyWrite, type Write } from '../data/writes';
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

const writeTo = (
  { id, other }: Friendship,
  method: Write['method'],
  body?: object,
): Write => ({
  subject: id,
  label: t('Friendship with {{name}}', { name: other.displayName }),
  method,
  path: `/friendships/${id}`,
  body,
});

export async function sendRequest(
  sql: Sql,
  accountId: string,
  other: Athlete,
): Promise<void> {
  const known = (await listFriendships(sql, accountId)).find(
    row => row.other.id === other.id,
  );
  const id = known?.id ?? randomUUID();
  const friendship = {
    ...askFriend({ id, requesterId: accountId, addresseeId: other.id }, known),
    other,
  };
  await applyWrite(
    sql,
    accountId,
    writeTo(friendship, 'PUT', { addresseeId: other.id }),
    editor => editor.put('friendship', friendship),
  );
}

export const answerRequest = (
  sql: Sql,
  accountId: string,
  friendship: Friendship,
  state: Answer,
): Promise<void> =>
  applyWrite(sql, accountId, writeTo(friendship, 'PUT', { state }), editor =>
    editor.put('friendship', answerFriend(friendship, accountId, state)),
  );

/** Withdraws a request, or removes a friend. */
export const endFriendship = (
  sql: Sql,
  accountId: string,
  friendship: Friendship,
): Promise<void> =>
  applyWrite(sql, accountId, writeTo(friendship, 'DELETE'), editor =>
    editor.remove('friendship', friendship.id),
  );

export const useFriendships = localQuery(['friendship'], listFriendships);

/** The requests that wait for the athlete's answer. */
export const useFriendRequests = (): Friendship[] =>
  useFriendships().data?.filter(
    friendship => standingOf(friendship) === 'asksMe',
  ) ?? [];
