import type { Point } from '@eqt/core/api/common';
import type { Size } from '@eqt/core/geo/camera';

export interface MapLine {
  points: readonly Point[];
  dashed?: boolean;
  /** Grey, and under the others: the part that lies ahead. */
  muted?: boolean;
}

export interface MapMarker {
  point: Point;
  kind: 'start' | 'finish' | 'position' | 'checkpoint' | 'passed' | 'waypoint';
  label?: string;
}

export interface SurfaceProps {
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  /** The map's accessible name. */
  label: string;
  size: Size;
  /** The narrowest stretch of ground that the map zooms to by itself. */
  minSpanM: number;
  /** It pans and zooms, and follows its content only until it is touched. */
  interactive?: boolean;
  onPressPoint?: (point: Point) => void;
}
