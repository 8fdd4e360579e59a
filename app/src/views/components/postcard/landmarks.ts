import type { Random } from '../scenery/random';
import { block, gable, outline, oval } from './figures';

/** Paths by colour, painted in this order. */
export const LAYERS = ['wall', 'ink', 'roof', 'window'] as const;
export type Layers = Partial<Record<(typeof LAYERS)[number], string>>;

type Landmark = (x: number, y: number, random: Random) => Layers[];

function windows(x: number, y: number, width: number, height: number): string {
  const columns = Math.max(1, Math.floor(width / 7.5));
  let path = '';
  for (let up = 4; up < height - 5; up += 8)
    for (let column = 0; column < columns; column++)
      path += block(x + (column - (columns - 1) / 2) * 6.5, y - up, 2.6, 3.8);
  return path;
}

const house = (
  x: number,
  y: number,
  width: number,
  height: number,
): Layers => ({
  wall: block(x, y, width, height),
  roof: gable(x, y - height + 0.5, width + 6, width * 0.42),
  window: windows(x, y, width, height),
});

const church = (x: number, y: number, height: number): Layers => ({
  wall: block(x, y, 11, height),
  roof: gable(x, y - height + 0.5, 14, 21),
  window: oval(x, y - height + 7, 2.4) + block(x, y, 4, 8),
});

const flatRoofed = (
  x: number,
  y: number,
  width: number,
  height: number,
): Layers => ({
  wall: block(x, y, width, height),
  roof: block(x, y - height + 1, width + 2, 3),
  window: windows(x, y, width, height),
});

const tower = (
  x: number,
  y: number,
  width: number,
  height: number,
): Layers => ({
  wall:
    block(x, y, width, height) +
    [-1, 0, 1]
      .map(side => block(x + side * (width / 2 - 2), y - height + 0.5, 4, 4.5))
      .join(''),
  window: block(x, y - height + 12, 2, 6),
});

const cairn = (x: number, y: number): Layers => ({
  wall:
    oval(x - 6, y - 3.5, 7, 4) +
    oval(x + 7, y - 3.5, 6, 4) +
    oval(x, y - 11, 8.5, 3.6) +
    oval(x + 1, y - 18, 6, 3.2) +
    oval(x, y - 24, 3.6, 2.6),
});

const ARROW = outline(-0.2, 0, -0.2, 0.32, 0.9, 0.32, 1.1, 0.16, 0.9, 0);
const signpost = (x: number, y: number): Layers => ({
  wall: block(x, y, 2.4, 42),
  roof: ARROW(x, y - 33, 20) + ARROW(x, y - 30, -18),
});

const tent = (x: number, y: number, size: number): Layers => ({
  roof: gable(x, y, size * 1.5, size),
  window: gable(x, y, size * 0.45, size * 0.62),
});

/** An aid station's awning, with its table. */
const awning = (x: number, y: number): Layers => ({
  wall:
    block(x - 19, y, 1.6, 20) +
    block(x + 19, y, 1.6, 20) +
    block(x, y - 7, 24, 2) +
    block(x - 9, y, 1.4, 8) +
    block(x + 9, y, 1.4, 8) +
    gable(x, y - 22, 42, 12),
  roof:
    block(x, y - 18, 42, 4.5) +
    block(x - 5, y - 9, 4, 5) +
    block(x + 3, y - 9, 3, 3.5),
});

const sail: Landmark = (x, y) => [
  {
    wall: outline(0, 0.2, 0, 1.2, 0.55, 0.2)(x + 1, y, 22),
    roof: outline(-0.42, 0.2, -0.05, 1, -0.05, 0.2)(x, y, 22),
    ink: outline(-0.5, 0.13, 0.62, 0.13, 0.45, -0.05, -0.38, -0.05)(x, y, 22),
  },
];

/** The kinds of place. They are emblems, not portraits of real buildings. */
export const LANDMARKS: Record<string, Landmark> = {
  village: (x, y, random) => [
    church(x + 2, y - 2, 32 + 8 * random()),
    ...[-44, -19, 22, 47].map(offset =>
      house(x + offset, y + 3 * random(), 16 + 6 * random(), 11 + 8 * random()),
    ),
  ],
  city: (x, y, random) => [
    church(x, y, 46),
    ...[-62, -41, -19, 19, 41, 62].map(offset =>
      flatRoofed(
        x + offset,
        y + 2,
        17 + 2 * random(),
        40 - Math.abs(offset) / 3 + 16 * (random() - 0.5),
      ),
    ),
  ],
  mainStreet: (x, y, random) => [
    {
      wall:
        block(x + 47, y, 1.5, 32) +
        block(x + 57, y, 1.5, 32) +
        block(x + 52, y - 15, 10, 1.2) +
        block(x + 52, y - 31, 16, 12),
      roof: gable(x + 52, y - 42.5, 20, 7),
    },
    ...[-50, -25, 0, 25].map(offset =>
      flatRoofed(x + offset, y + 1, 23, 15 + 13 * random()),
    ),
  ],
  hut: (x, y) => [house(x, y, 34, 16), signpost(x + 42, y + 3)],
  pass: (x, y) => [cairn(x - 16, y + 1), signpost(x + 14, y + 1)],
  summit: (x, y) => [
    {
      wall: block(x, y - 20, 1.6, 30),
      roof: outline(0, 0, 0, 0.7, 1.1, 0.35)(x + 0.8, y - 38, 17),
    },
    cairn(x, y + 1),
  ],
  camp: (x, y) => [
    awning(x, y + 1),
    tent(x - 44, y + 3, 18),
    tent(x + 42, y + 2, 14),
  ],
  ruins: (x, y) => [
    {
      wall:
        block(x, y + 2, 84, 4) +
        [36, 36, 36, 36, 21, 11]
          .map((height, column) =>
            block(x - 32 + column * 13, y - 2.6, 6, height),
          )
          .join('') +
        block(x - 12.5, y - 39.4, 50, 6),
    },
  ],
  castle: (x, y) => [
    tower(x, y + 1, 56, 18),
    tower(x - 30, y + 1, 17, 40),
    tower(x + 28, y + 1, 17, 29),
    { window: block(x, y + 1, 8, 8) + oval(x, y - 7, 4) },
  ],
  bridge: (x, y) => [
    {
      wall:
        `M${x - 160} ${y - 26}h320v24` +
        'h-10v-4a15 13 0 0 0-30 0v4'.repeat(8) +
        'Z',
      roof: block(x, y - 25.5, 320, 2.4),
    },
  ],
  water: sail,
  shore: (x, y, random) => [
    ...[-118, -95, -73].map(offset =>
      house(x + offset, y - 24, 14 + 4 * random(), 9 + 6 * random()),
    ),
    ...sail(x + 24, y + 4, random),
  ],
  wild: (x, y) => [signpost(x, y + 2)],
};

export const ON_WATER = ['bridge', 'water', 'shore'];
export const ABOVE_TREES = ['pass', 'summit'];
