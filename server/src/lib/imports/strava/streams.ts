import { ACTIVITY_LIMITS, type TrackDetail } from '@eqt/core/api/activities';
import { SECOND_MS } from '@eqt/core/time';
import {
  addAltitude,
  startClimb,
  takeRise,
  type Climb,
} from '@eqt/core/track/climb';
import { extendProfile, startProfile } from '@eqt/core/track/profile';
import { DEVICE_ACCURACY_M } from '@eqt/core/track/sample';
import {
  extendSplits,
  finishSplits,
  type Figures,
} from '@eqt/core/track/splits';
import { METRES_PER } from '@eqt/core/units/measures';
import { z } from 'zod';

export const STREAM_KEYS = 'time,distance,altitude';

/** Slower than any climb. Whatever time a step took beyond this pace was spent standing. */
const SLOWEST_SPEED = 0.2;

const stream = z
  .object({ data: z.array(z.number().nullable()) })
  .optional()
  .catch(undefined);

/** A stream that the activity lacks is left out. */
export const streamsSchema = z.object({
  time: stream,
  distance: stream,
  altitude: stream,
});

/**
 * Splits and heights along Strava's own distances, so that they add up to the distance that it states,
 * on a treadmill too. Null if the streams cover none.
 */
export function detailFrom({
  time,
  distance,
  altitude,
}: z.infer<typeof streamsSchema>): TrackDetail | null {
  const km: Figures[] = [];
  const miles: Figures[] = [];
  const profile = startProfile();
  let climb: Climb | undefined;
  let last: { sec: number; metres: number } | undefined;

  for (const [index, sec] of (time?.data ?? []).entries()) {
    const metres = distance?.data[index] ?? null;
    if (sec === null || metres === null || (last && sec <= last.sec)) continue;
    if (metres < 0 || metres > ACTIVITY_LIMITS.distanceM) continue;
    const altM = altitude?.data[index] ?? null;
    if (altM !== null) {
      const reading = { t: sec * SECOND_MS, altM };
      if (climb) addAltitude(climb, reading, DEVICE_ACCURACY_M);
      else climb = startClimb(reading, DEVICE_ACCURACY_M);
    }
    const distanceM = metres - (last?.metres ?? 0);
    if (distanceM > 0) {
      const riseM = climb ? takeRise(climb) : 0;
      const part = {
        distanceM,
        movingSec: Math.min(sec - (last?.sec ?? 0), distanceM / SLOWEST_SPEED),
        elevGainM: Math.max(0, riseM),
        elevLossM: Math.max(0, -riseM),
      };
      extendSplits(km, METRES_PER.km, part);
      extendSplits(miles, METRES_PER.mi, part);
    }
    if (climb && (distanceM > 0 || !last))
      extendProfile(profile, metres, climb.smoothM);
    last = { sec, metres: Math.max(metres, last?.metres ?? 0) };
  }

  if (km.length === 0) return null;
  return {
    kmSplits: finishSplits(km),
    mileSplits: finishSplits(miles),
    heights: profile.heights,
    segmentStarts: [],
    bridgeEnds: [],
    noGpsSec: 0,
    bridgedM: 0,
  };
}
