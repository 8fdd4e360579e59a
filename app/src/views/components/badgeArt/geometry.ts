import type { Point } from '@eqt/core/api/common';
import {
  boxAround,
  centreOf,
  projectLine,
  type Spot,
} from '@eqt/core/geo/mercator';
import { curveCatmullRom, curveLinear, curveMonotoneX } from 'd3-shape';
import { trace } from '../scenery/range';
import type { Scenery } from '../scenery/sceneries';

/** The drawing is 120 units square, with its origin in the middle. */
export const VIEW_BOX = '-60 -60 120 120';
export const WINDOW_RADIUS = 40;

/** A closed edge that repeats `radii` around the circle, starting at the top. */
function edge(repeats: number, radii: number[]): string {
  const count = repeats * radii.length;
  const spots = Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const radius = radii[index % radii.length] ?? 0;
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  });
  return `${trace()(spots)}Z`;
}

/** A rosette, a chainring, a plate, a compass and a starburst. */
export const EDGES = {
  run: edge(18, [58.5, 58, 56.8, 55.4, 56.8, 58]),
  ride: edge(28, [59, 58.6, 55, 54.4, 55, 58.6]),
  strength: edge(10, [59]),
  expedition: edge(8, [59.5, 55, 55, 55, 55, 55, 55, 55, 55, 55]),
  challenge: edge(24, [59.5, 54.5]),
};

export function ridge(
  { relief, jagged }: Pick<Scenery, 'relief' | 'jagged'>,
  base: number,
  random: () => number,
): string {
  const count = jagged ? 9 : 6;
  const spots = Array.from({ length: count }, (_, index) => ({
    x: -46 + (92 * index) / (count - 1) + 8 * (random() - 0.5),
    y: base - relief * (0.5 * (index % 2) + 0.5 * random()),
  }));
  return `${trace().curve(jagged ? curveLinear : curveMonotoneX)(spots)}V44H-50Z`;
}

const ROUTE_CENTRE_Y = -5;
const ROUTE_RADIUS = 29;
const ROUTE_HALF_HEIGHT = 23;
/** A course has far more than a medal can show. */
const ROUTE_POINTS = 100;

/** The route, north up, as large as fits between the ring and the ribbon. */
export function routeFigure(points: readonly Point[]): {
  path: string;
  spots: Spot[];
} {
  const stride = Math.ceil(points.length / ROUTE_POINTS);
  const projected = projectLine(
    points.filter(
      (_, index) => index % stride === 0 || index === points.length - 1,
    ),
  );
  const centre = centreOf(boxAround(projected));
  const offsets = projected.map(({ x, y }) => ({
    x: x - centre.x,
    y: y - centre.y,
  }));
  const scale = offsets.reduce(
    (least, { x, y }) =>
      Math.min(
        least,
        ROUTE_RADIUS / Math.hypot(x, y),
        ROUTE_HALF_HEIGHT / Math.abs(y),
      ),
    Number.MAX_SAFE_INTEGER,
  );
  const spots = offsets.map(({ x, y }) => ({
    x: x * scale,
    y: y * scale + ROUTE_CENTRE_Y,
  }));
  return { path: trace().curve(curveCatmullRom)(spots) ?? '', spots };
}

const SUN_PLACES: Spot[] = [-1, 1].flatMap(side => [
  { x: 27 * side, y: -4 },
  { x: 21 * side, y: -21 },
]);

/** Where the sun is furthest from the route. */
export function sunPlace(route: readonly Spot[]): Spot | undefined {
  const clearance = (place: Spot): number =>
    Math.min(...route.map(({ x, y }) => Math.hypot(x - place.x, y - place.y)));
  return route.length
    ? [...SUN_PLACES].sort((a, b) => clearance(b) - clearance(a))[0]
    : undefined;
}
