import { SECOND_MS } from '@eqt/core/time';
import type { Fix } from '@eqt/core/track/fix';
import { checkCount, emptyOuting, extendTo, type Outing } from '../outing';
import { type XmlFormat, xmlNumber, xmlReading, xmlTime } from './xml';

const blankFix = (): Fix => ({
  t: NaN,
  lat: NaN,
  lon: NaN,
  altM: null,
  accuracyM: null,
});

/** Each `Activity` is one, with the sum of its laps as totals. A second `Track` in a lap follows a pause. */
export function tcxFormat(): XmlFormat {
  const outings: Outing[] = [];
  let hasRoute = false;
  let points = 0;
  let outing: Outing | null = null;
  let fix = blankFix();
  let lapStartMs: number | null = null;
  let tracksInLap = 0;
  let odometerM: number | null = null;

  function closeInPoint(activity: Outing, name: string, text: string): void {
    if (name === 'Time') fix.t = xmlTime(text);
    else if (name === 'LatitudeDegrees') fix.lat = xmlNumber(text, 'latitude');
    else if (name === 'LongitudeDegrees')
      fix.lon = xmlNumber(text, 'longitude');
    else if (name === 'AltitudeMeters') fix.altM = xmlReading(text, 'height');
    else if (name === 'DistanceMeters')
      odometerM = Math.max(odometerM ?? 0, xmlReading(text, 'distance') ?? 0);
    else if (name === 'Trackpoint' && !Number.isNaN(fix.t)) {
      extendTo(activity, fix.t);
      if (!Number.isNaN(fix.lat + fix.lon)) activity.segments.at(-1)?.push(fix);
    }
  }

  function closeInLap(activity: Outing, name: string, text: string): void {
    if (name === 'DistanceMeters') {
      activity.distanceM =
        (activity.distanceM ?? 0) + (xmlReading(text, 'distance') ?? 0);
    } else if (name === 'TotalTimeSeconds') {
      const seconds = xmlReading(text, 'lap time') ?? 0;
      activity.movingSec = (activity.movingSec ?? 0) + seconds;
      if (lapStartMs !== null)
        extendTo(activity, lapStartMs + seconds * SECOND_MS);
    }
  }

  return {
    open(name, parent, attributes) {
      if (name === 'Course') hasRoute = true;
      else if (name === 'Activity') {
        outing = emptyOuting();
        outing.sportName = attributes.Sport ?? null;
        outing.segments.push([]);
        odometerM = null;
      } else if (name === 'Trackpoint') {
        checkCount(++points, 'points');
        fix = blankFix();
      } else if (outing && name === 'Lap') {
        lapStartMs = attributes.StartTime
          ? xmlTime(attributes.StartTime)
          : null;
        if (lapStartMs !== null) extendTo(outing, lapStartMs);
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
        outing.distanceM ||= odometerM;
        if (outing.startMs !== null)
          checkCount(outings.push(outing), 'outings');
        outing = null;
      }
    },

    contents: () => ({ outings, hasRoute }),
  };
}
