import { fromPixel, metresPerPixel, type Viewport } from '@eqt/core/geo/camera';
import { boxesMeet } from '@eqt/core/geo/mercator';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useMapColors } from '../look';
import { editionFor, loadAtlas, type Atlas, type Outline } from './atlas';
import { pathOf } from './path';

function pathOfAll(outlines: Outline[], view: Viewport): string {
  let path = '';
  for (const turns of [-1, 0, 1]) {
    const copy = { ...view, x: view.x - Math.floor(view.x) + turns };
    const from = fromPixel(copy, { x: 0, y: 0 });
    const to = fromPixel(copy, { x: view.width, y: view.height });
    const seen = { left: from.x, top: from.y, right: to.x, bottom: to.y };
    for (const { flat, box } of outlines) {
      const extent = box.right - box.left + box.bottom - box.top;
      if (extent * view.scale > 2 && boxesMeet(box, seen)) {
        path += pathOf(flat, copy);
      }
    }
  }
  return path;
}

/** Land, sea and borders. It takes the view as plain numbers, so that it is redrawn only when that moves. */
export const Ground = memo(function Ground(
  view: Viewport,
): ReactElement | null {
  const colors = useMapColors();
  const edition = editionFor(metresPerPixel(view));
  const [atlas, setAtlas] = useState<Atlas>();

  useEffect(() => {
    if (!edition) return;
    let wanted = true;
    loadAtlas(edition).then(
      found => wanted && setAtlas(found),
      // A browser that is offline can't fetch it, and the route is still drawn on grey.
      () => wanted && setAtlas(undefined),
    );
    return () => {
      wanted = false;
    };
  }, [edition]);

  if (!edition || !atlas) return null;
  return (
    <>
      <Rect width={view.width} height={view.height} fill={colors.sea} />
      <Path
        testID="map-coast"
        d={pathOfAll(atlas.shores, view)}
        fill={colors.land}
        fillRule="evenodd"
        stroke={colors.shore}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <Path
        d={pathOfAll(atlas.borders, view)}
        fill="none"
        stroke={colors.border}
        strokeWidth={1}
        strokeLinejoin="round"
      />
    </>
  );
});
