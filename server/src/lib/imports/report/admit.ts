import { randomUUID } from 'node:crypto';
import { newActivity, startsTooFarAhead } from '@eqt/core/activities/create';
import {
  activityInputSchema,
  type Activity,
  type ActivityInput,
} from '@eqt/core/api/activities';
import { cleanLine } from '@eqt/core/text';
import { z } from 'zod';
import type { Turn } from '../../turns';
import {
  type ImportedActivity,
  type ImportEntry,
  LAST_INSTANT,
  type LeftOut,
} from './entry';

export type Admitted = Pick<ImportEntry, 'key' | 'file'> &
  ({ activity: Activity; note?: string; walk?: boolean } | LeftOut);

/** Cuts text to length, as one clean line. */
export const tidy = (text: string, length = 255): string =>
  cleanLine(text.slice(0, length));

const { shape } = activityInputSchema;

/** What a source can get wrong. The readers themselves write the ids and the form of the times. */
const figuresSchema = z.object({
  movingSec: shape.movingSec,
  distanceM: shape.distanceM,
  elevGainM: shape.elevGainM,
  // A damaged route costs no kilometres.
  polyline: shape.polyline.catch(null),
  detail: shape.detail,
  pauses: shape.pauses,
});

function faultInTimes(
  { startedAt, endedAt }: ImportedActivity,
  now: number,
): string | null {
  const [from, to] = [Date.parse(startedAt), Date.parse(endedAt)];
  if (from < 0) return 'It starts before 1970.';
  if (startsTooFarAhead(startedAt, now)) return 'It starts in the future.';
  if (to < from) return 'It ends before it starts.';
  return to < LAST_INSTANT ? null : 'It ends after the year 9998.';
}

function check(
  imported: ImportedActivity,
  { userId, now }: Turn,
): Activity | string {
  const { data: figures, error } = figuresSchema.safeParse(imported);
  if (!figures) {
    const { path, message } = error.issues[0]!;
    return `Its ${path.join('.')} ${message}.`;
  }
  const fault = faultInTimes(imported, now);
  if (fault) return fault;
  const input: ActivityInput = {
    sport: imported.sport,
    source: imported.origin === 'file' ? 'file' : 'strava',
    externalId: imported.externalId,
    title: tidy(imported.title) || 'Untitled',
    startedAt: imported.startedAt,
    endedAt: imported.endedAt,
    sets: [],
    ...figures,
  };
  return {
    ...newActivity({ id: randomUUID(), userId, input }),
    origin: imported.origin,
    deviceName: tidy(imported.deviceName ?? '') || null,
    hiddenStart: imported.hiddenStart ?? false,
    sportGuessed: imported.sportGuessed ?? false,
  };
}

/** Makes an activity of what a source stated, or says why it can't be one. */
export function admit(entry: ImportEntry, turn: Turn): Admitted {
  if (!('activity' in entry)) return entry;
  const checked = check(entry.activity, turn);
  return typeof checked === 'string'
    ? {
        key: entry.key,
        file: entry.file,
        outcome: 'unreadable',
        title: entry.activity.title,
        reason: checked,
      }
    : { ...entry, activity: checked };
}
