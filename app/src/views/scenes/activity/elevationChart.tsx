import type { TrackDetail } from '@eqt/core/api/activities';
import { formatHeight } from '@eqt/core/units/format';
import { METRES_PER, METRES_PER_FOOT } from '@eqt/core/units/measures';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Line, Path, Text } from 'react-native-svg';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';

interface Props extends Pick<TrackDetail, 'heights'> {
  width: number;
  height: number;
}

const MARGIN = { top: 8, right: 4, bottom: 20, left: 54 };
/** A flat route must look flat. */
const LEAST_RANGE_M = 50;
/** A label needs this much room to the right of its tick. */
const LABEL_ROOM = 20;
const FONT = {
  fontSize: 11,
  fontFamily: Platform.select({
    web: '-apple-system, Roboto, Arial, sans-serif',
  }),
};

export function ElevationChart({
  heights,
  width,
  height,
}: Props): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  // The scales are in the athlete's units, so that ticks fall on round figures.
  const unitM = units === 'km' ? 1 : METRES_PER_FOOT;
  const points = heights.map(([distanceM, altM]): [number, number] => [
    distanceM / METRES_PER[units],
    altM / unitM,
  ]);
  const altitudes = points.map(([, altitude]) => altitude);
  const lowest = Math.min(...altitudes);
  const highest = Math.max(...altitudes, lowest + LEAST_RANGE_M / unitM);
  const floor = height - MARGIN.bottom;
  const x = scaleLinear(
    [0, points.at(-1)?.[0] ?? 0],
    [MARGIN.left, width - MARGIN.right],
  );
  const y = scaleLinear([lowest, highest], [floor, MARGIN.top]).nice(4);
  const shape = area()
    .x(([distance]) => x(distance))
    .y0(floor)
    .y1(([, altitude]) => y(altitude));

  return (
    <Svg width={width} height={height}>
      <Path d={shape(points) ?? ''} fill={colors.brand} fillOpacity={0.2} />
      {y.ticks(4).map(tick => (
        <G key={tick} y={y(tick)}>
          <Line
            x1={MARGIN.left}
            x2={width - MARGIN.right}
            stroke={colors.muted}
            strokeOpacity={0.2}
          />
          <Text
            {...FONT}
            x={MARGIN.left - 6}
            y={4}
            textAnchor="end"
            fill={colors.muted}
          >
            {formatHeight(tick * unitM, units)}
          </Text>
        </G>
      ))}
      {x
        .ticks(4)
        .filter(tick => x(tick) < width - LABEL_ROOM)
        .map(tick => (
          <Text
            {...FONT}
            key={tick}
            x={x(tick)}
            y={height - 3}
            textAnchor="middle"
            fill={colors.muted}
          >
            {`${tick} ${units}`}
          </Text>
        ))}
      <Path
        d={shape.lineY1()(points) ?? ''}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
