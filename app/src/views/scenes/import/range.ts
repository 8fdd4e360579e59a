import type { ImportRequest } from '@eqt/core/api/imports';
import { toInstant } from '@eqt/core/time';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

export type Preset = 'month' | 'year' | 'all' | 'custom';

/** Local days in epoch milliseconds, both included. `last` is missing while only one has been tapped. */
export interface Days {
  first: number;
  last?: number;
}

export function daysOf(preset: Exclude<Preset, 'custom'>, now: number): Days {
  const first = { month: subDays(now, 30), year: startOfYear(now), all: 0 }[
    preset
  ];
  return { first: Number(first), last: now };
}

export const instantsOf = ({
  first,
  last = first,
}: Days): Pick<ImportRequest, 'from' | 'to'> => ({
  from: toInstant(Math.max(0, Number(startOfDay(first)))),
  to: toInstant(Number(startOfDay(addDays(last, 1)))),
});
