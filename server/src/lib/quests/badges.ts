import type { Badge } from '@eqt/core/api/quests';
import { badges } from '../db/schema/badges';
import type { Db } from '../db/types';

/** Gives back only those that are new, for `notify`. A badge has its source's id, so nothing earns two. */
export async function awardBadges(tx: Db, earned: Badge[]): Promise<Badge[]> {
  if (earned.length === 0) return [];
  return tx.insert(badges).values(earned).onConflictDoNothing().returning();
}
