import type { Fix } from '@eqt/core/track/fix';
import { checkCount } from '../outing';
import { quoted, Unreadable } from '../problems';

const ISO_TIME =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?$/;

/** Some phones write the decimal mark of their language. "1,234" could be either, and stays unread. */
const DECIMAL_COMMA = /^(?!-?[1-9]\d{0,2},\d{3}$)-?\d+,\d+$/;

/** GPX and TCX times with no zone are UTC, wherever the server stands. */
function timeIn(text: string): number {
  const match = ISO_TIME.exec(text);
  return match ? Date.parse(match[1] ? text : `${text}Z`) : NaN;
}

function numberIn(text: string): number {
  const value = Number(text);
  if (Math.abs(value) < 1e9) return value;
  return DECIMAL_COMMA.test(text) ? numberIn(text.replace(',', '.')) : NaN;
}

/** Devices write an empty element or NaN for a reading that they lack. */
const isBlank = (text: string): boolean => text === '' || text === 'NaN';

const notANumber = (text: string, what: string): string =>
  `The ${what} ${quoted(text)} is not a plausible number, like 12.5.`;

/** A total that the file states, which must be right if it is there. */
export function statedNumber(text: string, what: string): number {
  const value = isBlank(text) ? 0 : numberIn(text);
  if (Number.isNaN(value)) throw new Unreadable(notANumber(text, what));
  return value;
}

const BAD_POINTS = { always: 3, share: 0.1 };

/** Reads the values of a file's points. One that is missing or garbled is NaN, or null. */
export interface PointReader {
  next(): Fix;
  time(text: string): number;
  number(text: string | undefined, what: string): number | null;
  /** Throws if more than a few points were garbled, with the first as the cause. */
  check(): void;
}

export const placeless = (t: number): Fix => ({
  t,
  lat: NaN,
  lon: NaN,
  altM: null,
  accuracyM: null,
});

export function pointReader(): PointReader {
  let points = 0;
  const garbled = new Set<number>();
  let cause: string | undefined;
  function noteGarbled(why: string): void {
    cause ??= why;
    garbled.add(points);
  }

  return {
    next() {
      checkCount(++points, 'points');
      return placeless(NaN);
    },
    time(text) {
      const t = timeIn(text);
      if (text && Number.isNaN(t))
        noteGarbled(`${quoted(text)} is not a time like 2026-07-04T06:00:00Z.`);
      return t;
    },
    number(text = '', what) {
      if (isBlank(text)) return null;
      const value = numberIn(text);
      if (!Number.isNaN(value)) return value;
      noteGarbled(notANumber(text, what));
      return null;
    },
    check() {
      const few = Math.max(BAD_POINTS.always, points * BAD_POINTS.share);
      if (garbled.size > Math.min(few, points / 2)) throw new Unreadable(cause);
    },
  };
}
