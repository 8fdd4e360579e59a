import type { Activity, ActivityInput } from '../api/activities';
import { Refusal } from '../refusal';
import { DAY_MS } from '../time';

const ORIGIN_OF_SOURCE = {
  gps: null,
  manual: null,
  strava: 'api',
  file: 'file',
} as const;

/** A day of slack allows for a phone whose clock or zone is wrong. */
export const startsTooFarAhead = (startedAt: string, now: number): boolean =>
  Date.parse(startedAt) > now + DAY_MS;

export function newActivity({
  id,
  userId,
  input,
  now,
}: {
  id: string;
  userId: string;
  input: ActivityInput;
  now: number;
}): Activity {
  if (startsTooFarAhead(input.startedAt, now)) {
    throw new Refusal(
      400,
      'starts_in_future',
      'startedAt is more than a day ahead. Check the date and the clock.',
    );
  }
  const origin = ORIGIN_OF_SOURCE[input.source];
  // An import may come from a watch whose clock jumped, which the duplicate rules allow for.
  if (!origin && Date.parse(input.endedAt) > now + 7 * DAY_MS) {
    throw new Refusal(
      400,
      'ends_in_future',
      'endedAt is more than a week ahead. Check the date and the clock.',
    );
  }
  return {
    ...input,
    id,
    userId,
    origin,
    externalId: origin ? input.externalId : null,
    status: 'finished',
    deviceName: null,
    hiddenStart: false,
    duplicateOf: null,
    choice: null,
    deletedAt: null,
  };
}
