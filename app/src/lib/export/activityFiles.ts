import type { Activity } from '@eqt/core/api/activities';
import { toGpx } from '@eqt/core/export/gpx';
import { decodeRoute } from '@eqt/core/track/line';
import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';
import { t } from 'i18next';
import { read } from '../db';
import { logText } from '../recorder/logText';
import { recordedSegments } from '../recorder/segments';
import type { FileType } from './fileTypes';
import { shareFile } from './share';

/** No title goes into the name: it could hold anything. */
function shareText(
  { startedAt, sport }: Activity,
  type: FileType,
  text: string,
): Promise<void> {
  const name = `${format(new Date(startedAt), 'yyyy-MM-dd-HHmm')}-${sport}`;
  return shareFile(name, type, async write => write(strToU8(text)));
}

/** Every point where this phone has them, and otherwise the stored route, which has no times. */
export async function shareGpx(
  accountId: string,
  activity: Activity,
): Promise<void> {
  const { id, title, sport, polyline, detail } = activity;
  const recorded = await recordedSegments(accountId, id);
  const segments = recorded.length
    ? recorded
    : decodeRoute(polyline, detail).map(({ points }) => points);
  if (sport === 'strength' || !segments.length)
    throw new Error(t('This activity has no route.'));
  await shareText(activity, 'gpx', toGpx({ title, sport, segments }));
}

export async function shareRecordingLog(
  accountId: string,
  activity: Activity,
): Promise<void> {
  const text = await read(sql => logText(sql, accountId, activity.id));
  await shareText(activity, 'txt', text);
}
