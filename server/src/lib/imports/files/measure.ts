import type { DistanceSport } from '@eqt/core/api/common';
import { SECOND_MS, toInstant } from '@eqt/core/time';
import type { Fix } from '@eqt/core/track/fix';
import {
  type PauseSpan,
  replayTrack,
  summariseTrack,
} from '@eqt/core/track/track';
import type { ImportedActivity } from '../report/entry';
import type { Outing } from './outing';

const DEFAULT_TITLES: Record<DistanceSport, string> = {
  run: 'Run',
  ride: 'Ride',
};

/** The gaps between segments. They are found by time, since files may list points in any order. */
function pausesBetween(segments: Fix[][]): PauseSpan[] {
  const spans = segments
    .filter(fixes => fixes.length > 0)
    .map(fixes => ({
      from: fixes.reduce((first, { t }) => Math.min(first, t), Infinity),
      to: fixes.reduce((last, { t }) => Math.max(last, t), -Infinity),
    }))
    .sort((a, b) => a.from - b.from);
  const pauses: PauseSpan[] = [];
  let reached = Infinity;
  for (const [index, { from, to }] of spans.entries()) {
    if (from > reached) pauses.push([reached, from]);
    reached = index === 0 ? to : Math.max(reached, to);
  }
  return pauses;
}

/** Stated totals are kept. The filter gives the rest, with the route, splits and heights. */
export function measure(
  outing: Outing & { startMs: number },
  sport: DistanceSport,
): Omit<ImportedActivity, 'origin' | 'externalId'> {
  const { segments, startMs } = outing;
  const track = summariseTrack(
    replayTrack(sport, segments.flat(), pausesBetween(segments)),
  );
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
    deviceName: outing.deviceName || null,
  };
}
