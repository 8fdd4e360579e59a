import { TRACK_VERSION } from '@eqt/core/track/track';
import Constants from 'expo-constants';
import type { Sql } from '../db/database';

/** Another version's filter may keep another state, so its snapshots are passed over. */
const APP_VERSION = `${Constants.expoConfig?.version}/${TRACK_VERSION}`;

export interface Snapshot {
  slot: number;
  /** The time of the last fix that it has seen. */
  t: number;
  json: string;
}

/**
 * A snapshot's slot is the lowest set bit of its number. So a dozen slots hold the last two
 * snapshots and ever sparser older ones, and a replay is about as long as its batch was late.
 */
export const slotOf = (number: number): number => number & -number;

export async function storeSnapshot(
  sql: Sql,
  key: number,
  snapshot: Snapshot,
): Promise<void> {
  await sql.runAsync(
    'INSERT OR REPLACE INTO recording_snapshots VALUES (?, ?, ?, ?, ?)',
    key,
    snapshot.slot,
    snapshot.t,
    APP_VERSION,
    snapshot.json,
  );
}

/** The JSON of the last snapshot taken before a time. */
export async function loadSnapshot(
  sql: Sql,
  key: number,
  before: number,
): Promise<string | undefined> {
  const row = await sql.getFirstAsync<{ replay: string }>(
    `SELECT replay FROM recording_snapshots WHERE recording = ?1 AND slot = (
       SELECT slot FROM recording_snapshots WHERE recording = ?1 AND t < ?2 AND app_version = ?3
       ORDER BY t DESC LIMIT 1)`,
    key,
    before,
    APP_VERSION,
  );
  return row?.replay;
}

export async function dropSnapshotsFrom(
  sql: Sql,
  key: number,
  from: number,
): Promise<void> {
  await sql.runAsync(
    'DELETE FROM recording_snapshots WHERE recording = ? AND t >= ?',
    key,
    from,
  );
}
