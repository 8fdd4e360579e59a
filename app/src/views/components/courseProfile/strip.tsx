import type { Stretch } from '@eqt/core/trail/along';
import type { Relief, Trail } from '@eqt/core/trail/trail';
import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path } from 'react-native-svg';
import { useSize } from '~/hooks/useSize';
import { useTheme } from '~/hooks/useTheme';
import { fade } from '../scenery/fade';
import { shapeOf } from './shape';

/** Room for the marker at either end. */
const INSET = 7;

interface Props {
  trail: Trail;
  height: number;
  /** Without it, the whole course is in colour, with no marker. */
  progress?: number;
  /** Where the latest stretch began. What was done before it is drawn paler. */
  since?: number;
  /** The part to draw, by default all of it. */
  view?: Stretch;
  checkpoints?: boolean;
}

function Drawing({
  trail,
  relief,
  width,
  height,
  progress,
  since = 0,
  view = [0, trail.lengthM],
  checkpoints,
}: Props & { relief: Relief; width: number }): ReactElement {
  const id = useId();
  const { colors } = useTheme();
  const shape = shapeOf(relief, view, {
    left: INSET,
    right: width - INSET,
    top: INSET,
    low: height - Math.max(INSET, height / 7),
    base: height,
  });
  const inView = (amount: number): number =>
    Math.max(view[0], Math.min(view[1], amount));
  const [from, to] = [inView(since), inView(progress ?? view[1])];
  const part = (
    stretch: Stretch,
    fill: string,
    stroke: string,
    opacity = 1,
  ): ReactElement | false =>
    stretch[1] > stretch[0] && (
      <G opacity={opacity}>
        <Path d={shape.area(stretch)} fill={`url(#${id}${fill})`} />
        <Path
          d={shape.line(stretch)}
          fill="none"
          stroke={stroke}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </G>
    );

  return (
    <Svg width={width} height={height}>
      <Defs>
        {fade(`${id}done`, [colors.brand, 0.95], [colors.brand, 0.45])}
        {fade(`${id}ahead`, [colors.muted, 0.3], [colors.muted, 0.1])}
      </Defs>
      {part([to, view[1]], 'ahead', colors.muted, 0.8)}
      {part([view[0], from], 'done', colors.brand, 0.35)}
      {part([from, to], 'done', colors.brand)}
      {checkpoints &&
        trail.places
          .filter(({ amount }) => amount === inView(amount))
          .map(({ index, amount }) => (
            <Circle
              key={index}
              cx={shape.x(amount)}
              cy={shape.y(amount)}
              r={3.5}
              fill={colors.surface}
              stroke={amount <= to ? colors.brand : colors.muted}
              strokeWidth={2}
            />
          ))}
      {progress === to && (
        <Circle
          testID="profile-marker"
          cx={shape.x(to)}
          cy={shape.y(to)}
          r={5.5}
          fill={colors.text}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

/** A course's heights, small and plain, for a card. Screen readers skip it, so put its figures beside it. */
export const ProfileStrip = memo(function ProfileStrip(
  props: Props,
): ReactElement | null {
  const [size, onLayout] = useSize();
  const { relief } = props.trail;
  return (
    relief && (
      <View
        aria-hidden
        testID="profile-strip"
        onLayout={onLayout}
        style={{ height: props.height }}
      >
        {size && <Drawing {...props} relief={relief} width={size.width} />}
      </View>
    )
  );
});
