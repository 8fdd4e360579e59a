import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

type When = Date | string | number;

/** "Tue 5 Jan 2027", in the phone's time zone. */
export const formatDay = (when: When): string => format(when, 'EEE d MMM yyyy');

/** "06:30". */
export const formatClock = (when: When): string => format(when, 'HH:mm');

export const formatMoment = (when: When): string =>
  `${formatDay(when)}, ${formatClock(when)}`;

/** "5 Jan – 2 Mar 2027", or one day alone. */
export function formatDays(from: When, to: When): string {
  const [first, last] = [format(from, 'd MMM yyyy'), format(to, 'd MMM yyyy')];
  if (first === last) return last;
  return `${isSameYear(from, to) ? format(from, 'd MMM') : first} – ${last}`;
}
