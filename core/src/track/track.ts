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
import {
  fastStretches,
  impossibleM,
  type Doubt,
  type Stretch,
} from './fastStretches';
import {
  addToTotals,
  enterStep,
  startLedger,
  withSteps,
  type Ledger,
  type Tally,
} from './ledger';
import { encodeRoute, toRouteLines, type RouteLine } from './line';
import type { Leg, Step } from './stride';
import { AUTO_PAUSE } from './stop';
import { seaLevelM } from './seaLevel';
import { toSample } from './sample';
import type { Placed } from './sketch';
import type { Span } from './spans';
import { toPoint } from './space';
import { finishSplits } from './splits';

/** From and to, in epoch ms. A pause that still lasts has no end. */
export type PauseSpan = [from: number, to: number | null];

/** Raise it whenever the state's shape or the filter's results change, so that stored states are worked out again. */
export const TRACK_VERSION = 2;

/** A recording so far, as plain JSON. `addFixes`, `pauseTrack` and `resumeTrack` change it in place. */
export type Track = {
  sport: DistanceSport;
  startT: number;
  /** The time of the newest fix taken in. Older ones are dropped. */
  newestT: number;
  pauses: PauseSpan[];
  /** How many pauses lie before the open segment. */
  pausesPassed: number;
  filter: Filter;
  ledger: Ledger;
};

export type LiveFigures = Tally & {
  /** In m/s; 0 while paused or auto-paused. */
  speed: number;
  /** The distance, less what was covered at an impossible pace. */
  believableM: number;
  autoPaused: boolean;
  position: Point | null;
  /** Smoothed, and above sea level if the fixes are a phone's. */
  altM: number | null;
  lastFixAt: number | null;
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
};

/** What cutting needs of a whole recording, besides its legs. Its size is bounded. */
export type Outline = {
  /** From Start to the last accepted fix. */
  whole: Stretch;
  vertices: Placed[];
  heights: TrackDetail['heights'];
  pauses: Span[];
  noGpsSec: number;
  fast: Record<Doubt, Stretch[]>;
};

/** A leg with the totals at its end, so that any span takes two look-ups. */
export type TalliedLeg = Leg & { tally: Tally };

export const startTrack = (sport: DistanceSport, startMs: number): Track => ({
  sport,
  startT: startMs,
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

const toLegs = ({ fromT, toT, metres }: Step, tally: Tally): TalliedLeg[] =>
  metres > 0 ? [{ fromT, toT, metres, tally }] : [];

/** Takes a batch in any order, and returns the legs that it credited for good. */
export function addFixes(track: Track, fixes: readonly Fix[]): TalliedLeg[] {
  const credited: TalliedLeg[] = [];
  for (const fix of fixes.filter(isUsableFix).sort((a, b) => a.t - b.t)) {
    if (fix.t <= track.newestT) continue;
    for (const step of takeFix(track, fix)) {
      enterStep(track.ledger, track.sport, step);
      credited.push(...toLegs(step, track.ledger.totals));
    }
  }
  return credited;
}

/** The last few metres, which the figures include and `addFixes` has not yet returned. */
export function openLegs(track: Track): TalliedLeg[] {
  let tally = track.ledger.totals;
  return trackEnd(track).steps.flatMap(step =>
    toLegs(step, (tally = addToTotals(tally, step))),
  );
}

export function liveFigures(track: Track): LiveFigures {
  const { steps, ...signal } = trackEnd(track);
  const totals = steps.reduce(addToTotals, track.ledger.totals);
  const { odometer, climb } = track.filter;
  const position = odometer && toPoint(odometer.motion.here);
  const isRunning =
    odometer !== null && track.pausesPassed === track.pauses.length;
  return {
    ...totals,
    ...signal,
    believableM: totals.distanceM - impossibleM(track.ledger.pace, track.sport),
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
  const { totals, splits, profile, sketch } = withSteps(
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
  };
}

export function outlineTrack(track: Track): Outline {
  const { steps, noGpsSec, lastFixAt } = trackEnd(track);
  const { sport, startT } = track;
  const { totals, sketch, profile, pace } = withSteps(
    track.ledger,
    sport,
    steps,
  );
  const toT = lastFixAt ?? startT;
  const whole = { fromT: startT, toT, fromM: 0, toM: totals.distanceM };
  return {
    whole,
    vertices: sketch.vertices,
    heights: profile.heights,
    pauses: track.pauses.map(([from, to]) => [from, to ?? toT]),
    noGpsSec,
    fast: fastStretches(pace, sport, whole),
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
