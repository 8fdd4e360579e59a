import type { ActivitySummary } from '@eqt/core/api/activities';
import { writeGpx, type GpxWriter } from '@eqt/core/export/gpx';
import { toInstant } from '@eqt/core/time';
import { deviceNow } from '../clock';
import { getActivity } from '../data/activities';
import { getSingle, listRecords } from '../data/records';
import { read } from '../db';
import type { Sql } from '../db/database';
import { readRecordedSlices } from '../recorder/segments';
import { writeZip, type ZipWriter } from './zip';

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

/** An activity's JSON takes about as long to write as this many points. */
const JSON_WEIGHT = 100;

const mayHavePoints = ({ source, sport }: ActivitySummary): boolean =>
  source === 'gps' && sport !== 'strength';

/** A phone records about a point a second. */
const gpxWeight = (activity: ActivitySummary): number =>
  mayHavePoints(activity) ? activity.movingSec : 0;

async function addJson(
  zip: ZipWriter,
  { accountId, activities, missing }: Contents,
  onActivity: () => void,
): Promise<void> {
  const file = zip.add('endurance-quest.json');
  const rows = await read(sql => smallRows(sql, accountId));
  file.write(
    `${JSON.stringify({ ...rows, missing }).slice(0, -1)},"activities":[`,
  );
  for (const [index, summary] of activities.entries()) {
    const activity = await read(sql => getActivity(sql, accountId, summary.id));
    file.write(`${index ? ',' : ''}\n${JSON.stringify(activity ?? summary)}`);
    onActivity();
  }
  file.write('\n]}\n');
  file.close();
}

/** Adds nothing for an activity that another phone recorded. */
async function addGpx(
  zip: ZipWriter,
  accountId: string,
  activity: ActivitySummary,
  onPoints: (count: number) => void,
): Promise<void> {
  const { id, title, sport } = activity;
  if (sport === 'strength') return;
  let file: ReturnType<ZipWriter['add']> | undefined;
  let gpx: GpxWriter | undefined;
  await readRecordedSlices(accountId, id, (fixes, beginsSegment) => {
    file ??= zip.add(gpxName(activity));
    gpx ??= writeGpx({ title, sport }, file.write);
    gpx.add(fixes, beginsSegment);
    onPoints(fixes.length);
  });
  gpx?.end();
  file?.close();
}

/** Streams the zip in slices, so that a long history neither fills the memory nor freezes the app. `onProgress` may throw to stop it. */
export async function writeArchive(
  contents: Contents,
  write: (bytes: Uint8Array) => void,
  onProgress: (done: number) => void,
): Promise<void> {
  const { accountId, activities } = contents;
  const total = activities.reduce(
    (sum, each) => sum + JSON_WEIGHT + gpxWeight(each),
    0,
  );
  let done = 0;
  function advance(weight: number): void {
    done += weight;
    onProgress(done / total);
  }

  const zip = writeZip(write);
  await addJson(zip, contents, () => advance(JSON_WEIGHT));
  for (const activity of activities.filter(mayHavePoints)) {
    const end = done + gpxWeight(activity);
    await addGpx(zip, accountId, activity, count =>
      advance(Math.min(count, end - done)),
    );
    advance(end - done);
  }
  zip.end();
}
