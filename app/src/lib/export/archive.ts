import type { ActivitySummary } from '@eqt/core/api/activities';
import { toGpx } from '@eqt/core/export/gpx';
import { toInstant } from '@eqt/core/time';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { deviceNow } from '../clock';
import { getActivity } from '../data/activities';
import { getSingle, listRecords } from '../data/records';
import { read } from '../db';
import type { Sql } from '../db/database';
import { recordedSegments } from '../recorder/segments';

const FORMAT_VERSION = 1;

const smallRows = async (sql: Sql, accountId: string): Promise<object> => ({
  formatVersion: FORMAT_VERSION,
  exportedAt: toInstant(deviceNow()),
  profile: await getSingle(sql, accountId, 'profile'),
  notificationPrefs: await getSingle(sql, accountId, 'notificationPrefs'),
  stravaLink: await getSingle(sql, accountId, 'stravaLink'),
  friendships: await listRecords(sql, accountId, 'friendship'),
  quests: await listRecords(sql, accountId, 'quest'),
  enrollments: await listRecords(sql, accountId, 'enrollment'),
  attempts: await listRecords(sql, accountId, 'attempt'),
  badges: await listRecords(sql, accountId, 'badge'),
});

/** No title goes into a name: it could hold anything. */
const gpxName = ({ startedAt, sport, id }: ActivitySummary): string =>
  `activities/${startedAt.slice(0, 10)}-${sport}-${id}.gpx`;

interface Contents {
  accountId: string;
  activities: ActivitySummary[];
  /** What the account may hold besides, in words. */
  missing: string | null;
}

/** Streams the zip one activity at a time, so that a long history never has to fit in memory. */
export async function writeArchive(
  { accountId, activities, missing }: Contents,
  write: (bytes: Uint8Array) => void,
  onProgress: (done: number) => void,
): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });
  function addFile(name: string): (text: string, last: boolean) => void {
    const file = new ZipDeflate(name);
    zip.add(file);
    return (text, last) => file.push(strToU8(text), last);
  }

  const writeJson = addFile('endurance-quest.json');
  const head = JSON.stringify({
    ...(await read(sql => smallRows(sql, accountId))),
    missing,
  });
  writeJson(`${head.slice(0, -1)},"activities":[`, false);
  for (const [index, summary] of activities.entries()) {
    const activity = await read(sql => getActivity(sql, accountId, summary.id));
    writeJson(
      `${index ? ',' : ''}\n${JSON.stringify(activity ?? summary)}`,
      false,
    );
  }
  writeJson('\n]}\n', true);

  for (const [index, activity] of activities.entries()) {
    onProgress(index / activities.length);
    const { id, title, sport, source } = activity;
    if (source !== 'gps' || sport === 'strength') continue;
    const segments = await recordedSegments(accountId, id);
    if (segments.length)
      addFile(gpxName(activity))(toGpx({ title, sport, segments }), true);
  }
  zip.end();
}
