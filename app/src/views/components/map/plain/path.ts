import type { Viewport } from '@eqt/core/geo/camera';
import type { Spot } from '@eqt/core/geo/mercator';

/** So far outside the view, not even a line's casing shows. */
const BLEED = 10;
const MIN_STEP = 1.5;

/** x and y in turn. A coast has half a million points, too many to keep as objects. */
export type Flat = ArrayLike<number>;

export function flatten(spots: readonly Spot[]): Flat {
  const flat = new Float64Array(2 * spots.length);
  spots.forEach(({ x, y }, index) => {
    flat[2 * index] = x;
    flat[2 * index + 1] = y;
  });
  return flat;
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

/**
 * An SVG path without the points that would not show: those that crowd the last one, and those in the
 * middle of a stretch that stays off one side or corner. Fills come out the same inside the view.
 */
export function pathOf(flat: Flat, view: Viewport): string {
  const { scale, width, height } = view;
  const left = width / 2 - view.x * scale;
  const top = height / 2 - view.y * scale;
  const xAt = (at: number): number => (flat[at] ?? NaN) * scale + left;
  const yAt = (at: number): number => (flat[at + 1] ?? NaN) * scale + top;
  const drawn: string[] = [];
  let [lastX, lastY, lastZone, lastAt] = [0, 0, -1, -2];

  for (let at = 0; at < flat.length; at += 2) {
    const x = xAt(at);
    const y = yAt(at);
    const zone =
      (x < -BLEED ? 1 : x > width + BLEED ? 2 : 0) +
      (y < -BLEED ? 3 : y > height + BLEED ? 6 : 0);
    if (zone === lastZone && at < flat.length - 2) {
      if (zone || Math.abs(x - lastX) + Math.abs(y - lastY) < MIN_STEP)
        continue;
    } else if (lastAt < at - 2) {
      drawn.push(`${tenths(xAt(at - 2))} ${tenths(yAt(at - 2))}`);
    }
    drawn.push(`${tenths(x)} ${tenths(y)}`);
    lastX = x;
    lastY = y;
    lastZone = zone;
    lastAt = at;
  }
  return drawn.length > 1 ? `M${drawn.join('L')}` : '';
}
