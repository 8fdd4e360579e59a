import { instantSchema } from '@eqt/core/api/common';
import { isWalk, sportFromStrava } from '@eqt/core/strava/sports';
import { SECOND_MS, toInstant } from '@eqt/core/time';
import { z } from 'zod';
import type { ImportEntry } from '../imports/entry';

const HIDDEN_START = /T00:00:01(\.0+)?Z$/;

const optionalText = z.string().nullish().catch(null);

/** What a row is. These decide where it goes in the report. */
const headSchema = z
  .object({
    id: z
      .union([z.int().positive(), z.string().regex(/^\d{1,20}$/)])
      .transform(String)
      .nullish()
      .catch(null),
    name: optionalText,
    sport_type: optionalText,
    type: optionalText,
    start_date: instantSchema.nullish().catch(null),
  })
  .catch({});

const seconds = z
  .number()
  .min(0)
  .max(2 ** 32)
  .nullish();

/** A run or ride needs sound figures, but is not lost over a damaged extra. */
const figuresSchema = z.object({
  distance: z.number().min(0).nullish(),
  moving_time: seconds,
  elapsed_time: seconds,
  total_elevation_gain: z.number().min(0).catch(0),
  start_date_local: instantSchema.nullish().catch(null),
  utc_offset: z.number().min(-86_400).max(86_400).catch(0),
  device_name: optionalText,
  map: z.object({ summary_polyline: optionalText }).nullish().catch(null),
});

export interface Listed {
  entry: ImportEntry;
  /** Strava's id. */
  id: string | null;
  walk: boolean;
}

/** A hidden start has the local date in both fields, with a false Z. */
function startOf(
  start: string,
  { start_date_local, utc_offset }: z.infer<typeof figuresSchema>,
): { start: number; hiddenStart: boolean } {
  const local = start_date_local ?? start;
  const hiddenStart = HIDDEN_START.test(local);
  const shift = hiddenStart && local === start ? utc_offset * SECOND_MS : 0;
  return { start: Date.parse(start) - shift, hiddenStart };
}

/** Reads one of Strava's activities. `place` names a row that has no id. */
export function readRow(
  row: unknown,
  place: string,
  includeWalks: boolean,
): Listed {
  const { id = null, name, start_date, ...head } = headSchema.parse(row);
  const sportType = head.sport_type ?? head.type;
  const walk = isWalk(sportType ?? '');
  const key = id ?? place;
  const title = name?.trim() || (sportType ?? 'Untitled');
  const leaveOut = (
    outcome: 'unsupported' | 'unreadable',
    reason: string,
  ): Listed => ({
    id,
    walk,
    entry: {
      key,
      outcome,
      title,
      reason,
      startedAt: start_date ?? undefined,
      walk: walk && outcome === 'unsupported',
    },
  });

  if (!sportType) return leaveOut('unreadable', 'Strava gave no sport.');
  const sport = sportFromStrava(sportType, includeWalks);
  if (!sport)
    return leaveOut('unsupported', `${sportType} is not a run or a ride.`);
  if (!id) return leaveOut('unreadable', 'Strava gave no id.');
  if (!start_date) return leaveOut('unreadable', 'Strava gave no start time.');
  const { data: figures, error } = figuresSchema.safeParse(row);
  if (!figures) {
    return leaveOut(
      'unreadable',
      `Strava's ${String(error.issues[0]?.path[0])} is not a usable number.`,
    );
  }

  const { start, hiddenStart } = startOf(start_date, figures);
  const elapsedSec = figures.elapsed_time || figures.moving_time || 0;
  const activity = {
    origin: 'api' as const,
    externalId: id,
    sport,
    title,
    hiddenStart,
    startedAt: toInstant(start),
    endedAt: toInstant(start + elapsedSec * SECOND_MS),
    movingSec: figures.moving_time || elapsedSec,
    distanceM: figures.distance ?? 0,
    elevGainM: figures.total_elevation_gain,
    polyline: figures.map?.summary_polyline || null,
    deviceName: figures.device_name ?? null,
  };
  return { id, walk, entry: { key, activity } };
}
