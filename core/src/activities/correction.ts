import type { Activity, ActivityEdit } from '../api/activities';
import type { Units } from '../api/common';
import { haversineM } from '../geo/distance';
import { SECOND_MS } from '../time';
import { decodeRoute } from '../track/line';
import { formatDuration } from '../units/format';
import { METRES_PER, METRES_PER_FOOT } from '../units/measures';
import { asTyped } from '../units/typed';
import type { ManualActivity, ManualEntry } from './manualEntry';
import { asTypedStart, startChanged } from './typedStart';

/** A phone that lies on a treadmill still wanders this far. */
const INDOORS_M = 100;

export const elapsedSecOf = ({
  startedAt,
  endedAt,
}: Pick<Activity, 'startedAt' | 'endedAt'>): number =>
  (Date.parse(endedAt) - Date.parse(startedAt)) / SECOND_MS;

/** Whether its figures can be typed: those of a hand entry, or of an activity that went nowhere. */
export function hasTypedFigures(activity: Activity): boolean {
  if (activity.source === 'manual') return true;
  const points = decodeRoute(activity.polyline, null).flatMap(
    line => line.points,
  );
  return points.every(point => haversineM(points[0]!, point) <= INDOORS_M);
}

/** The form that would have made this run or ride. */
export function asManualEntry(activity: Activity, units: Units): ManualEntry {
  const { sport, title, distanceM, movingSec, elevGainM, editedAt } = activity;
  // On a treadmill the phone thinks that it stood still.
  const seconds =
    activity.source === 'gps' && !editedAt.movingSec
      ? elapsedSecOf(activity)
      : movingSec;
  const climb = Math.round(elevGainM / (units === 'km' ? 1 : METRES_PER_FOOT));
  return {
    sport: sport === 'ride' ? 'ride' : 'run',
    title,
    distance: asTyped(distanceM / METRES_PER[units]),
    duration: formatDuration(seconds),
    climb: climb ? String(climb) : '',
    ...asTypedStart(activity.startedAt),
  };
}

/** Only what the athlete changed in the form: the rest keeps its exact value, and another phone's edits. */
export function correctionOf(
  activity: Activity,
  form: { before: ManualEntry; after: ManualEntry },
  read: ManualActivity,
): ActivityEdit {
  const changed = (field: Exclude<keyof ManualEntry, 'day'>): boolean =>
    form.before[field] !== form.after[field];
  const measured = activity.source !== 'manual';
  const edit: ActivityEdit = {};
  if (changed('sport')) edit.sport = read.sport;
  if (read.title !== activity.title) edit.title = read.title;
  if (startChanged(form.before, form.after)) edit.startedAt = read.startedAt;
  if (changed('climb')) edit.elevGainM = read.elevGainM;
  if (changed('distance')) edit.distanceM = read.distanceM;
  if (changed('duration') || (measured && changed('distance'))) {
    edit.movingSec = read.movingSec;
    if (measured && read.movingSec > elapsedSecOf(activity))
      edit.elapsedSec = read.movingSec;
  }
  // Its splits were of the wrong distance.
  if (measured && changed('distance'))
    edit.track = { polyline: null, detail: null, pauses: [] };
  return edit;
}
