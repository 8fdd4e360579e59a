import type { Size } from '@eqt/core/geo/camera';
import { boxesMeet, type Box, type Spot } from '@eqt/core/geo/mercator';
import { textWidth } from '~/util/svgFont';
import { isMajor, isNamed, PINS } from '../look';
import { LABEL_HEIGHT, LABEL_SIZE } from '../pin';
import type { MapMarker } from '../types';

export type PlacedPin = MapMarker & { pixel: Spot };

export interface PlacedLabel {
  pin: PlacedPin;
  box: Box;
  /** -1, 0 or 1: left of the pin, in line with it, or right of it. */
  side: number;
}

const EDGE = 3;
const MAX_WIDTH = 190;
const DIRECTIONS = [
  [0, -1],
  [1, 0],
  [-1, 0],
  [0, 1],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
] as const;

const widthOf = ({ label = '', kind, named }: MapMarker): number =>
  Math.min(
    MAX_WIDTH,
    LABEL_SIZE * textWidth(label, isMajor(kind) || named) + 12,
  );

const boxAt = ({ x, y }: Spot, width: number, height: number): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

const pinBox = ({ pixel, kind }: PlacedPin): Box =>
  boxAt(pixel, PINS[kind].size - 2, PINS[kind].size - 2);

/** A loop or an out-and-back comes by twice, and one name is enough. */
const isSamePlace = (named: PlacedPin, pin: PlacedPin): boolean =>
  (named.kind !== 'position' || named.label === pin.label) &&
  Math.hypot(named.pixel.x - pin.pixel.x, named.pixel.y - pin.pixel.y) < 2;

function placesFor(pin: PlacedPin, size: Size): PlacedLabel[] {
  const width = widthOf(pin);
  return DIRECTIONS.map(([side, level]) => {
    const gap = PINS[pin.kind].size / 2 + 2;
    const x = pin.pixel.x + side * (gap + width / 2);
    const y = pin.pixel.y + level * ((side ? 0 : gap) + LABEL_HEIGHT / 2);
    const reach = width / 2 + EDGE;
    // Above or below its pin, a label may slide along to stay in view.
    const slid = side ? x : Math.max(reach, Math.min(size.width - reach, x));
    return { pin, side, box: boxAt({ x: slid, y }, width, LABEL_HEIGHT) };
  }).filter(
    ({ box }) =>
      box.left >= 0 &&
      box.top >= 0 &&
      box.right <= size.width &&
      box.bottom <= size.height,
  );
}

export const countInside = (box: Box, pixels: readonly Spot[]): number =>
  pixels.reduce(
    (count, { x, y }) =>
      count +
      Number(x > box.left && x < box.right && y > box.top && y < box.bottom),
    0,
  );

/**
 * Gives each label, by rank, the free place that covers least of the route. A label with no free place is
 * left out, except the named ones, and the lesser ones also yield to the route.
 */
export function placeLabels(
  pins: readonly PlacedPin[],
  route: readonly Spot[],
  reserved: readonly Box[],
  size: Size,
): PlacedLabel[] {
  const taken = [...reserved, ...pins.map(pinBox)];
  const placed: PlacedLabel[] = [];
  const labelled = pins
    .filter(pin => pin.label)
    .sort(
      (a, b) =>
        Number(isNamed(b)) - Number(isNamed(a)) ||
        PINS[b.kind].rank - PINS[a.kind].rank,
    );

  for (const pin of labelled) {
    if (!isNamed(pin) && placed.some(other => isSamePlace(other.pin, pin)))
      continue;
    const [best] = placesFor(pin, size)
      .map(place => ({
        place,
        clashes: taken.filter(box => boxesMeet(box, place.box)).length,
        covered: countInside(place.box, route),
      }))
      .sort((a, b) => a.clashes - b.clashes || a.covered - b.covered);
    if (!best) continue;
    const blocked =
      best.clashes > 0 || (!isMajor(pin.kind) && best.covered > 1);
    if (blocked && !isNamed(pin)) continue;
    placed.push(best.place);
    taken.push(best.place.box);
  }
  return placed;
}
