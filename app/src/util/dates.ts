import { format } from 'date-fns/format';

type When = Date | string | number;

/** "Tue 5 Jan 2027", in the phone's time zone. */
export const formatDay = (when: When): string => format(when, 'EEE d MMM yyyy');

/** "06:30". */
export const formatClock = (when: When): string => format(when, 'HH:mm');

export const formatMoment = (when: When): string =>
  `${formatDay(when)}, ${formatClock(when)}`;
