import type { Units } from '../api/common';
import { formatNumber } from '../units/format';
import { KG_PER_LB } from '../units/measures';
import type { LoadUnit } from '../units/parse';

/** Athletes who count in miles lift in pounds. */
export const loadUnitOf = (units: Units): LoadUnit =>
  units === 'km' ? 'kg' : 'lb';

export const loadIn = (kg: number, unit: LoadUnit): number =>
  unit === 'kg' ? kg : kg / KG_PER_LB;

/** "62.5 kg", "135 lb": as many decimals as it needs, up to two. */
export function formatLoad(
  kg: number,
  units: Units,
  unit = loadUnitOf(units),
): string {
  const amount = formatNumber(loadIn(kg, unit), 2);
  return `${amount.replace(/\.?0+$/, '')} ${unit}`;
}
