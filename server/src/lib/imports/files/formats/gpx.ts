import type { Fix } from '@eqt/core/track/fix';
import { checkCount, emptyOuting, type Outing } from '../outing';
import { timelineOf } from '../timeline';
import { pointReader } from './points';
import type { XmlFormat } from './xml';

/** Strava's older files give the sport as a number. */
const STRAVA_TYPES = new Map([
  ['1', 'Ride'],
  ['4', 'Hike'],
  ['9', 'Run'],
  ['10', 'Walk'],
  ['17', 'VirtualRide'],
  ['53', 'VirtualRun'],
]);

/** Horizontal accuracy in metres, as this app, OpenTracks and other phone apps name it. `hdop` has no unit. */
const ACCURACY = new Set(['accuracyM', 'accuracy_horizontal', 'accuracy']);

/** Each `trk` is an activity, and each `trkseg` a stretch between pauses. */
export function gpxFormat(): XmlFormat {
  const read = pointReader();
  const outings: Outing[] = [];
  let hasRoute = false;
  let fileTitle: string | null = null;
  let fromStrava = false;
  let timed = 0;
  let untimed = 0;
  let outing = emptyOuting();
  let fix: Fix | null = null;

  function closePoint(point: Fix): void {
    if (Number.isNaN(point.t)) return void untimed++;
    timed++;
    outing.segments.at(-1)?.push(point);
  }

  function closeTrack(): void {
    // Route planners leave out all or most times, or give every point the same one.
    const timeline = timed >= untimed && timelineOf(outing.segments);
    if (timeline && timeline.startMs < timeline.endMs)
      checkCount(outings.push({ ...outing, ...timeline }), 'outings');
    else hasRoute ||= timed + untimed > 0;
    timed = untimed = 0;
  }

  return {
    open(name, parent, attributes) {
      if (name === 'trkpt') {
        fix = read.next();
        fix.lat = read.number(attributes.lat, 'latitude') ?? NaN;
        fix.lon = read.number(attributes.lon, 'longitude') ?? NaN;
      } else if (name === 'trkseg') outing.segments.push([]);
      else if (name === 'trk') outing = { ...emptyOuting(), title: fileTitle };
      else if (name === 'rtept') hasRoute = true;
      else if (parent === '')
        fromStrava = /strava/i.test(attributes.creator ?? '');
    },

    close(name, parent, text) {
      if (fix) {
        if (name === 'ele') fix.altM = read.number(text, 'height');
        else if (name === 'time' && parent === 'trkpt') fix.t = read.time(text);
        else if (name === 'trkpt') {
          closePoint(fix);
          fix = null;
        } else if (ACCURACY.has(name))
          fix.accuracyM = read.number(text, 'accuracy');
      } else if (name === 'trk') closeTrack();
      else if (name === 'name' && parent === 'metadata') fileTitle = text;
      else if (name === 'name' && parent === 'trk') outing.title = text;
      else if (name === 'type' && parent === 'trk')
        outing.sportName =
          (fromStrava && STRAVA_TYPES.get(text)) ||
          (fromStrava || !/^\d+$/.test(text) ? text : null);
    },

    contents() {
      read.check();
      return { outings, hasRoute };
    },
  };
}
