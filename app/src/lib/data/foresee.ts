import type { Enrollment } from '@eqt/core/api/quests';
import { applyChange } from '@eqt/core/changes/apply';
import type { Change } from '@eqt/core/changes/change';
import {
  findShortfalls,
  finishedWith,
  type Shortfall,
} from '@eqt/core/changes/shortfalls';
import { serverNow } from '../clock';
import { takeChanges } from '../db/changes';
import type { Sql } from '../db/database';
import { sqliteStore } from './sqliteStore';

export interface Outlook {
  /** The quests that it would finish. */
  finishes: Enrollment[];
  /** The finished quests that would be short afterwards. */
  shortfalls: Shortfall[];
}

/** What a change would do to the quests, found by making it and taking it back. Call it outside a transaction. */
export async function foresee(
  sql: Sql,
  accountId: string,
  change: Change<'saveActivity' | 'editActivity' | 'deleteActivity'>,
): Promise<Outlook> {
  const store = sqliteStore(sql, accountId);
  const now = serverNow();
  await sql.execAsync('BEGIN');
  try {
    const setting = { store, userId: accountId, now, checksDates: false };
    const { progress, resettled } = await applyChange(setting, change);
    const touched = [change.id, ...resettled.map(row => row.id)];
    return {
      finishes: progress.flatMap(({ after }) => (after.finish ? after : [])),
      shortfalls: await findShortfalls(store, finishedWith(touched), now),
    };
  } finally {
    takeChanges(sql);
    await sql.execAsync('ROLLBACK');
  }
}
