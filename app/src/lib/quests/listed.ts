import { listEnrollments } from '../data/enrollments';
import { localQuery } from '../query';

/** Without the tries of removed quests, but for one that was begun since. */
export const useListedEnrollments = localQuery(
  ['enrollment', 'quest'],
  async (sql, accountId) => {
    const rows = await sql.getAllAsync<{ id: string }>(
      `SELECT id FROM records WHERE account_id = ? AND kind = 'quest' AND json ->> 'removed'`,
      accountId,
    );
    const removed = new Set(rows.map(({ id }) => id));
    return (await listEnrollments(sql, accountId)).filter(
      ({ questId, state }) => state === 'active' || !removed.has(questId),
    );
  },
);
