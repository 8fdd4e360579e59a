import { summariseTrack } from '@eqt/core/track/track';
import { t } from 'i18next';
import { getActivity } from '../data/activities';
import type { Sql } from '../db/database';
import { lastFixTime } from './fixes';
import { distanceAt } from './legs';
import { loadFinishedRecording } from './recording';
import { trackUntil } from './replay';
import { saveActivity } from './saveActivity';

export interface RecordedSpan {
  from: number;
  /** The last stored point, whether or not it has been trimmed off. */
  to: number;
  /** Where a sustained impossible pace begins within the activity, such as the drive home. */
  tooFastFrom: number | null;
}

/** Null when this phone has no points for the activity. */
export async function recordedSpan(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<RecordedSpan | null> {
  const recording = await loadFinishedRecording(sql, accountId, id);
  if (!recording) return null;
  const { key, startedAt: from, tooFastFrom } = recording;
  const to = await lastFixTime(sql, key);
  return to === null ? null : { from, to, tooFastFrom };
}

/** The distance that a trim at `endMs` would keep. */
export async function previewTrim(
  sql: Sql,
  accountId: string,
  id: string,
  endMs: number,
): Promise<number> {
  const recording = await loadFinishedRecording(sql, accountId, id);
  return recording ? distanceAt(sql, recording.key, endMs) : 0;
}

/** Ends the activity at `endMs`. Its points stay, so a later `endMs` undoes the trim. */
export async function trimRecording(
  sql: Sql,
  accountId: string,
  id: string,
  endMs: number,
): Promise<void> {
  const recording = await loadFinishedRecording(sql, accountId, id);
  const activity = await getActivity(sql, accountId, id);
  if (!recording || !activity || activity.sport === 'strength')
    throw new Error(t('Only the phone that recorded an activity can trim it.'));
  const { title, sport } = activity;
  const track = await trackUntil(sql, recording, endMs);
  await saveActivity(sql, recording, summariseTrack(track), { title, sport });
}
