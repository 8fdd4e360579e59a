import { SECOND_MS } from '@eqt/core/time';
import type { Fix } from '@eqt/core/track/fix';
import FitParser, {
  getFitGarminProductDisplayName,
  type ParsedFit,
} from 'fit-file-parser';
import {
  checkCount,
  emptyOuting,
  type FileContents,
  type Outing,
} from '../outing';

type Session = Partial<NonNullable<ParsedFit['sessions']>[number]>;

/** The sub-sport matters only where it makes a ride an e-bike's. */
const sportName = ({ sport, sub_sport }: Session): string | null =>
  sport === undefined
    ? null
    : String(String(sub_sport).startsWith('e_bike') ? sub_sport : sport);

function deviceName(file: ParsedFit): string | null {
  const id = file.file_ids?.[0];
  const garmin =
    id?.manufacturer === 'garmin' && getFitGarminProductDisplayName(id.product);
  return garmin ? `Garmin ${garmin}` : (id?.product_name ?? null);
}

/** The fixes from one moment to another, split wherever the timer was started again. */
function segmentsOf(file: ParsedFit, fromMs: number, toMs: number): Fix[][] {
  const restarts = (file.events ?? [])
    .filter(
      ({ event, event_type }) => event === 'timer' && event_type === 'start',
    )
    .flatMap(({ timestamp }) => timestamp?.getTime() ?? [])
    .sort((a, b) => b - a);
  const segments: Fix[][] = [[]];
  for (const record of file.records ?? []) {
    const { timestamp, position_lat: lat, position_long: lon } = record;
    if (!timestamp || lat == null || lon == null) continue;
    const t = timestamp.getTime();
    if (t < fromMs || t >= toMs) continue;
    while (t >= (restarts.at(-1) ?? Infinity)) {
      restarts.pop();
      segments.push([]);
    }
    const altM = record.enhanced_altitude ?? record.altitude ?? null;
    segments.at(-1)?.push({ t, lat, lon, altM, accuracyM: null });
  }
  return segments;
}

/** A watch that dies before saving writes no session, but its records still tell one. */
function sessionsOf(file: ParsedFit): Session[] {
  if (file.sessions?.length) return file.sessions;
  const odometer = file.records?.findLast(record => record.distance != null);
  const { sport, sub_sport } = file.sports?.[0] ?? {};
  return [{ sport, sub_sport, total_distance: odometer?.distance }];
}

function outingOf(file: ParsedFit, session: Session): Outing[] {
  const records = file.records ?? [];
  const start =
    session.start_time ?? records.find(({ timestamp }) => timestamp)?.timestamp;
  if (!start) return [];
  const startMs = start.getTime();
  const seconds = session.total_elapsed_time ?? session.total_timer_time;
  const last = records.findLast(({ timestamp }) => timestamp)?.timestamp;
  const endMs = seconds
    ? startMs + seconds * SECOND_MS
    : (last ?? start).getTime();
  // Some devices leave pauses out of the elapsed time, so a session has every record up to the next one.
  const nextMs = Math.min(
    ...(file.sessions ?? [])
      .map(other => other.start_time?.getTime() ?? 0)
      .filter(t => t > startMs),
  );
  return [
    {
      ...emptyOuting(),
      sportName: sportName(session),
      startMs,
      endMs,
      distanceM: session.total_distance ?? null,
      movingSec: session.total_moving_time || session.total_timer_time || null,
      elevGainM: session.total_ascent ?? null,
      deviceName: deviceName(file),
      segments: segmentsOf(file, startMs, nextMs),
    },
  ];
}

/** Each session is an activity. Several FIT files may be chained in one. */
export async function readFit(bytes: ArrayBuffer): Promise<FileContents> {
  // Without `force`, checksums are verified: a flipped bit must not become a distance.
  const files = await new FitParser({ force: false }).parseFilesAsync(bytes);
  const typeOf = (file: ParsedFit): unknown => file.file_ids?.[0]?.type;
  const sessions = files
    .filter(file => (typeOf(file) ?? 'activity') === 'activity')
    .flatMap(file => sessionsOf(file).map(session => ({ file, session })));
  checkCount(sessions.length, 'outings');
  checkCount(
    files.reduce((sum, file) => sum + (file.records?.length ?? 0), 0),
    'points',
  );
  return {
    outings: sessions.flatMap(({ file, session }) => outingOf(file, session)),
    hasRoute: files.some(file => typeOf(file) === 'course'),
  };
}
