import { SECOND_MS } from '@eqt/core/time';
import {
  checkCount,
  emptyOuting,
  type Outing,
  outrunsSummary,
} from '../outing';
import { timelineOf } from '../timeline';
import { placeless, pointReader, statedNumber } from './points';
import type { XmlFormat } from './xml';

/** Each `Activity` is one, with the sum of its laps as totals. A second `Track` in a lap follows a pause. */
export function tcxFormat(): XmlFormat {
  const read = pointReader();
  const outings: Outing[] = [];
  let hasRoute = false;
  let outing: Outing | null = null;
  let fix = placeless(NaN);
  let lapStartMs = NaN;
  /** When the laps began and ended. */
  let lapTimes: number[] = [];
  let tracksInLap = 0;
  let odometer: { first: number; last: number } | null = null;

  function closeInPoint(activity: Outing, name: string, text: string): void {
    if (name === 'Time') fix.t = read.time(text);
    else if (name === 'LatitudeDegrees')
      fix.lat = read.number(text, 'latitude') ?? NaN;
    else if (name === 'LongitudeDegrees')
      fix.lon = read.number(text, 'longitude') ?? NaN;
    else if (name === 'AltitudeMeters') fix.altM = read.number(text, 'height');
    else if (name === 'DistanceMeters') {
      const metres = read.number(text, 'distance');
      if (metres !== null)
        odometer = {
          first: odometer?.first ?? metres,
          last: metres || (odometer?.last ?? 0),
        };
    } else if (name === 'Trackpoint' && !Number.isNaN(fix.t))
      activity.segments.at(-1)?.push(fix);
  }

  function closeInLap(activity: Outing, name: string, text: string): void {
    if (name === 'DistanceMeters') {
      activity.distanceM =
        (activity.distanceM ?? 0) + statedNumber(text, 'distance');
    } else if (name === 'TotalTimeSeconds') {
      const seconds = statedNumber(text, 'lap time');
      activity.movingSec = (activity.movingSec ?? 0) + seconds;
      lapTimes.push(lapStartMs + seconds * SECOND_MS);
    }
  }

  function closeActivity(activity: Outing): void {
    const laps = lapTimes.filter(Number.isFinite).map(placeless);
    const timeline = timelineOf([...activity.segments, laps]);
    if (!timeline) {
      hasRoute ||= activity.segments.some(fixes => fixes.length > 0);
      return;
    }
    const recordedM = odometer ? odometer.last - odometer.first : 0;
    if (!activity.distanceM) activity.distanceM = odometer?.last ?? null;
    else if (outrunsSummary(recordedM, activity.distanceM))
      Object.assign(activity, { distanceM: recordedM, movingSec: null });
    checkCount(outings.push({ ...activity, ...timeline }), 'outings');
  }

  return {
    open(name, parent, attributes) {
      if (name === 'Course') hasRoute = true;
      else if (name === 'Activity') {
        outing = emptyOuting();
        outing.sportName = attributes.Sport ?? null;
        outing.segments.push([]);
        odometer = null;
        lapTimes = [];
      } else if (name === 'Trackpoint') fix = read.next();
      else if (outing && name === 'Lap') {
        lapStartMs = read.time(attributes.StartTime ?? '');
        lapTimes.push(lapStartMs);
        tracksInLap = 0;
      } else if (name === 'Track' && parent === 'Lap' && tracksInLap++ > 0)
        outing?.segments.push([]);
    },

    close(name, parent, text) {
      if (!outing) return;
      if (
        parent === 'Trackpoint' ||
        parent === 'Position' ||
        parent === 'Track'
      )
        closeInPoint(outing, name, text);
      else if (parent === 'Lap') closeInLap(outing, name, text);
      else if (name === 'Name' && parent === 'Creator')
        outing.deviceName = text;
      else if (name === 'Activity') {
        closeActivity(outing);
        outing = null;
      }
    },

    contents() {
      read.check();
      return { outings, hasRoute };
    },
  };
}
