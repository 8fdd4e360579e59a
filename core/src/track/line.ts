import codec from '@mapbox/polyline';
import type { TrackDetail } from '../api/activities';
import type { Point } from '../api/common';
import type { Vertex } from './sketch';

/** A stretch to draw. It is dashed where lost signal was bridged. */
export type RouteLine = { points: Point[]; dashed?: boolean };

type Breaks = Pick<TrackDetail, 'segmentStarts' | 'bridgeEnds'>;

export function toRouteLines(vertices: Vertex[]): RouteLine[] {
  const lines: RouteLine[] = [];
  vertices.forEach(({ lat, lon, kind }, i) => {
    const before = vertices[i - 1];
    if (!before || kind === 'start') return;
    if (i === 1 || before.kind !== kind) {
      const points = [{ lat: before.lat, lon: before.lon }];
      lines.push(kind === 'bridge' ? { points, dashed: true } : { points });
    }
    lines.at(-1)?.points.push({ lat, lon });
  });
  return lines;
}

export function encodeRoute(
  vertices: Vertex[],
): Breaks & { polyline: string | null } {
  const places: [number, number][] = [];
  const segmentStarts: number[] = [];
  const bridgeEnds: number[] = [];
  for (let i = 0; i < vertices.length; i++) {
    const { lat, lon, kind } = vertices[i]!;
    places.push([lat, lon]);
    if (i > 0 && kind !== 'step')
      (kind === 'start' ? segmentStarts : bridgeEnds).push(i);
  }
  const isDrawn = vertices.some(({ kind }) => kind !== 'start');
  return {
    polyline: isDrawn ? codec.encode(places) : null,
    segmentStarts,
    bridgeEnds,
  };
}

/** The lines of a saved activity; none when it has no route. */
export function decodeRoute(
  polyline: string | null,
  detail: Breaks | null,
): RouteLine[] {
  const vertices = codec
    .decode(polyline ?? '')
    .map(([lat, lon]): Vertex => ({ lat, lon, kind: 'step' }));
  for (const i of detail?.bridgeEnds ?? [])
    if (vertices[i]) vertices[i].kind = 'bridge';
  for (const i of detail?.segmentStarts ?? [])
    if (vertices[i]) vertices[i].kind = 'start';
  return toRouteLines(
    vertices.filter(
      ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
    ),
  );
}

/** No point takes more than this many characters. */
const POINT_CHARS = 12;

export function firstPoint(polyline: string | null): Point | undefined {
  const [first] = codec.decode(polyline?.slice(0, POINT_CHARS) ?? '');
  return first && { lat: first[0], lon: first[1] };
}
