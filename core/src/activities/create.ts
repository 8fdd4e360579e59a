import type { Activity, ActivityInput } from '../api/activities';
import { Refusal } from '../refusal';
import { DAY_MS } from '../time';

const ORIGIN_OF_SOURCE = {
  gps: null,
  manual: null,
  strava: 'api',
  file: 'file',
} as const;

/** An import may come from a watch whose clock jumped, which the duplicate rules allow for. */
const LATEST_END = {
  gps: { ms: 7 * DAY_MS, words: 'a week' },
  manual: { ms: DAY_MS, words: 'a day' },
  strava: null,
  file: null,
};

/** A day of slack allows for a phone whose clock or zone is wrong. */
export const startsTooFarAhead = (startedAt: string, now: number): boolean =>
  Date.parse(startedAt) > now + DAY_MS;

/** A server's check. A phone stores what it is given, so that a wrong clock loses nothing. */
export function checkDates(
  { source, startedAt, endedAt }: Activity,
  now: number,
): void {
  const advice = "Correct its date, and check the phone's clock.";
  if (startsTooFarAhead(startedAt, now)) {
    throw new Refusal(
      400,
      'starts_in_future',
      `This activity starts more than a day from now. ${advice}`,
    );
  }
  const limit = LATEST_END[source];
  if (limit && Date.parse(endedAt) > now + limit.ms) {
    throw new Refusal(
      400,
      'ends_in_future',
      `This activity ends more than ${limit.words} from now. ${advice}`,
    );
  }
}

export function newActivity({
  id,
  userId,
  input,
}: {
  id: string;
  userId: string;
  input: ActivityInput;
}): Activity {
  const origin = ORIGIN_OF_SOURCE[input.source];
  return {
    id,
    userId,
    origin,
    sport: input.sport,
    source: input.source,
    externalId: origin ? input.externalId : null,
    title: input.title,
    startedAt: input.startedAt,
    endedAt: input.endedAt,
    movingSec: input.movingSec,
    distanceM: input.distanceM,
    elevGainM: input.elevGainM,
    polyline: input.polyline,
    detail: input.detail,
    pauses: input.pauses,
    sets: input.sets,
    status: 'finished',
    deviceName: null,
    hiddenStart: false,
    sportGuessed: false,
    duplicateOf: null,
    twins: null,
    choice: null,
    sameAs: null,
    deletedAt: null,
    editedAt: {},
  };
}
