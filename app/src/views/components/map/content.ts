import { fitView, type Viewport } from '@eqt/core/geo/camera';
import {
  boxAround,
  centreOf,
  nearestCopy,
  project,
  projectLine,
  type Box,
  type Spot,
} from '@eqt/core/geo/mercator';
import type { MapLine, MapMarker, SurfaceProps } from './types';

const MARGIN = 32;
/** Keeps the route clear of the zoom buttons. */
const INTERACTIVE_MARGIN = 68;
const INHABITED_WORLD: Box = {
  left: 0.1,
  top: 0.25,
  right: 0.95,
  bottom: 0.65,
};

export interface MapContent {
  lines: (MapLine & { spots: Spot[] })[];
  markers: (MapMarker & { spot: Spot })[];
  /** Null when there is nothing to show. */
  box: Box | null;
}

const cornersOf = (box: Box | null): Spot[] =>
  box
    ? [
        { x: box.left, y: box.top },
        { x: box.right, y: box.bottom },
      ]
    : [];

/** Projects everything into one copy of the world, so that a route over the date line stays whole. */
export function projectContent(
  lines: readonly MapLine[],
  markers: readonly MapMarker[],
): MapContent {
  const content: MapContent = { lines: [], markers: [], box: null };
  const include = (spots: Spot[]): void => {
    content.box = boxAround([...cornersOf(content.box), ...spots]);
  };

  for (const line of lines) {
    if (line.points.length === 0) continue;
    let spots = projectLine(line.points);
    const own = boxAround(spots);
    const turns = Math.round(centreOf(content.box ?? own).x - centreOf(own).x);
    if (turns) spots = spots.map(({ x, y }) => ({ x: x + turns, y }));
    include(spots);
    content.lines.push({ ...line, spots });
  }
  for (const marker of markers) {
    const own = project(marker.point);
    const spot = content.box ? nearestCopy(own, centreOf(content.box).x) : own;
    include([spot]);
    content.markers.push({ ...marker, spot });
  }
  return content;
}

type Framing = Pick<
  SurfaceProps,
  'size' | 'minSpanM' | 'interactive' | 'focus'
>;

/** Fits the focus where there is one, and else everything. */
export function viewOfAll(
  { box }: MapContent,
  { size, minSpanM, interactive, focus }: Framing,
): Viewport {
  const margin = interactive ? INTERACTIVE_MARGIN : MARGIN;
  const whole = fitView(box ?? INHABITED_WORLD, size, margin, minSpanM);
  if (!focus) return whole;
  const part = fitView(boxAround(projectLine(focus)), size, margin, minSpanM);
  return { ...part, ...nearestCopy(part, whole.x) };
}
