import type { DistanceSport } from '@eqt/core/api/common';
import type { Span } from '@eqt/core/track/spans';
import type { Sql } from '../db/database';

/** The end of a cut that has none. */
export const FOREVER = Number.MAX_SAFE_INTEGER;

export interface RecordedPause {
  from: number;
  /** Null while it lasts. */
  to: number | null;
  /** The app was closed; the athlete did not press Pause. */
  forced?: boolean;
}

export interface Recording {
  /** The short number under which its fixes are stored. */
  key: number;
  /** The id of the activity that it becomes. */
  id: string;
  accountId: string;
  sport: DistanceSport;
  startedAt: number;
  /** Null while it is open. Fixes after it were cut off. */
  endedAt: number | null;
  /** Where a sustained impossible pace began, that no cut touches. */
  tooFastFrom: number | null;
  pauses: RecordedPause[];
  /** What its activity leaves out, in order. */
  cuts: Span[];
}

export function openPause({ pauses }: Recording): RecordedPause | undefined {
  const last = pauses.at(-1);
  return last?.to === null ? last : undefined;
}

/** The ends of a pause belong to the segments around it. */
export function isRecorded(recording: Recording, t: number): boolean {
  const pause = recording.pauses.findLast(({ from }) => from < t);
  return t >= (pause ? (pause.to ?? Infinity) : recording.startedAt);
}

async function selectRecordings(
  sql: Sql,
  where: string,
  ...params: string[]
): Promise<Recording[]> {
  const rows = await sql.getAllAsync<
    Omit<Recording, 'pauses' | 'cuts'> & { pauses: string; cuts: string }
  >(
    `SELECT key, id, account_id AS accountId, sport, started_at AS startedAt,
       ended_at AS endedAt, too_fast_from AS tooFastFrom, pauses, cuts
     FROM recordings WHERE ${where}`,
    ...params,
  );
  return rows.map(row => ({
    ...row,
    pauses: JSON.parse(row.pauses),
    cuts: JSON.parse(row.cuts),
  }));
}

/** At most one for each account. */
export const loadOpenRecordings = (sql: Sql): Promise<Recording[]> =>
  selectRecordings(sql, 'ended_at IS NULL');

export async function loadFinishedRecording(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Recording | undefined> {
  const where = 'id = ? AND account_id = ? AND ended_at IS NOT NULL';
  return (await selectRecordings(sql, where, id, accountId))[0];
}

export async function insertRecording(
  sql: Sql,
  fields: Pick<Recording, 'id' | 'accountId' | 'sport' | 'startedAt'>,
): Promise<Recording> {
  const { lastInsertRowId } = await sql.runAsync(
    'INSERT INTO recordings (id, account_id, sport, started_at) VALUES (?, ?, ?, ?)',
    fields.id,
    fields.accountId,
    fields.sport,
    fields.startedAt,
  );
  return {
    ...fields,
    key: lastInsertRowId,
    endedAt: null,
    tooFastFrom: null,
    pauses: [],
    cuts: [],
  };
}

export async function storePauses(
  sql: Sql,
  { key, pauses }: Recording,
): Promise<void> {
  await sql.runAsync(
    'UPDATE recordings SET pauses = ? WHERE key = ?',
    JSON.stringify(pauses),
    key,
  );
}

export async function storeEnd(
  sql: Sql,
  { key, sport, endedAt, tooFastFrom, cuts }: Recording,
): Promise<void> {
  await sql.runAsync(
    'UPDATE recordings SET sport = ?, ended_at = ?, too_fast_from = ?, cuts = ? WHERE key = ?',
    sport,
    endedAt,
    tooFastFrom,
    JSON.stringify(cuts),
    key,
  );
}
