import type { Point } from '../api/common';
import { haversineM } from '../geo/distance';
import type { Stride } from './stride';
import { offsetM, toPoint, toVector, towards } from './space';

/** A point of the drawn line, and how it was reached. */
export type Vertex = Point & { kind: Stride['kind'] };

/** A vertex, and the distance at which it was reached. */
export type Placed = Vertex & { atM: number };

/** The route, simplified as it grows. The tolerance rises whenever there are too many points. */
export type Sketch = {
  vertices: Placed[];
  toleranceM: number;
  /** The furthest that a dropped point may lie from the last stretch. */
  strayM: number;
};

const MAX_VERTICES = 2000;
/** Thinning leaves room, so that it is seldom needed. */
const THINNED_VERTICES = 1600;
/** Only a track with about a thousand gaps or pauses gets this coarse. It then gives up their outlines. */
const BLUR_M = { bridges: 50, pauses: 200 };

export const startSketch = (): Sketch => ({
  vertices: [],
  toleranceM: 1.5,
  strayM: 0,
});

/** How the stretch from `before` to `next` is drawn without `middle`; null if it must stay. */
function joinedKind(
  toleranceM: number,
  before: Vertex,
  middle: Vertex,
  next: Vertex,
): Vertex['kind'] | null {
  if (middle.kind === next.kind) return next.kind;
  if (middle.kind === 'start' || next.kind === 'start')
    return toleranceM > BLUR_M.pauses ? 'start' : null;
  if (toleranceM <= BLUR_M.bridges) return null;
  return haversineM(before, middle) > haversineM(middle, next)
    ? middle.kind
    : next.kind;
}

function append(sketch: Sketch, next: Placed): void {
  const { vertices, toleranceM } = sketch;
  const [before, middle] = vertices.slice(-2);
  const kind = before && middle && joinedKind(toleranceM, before, middle, next);
  const strayM = kind
    ? sketch.strayM +
      offsetM(toVector(middle), toVector(before), toVector(next))
    : Infinity;
  if (kind && strayM <= toleranceM) {
    vertices[vertices.length - 1] = { ...next, kind };
    sketch.strayM = strayM;
  } else {
    vertices.push(next);
    sketch.strayM = 0;
  }
}

const toSixPlaces = (degrees: number): number =>
  Math.round(degrees * 1e6) / 1e6 + 0;

export function extendSketch(
  sketch: Sketch,
  { to, kind }: Stride,
  distanceM: number,
): void {
  append(sketch, {
    lat: toSixPlaces(to.lat),
    lon: toSixPlaces(to.lon),
    kind,
    atM: Math.round(distanceM),
  });
  if (sketch.vertices.length <= MAX_VERTICES) return;
  while (sketch.vertices.length > THINNED_VERTICES) {
    const { vertices } = sketch;
    sketch.vertices = [];
    sketch.toleranceM *= 1.3;
    for (const vertex of vertices) append(sketch, vertex);
  }
}

/** The line between two distances, as a segment of its own. */
export function verticesBetween(
  vertices: Placed[],
  fromM: number,
  toM: number,
): Vertex[] {
  const first = vertices.findIndex(({ atM }) => atM > fromM);
  if (first < 1) return [];
  const last = Math.max(
    first,
    Math.min(
      vertices.length - 1,
      vertices.findLastIndex(({ atM }) => atM < toM) + 1,
    ),
  );
  const edge = (index: number, atM: number): Vertex => {
    const [before, after] = [vertices[index - 1]!, vertices[index]!];
    const share = (atM - before.atM) / (after.atM - before.atM || 1);
    const place = towards(
      toVector(before),
      toVector(after),
      Math.min(1, share),
    );
    return { ...toPoint(place), kind: after.kind };
  };
  return [
    { ...edge(first, fromM), kind: 'start' },
    ...vertices.slice(first, last),
    edge(last, toM),
  ];
}
