import { hash } from 'node:crypto';
import type { Span } from '@eqt/core/duplicates/spans';
import { isWalk, sportFromStrava } from '@eqt/core/strava/sports';
import { SECOND_MS, toInstant } from '@eqt/core/time';
import { z } from 'zod';
import { type ImportEntry, LAST_INSTANT } from '../report/entry';
import { behindHiddenStart, looksHidden } from '../report/hiddenStart';

const optionalTime = z.iso.datetime({ offset: true }).nullish().catch(null);
const optionalText = z.string().nullish().catch(null);

/** What a row is. These decide where it goes in the report. */
const headSchema = z
  .object({
    id: z
      .union([z.int().positive(), z.string().regex(/^\d{1,20}$/)])
      .nullish()
      .catch(null),
    name: optionalText,
    sport_type: optionalText,
    type: optionalText,
    start_date: optionalTime,
    start_date_local: optionalTime,
    manual: z.boolean().optional().catch(false),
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
  utc_offset: z.number().min(-86_400).max(86_400).catch(0),
  device_name: optionalText,
  map: z.object({ summary_polyline: optionalText }).nullish().catch(null),
});

export interface Listed {
  entry: ImportEntry;
  /** Strava's id. */
  id: string | null;
  /** It was typed in, so Strava has no track for it. */
  manual: boolean;
  /** The earliest and latest that its true start can be, by which Strava sorts and filters. */
  start: Span | null;
}

function timeOf(text?: string | null): number | null {
  const ms = Date.parse(text ?? '');
  return ms >= 0 && ms < LAST_INSTANT ? ms : null;
}

function readRow(row: unknown, keyWithoutId: (row: unknown) => string): Listed {
  const head = headSchema.parse(row);
  const id = head.id ? String(head.id) : null;
  const stated = timeOf(head.start_date);
  const local = timeOf(head.start_date_local) ?? stated;
  const hiddenStart = local !== null && looksHidden(local);
  const start =
    stated === null
      ? null
      : hiddenStart
        ? behindHiddenStart(stated)
        : { from: stated, to: stated };
  const sportType = head.sport_type ?? head.type;
  const manual = head.manual ?? false;
  const key = id ?? keyWithoutId(row);
  const title = head.name?.trim() || (sportType ?? 'Untitled');
  const leaveOut = (
    outcome: 'unsupported' | 'unreadable',
    reason: string,
  ): Listed => ({
    id,
    manual,
    start,
    entry: {
      key,
      outcome,
      title,
      reason,
      startedAt: stated === null ? undefined : toInstant(stated),
    },
  });

  if (!sportType) return leaveOut('unreadable', 'Strava gave no sport.');
  const sport = sportFromStrava(sportType);
  if (!sport)
    return leaveOut('unsupported', `${sportType} is not a run or a ride.`);
  if (!id) return leaveOut('unreadable', 'Strava gave no id.');
  if (stated === null)
    return leaveOut('unreadable', 'Strava gave no start time.');
  const { data: figures, error } = figuresSchema.safeParse(row);
  if (!figures) {
    return leaveOut(
      'unreadable',
      `Strava's ${String(error.issues[0]?.path[0])} is not a usable number.`,
    );
  }

  const isLocal = hiddenStart && local === stated;
  const startMs = stated - (isLocal ? figures.utc_offset * SECOND_MS : 0);
  const elapsedSec = figures.elapsed_time || figures.moving_time || 0;
  const activity = {
    origin: 'api' as const,
    externalId: id,
    sport,
    title,
    hiddenStart,
    startedAt: toInstant(startMs),
    endedAt: toInstant(startMs + elapsedSec * SECOND_MS),
    movingSec: figures.moving_time || elapsedSec,
    distanceM: figures.distance ?? 0,
    elevGainM: figures.total_elevation_gain,
    polyline: figures.map?.summary_polyline || null,
    deviceName: figures.device_name ?? null,
  };
  return {
    id,
    manual,
    start,
    entry: { key, activity, walk: isWalk(sportType) },
  };
}

/** Reads Strava's activities. One with no id is known by its content, since two pages may both show it. */
export function readRows(rows: unknown[]): Listed[] {
  const copies = new Map<string, number>();
  function keyWithoutId(row: unknown): string {
    const digest = hash('sha256', JSON.stringify(row));
    copies.set(digest, (copies.get(digest) ?? 0) + 1);
    return `${digest} ${copies.get(digest)}`;
  }
  return rows.map(row => readRow(row, keyWithoutId));
}
