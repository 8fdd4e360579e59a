import type { Enrollment } from '@eqt/core/api/quests';
import {
  findShortfalls,
  finishedWith,
  type Shortfall,
} from '@eqt/core/changes/shortfalls';
import { serverNow } from '../clock';
import { LAST_CORRECTION, type Correction } from '../data/activityWrites';
import { getNote, setNote } from '../data/notes';
import { perform } from '../data/perform';
import { sqliteStore } from '../data/sqliteStore';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

/** Of one quest, or of those that one activity helped to finish. */
export const useShortfalls = localQuery(
  ['activity', 'enrollment'],
  (sql: Sql, accountId: string, id: string) =>
    findShortfalls(
      sqliteStore(sql, accountId),
      finished => finished.id === id || finishedWith([id])(finished),
      serverNow(),
    ),
);

export interface Offer {
  shortfalls: Shortfall[];
  isDeletion: boolean;
}

/** What the last correction on this phone left short, until the athlete has answered. */
export const useOfferToReopen = localQuery(
  ['note'],
  async (sql: Sql, accountId: string): Promise<Offer | null> => {
    const last = await getNote<Correction>(sql, accountId, LAST_CORRECTION);
    return (
      last && {
        isDeletion: last.isDeletion,
        shortfalls: await findShortfalls(
          sqliteStore(sql, accountId),
          finishedWith(last.activityIds),
          serverNow(),
        ),
      }
    );
  },
);

export async function reopenQuests(
  sql: Sql,
  accountId: string,
  quests: Enrollment[],
): Promise<void> {
  for (const { id, title } of quests)
    await perform(sql, accountId, { type: 'reopenQuest', id }, title);
}

export async function answerOffer(
  sql: Sql,
  accountId: string,
  reopened: Enrollment[],
): Promise<void> {
  await reopenQuests(sql, accountId, reopened);
  await setNote(sql, accountId, LAST_CORRECTION, null);
}
