import { DAY_MS, MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { behindHiddenStart, looksHidden } from '../../report/hiddenStart';
import { emptyOuting, type Outing } from '../outing';
import { quoted, Unreadable } from '../problems';
import type { CsvRow } from './csv';
import type { RowTotals } from './rows';

const sum = (values: (number | null)[]): number | null =>
  values.every(value => value !== null)
    ? values.reduce((total, value) => total + value, 0) || null
    : null;

/** A row stands for its whole file, however many tracks or sessions that has. */
export function wholeFile(outings: Outing[]): Outing {
  const times = outings.flatMap(({ startMs, endMs }) =>
    [startMs ?? [], endMs ?? []].flat(),
  );
  return {
    ...emptyOuting(),
    startMs: times.length > 0 ? Math.min(...times) : null,
    endMs: times.length > 0 ? Math.max(...times) : null,
    namesFixedSport: outings[0]?.namesFixedSport,
    sportName: outings[0]?.sportName ?? null,
    deviceName: outings[0]?.deviceName ?? null,
    distanceM: sum(outings.map(outing => outing.distanceM)),
    movingSec: sum(outings.map(outing => outing.movingSec)),
    elevGainM: sum(outings.map(outing => outing.elevGainM)),
    segments: outings.flatMap(outing => outing.segments),
  };
}

/** The row's own date where that is clear, and otherwise its track's start. */
function statedStart(row: CsvRow, starts: number[], track: Outing): number {
  const [only, other] = starts;
  if (only !== undefined && other === undefined) return only;
  const trackStart = track.startMs;
  if (trackStart !== null)
    return (
      starts.find(t => Math.abs(t - trackStart) < DAY_MS / 2) ?? trackStart
    );
  throw new Unreadable(
    only === undefined
      ? `Its date, ${quoted(row.date)}, is not a date and time that can be read. Write it like 2026-07-04 06:00:00.`
      : `Its date, ${quoted(row.date)}, could have the day or the month first. Write it like 2026-07-04 06:00:00.`,
  );
}

/** A row may hide its start as the API does. Its track, if that is of the same day, then tells it. */
export function startOf(
  row: CsvRow,
  starts: number[],
  track: Outing,
): { startMs: number; hiddenStart: boolean } {
  const stated = statedStart(row, starts, track);
  if (!looksHidden(stated)) return { startMs: stated, hiddenStart: false };
  const { from, to } = behindHiddenStart(stated);
  const { startMs } = track;
  return startMs !== null && startMs >= from && startMs <= to
    ? { startMs, hiddenStart: false }
    : { startMs: stated, hiddenStart: true };
}

/** Strava's totals over the track's. A row that was cropped or split on Strava takes only its part of the track. */
export function mergeRow(
  row: CsvRow,
  { elapsedSec, ...totals }: RowTotals,
  startMs: number,
  track: Outing,
): Outing {
  const trackMs =
    track.endMs === null ? null : track.endMs - (track.startMs ?? 0);
  const lastsMs = elapsedSec ? elapsedSec * SECOND_MS : trackMs;
  const endMs = lastsMs === null ? null : startMs + lastsMs;
  const isPart =
    endMs !== null &&
    startMs >= (track.startMs ?? Infinity) - MINUTE_MS &&
    endMs <= (track.endMs ?? -Infinity) + MINUTE_MS &&
    endMs - startMs < (trackMs ?? 0) - 2 * MINUTE_MS;
  const own = isPart ? emptyOuting() : track;
  return {
    ...track,
    title: row.title,
    startMs,
    endMs,
    distanceM: totals.distanceM ?? own.distanceM,
    movingSec: totals.movingSec ?? own.movingSec,
    elevGainM: totals.elevGainM ?? own.elevGainM,
    segments: isPart
      ? track.segments.map(fixes =>
          fixes.filter(({ t }) => t >= startMs && t <= endMs),
        )
      : track.segments,
  };
}
