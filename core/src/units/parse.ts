// Numbers as people type them, whatever their keyboard's separators.
import type { Units } from '../api/common';
import { KG_PER_LB, METRES_PER } from './measures';

type ParseProblem = 'empty' | 'invalid' | 'ambiguous';
export type Parsed = { value: number } | { problem: ParseProblem };

export type LoadUnit = 'kg' | 'lb';

const tidy = (text: string): string =>
  text.normalize('NFKC').trim().toLowerCase();

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Thousands marked by one separator, then perhaps decimals after another. */
const GROUPED =
  /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * "62,5", "62.5" and "1 250,5" are clear. "1,000" could be one or a thousand, so it is
 * ambiguous, unless the larger reading is over `likelyMax`, as with "21.097" km.
 */
export function parseNumber(text: string, likelyMax = Infinity): Parsed {
  const typed = tidy(text);
  if (!typed) return { problem: 'empty' };
  const [, whole, , decimals = '0'] = GROUPED.exec(typed) ?? [];
  const grouped = whole && Number(`${whole.replace(/\D/g, '')}.${decimals}`);
  if (!PLAIN.test(typed))
    return grouped ? { value: grouped } : { problem: 'invalid' };
  return grouped && grouped <= likelyMax
    ? { problem: 'ambiguous' }
    : { value: Number(typed.replace(',', '.')) };
}

/** A whole number, for which "1,000" can only be a thousand. */
export function parseCount(text: string): Parsed {
  const parsed = parseNumber(text);
  if ('value' in parsed)
    return Number.isInteger(parsed.value) ? parsed : { problem: 'invalid' };
  return parsed.problem === 'ambiguous'
    ? { value: Number(tidy(text).replace(/\D/g, '')) }
    : parsed;
}

type Scale = [spelling: RegExp, factor: number];

function parseMeasure(
  text: string,
  scales: Scale[],
  usual: number,
  likelyMax: number,
): Parsed {
  const typed = tidy(text);
  const unitAt = typed.search(/[a-z]/);
  const [digits, unit] =
    unitAt < 0 ? [typed, ''] : [typed.slice(0, unitAt), typed.slice(unitAt)];
  const factor = unit
    ? scales.find(([spelling]) => spelling.test(unit))?.[1]
    : usual;
  if (!factor || (unit && !digits)) return { problem: 'invalid' };
  const parsed = parseNumber(digits, likelyMax / factor);
  return 'value' in parsed ? { value: parsed.value * factor } : parsed;
}

const LOADS: Scale[] = [
  [/^(kgs?|kilos?|kilograms?)\.?$/, 1],
  [/^(lbs?|pounds?)\.?$/, KG_PER_LB],
];
const LIKELY_MAX_KG = 2000;

/** In kg. A typed unit ("135 lb") overrules the chosen one. */
export const parseLoad = (text: string, unit: LoadUnit): Parsed =>
  parseMeasure(text, LOADS, unit === 'kg' ? 1 : KG_PER_LB, LIKELY_MAX_KG);

/** The unit that `parseLoad` reads it in. */
export function loadUnitIn(text: string, unit: LoadUnit): LoadUnit {
  const typed = /[a-z].*/.exec(tidy(text))?.[0];
  const factor = typed && LOADS.find(([spelling]) => spelling.test(typed))?.[1];
  if (!factor) return unit;
  return factor === 1 ? 'kg' : 'lb';
}

const DISTANCES: Scale[] = [
  [/^(k|kms?|kilomet(re|er)s?)\.?$/, METRES_PER.km],
  [/^(mi|miles?)\.?$/, METRES_PER.mi],
  [/^(m|met(re|er)s?)\.?$/, 1],
];
const LIKELY_MAX_M = 2_000_000;

/** In metres. A typed unit ("10k", "6 mi", "800 m") overrules the athlete's setting. */
export const parseDistance = (text: string, units: Units): Parsed =>
  parseMeasure(text, DISTANCES, METRES_PER[units], LIKELY_MAX_M);

const HOURS_MINUTES_SECONDS = /^(\d+)[:.,]([0-5]?\d)[:.,]([0-5]\d)$/;
const MINUTES_SECONDS = /^()(\d+):([0-5]\d)$/;
const WORDS =
  /^(?:(\d+(?:[.,]\d+)?)(?:h|hrs?|hours?))?(?:(\d+(?:[.,]\d+)?)(?:m|mins?|minutes?|$))?(?:(\d+)(?:s|secs?|seconds?|$))?$/;

/** In seconds, from "1:05:00", "49:56", "1h05" or "90 min". A bare number is minutes. */
export function parseDuration(text: string): Parsed {
  const spaced = tidy(text);
  if (!spaced) return { problem: 'empty' };
  if (/\d\s+\d/.test(spaced)) return { problem: 'invalid' };
  const typed = spaced.replace(/\s/g, '');
  // "45.30" may be 45:30 or 45.3 minutes.
  if (/^\d+[.,]\d{2,}$/.test(typed)) return { problem: 'ambiguous' };
  const parts =
    HOURS_MINUTES_SECONDS.exec(typed) ??
    MINUTES_SECONDS.exec(typed) ??
    WORDS.exec(typed);
  if (!parts) return { problem: 'invalid' };
  const part = (i: number): number => Number(parts[i]?.replace(',', '.') ?? 0);
  return { value: Math.round(part(1) * 3600 + part(2) * 60 + part(3)) };
}

const TIME_OF_DAY = /^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/;

/** In minutes after midnight, from "6:30", "0630", "18.30" or "6:30 pm". */
export function parseTimeOfDay(text: string): Parsed {
  const typed = tidy(text);
  if (!typed) return { problem: 'empty' };
  const [, digits, minutes = '0', half] = TIME_OF_DAY.exec(typed) ?? [];
  const hour = Number(digits);
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23))
    return { problem: 'invalid' };
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return { value: hourOfDay * 60 + Number(minutes) };
}
