import type { DistanceSport, Units } from '../api/common';
import { METRES_PER, METRES_PER_FOOT } from './measures';

const DASH = '–';

const withDigits = (digits: number): Intl.NumberFormat =>
  new Intl.NumberFormat('en', {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });

const numberFormats = [withDigits(0), withDigits(1), withDigits(2)] as const;

export type Digits = 0 | 1 | 2;

export const formatNumber = (value: number, digits: Digits = 0): string =>
  numberFormats[digits].format(value);

export const formatDistance = (
  metres: number,
  units: Units,
  digits: Digits = 2,
): string => `${formatNumber(metres / METRES_PER[units], digits)} ${units}`;

export const formatHeight = (metres: number, units: Units): string =>
  units === 'km'
    ? `${formatNumber(metres)} m`
    : `${formatNumber(metres / METRES_PER_FOOT)} ft`;

/** A rise or a fall: "+120 m", "−85 m" or "0 m". */
export function formatRise(metres: number, units: Units): string {
  const size = formatHeight(Math.abs(metres), units);
  if (size === formatHeight(0, units)) return size;
  return `${metres > 0 ? '+' : '−'}${size}`;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const minutesAndSeconds = (wholeSeconds: number): string =>
  `${Math.floor(wholeSeconds / 60)}:${twoDigits(wholeSeconds % 60)}`;

/** Hours run past 24: "28:29:28". Under an hour it reads "49:56". */
export function formatDuration(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds));
  const hours = Math.floor(whole / 3600);
  const rest = minutesAndSeconds(whole % 3600);
  return hours ? `${hours}:${rest.padStart(5, '0')}` : rest;
}

/** Pace for a run and speed for a ride, with the unit apart for large figures. */
export function rateParts(
  sport: DistanceSport,
  metres: number,
  seconds: number,
  units: Units,
): { value: string; unit: string } {
  const length = metres / METRES_PER[units];
  const known = length > 0 && seconds > 0;
  return sport === 'run'
    ? {
        value: known ? minutesAndSeconds(Math.round(seconds / length)) : DASH,
        unit: `/${units}`,
      }
    : {
        value: known ? formatNumber((length * 3600) / seconds, 1) : DASH,
        unit: units === 'km' ? 'km/h' : 'mph',
      };
}

export function formatRate(...args: Parameters<typeof rateParts>): string {
  const { value, unit } = rateParts(...args);
  return value === DASH ? DASH : `${value} ${unit}`;
}
