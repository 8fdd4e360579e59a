import type { Dice } from './dice';

/** Metres east and north of home. */
export type Place = [x: number, y: number];

const BLOCK_M = 200;

/** Along a grid of streets, so that an athlete's routes share ground, as they do near any home. */
function walk(dice: Dice, [x, y]: Place, [toX, toY]: Place): Place[] {
  const path: Place[] = [];
  let eastward = dice.chance(0.5);
  while (x !== toX || y !== toY) {
    if (dice.chance(0.25)) eastward = !eastward;
    if (y === toY || (eastward && x !== toX)) x += Math.sign(toX - x) * BLOCK_M;
    else y += Math.sign(toY - y) * BLOCK_M;
    path.push([x, y]);
  }
  return path;
}

function corner(dice: Dice, metres: number): Place {
  const blocks = Math.round(metres / BLOCK_M);
  const east = Math.round(dice.between(0.15, 0.85) * blocks);
  const side = (): number => dice.pick([-BLOCK_M, BLOCK_M]);
  return [east * side(), (blocks - east) * side()];
}

const HOME: Place = [0, 0];

export const oneWay = (dice: Dice, metres: number): Place[] => [
  HOME,
  ...walk(dice, HOME, corner(dice, metres)),
];

export const backwards = (path: Place[]): Place[] => [...path].reverse();

/** From home and back: by another way, or by the same. */
export function loop(dice: Dice, metres: number): Place[] {
  const out = oneWay(dice, metres / 2);
  return dice.chance(0.25)
    ? [...out, ...backwards(out).slice(1)]
    : [...out, ...walk(dice, out.at(-1)!, HOME)];
}

export const laps = (path: Place[], count: number): Place[] => [
  HOME,
  ...Array.from({ length: count }, () => path.slice(1)).flat(),
];

export const lengthM = (path: Place[]): number => (path.length - 1) * BLOCK_M;
