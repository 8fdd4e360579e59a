import { MINUTE_MS } from '@eqt/core/time';
import { dateWords, plainDate } from './dateWords';

/** A clock at the end of the cell, with its half of the day before or after it, and any zone. */
const DAY_AND_CLOCK =
  /^(.+?)(?:[ ,]+|(?<=\d)t)([a-z]*?) ?(\d\d?)[:.](\d\d)(?:[:.](\d\d)(?:\.\d+)?)?(?: ?([ap]\.? ?m)\.?)?(?: ?(?:z|utc|([+-]\d\d):?(\d\d)))?$/;

type Order = 'dayFirst' | 'monthFirst';
type Day = { year: number; month: number; day: number; order?: Order };
type Reading = { ms: number; order?: Order };

const fullYear = (digits: string): number =>
  Number(digits) + (digits.length === 2 ? 2000 : 0);

function daysIn(text: string): Day[] {
  const [a, b, c, extra] = text.match(/\d+/g) ?? [];
  const words: string[] = text.match(/[a-z]+/g) ?? [];
  if (!a || !b || extra) return [];
  if (!c) {
    // The last month named, since Spanish "mar" is also Tuesday.
    const month = words
      .map(word => dateWords.months.get(word))
      .findLast(Boolean);
    const [day, year] = a.length === 4 ? [b, a] : [a, b];
    return month ? [{ year: fullYear(year), month, day: Number(day) }] : [];
  }
  if (a.length === 4) return [{ year: +a, month: +b, day: +c }];
  const year = fullYear(c);
  if (text.includes('.')) return [{ year, month: +b, day: +a }];
  return [
    { year, month: +b, day: +a, order: 'dayFirst' },
    { year, month: +a, day: +b, order: 'monthFirst' },
  ];
}

function readingsOf(cell: string): Reading[] {
  const match = DAY_AND_CLOCK.exec(plainDate(cell.slice(0, 100)));
  if (!match) return [];
  const [, date = '', before, h, m, s = 0, after, zoneH = '0', zoneM = '0'] =
    match;
  const half = dateWords.halves.get((after ?? before ?? '').replace(/\W/g, ''));
  const [hour, minute, second] = [Number(h), Number(m), Number(s)];
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) return [];
  const hours = half ? (hour % 12) + (half === 'pm' ? 12 : 0) : hour;
  const ahead = +zoneH * 60 + (zoneH.startsWith('-') ? -zoneM : +zoneM);
  return daysIn(date).flatMap(({ year, month, day, order }) => {
    const ms = Date.UTC(year, month - 1, day, hours, minute, second);
    const exists = new Date(ms).getUTCMonth() === month - 1 && day <= 31;
    return exists && year >= 1970 && year < 9999
      ? { ms: ms - ahead * MINUTE_MS, order }
      : [];
  });
}

/** The times that a cell can mean: none if it is no date, two if nothing settles 04/07 against 07/04. */
export type DateReader = (text: string) => number[];

/** Strava's dates are UTC and don't say so. One 25/07 in the column settles the order for all. */
export function dateReader(column: string[]): DateReader {
  const proven = new Set(
    column
      .map(readingsOf)
      .flatMap(([only, other]) => (other ? [] : (only?.order ?? []))),
  );
  return text => {
    const readings = readingsOf(text);
    const agreed = readings.filter(({ order }) => order && proven.has(order));
    return [
      ...new Set((agreed.length > 0 ? agreed : readings).map(({ ms }) => ms)),
    ];
  };
}
