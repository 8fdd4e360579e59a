import { z } from 'zod';
import {
  ACTIVITY_LIMITS,
  titleSchema,
  type ActivityInput,
} from '../api/activities';
import {
  distanceSportSchema,
  type DistanceSport,
  type Units,
} from '../api/common';
import { DAY_MS, SECOND_MS, toInstant } from '../time';
import { MAX_SPEED } from '../track/fix';
import { METRES_PER_FOOT } from '../units/measures';
import {
  parseCount,
  parseDistance,
  parseDuration,
  parseTimeOfDay,
} from '../units/parse';
import { AMBIGUOUS_THOUSANDS, filledIn, typedNumber } from '../units/typed';

/** A run or ride as it is typed. `day` is any moment of the chosen local day. */
export type ManualEntry = {
  sport: DistanceSport;
  title: string;
  distance: string;
  duration: string;
  climb: string;
  day: Date;
  startTime: string;
};

/** `title` is empty when the athlete gave none. */
export type ManualActivity = Pick<
  ActivityInput,
  'title' | 'startedAt' | 'endedAt' | 'movingSec' | 'distanceM' | 'elevGainM'
> & { sport: DistanceSport };

const LONGEST_DAYS = 30;
const MOST_CLIMB = 100_000;

const positive = filledIn.positive('must be more than 0');

/** With no start time, an entry for today has just ended, and one for an earlier day began at noon. */
function startOf(
  day: Date,
  minutes: number | null,
  seconds: number,
  now: number,
): number {
  const isToday = day.toDateString() === new Date(now).toDateString();
  if (minutes === null && isToday) return now - seconds * SECOND_MS;
  return new Date(day).setHours(0, minutes ?? 12 * 60, 0, 0);
}

export function manualEntrySchema(
  units: Units,
  now: number,
): z.ZodType<ManualActivity, ManualEntry> {
  return z
    .object({
      sport: distanceSportSchema,
      title: z
        .string()
        .trim()
        .transform(title => title || undefined)
        .pipe(titleSchema.optional()),
      distance: typedNumber(text => parseDistance(text, units), {
        invalid: 'must be a number, such as 10.5',
        ambiguous: AMBIGUOUS_THOUSANDS,
      }).pipe(
        positive.max(ACTIVITY_LIMITS.distanceM, 'is too long for one activity'),
      ),
      duration: typedNumber(parseDuration, {
        invalid: 'must look like 45:30 or 1:05:00',
        ambiguous:
          'could be read two ways: write it with a colon, such as 45:30',
      }).pipe(
        positive.max(
          (LONGEST_DAYS * DAY_MS) / SECOND_MS,
          `must be at most ${LONGEST_DAYS} days`,
        ),
      ),
      climb: typedNumber(parseCount, {
        invalid: 'must be a whole number',
      }).pipe(
        z.number().max(MOST_CLIMB, 'is too high for one activity').nullable(),
      ),
      day: z.date(),
      startTime: typedNumber(parseTimeOfDay, {
        invalid: 'must look like 06:30',
      }),
    })
    .transform(
      (
        { sport, title, distance, duration, climb, day, startTime },
        context,
      ) => {
        const refuse = (field: keyof ManualEntry, message: string): void =>
          context.addIssue({ code: 'custom', path: [field], message });
        const start = startOf(day, startTime, duration, now);
        if (distance / duration > MAX_SPEED[sport])
          refuse(
            'duration',
            'is too short for that distance: an hour and five minutes is 1:05:00',
          );
        if (start > now) refuse('startTime', 'must not be in the future');
        return {
          sport,
          title: title ?? '',
          startedAt: toInstant(start),
          endedAt: toInstant(start + duration * SECOND_MS),
          movingSec: duration,
          distanceM: distance,
          elevGainM: (climb ?? 0) * (units === 'km' ? 1 : METRES_PER_FOOT),
        };
      },
    );
}
