import type { Spot } from '@eqt/core/geo/mercator';
import { curveBasis, line } from 'd3-shape';
import type { Random } from './random';

export const trace = (): ReturnType<typeof line<Spot>> =>
  line<Spot>(
    spot => spot.x,
    spot => spot.y,
  ).digits(1);

const polygon = (spots: Spot[]): string => `${trace()(spots)}Z`;

/** A skyline `rise` high that stands on `foot`, and is filled down to `base`. */
export interface Skyline {
  width: number;
  foot: number;
  rise: number;
  base: number;
}

export function hills(
  { width, foot, rise, base }: Skyline,
  random: Random,
): string {
  const count = 5 + Math.round(width / 130);
  const step = width / (count - 3);
  const phase = Math.round(random());
  const spots = Array.from({ length: count }, (_, index) => ({
    x: step * (index - 1 + 0.5 * (random() - 0.5)),
    y: foot - rise * (0.7 * ((index + phase) % 2) + 0.6 * random()),
  }));
  return `${trace().curve(curveBasis)(spots)}V${base}H${-step}Z`;
}

const toward = (from: Spot, to: Spot, share: number, aside = 0): Spot => ({
  x: from.x + (to.x - from.x) * share + aside,
  y: from.y + (to.y - from.y) * share,
});

/** Paths for a row of summits: their outline, their shaded faces and their snow. */
export function peaks(
  { width, foot, rise, base }: Skyline,
  random: Random,
): { body: string; shade: string; snow: string } {
  const step = Math.max(46, rise * 1.15);
  const outline: Spot[] = [];
  let [shade, snow] = ['', ''];
  let left = { x: -step * random(), y: foot - rise * 0.3 };
  while (left.x < width) {
    const span = step * (0.8 + 0.6 * random());
    const right = {
      x: left.x + span,
      y: foot - rise * (0.18 + 0.25 * random()),
    };
    const top = {
      x: left.x + span * (0.4 + 0.2 * random()),
      y: foot - rise * (0.6 + 0.4 * random()),
    };
    const jog = span * 0.05;
    const west = [
      toward(top, left, 0.55, jog),
      toward(top, left, 0.42, -jog / 3),
    ];
    const east = [
      toward(top, right, 0.4, -jog / 2),
      toward(top, right, 0.5, jog),
    ];
    const below = { x: top.x + span * 0.12, y: foot };
    outline.push(left, ...west, top, ...east);
    shade += polygon([
      top,
      ...east,
      right,
      { x: right.x + span * 0.3, y: base },
      { x: below.x, y: base },
      toward(top, below, 0.7, 2 * jog),
      toward(top, below, 0.45, -2 * jog),
      toward(top, below, 0.22, jog / 2),
    ]);
    snow += polygon([
      ...west,
      top,
      ...east,
      toward(top, below, 0.25, 2.2 * jog),
      toward(top, below, 0.42, 0.4 * jog),
      toward(top, below, 0.24, -1.6 * jog),
      toward(top, below, 0.38, -4 * jog),
    ]);
    left = right;
  }
  return {
    body: `${trace()([...outline, left])}V${base}H${-step}Z`,
    shade,
    snow,
  };
}
