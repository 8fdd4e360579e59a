import { centreOf, worldWidthM, type Box, type Spot } from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** The spot in the middle of the view, and the width of the whole world in pixels. */
export interface Camera extends Spot {
  scale: number;
}

export type Viewport = Camera & Size;

/** About half a metre to a pixel. */
const MAX_SCALE = 2 ** 26;

function held({ x, y, scale }: Camera, size: Size): Viewport {
  const edge = Math.min(0.5, size.height / 2 / scale);
  const { width, height } = size;
  return { x, y: Math.max(edge, Math.min(1 - edge, y)), scale, width, height };
}

const heldScale = (scale: number, size: Size): number =>
  Math.min(MAX_SCALE, Math.max(size.width, size.height, scale));

/** Shows all of `box` inside a margin, and at least `minSpanM` from side to side. */
export function fitView(
  box: Box,
  size: Size,
  margin: number,
  minSpanM: number,
): Viewport {
  const centre = centreOf(box);
  const scale = Math.min(
    Math.max(1, size.width - 2 * margin) / (box.right - box.left),
    Math.max(1, size.height - 2 * margin) / (box.bottom - box.top),
    (size.width * worldWidthM(centre)) / minSpanM,
  );
  return held({ ...centre, scale: heldScale(scale, size) }, size);
}

export const toPixel = (view: Viewport, { x, y }: Spot): Spot => ({
  x: (x - view.x) * view.scale + view.width / 2,
  y: (y - view.y) * view.scale + view.height / 2,
});

export const fromPixel = (view: Viewport, { x, y }: Spot): Spot => ({
  x: (x - view.width / 2) / view.scale + view.x,
  y: (y - view.height / 2) / view.scale + view.y,
});

export const metresPerPixel = (view: Viewport): number =>
  worldWidthM(view) / view.scale;

export const panView = (view: Viewport, by: Spot): Viewport =>
  held(
    { ...view, x: view.x - by.x / view.scale, y: view.y - by.y / view.scale },
    view,
  );

/** What lies under the pixel `about` stays there. */
export function zoomView(
  view: Viewport,
  factor: number,
  about: Spot = { x: view.width / 2, y: view.height / 2 },
): Viewport {
  const zoomed = { ...view, scale: heldScale(view.scale * factor, view) };
  const drifted = toPixel(zoomed, fromPixel(view, about));
  return panView(zoomed, { x: about.x - drifted.x, y: about.y - drifted.y });
}
