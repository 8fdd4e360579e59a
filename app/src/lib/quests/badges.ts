import type { Badge } from '@eqt/core/api/quests';
import { listRecords } from '../data/records';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

/** Newest first. */
export const listBadges = async (
  sql: Sql,
  accountId: string,
): Promise<Badge[]> =>
  (await listRecords(sql, accountId, 'badge')).sort(
    (a, b) => Date.parse(b.earnedAt) - Date.parse(a.earnedAt),
  );

/** Every time that the same quest or challenge was finished. */
export const repeatsOf = (badge: Badge, badges: readonly Badge[]): Badge[] =>
  badges.filter(other => other.designId === badge.designId);

export const useBadges = localQuery(['badge'], listBadges);
