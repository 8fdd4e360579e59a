import type { TrackDetail } from '@eqt/core/api/activities';
import type { Mark } from '@eqt/core/track/cut';
import { formatRate } from '@eqt/core/units/format';
import { METRES_PER } from '@eqt/core/units/measures';
import { scaleLinear } from 'd3-scale';
import { area, curveStepBefore, line } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import type { Cut } from '~/lib/recorder/cuts';
import { SVG_FONT } from '~/util/svgFont';
import { SPACE } from '~/util/theme';
import { AppText } from '~/views/components/text';

interface Props extends Pick<TrackDetail, 'heights'> {
  marks: Mark[];
  cuts: Cut[];
  onDrag: (atM: number) => void;
  onRelease: () => void;
}

const HEIGHT = 124;
/** The sides keep the handles clear of the edges, where a swipe goes back. */
const MARGIN = { top: 4, side: 24, bottom: 24 };
const FLOOR = HEIGHT - MARGIN.bottom;
const HANDLE_RADIUS = 10;
/** A flat route must look flat. */
const LEAST_RANGE_M = 50;
/** A finger that moves up or down first scrolls the page. */
const SLOP = { along: 3, across: 12 };

/** The speed along the way, which gives a vehicle away, over the heights. */
export function Chart({
  marks,
  heights,
  cuts,
  onDrag,
  onRelease,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const [width, setWidth] = useState(0);

  const speeds = marks.map((mark, i): [number, number] => {
    const [from = mark, to = mark] = marks.slice(Math.max(0, i - 1));
    const seconds = to.movingSec - from.movingSec;
    return [
      mark.distanceM,
      seconds > 0 ? (to.distanceM - from.distanceM) / seconds : 0,
    ];
  });
  const topSpeed = Math.max(...speeds.map(([, speed]) => speed));
  const altitudes = heights.map(([, altM]) => altM);
  const lowestM = Math.min(...altitudes);
  const totalM = marks.at(-1)?.distanceM ?? 0;
  const x = scaleLinear([0, totalM], [MARGIN.side, width - MARGIN.side]).clamp(
    true,
  );
  const ySpeed = scaleLinear([0, topSpeed], [FLOOR, MARGIN.top]);
  const yHeight = scaleLinear(
    [lowestM, Math.max(...altitudes, lowestM + LEAST_RANGE_M)],
    [FLOOR - 4, MARGIN.top],
  );
  const ground = area()
    .x(([atM]) => x(atM))
    .y0(FLOOR)
    .y1(([, altM]) => yHeight(altM));
  const speed = line()
    .curve(curveStepBefore)
    .x(([atM]) => x(atM))
    .y(([, value]) => ySpeed(value));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('cut-drag')
    .activeOffsetX([-SLOP.along, SLOP.along])
    .failOffsetY([-SLOP.across, SLOP.across])
    .onStart(event => onDrag(x.invert(event.x)))
    .onUpdate(event => onDrag(x.invert(event.x)))
    .onFinalize(onRelease);

  return (
    <>
      <AppText variant="caption" color="muted" style={styles.legend}>
        {t('Speed, up to {{speed}}, over the heights', {
          speed: formatRate('ride', topSpeed, 1, units),
        })}
      </AppText>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('Chart of speed, with the cuts shaded')}
          collapsable={false}
          style={styles.chart}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <Svg width={width} height={HEIGHT} pointerEvents="none">
              <Path
                d={ground(heights) ?? ''}
                fill={colors.brand}
                fillOpacity={0.2}
              />
              <Path
                d={speed(speeds) ?? ''}
                fill="none"
                stroke={colors.brand}
                strokeWidth={2}
              />
              {scaleLinear([0, totalM / METRES_PER[units]], [0, 1])
                .ticks(4)
                .map(tick => (
                  <Text
                    key={tick}
                    fontFamily={SVG_FONT}
                    fontSize={11}
                    x={x(tick * METRES_PER[units])}
                    y={HEIGHT - 8}
                    textAnchor="middle"
                    fill={colors.muted}
                  >
                    {`${tick} ${units}`}
                  </Text>
                ))}
              {cuts.map(({ from, to }, index) => (
                <G key={index}>
                  <Rect
                    x={x(from.atM)}
                    width={x(to.atM) - x(from.atM)}
                    height={FLOOR}
                    fill={colors.muted}
                    fillOpacity={0.4}
                  />
                  {[from, to].map(({ atM }, side) => (
                    <G
                      key={side}
                      x={x(atM)}
                      stroke={colors.text}
                      strokeWidth={2}
                    >
                      <Line y2={FLOOR} />
                      <Circle
                        cy={FLOOR / 2}
                        r={HANDLE_RADIUS}
                        fill={colors.surface}
                      />
                    </G>
                  ))}
                </G>
              ))}
            </Svg>
          )}
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: MARGIN.side, paddingVertical: SPACE.s },
  chart: { height: HEIGHT },
});
