import { heightAt, heightsAlong, type Stretch } from '@eqt/core/trail/along';
import type { Relief } from '@eqt/core/trail/trail';

/** Where a profile is drawn. Its heights lie between `top` and `low`, and its fill reaches down to `base`. */
export interface Frame {
  left: number;
  right: number;
  top: number;
  low: number;
  base: number;
}

export interface Shape {
  lowestM: number;
  highestM: number;
  x(amount: number): number;
  /** On the line as drawn. */
  y(amount: number): number;
  yOfHeight(heightM: number): number;
  line(stretch: Stretch): string;
  area(stretch: Stretch): string;
}

const PIXELS_PER_POINT = 3;
/** Heights that differ by less than this share of the distance don't fill the frame, so that flat looks flat. */
const FULL_SLOPE = 0.02;
/** Nor do they need to differ by more than this, however long the distance. */
const FULL_RANGE_M = 900;
const LEAST_RANGE_M = 20;

/** Keeps, of the points that share a few pixels, the one that rises or falls most. */
function thinned(pairs: [number, number][], stepM: number): Relief {
  const marksM: number[] = [];
  const heightsM: number[] = [];
  let lastSlot = NaN;
  pairs.forEach(([mark, height], index) => {
    const inner = index > 0 && index < pairs.length - 1;
    const slot = inner ? Math.floor(mark / stepM) : NaN;
    if (slot === lastSlot) {
      const [before = 0, rival = 0] = heightsM.slice(-2);
      if (Math.abs(height - before) <= Math.abs(rival - before)) return;
      marksM.pop();
      heightsM.pop();
    }
    marksM.push(mark);
    heightsM.push(height);
    lastSlot = slot;
  });
  return { marksM, heightsM, climbedM: null };
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

export function shapeOf(relief: Relief, view: Stretch, frame: Frame): Shape {
  const perMetre = (frame.right - frame.left) / (view[1] - view[0]);
  const pairs = heightsAlong(relief, view);
  const drawn = thinned(pairs, PIXELS_PER_POINT / perMetre);
  const heightsM = pairs.map(pair => pair[1]);
  const [lowestM, highestM] = [Math.min(...heightsM), Math.max(...heightsM)];
  const rangeM = Math.max(LEAST_RANGE_M, highestM - lowestM);
  const fullM = Math.min(FULL_RANGE_M, FULL_SLOPE * (view[1] - view[0]));
  const filled = Math.min(1, Math.sqrt(rangeM / fullM));
  // Some of the spare room goes beneath, where it shows the part done.
  const lift = (1 - filled) / 3;

  const x = (amount: number): number =>
    frame.left + (amount - view[0]) * perMetre;
  const yOfHeight = (heightM: number): number =>
    frame.low -
    (lift + ((heightM - lowestM) / rangeM) * filled) * (frame.low - frame.top);
  const line = (stretch: Stretch): string =>
    `M${heightsAlong(drawn, stretch)
      .map(
        ([mark, height]) => `${tenths(x(mark))} ${tenths(yOfHeight(height))}`,
      )
      .join('L')}`;
  return {
    lowestM,
    highestM,
    x,
    y: amount => yOfHeight(heightAt(drawn, amount)),
    yOfHeight,
    line,
    area: stretch => `${line(stretch)}V${frame.base}H${tenths(x(stretch[0]))}Z`,
  };
}
