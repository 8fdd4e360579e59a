import type { Viewport } from '@eqt/core/geo/camera';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';
import type { MapContent } from '../content';
import { DASHES, LINE_WIDTH, useMapColors } from '../look';
import type { MapLine } from '../types';
import { flatten, pathOf } from './path';

/** From the bottom up. Lines of one look share a path, however many pauses split a track. */
const LOOKS: Omit<MapLine, 'points'>[] = [
  { muted: true, dashed: true },
  { muted: true },
  { dashed: true },
  {},
  { latest: true },
];
const TRAITS = ['muted', 'dashed', 'latest'] as const;

export function Lines({
  lines,
  view,
}: {
  lines: MapContent['lines'];
  view: Viewport;
}): ReactElement {
  const { colors } = useTheme();
  const { casing, ahead } = useMapColors();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {LOOKS.map((look, index) => {
        const { muted, dashed, latest } = look;
        const path = lines
          .filter(line => TRAITS.every(trait => !line[trait] === !look[trait]))
          .map(line => pathOf(flatten(line.spots), view))
          .join('');
        if (!path) return null;
        const width = muted ? LINE_WIDTH - 1 : LINE_WIDTH;
        return (
          <G key={index}>
            {!dashed && (
              <Path d={path} stroke={casing} strokeWidth={width + 3} />
            )}
            <Path
              testID={
                muted
                  ? 'map-line-muted'
                  : latest
                    ? 'map-line-latest'
                    : 'map-line'
              }
              d={path}
              stroke={muted ? ahead : latest ? colors.info : colors.brand}
              strokeWidth={width}
              strokeDasharray={dashed ? DASHES : undefined}
            />
          </G>
        );
      })}
    </G>
  );
}
