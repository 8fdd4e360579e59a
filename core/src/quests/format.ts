import type { Units } from '../api/common';
import type { Terms } from '../api/quests';
import { loadIn, loadUnitOf } from '../strength/format';
import { formatNumber } from '../units/format';
import { METRES_PER } from '../units/measures';

type Kind = Terms['kind'];
type Standing = Pick<Terms, 'kind' | 'target'> & { progress: number };

const unitOf = (kind: Kind, units: Units): string =>
  ({ distance: units, reps: 'reps', volume: loadUnitOf(units) })[kind];

/** Amounts are shown in ticks: a tenth of a kilometre or mile, one rep, one kilogram or pound. */
const toTicks = (kind: Kind, amount: number, units: Units): number =>
  Math.round(
    {
      distance: (amount * 10) / METRES_PER[units],
      reps: amount,
      volume: loadIn(amount, loadUnitOf(units)),
    }[kind],
  );

const formatTicks = (kind: Kind, ticks: number): string =>
  kind === 'distance'
    ? formatNumber(ticks / 10, ticks % 10 ? 1 : 0)
    : formatNumber(ticks);

const withUnit = (kind: Kind, ticks: number, units: Units): string =>
  kind === 'reps' && ticks === 1
    ? '1 rep'
    : `${formatTicks(kind, ticks)} ${unitOf(kind, units)}`;

/** "161.3 km", "1,000 reps", "100,000 kg". Something never reads as nothing. */
export const formatAmount = (
  kind: Kind,
  amount: number,
  units: Units,
): string =>
  withUnit(
    kind,
    Math.max(toTicks(kind, amount, units), amount > 0 ? 1 : 0),
    units,
  );

/** Reaches the target only when the quest does, and stops there. */
function ticksDone({ kind, target, progress }: Standing, units: Units): number {
  const goal = toTicks(kind, target, units);
  return progress >= target
    ? goal
    : Math.min(toTicks(kind, progress, units), goal - 1);
}

/** The figures of "10/100 km". */
export function progressParts(
  standing: Standing,
  units: Units,
): { value: string; target: string; unit: string } {
  const { kind, target } = standing;
  return {
    value: formatTicks(kind, ticksDone(standing, units)),
    target: formatTicks(kind, toTicks(kind, target, units)),
    unit: unitOf(kind, units),
  };
}

export function formatProgress(standing: Standing, units: Units): string {
  const { value, target, unit } = progressParts(standing, units);
  return `${value}/${target} ${unit}`;
}

/** What is left to a mark ahead, taken between the figures as shown so that they add up. */
export function formatLeft(
  standing: Standing,
  mark: number,
  units: Units,
): string {
  const ticks =
    toTicks(standing.kind, mark, units) - ticksDone(standing, units);
  return withUnit(standing.kind, Math.max(1, ticks), units);
}

/** How far the figure as shown has moved since `before`, or null if it reads the same. */
export function formatGain(
  standing: Standing,
  before: number,
  units: Units,
): string | null {
  const ticks =
    ticksDone(standing, units) -
    ticksDone({ ...standing, progress: before }, units);
  return ticks > 0 ? withUnit(standing.kind, ticks, units) : null;
}

/** To the nearest whole percent, but never 100 early. */
export const percentDone = ({
  progress,
  target,
}: Omit<Standing, 'kind'>): number =>
  progress >= target
    ? 100
    : Math.min(99, Math.round((progress / target) * 100));
