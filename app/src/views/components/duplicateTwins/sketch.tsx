import type { Activity } from '@eqt/core/api/activities';
import { fitView, toPixel } from '@eqt/core/geo/camera';
import {
  boxAround,
  nearestCopy,
  projectLine,
  type Spot,
} from '@eqt/core/geo/mercator';
import { decodeRoute } from '@eqt/core/track/line';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS } from '~/util/theme';
import { AppText } from '~/views/components/text';

/** One copy's route as a path, over the other's. */
export interface Sketch {
  own: string;
  other: string;
  start: Spot | undefined;
}

const SIZE = { width: 140, height: 88 };
const MARGIN = 8;
const NARROWEST_M = 400;

/** Both in one frame, so that what each lacks of the other shows. Null if neither has a route. */
function sketchesOf(copies: readonly Activity[]): Sketch[] | null {
  const routes = copies.map(({ polyline, detail }) =>
    decodeRoute(polyline, detail).map(line => projectLine(line.points)),
  );
  const [first] = routes.flat(2);
  if (!first) return null;
  const placed = routes.map(lines =>
    lines.map(spots => spots.map(spot => nearestCopy(spot, first.x))),
  );
  const view = fitView(boxAround(placed.flat(2)), SIZE, MARGIN, NARROWEST_M);
  const pixels = placed.map(lines =>
    lines.map(spots => spots.map(spot => toPixel(view, spot))),
  );
  const paths = pixels.map(lines =>
    lines
      .map(
        line =>
          `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`,
      )
      .join(''),
  );
  return paths.map((own, place) => ({
    own,
    other: paths[1 - place]!,
    start: pixels[place]![0]?.[0],
  }));
}

export const useSketches = (copies: readonly Activity[]): Sketch[] | null =>
  useMemo(() => sketchesOf(copies), [copies]);

export function RouteSketch({ own, other, start }: Sketch): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const line = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View style={[styles.frame, { backgroundColor: colors.page }]}>
      {start ? (
        <Svg
          testID="route-sketch"
          aria-hidden
          width="100%"
          height={SIZE.height}
          viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
        >
          {!!other && (
            <Path
              {...line}
              d={other}
              stroke={colors.muted}
              strokeOpacity={0.35}
              strokeWidth={2}
            />
          )}
          <Path {...line} d={own} stroke={colors.brand} strokeWidth={2.5} />
          <Circle cx={start.x} cy={start.y} r={4} fill={colors.good} />
        </Svg>
      ) : (
        <AppText variant="caption" color="muted" italic center>
          {t('No route')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: SIZE.height,
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
