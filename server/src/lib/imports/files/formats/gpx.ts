import type { Fix } from '@eqt/core/track/fix';
import { checkCount, emptyOuting, extendTo, type Outing } from '../outing';
import { type XmlFormat, xmlNumber, xmlReading, xmlTime } from './xml';

/** Strava's older files give the sport as a number. */
const STRAVA_TYPES = new Map([
  ['1', 'Ride'],
  ['4', 'Hike'],
  ['9', 'Run'],
  ['10', 'Walk'],
]);

/** Each `trk` is an activity, and each `trkseg` a stretch between pauses. */
export function gpxFormat(): XmlFormat {
  const outings: Outing[] = [];
  let hasRoute = false;
  let fileTitle: string | null = null;
  let fromStrava = false;
  let points = 0;
  /** How many more of this track's points have a time than lack one. */
  let timedLead = 0;
  let outing = emptyOuting();
  let fix: Fix | null = null;

  function closePoint(point: Fix): void {
    const isTimed = !Number.isNaN(point.t);
    timedLead += isTimed ? 1 : -1;
    if (!isTimed) return;
    extendTo(outing, point.t);
    outing.segments.at(-1)?.push(point);
  }

  function closeTrack(): void {
    // Route planners leave out all or most times, or give every point the same one.
    if (timedLead < 0 || outing.startMs === outing.endMs)
      hasRoute ||= points > 0;
    else checkCount(outings.push(outing), 'outings');
    timedLead = 0;
  }

  return {
    open(name, parent, attributes) {
      if (name === 'trkpt') {
        checkCount(++points, 'points');
        fix = {
          t: NaN,
          lat: xmlNumber(attributes.lat, 'latitude'),
          lon: xmlNumber(attributes.lon, 'longitude'),
          altM: null,
          accuracyM: null,
        };
      } else if (name === 'trkseg') outing.segments.push([]);
      else if (name === 'trk') outing = { ...emptyOuting(), title: fileTitle };
      else if (name === 'rtept') hasRoute = true;
      else if (parent === '')
        fromStrava = /strava/i.test(attributes.creator ?? '');
    },

    close(name, parent, text) {
      if (fix) {
        if (name === 'ele') fix.altM = xmlReading(text, 'height');
        else if (name === 'time' && parent === 'trkpt' && text)
          fix.t = xmlTime(text);
        else if (name === 'accuracyM')
          fix.accuracyM = xmlReading(text, 'accuracy');
        else if (name === 'trkpt') {
          closePoint(fix);
          fix = null;
        }
      } else if (name === 'trk') closeTrack();
      else if (name === 'name' && parent === 'metadata') fileTitle = text;
      else if (name === 'name' && parent === 'trk') outing.title = text;
      else if (name === 'type' && parent === 'trk')
        outing.sportName =
          (fromStrava && STRAVA_TYPES.get(text)) ||
          (fromStrava || !/^\d+$/.test(text) ? text : null);
    },

    contents: () => ({ outings, hasRoute }),
  };
}
