import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../time';
import { parseTimeOfDay } from '../units/parse';
import { typedNumber } from '../units/typed';

/** When an activity began, as it is typed. `day` is any moment of the chosen local day. */
export type TypedStart = { day: Date; startTime: string };

export const typedStartShape = {
  day: z.date(),
  startTime: typedNumber(parseTimeOfDay, { invalid: 'must look like 06:30' }),
};

export interface Calendar {
  now: number;
  /** When the athlete's open quests started. */
  questStarts?: readonly string[];
}

const sameDay = (a: Date, b: number): boolean =>
  a.toDateString() === new Date(b).toDateString();

/**
 * With no time, an entry for today has just ended. One for an earlier day began at noon, or
 * with a quest that was joined later that day, so that it counts there.
 */
function startOf(
  day: Date,
  minutes: number | null,
  seconds: number,
  { now, questStarts = [] }: Calendar,
): number {
  if (minutes !== null) return new Date(day).setHours(0, minutes, 0, 0);
  if (sameDay(day, now)) return now - seconds * SECOND_MS;
  return Math.max(
    new Date(day).setHours(12, 0, 0, 0),
    ...questStarts.map(Date.parse).filter(start => sameDay(day, start)),
  );
}

/** The start of something that lasted `seconds`. Nothing typed may end in the future. */
export function readStart(
  { day, startTime }: { day: Date; startTime: number | null },
  seconds: number,
  calendar: Calendar,
  context: z.RefinementCtx,
): number {
  const start = startOf(day, startTime, seconds, calendar);
  const refuse = (message: string): void =>
    context.addIssue({ code: 'custom', path: ['startTime'], message });
  if (start > calendar.now) refuse('must not be in the future');
  // A time of day is typed to the minute.
  else if (start + seconds * SECOND_MS > calendar.now + MINUTE_MS)
    refuse('is too late: the activity would end in the future');
  return start;
}

export const typedStartSchema = (
  seconds: number,
  calendar: Calendar,
): z.ZodType<number, TypedStart> =>
  z
    .object(typedStartShape)
    .transform((typed, context) =>
      readStart(typed, seconds, calendar, context),
    );

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function asTypedStart(startedAt: string): TypedStart {
  const day = new Date(startedAt);
  const startTime = [day.getHours(), day.getMinutes()].map(twoDigits).join(':');
  return { day, startTime };
}

/** Whether the athlete has set another day or time. Otherwise the start keeps its seconds. */
export const startChanged = (from: TypedStart, to: TypedStart): boolean =>
  from.startTime !== to.startTime.trim() ||
  !sameDay(from.day, to.day.getTime());
