import { ACTIVITY_LIMITS, type Pause } from '@eqt/core/api/activities';
import type { DistanceSport } from '@eqt/core/api/common';
import { haversineM } from '@eqt/core/geo/distance';
import { MINUTE_MS, SECOND_MS, toInstant } from '@eqt/core/time';
import { type Fix, isUsableFix, secondsBetween } from '@eqt/core/track/fix';
import { replayTrack, summariseTrack } from '@eqt/core/track/track';
import type { ImportedActivity } from '../report/entry';
import type { Outing } from './outing';

type Gap = [from: number, to: number];

/** Most apps write a pause as a silence. One in which the athlete got somewhere is lost signal. */
const SILENT_PAUSE = { minMs: 5 * MINUTE_MS, maxSpeed: 0.5 };

const DEFAULT_TITLES: Record<DistanceSport, string> = {
  run: 'Run',
  ride: 'Ride',
};

/** The gaps between segments. They are found by time, since files may list points in any order. */
function pausesBetween(segments: Fix[][]): Gap[] {
  const spans = segments
    .filter(fixes => fixes.length > 0)
    .map(fixes => ({
      from: fixes.reduce((first, { t }) => Math.min(first, t), Infinity),
      to: fixes.reduce((last, { t }) => Math.max(last, t), -Infinity),
    }))
    .sort((a, b) => a.from - b.from);
  const pauses: Gap[] = [];
  let reached = Infinity;
  for (const [index, { from, to }] of spans.entries()) {
    if (from > reached) pauses.push([reached, from]);
    reached = index === 0 ? to : Math.max(reached, to);
  }
  return pauses;
}

function silencesIn(segment: Fix[]): Gap[] {
  const fixes = segment.filter(isUsableFix);
  const silences: Gap[] = [];
  for (const [index, to] of fixes.entries()) {
    const from = fixes[index - 1] ?? to;
    if (
      to.t - from.t >= SILENT_PAUSE.minMs &&
      haversineM(from, to) / secondsBetween(from, to) < SILENT_PAUSE.maxSpeed
    )
      silences.push([from.t, to.t]);
  }
  return silences;
}

/** When the athlete was free to be on another outing. */
const pausesWithin = (gaps: Gap[], startMs: number, endMs: number): Pause[] =>
  gaps
    .filter(([from, to]) => from >= startMs && to <= endMs)
    .sort((a, b) => a[0] - b[0])
    .slice(0, ACTIVITY_LIMITS.pauses)
    .map(([from, to]) => ({ from: toInstant(from), to: toInstant(to) }));

/** Stated totals are kept. The filter gives the rest, with the route, splits and heights. */
export function measure(
  outing: Outing & { startMs: number },
  sport: DistanceSport,
): Omit<ImportedActivity, 'origin' | 'externalId'> {
  const { segments, startMs } = outing;
  const breaks = pausesBetween(segments);
  const track = summariseTrack(replayTrack(sport, segments.flat(), breaks));
  const movingSec = outing.movingSec ?? (track.movingSec || null);
  const endMs = outing.endMs ?? startMs + (movingSec ?? 0) * SECOND_MS;
  return {
    sport,
    title: outing.title?.trim() || DEFAULT_TITLES[sport],
    startedAt: toInstant(startMs),
    endedAt: toInstant(endMs),
    movingSec: movingSec ?? (endMs - startMs) / SECOND_MS,
    distanceM: outing.distanceM ?? track.distanceM,
    elevGainM: outing.elevGainM ?? track.elevGainM,
    polyline: track.polyline,
    detail: track.polyline ? track.detail : null,
    pauses: pausesWithin(
      [...breaks, ...segments.flatMap(silencesIn)],
      startMs,
      endMs,
    ),
    deviceName: outing.deviceName || null,
  };
}
