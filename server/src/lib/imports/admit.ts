import { randomUUID } from 'node:crypto';
import { newActivity, startsTooFarAhead } from '@eqt/core/activities/create';
import { activityInputSchema, type Activity } from '@eqt/core/api/activities';
import type { Turn } from '../db/with-athlete';
import type { ImportedActivity, ImportEntry, LeftOut } from './entry';

type Admitted = { key: string } & (
  { activity: Activity; note?: string } | LeftOut
);

/** Cuts text to length, and drops what PostgreSQL can't store. */
export const tidy = (text: string, length = 255): string =>
  text
    .slice(0, length)
    .replace(/[\0\p{Surrogate}]/gu, '')
    .trim();

const routeSchema = activityInputSchema.shape.polyline.catch(null);

function check(
  imported: ImportedActivity,
  { userId, now }: Turn,
): Activity | string {
  const { data: input, error } = activityInputSchema.safeParse({
    sport: imported.sport,
    externalId: imported.externalId,
    startedAt: imported.startedAt,
    endedAt: imported.endedAt,
    movingSec: imported.movingSec,
    distanceM: imported.distanceM,
    elevGainM: imported.elevGainM,
    detail: imported.detail,
    pauses: imported.pauses,
    source: imported.origin === 'file' ? 'file' : 'strava',
    title: tidy(imported.title) || 'Untitled',
  });
  if (!input) {
    const { path, message } = error.issues[0]!;
    return `Its ${path.join('.')} ${message}.`;
  }
  if (startsTooFarAhead(input.startedAt, now))
    return 'It starts in the future.';
  return Object.assign(newActivity({ id: randomUUID(), userId, input, now }), {
    // A damaged route costs no kilometres.
    polyline: routeSchema.parse(imported.polyline),
    origin: imported.origin,
    deviceName: tidy(imported.deviceName ?? '') || null,
    hiddenStart: imported.hiddenStart ?? false,
  });
}

/** Makes an activity of what a source stated, or says why it can't be one. */
export function admit(entry: ImportEntry, turn: Turn): Admitted {
  if (!('activity' in entry)) return entry;
  const checked = check(entry.activity, turn);
  return typeof checked === 'string'
    ? {
        key: entry.key,
        outcome: 'unreadable',
        title: entry.activity.title,
        reason: checked,
      }
    : { ...entry, activity: checked };
}
