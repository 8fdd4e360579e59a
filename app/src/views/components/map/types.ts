import type { Point } from '@eqt/core/api/common';
import type { Size } from '@eqt/core/geo/camera';

export interface MapLine {
  points: readonly Point[];
  dashed?: boolean;
  /** Grey, and under the others: the part that lies ahead. */
  muted?: boolean;
  /** Blue, and over the others: the latest activity's stretch. */
  latest?: boolean;
}

export interface MapMarker {
  point: Point;
  kind:
    | 'start'
    | 'finish'
    | 'position'
    | 'checkpoint'
    | 'next'
    | 'passed'
    | 'waypoint';
  label?: string;
  /** Its label is shown however crowded the map is, as the athlete's own always is. */
  named?: boolean;
  chosen?: boolean;
  onPress?: () => void;
}

export interface SurfaceProps {
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  /** The map's accessible name. */
  label: string;
  size: Size;
  /** The narrowest stretch of ground that the map zooms to by itself. */
  minSpanM: number;
  /** What to show in place of everything. A new one moves even a map that has been touched. */
  focus?: readonly Point[];
  /** It pans and zooms, and follows its content only until it is touched. */
  interactive?: boolean;
  onPressPoint?: (point: Point) => void;
}
