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
import { parseCount, parseDistance, parseDuration } from '../units/parse';
import { AMBIGUOUS_THOUSANDS, filledIn, typedNumber } from '../units/typed';
import {
  readStart,
  typedStartShape,
  type Calendar,
  type TypedStart,
} from './typedStart';

/** A run or ride as it is typed. */
export type ManualEntry = TypedStart & {
  sport: DistanceSport;
  title: string;
  distance: string;
  duration: string;
  climb: string;
};

/** `title` is empty when the athlete gave none. */
export type ManualActivity = Pick<
  ActivityInput,
  'title' | 'startedAt' | 'endedAt' | 'movingSec' | 'distanceM' | 'elevGainM'
> & { sport: DistanceSport };

const LONGEST_DAYS = 30;
const MOST_CLIMB = 100_000;

const positive = filledIn.positive('must be more than 0');

export function manualEntrySchema(
  units: Units,
  calendar: Calendar,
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
      ...typedStartShape,
    })
    .transform(
      ({ sport, title, distance, duration, climb, ...when }, context) => {
        const start = readStart(when, duration, calendar, context);
        if (distance / duration > MAX_SPEED[sport])
          context.addIssue({
            code: 'custom',
            path: ['duration'],
            message:
              'is too short for that distance: an hour and five minutes is 1:05:00',
          });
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
