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
import { totalOfSport } from '../quests/queries';

/** An untimed distance can hold years of activities. One sum nearly always shows that they still reach it. */
async function plainlyHolds(
  sql: Sql,
  accountId: string,
  {
    kind,
    sport,
    target,
    startedAt,
    previousEndAt,
    deadline,
    abandonedAt,
    finish,
  }: Enrollment,
): Promise<boolean> {
  if (kind !== 'distance' || deadline || abandonedAt || !finish) return false;
  const span = {
    from: Math.max(
      Date.parse(startedAt),
      Date.parse(previousEndAt ?? startedAt),
    ),
    to: Date.parse(finish.lastStartedAt),
  };
  return (
    (await totalOfSport(sql, accountId, sport, 'distance_m', [span])) >= target
  );
}

/** Of one quest, or of those that one activity helped to finish. */
export const useShortfalls = localQuery(
  ['activity', 'enrollment'],
  async (sql: Sql, accountId: string, id: string) => {
    const store = sqliteStore(sql, accountId);
    const doubted: string[] = [];
    for (const row of await store.enrollments('all')) {
      const asked = row.id === id || finishedWith([id])(row);
      if (asked && !(await plainlyHolds(sql, accountId, row)))
        doubted.push(row.id);
    }
    return doubted.length
      ? findShortfalls(store, row => doubted.includes(row.id), serverNow())
      : [];
  },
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
