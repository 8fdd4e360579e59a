import type { Activity } from '@eqt/core/api/activities';
import type { Store } from '@eqt/core/changes/store';
import { toInstant } from '@eqt/core/time';
import type { Sql } from '../db/database';
import { activitiesMeeting, duplicatesOf } from './activities';
import { storeUnconfirmed } from './originals';
import { getRecord, listRecords, selectRecords } from './records';
import { loadRow } from './storage';

/** An athlete's rows on this phone. What is put here stands until the server has had its say. */
export function sqliteStore(sql: Sql, accountId: string): Store {
  async function activities(ids: string[]): Promise<Activity[]> {
    const rows: Activity[] = [];
    for (const id of ids) {
      const row = await loadRow(sql, accountId, 'activity', id);
      if (row) rows.push(row);
    }
    return rows;
  }
  const whole = (rows: { id: string }[]): Promise<Activity[]> =>
    activities(rows.map(row => row.id));

  return {
    activities,
    async imported(externalIds) {
      if (!externalIds.length) return [];
      return whole(
        await sql.getAllAsync<{ id: string }>(
          `SELECT id FROM (
             SELECT account_id, id, summary AS json FROM activities
             UNION ALL SELECT account_id, id, json FROM records WHERE kind = 'deletion')
           WHERE account_id = ? AND json ->> 'externalId' IN (SELECT value FROM json_each(?))`,
          accountId,
          JSON.stringify(externalIds),
        ),
      );
    },
    duplicatesOf: async id => whole(await duplicatesOf(sql, accountId, id)),
    outlines: span => activitiesMeeting(sql, accountId, span),
    deletedImports: async ({ from, to }) =>
      whole(
        await sql.getAllAsync<{ id: string }>(
          `SELECT id FROM records WHERE account_id = ? AND kind = 'deletion'
           AND json ->> 'origin' IS NOT NULL AND json ->> 'startedAt' BETWEEN ? AND ?`,
          accountId,
          toInstant(from),
          toInstant(to),
        ),
      ),
    quest: id => getRecord(sql, accountId, 'quest', id),
    enrollments: which =>
      selectRecords(
        sql,
        accountId,
        'enrollment',
        which === 'all' ? '' : `AND json ->> 'state' != 'completed'`,
      ),
    attempts: () => listRecords(sql, accountId, 'attempt'),

    putActivities: rows => storeUnconfirmed(sql, accountId, 'activity', rows),
    putQuests: rows => storeUnconfirmed(sql, accountId, 'quest', rows),
    putEnrollments: rows =>
      storeUnconfirmed(sql, accountId, 'enrollment', rows),
    putAttempts: rows => storeUnconfirmed(sql, accountId, 'attempt', rows),
    putBadges: rows => storeUnconfirmed(sql, accountId, 'badge', rows),
  };
}
