import {
  outlineTrack,
  TRACK_VERSION,
  type Outline,
  type Track,
} from '@eqt/core/track/track';
import type { Sql } from '../db/database';
import { replaceLegsAfter } from './legs';
import type { Recording } from './recording';
import { catchUp, startReplay } from './replay';

export async function storeOutline(
  sql: Sql,
  key: number,
  outline: Outline,
): Promise<void> {
  await sql.runAsync(
    'INSERT OR REPLACE INTO recording_outlines VALUES (?, ?, ?)',
    key,
    TRACK_VERSION,
    JSON.stringify(outline),
  );
}

/** Reads every fix again, by the rules of the recording's sport, and stores the new legs. */
export async function measureAgain(
  sql: Sql,
  recording: Recording,
): Promise<Track> {
  const replay = startReplay(recording);
  const { legsAfter, legs } = await catchUp(sql, recording, replay);
  await replaceLegsAfter(sql, recording.key, legsAfter, legs);
  return replay.track;
}

export async function renewOutline(
  sql: Sql,
  recording: Recording,
): Promise<Outline> {
  const outline = outlineTrack(await measureAgain(sql, recording));
  await storeOutline(sql, recording.key, outline);
  return outline;
}

/** Inside a transaction, since one that another filter made is worked out again. */
export async function outlineOf(
  sql: Sql,
  recording: Recording,
): Promise<Outline> {
  const row = await sql.getFirstAsync<{ outline: string }>(
    'SELECT outline FROM recording_outlines WHERE recording = ? AND track_version = ?',
    recording.key,
    TRACK_VERSION,
  );
  return row ? JSON.parse(row.outline) : renewOutline(sql, recording);
}
