import type { Flora } from '../scenery/sceneries';

/** Path builders. Each figure stands with the middle of its foot at (x, y). */
type Figure = (x: number, y: number, size: number) => string;

const round = (value: number): number => Math.round(value * 10) / 10;

/** A closed outline through pairs of steps right and up, in units of `size`. */
export const outline =
  (...steps: number[]): Figure =>
  (x, y, size) =>
    `M${steps
      .map((step, index) =>
        round(index % 2 ? y - step * size : x + step * size),
      )
      .join(' ')}Z`;

export const block = (
  x: number,
  y: number,
  width: number,
  height: number,
): string =>
  outline(
    -width / 2,
    0,
    -width / 2,
    height,
    width / 2,
    height,
    width / 2,
    0,
  )(x, y, 1);

export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  `M${round(x - rx)} ${round(y)}a${round(rx)} ${round(ry)} 0 1 1 ${round(2 * rx)} 0a${round(rx)} ${round(ry)} 0 1 1 ${round(-2 * rx)} 0`;

export const gable = (
  x: number,
  y: number,
  width: number,
  height: number,
): string => outline(-width / 2, 0, 0, height, width / 2, 0)(x, y, 1);

const trunk: Figure = (x, y, size) => block(x, y, size * 0.06, size * 0.45);

export const TREES: Record<Flora, Figure> = {
  pine: (x, y, size) =>
    trunk(x, y, size) +
    [0, 1, 2, 3]
      .map(tier =>
        gable(
          x,
          y - size * (0.1 + 0.19 * tier),
          size * (0.48 - 0.09 * tier),
          size * 0.34,
        ),
      )
      .join(''),
  leaf: (x, y, size) =>
    trunk(x, y, size) +
    oval(x, y - size * 0.58, size * 0.21) +
    oval(x - size * 0.16, y - size * 0.39, size * 0.17) +
    oval(x + size * 0.16, y - size * 0.41, size * 0.18),
  cypress: (x, y, size) =>
    trunk(x, y, size) +
    oval(x, y - size * 0.38, size * 0.1, size * 0.33) +
    gable(x, y - size * 0.5, size * 0.186, size * 0.5),
  scrub: (x, y, size) =>
    [-0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3]
      .map(lean =>
        outline(
          -0.035,
          0,
          lean,
          0.42 - Math.abs(lean) * 0.75,
          0.035,
          0,
        )(x, y, size),
      )
      .join(''),
};
