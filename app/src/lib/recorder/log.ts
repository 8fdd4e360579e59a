import type { Sql } from '../db/database';

export type LogDetail = Record<string, string | number | boolean | undefined>;

/** A line of a recording's log. The athlete may share it, so it never holds a position. */
export interface LogEntry {
  t: number;
  event: string;
  detail?: LogDetail;
}

/** Deliveries are too many for a line each, so they are summed. */
export type Tally = {
  since: number;
  deliveries: number;
  fixes: number;
  unusable: number;
  /** Deliveries for which the system started the app's code anew. */
  boots: number;
  failedSaves: number;
  longestWaitSec: number;
};

export const startTally = (since: number): Tally => ({
  since,
  deliveries: 0,
  fixes: 0,
  unusable: 0,
  boots: 0,
  failedSaves: 0,
  longestWaitSec: 0,
});

export async function storeLog(
  sql: Sql,
  key: number,
  entries: readonly LogEntry[],
): Promise<void> {
  if (!entries.length) return;
  await sql.runAsync(
    'INSERT INTO recording_log SELECT ?, value FROM json_each(?)',
    key,
    JSON.stringify(entries),
  );
}

export async function loadLog(sql: Sql, key: number): Promise<LogEntry[]> {
  const rows = await sql.getAllAsync<{ entry: string }>(
    'SELECT entry FROM recording_log WHERE recording = ? ORDER BY rowid',
    key,
  );
  return rows.map(({ entry }) => JSON.parse(entry));
}

export const hasLog = async (
  sql: Sql,
  accountId: string,
  id: string,
): Promise<boolean> =>
  !!(await sql.getFirstAsync(
    `SELECT 1 FROM recordings JOIN recording_log ON recording = key
     WHERE account_id = ? AND id = ? LIMIT 1`,
    accountId,
    id,
  ));
