import { DAY_MS, MINUTE_MS, SECOND_MS } from '@eqt/core/time';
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
  outrunsSummary,
  type Stated,
} from '../outing';
import { type Timeline, timelineOf } from '../timeline';

type Session = Partial<NonNullable<ParsedFit['sessions']>[number]>;
type FitRecord = NonNullable<ParsedFit['records']>[number];

/** The sub-sport matters where it makes a ride an e-bike's, or a gym session a run or a ride. */
function sportName({ sport, sub_sport }: Session): string | null {
  const detail = String(sub_sport);
  if (/^(e_bike|treadmill|indoor_(running|cycling))/.test(detail))
    return detail;
  return sport === undefined ? null : String(sport);
}

function deviceName(file: ParsedFit): string | null {
  const id = file.file_ids?.[0];
  const garmin =
    id?.manufacturer === 'garmin' && getFitGarminProductDisplayName(id.product);
  return garmin ? `Garmin ${garmin}` : (id?.product_name ?? null);
}

const timeOf = ({ timestamp }: FitRecord): number =>
  timestamp?.getTime() ?? NaN;

/** The records' points, split wherever the timer was started again. */
function pointsOf(file: ParsedFit, records: FitRecord[]): Fix[][] {
  const restarts = (file.events ?? [])
    .filter(
      ({ event, event_type }) => event === 'timer' && event_type === 'start',
    )
    .flatMap(({ timestamp }) => timestamp?.getTime() ?? [])
    .sort((a, b) => b - a);
  const segments: Fix[][] = [[]];
  for (const record of records) {
    const t = timeOf(record);
    while (t >= (restarts.at(-1) ?? Infinity)) {
      restarts.pop();
      segments.push([]);
    }
    segments.at(-1)?.push({
      t,
      lat: record.position_lat ?? NaN,
      lon: record.position_long ?? NaN,
      altM: record.enhanced_altitude ?? record.altitude ?? null,
      accuracyM: null,
    });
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

type Totals = Omit<Stated, 'title' | 'sportName'>;

function summaryOf(session: Session, startMs: number): Totals {
  const { total_elapsed_time: elapsed, total_timer_time: timer } = session;
  // Some devices write these two the wrong way round.
  const areSwapped = elapsed && timer && timer > elapsed + 60;
  const seconds = areSwapped ? timer : (elapsed ?? timer);
  return {
    startMs,
    endMs: seconds ? startMs + seconds * SECOND_MS : null,
    distanceM: session.total_distance ?? null,
    movingSec:
      session.total_moving_time || (areSwapped ? elapsed : timer) || null,
    elevGainM: session.total_ascent ?? null,
  };
}

/** A summary that was written before the outing ended gives way to the records that follow it. */
function borneOut(
  summary: Totals,
  records: FitRecord[],
  recorded: Timeline | null,
): Totals {
  if (!recorded) return { ...summary, endMs: summary.endMs ?? summary.startMs };
  const { endMs } = recorded;
  if (summary.endMs === null) return { ...summary, endMs };
  if (endMs <= summary.endMs + MINUTE_MS) return summary;

  const odometer = records.flatMap(({ distance }) => distance ?? []);
  const recordedM = (odometer.at(-1) ?? 0) - (odometer[0] ?? 0);
  // It may just leave pauses out of its elapsed time. Only the distance can show that.
  if (summary.distanceM && !outrunsSummary(recordedM, summary.distanceM))
    return { ...summary, endMs };
  return {
    startMs: summary.startMs,
    endMs,
    distanceM: recordedM > 0 ? recordedM : null,
    movingSec: null,
    elevGainM: null,
  };
}

function outingOf(file: ParsedFit, session: Session): Outing[] {
  const statedMs = session.start_time?.getTime();
  // A session has every record up to the next one, whatever it says of its own length.
  const nextMs = Math.min(
    ...(file.sessions ?? [])
      .map(other => other.start_time?.getTime() ?? 0)
      .filter(t => t > (statedMs ?? Infinity)),
  );
  const records = (file.records ?? []).filter(record => {
    const t = timeOf(record);
    return t >= (statedMs ?? 0) && t < nextMs;
  });
  const recorded = timelineOf(pointsOf(file, records));
  // A clock that is set only once the satellites are found misdates the session.
  const startMs =
    statedMs === undefined ||
    (recorded && recorded.startMs - statedMs > 365 * DAY_MS)
      ? recorded?.startMs
      : statedMs;
  if (startMs === undefined) return [];
  return [
    {
      ...emptyOuting(),
      ...borneOut(summaryOf(session, startMs), records, recorded),
      sportName: sportName(session),
      namesFixedSport: true,
      deviceName: deviceName(file),
      segments: recorded?.segments ?? [],
    },
  ];
}

function contentsOf(files: ParsedFit[]): FileContents {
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

/** A device that dies leaves no summary and no checksum. The track filter, which resists bad points, measures it. */
async function unclosed(bytes: ArrayBuffer): Promise<FileContents | null> {
  const files = await new FitParser({ force: true }).parseFilesAsync(bytes);
  if (files.some(file => file.sessions?.length)) return null;
  const outings = contentsOf(files).outings.filter(({ segments }) =>
    segments.some(fixes => fixes.length > 0),
  );
  if (outings.length === 0) return null;
  return {
    outings: outings.map(outing => ({ ...outing, distanceM: null })),
    hasRoute: false,
    note: 'The device never closed this file, so it was measured from its track.',
  };
}

/** Each session is an activity. Several FIT files may be chained in one. */
export async function readFit(bytes: ArrayBuffer): Promise<FileContents> {
  // Without `force`, checksums are verified: a flipped bit must not become a distance.
  return new FitParser({ force: false })
    .parseFilesAsync(bytes)
    .then(contentsOf, async (error: unknown) => {
      const rescued = await unclosed(bytes).catch(() => null);
      if (!rescued) throw error;
      return rescued;
    });
}
