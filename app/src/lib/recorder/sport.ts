// The filter's speed limits depend on the sport, so a recording's figures follow a change of it.
import type { Activity } from '@eqt/core/api/activities';
import type { DistanceSport } from '@eqt/core/api/common';
import { getActivity } from '../data/activities';
import { changeActivity } from '../data/activityWrites';
import type { Sql } from '../db/database';
import { saveFigures } from './figures';
import { renewOutline } from './outline';
import { loadFinishedRecording, storeEnd, type Recording } from './recording';
import { titleForSport } from './title';

/** The athlete has typed the distance, as after a treadmill run. */
const isDistanceTyped = ({ editedAt }: Activity): boolean =>
  (editedAt.distanceM ?? '') > (editedAt.track ?? '');

/** Brings the recording and its figures in line with the activity's sport. Null if this phone lacks the points. */
export async function followSport(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Recording | null> {
  const before = await loadFinishedRecording(sql, accountId, id);
  const activity = before && (await getActivity(sql, accountId, id));
  if (!activity || activity.sport === 'strength') return null;
  if (activity.sport === before.sport) return before;
  const after = { ...before, sport: activity.sport };
  const outline = await renewOutline(sql, after);
  if (isDistanceTyped(activity)) await storeEnd(sql, after);
  else await saveFigures(sql, activity, { before, after }, outline);
  return after;
}

/** For any run or ride. A title that the app gave follows, and so do the figures of a recording made here. */
export async function changeSport(
  sql: Sql,
  accountId: string,
  id: string,
  sport: DistanceSport,
): Promise<void> {
  const activity = await getActivity(sql, accountId, id);
  const title = activity ? titleForSport(activity.title, sport) : undefined;
  await changeActivity(sql, accountId, id, { sport, ...(title && { title }) });
  await followSport(sql, accountId, id);
}

/** The recordings whose sport was changed on a phone that lacks their points. */
export async function recordingsOfAnotherSport(
  sql: Sql,
  accountId: string,
): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM recordings r CROSS JOIN activities a USING (account_id, id)
     WHERE r.account_id = ? AND r.sport <> a.sport AND a.summary ->> '$.editedAt.sport' IS NOT NULL`,
    accountId,
  );
  return rows.map(row => row.id);
}
