import {
  ACTIVITY_LIMITS,
  type Pause,
  type TrackDetail,
} from '../api/activities';
import type { DistanceSport, Point } from '../api/common';
import { toInstant } from '../time';
import {
  beginSegment,
  copyFilter,
  endSegment,
  filterSample,
  startFilter,
  type Filter,
} from './filter';
import { isUsableFix, type Fix } from './fix';
import type { ImpossiblePace } from './impossiblePace';
import {
  addToTotals,
  enterStep,
  startLedger,
  withSteps,
  type Ledger,
  type Totals,
} from './ledger';
import { encodeRoute, toRouteLines, type RouteLine } from './line';
import type { Leg, Step } from './stride';
import { AUTO_PAUSE } from './stop';
import { seaLevelM } from './seaLevel';
import { toSample } from './sample';
import { toPoint } from './space';
import { finishSplits } from './splits';

/** From and to, in epoch ms. A pause that still lasts has no end. */
export type PauseSpan = [from: number, to: number | null];

/** Raise it whenever the state's shape or the filter's results change, so that stored states are worked out again. */
export const TRACK_VERSION = 2;

/** A recording so far, as plain JSON. `addFixes`, `pauseTrack` and `resumeTrack` change it in place. */
export type Track = {
  sport: DistanceSport;
  /** The time of the newest fix taken in. Older ones are dropped. */
  newestT: number;
  pauses: PauseSpan[];
  /** How many pauses lie before the open segment. */
  pausesPassed: number;
  filter: Filter;
  ledger: Ledger;
};

export type LiveFigures = Totals & {
  /** In m/s; 0 while paused or auto-paused. */
  speed: number;
  autoPaused: boolean;
  position: Point | null;
  /** Smoothed, and above sea level if the fixes are a phone's. */
  altM: number | null;
  lastFixAt: number | null;
  noGpsSec: number;
};

export type TrackSummary = {
  distanceM: number;
  movingSec: number;
  elevGainM: number;
  polyline: string | null;
  detail: TrackDetail;
  /** Those that ended before the last fix. */
  pauses: Pause[];
  lastFixAt: number | null;
  impossiblePace: ImpossiblePace | null;
};

export const startTrack = (sport: DistanceSport, startMs: number): Track => ({
  sport,
  newestT: startMs - 1,
  pauses: [],
  pausesPassed: 0,
  filter: startFilter(sport, startMs),
  ledger: startLedger(),
});

const isPaused = (track: Track): boolean => track.pauses.at(-1)?.[1] === null;

/** The segment stays open until a fix follows the pause, so fixes that come late still count. */
export function pauseTrack(track: Track, t: number): void {
  if (isPaused(track)) return;
  track.pauses.push([
    Math.max(t, track.newestT, track.pauses.at(-1)?.[1] ?? t),
    null,
  ]);
}

export function resumeTrack(track: Track, t: number): void {
  const pause = track.pauses.at(-1);
  if (pause?.[1] === null) pause[1] = Math.max(t, pause[0]);
}

/** What the filter would hold if the track ended now. The track itself goes on. */
function trackEnd(track: Track): {
  steps: Step[];
  noGpsSec: number;
  lastFixAt: number | null;
} {
  const filter = copyFilter(track.filter);
  const steps = endSegment(filter, track.pauses[track.pausesPassed]?.[0]);
  return { steps, noGpsSec: filter.noGpsSec, lastFixAt: filter.lastFixAt };
}

function takeFix(track: Track, fix: Fix): Step[] {
  const ended: Step[] = [];
  for (;;) {
    const pause = track.pauses.at(track.pausesPassed);
    if (!pause || fix.t <= pause[0]) break;
    if (pause[1] === null || fix.t < pause[1]) return ended;
    ended.push(...endSegment(track.filter, pause[0]));
    beginSegment(track.filter, pause[1]);
    track.pausesPassed++;
  }
  track.newestT = fix.t;
  return ended.concat(filterSample(track.filter, toSample(fix)));
}

const toLegs = (steps: Step[]): Leg[] =>
  steps
    .filter(step => step.metres > 0)
    .map(({ fromT, toT, metres }) => ({ fromT, toT, metres }));

/** Takes a batch in any order, and returns the legs that it credited for good. */
export function addFixes(track: Track, fixes: readonly Fix[]): Leg[] {
  const credited: Step[] = [];
  for (const fix of fixes.filter(isUsableFix).sort((a, b) => a.t - b.t)) {
    if (fix.t <= track.newestT) continue;
    for (const step of takeFix(track, fix)) {
      enterStep(track.ledger, track.sport, step);
      credited.push(step);
    }
  }
  return toLegs(credited);
}

/** The last few metres, which the figures include and `addFixes` has not yet returned. */
export const openLegs = (track: Track): Leg[] => toLegs(trackEnd(track).steps);

export function liveFigures(track: Track): LiveFigures {
  const { steps, ...signal } = trackEnd(track);
  const { odometer, climb } = track.filter;
  const position = odometer && toPoint(odometer.motion.here);
  const isRunning =
    odometer !== null && track.pausesPassed === track.pauses.length;
  return {
    ...steps.reduce(addToTotals, track.ledger.totals),
    ...signal,
    speed: isRunning && !odometer.stop ? odometer.motion.speed : 0,
    autoPaused:
      isRunning && (odometer.stop?.seconds ?? 0) >= AUTO_PAUSE.seconds,
    position,
    altM: position && climb && climb.smoothM - seaLevelM(position),
  };
}

/** The route so far, in at most 2,000 points. */
export const trackLine = (track: Track): RouteLine[] =>
  toRouteLines(
    withSteps(track.ledger, track.sport, trackEnd(track).steps).sketch.vertices,
  );

export function summariseTrack(track: Track): TrackSummary {
  const { steps, noGpsSec, lastFixAt } = trackEnd(track);
  const { totals, splits, profile, sketch, pace } = withSteps(
    track.ledger,
    track.sport,
    steps,
  );
  const { polyline, ...breaks } = encodeRoute(sketch.vertices);
  const { distanceM, movingSec, elevGainM, bridgedM } = totals;
  return {
    distanceM,
    movingSec,
    elevGainM,
    polyline,
    detail: {
      ...breaks,
      kmSplits: finishSplits(splits.km),
      mileSplits: finishSplits(splits.mi),
      heights: profile.heights,
      noGpsSec,
      bridgedM,
    },
    pauses: track.pauses
      .flatMap(([from, to]) =>
        to !== null && to <= (lastFixAt ?? 0)
          ? { from: toInstant(from), to: toInstant(to) }
          : [],
      )
      .slice(0, ACTIVITY_LIMITS.pauses),
    lastFixAt,
    impossiblePace: pace.found,
  };
}

/** A whole recording at once. It starts at its first fix unless `startMs` says otherwise. */
export function replayTrack(
  sport: DistanceSport,
  fixes: readonly Fix[],
  pauses: readonly PauseSpan[],
  startMs?: number,
): Track {
  const firstT = fixes.reduce(
    (first, fix) => (isUsableFix(fix) ? Math.min(first, fix.t) : first),
    Number.MAX_SAFE_INTEGER,
  );
  const track = startTrack(sport, startMs ?? firstT);
  for (const [from, to] of [...pauses].sort((a, b) => a[0] - b[0])) {
    pauseTrack(track, from);
    if (to !== null) resumeTrack(track, to);
  }
  addFixes(track, fixes);
  return track;
}
