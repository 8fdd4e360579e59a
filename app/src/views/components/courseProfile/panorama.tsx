import type { Size } from '@eqt/core/geo/camera';
import { progressParts } from '@eqt/core/quests/format';
import type { Trail } from '@eqt/core/trail/trail';
import { formatHeight } from '@eqt/core/units/format';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useUnits } from '~/util/hooks/useProfile';
import { useSize } from '~/hooks/useSize';
import { SVG_FONT } from '~/util/svgFont';
import { SPACE } from '~/util/theme';
import { CREAM, sceneryFor } from '../scenery/sceneries';
import { Ground, Sky } from './landscape';
import { shapeOf, type Frame, type Shape } from './shape';

const FLAG_HEIGHT = 22;
const FLAG_ROOM = 32;
const CAPTION_HEIGHT = 26;
/** Keeps the marker whole at the start and the finish. */
const MARKER_INSET = 9;

const held = (x: number, margin: number, width: number): number =>
  Math.max(margin, Math.min(width - margin, x));

function Marker({
  shape,
  frame,
  amount,
  label,
  ink,
}: {
  shape: Shape;
  frame: Frame;
  amount: number;
  label: string;
  ink: string;
}): ReactElement {
  const x = held(shape.x(amount), MARKER_INSET, frame.right);
  const y = shape.y(amount);
  const width = 18 + label.length * 7;
  const middle = held(x, width / 2 + 4, frame.right);
  const top = shape.yOfHeight(shape.highestM) - FLAG_ROOM;
  return (
    <G testID="profile-marker">
      <Path d={`M${x} ${top + 12}V${y}`} stroke={CREAM} strokeWidth={1.5} />
      <Circle cx={x} cy={y} r={11} fill={CREAM} opacity={0.28} />
      <Circle cx={x} cy={y} r={5.5} fill={ink} stroke={CREAM} strokeWidth={3} />
      <Rect
        x={middle - width / 2}
        y={top}
        width={width}
        height={FLAG_HEIGHT}
        rx={4}
        stroke={ink}
        strokeOpacity={0.3}
        fill={CREAM}
      />
      <Text
        x={middle}
        y={top + 15.5}
        fill={ink}
        fontFamily={SVG_FONT}
        fontSize={13}
        fontWeight="700"
        textAnchor="middle"
      >
        {label}
      </Text>
    </G>
  );
}

const MAX_NAME = 23;
const shortened = (name = ''): string =>
  name.length > MAX_NAME ? `${name.slice(0, MAX_NAME - 1)}…` : name;

/** The course's top height, and under it the names of its ends. */
function Legend({
  trail: { places, relief, lengthM },
  shape,
  frame: { right, base },
  progress = 0,
}: {
  trail: Trail;
  shape: Shape;
  frame: Frame;
  progress?: number;
}): ReactElement {
  const { t } = useTranslation();
  const top = shape.yOfHeight(shape.highestM);
  const height = formatHeight(shape.highestM, useUnits());
  // The marker's flag stands at the same level.
  const flagIsLeft = progress < lengthM / 2;
  const [west, east, caption] = [SPACE.l, right - SPACE.l, base + 17];
  return (
    <G fill={CREAM} fontFamily={SVG_FONT} fontSize={11} fontWeight="600">
      <Path
        d={`M0 ${top}H${right}`}
        stroke={CREAM}
        strokeDasharray="2 4"
        opacity={0.45}
      />
      <Text
        x={flagIsLeft ? east : west}
        y={top - 6}
        textAnchor={flagIsLeft ? 'end' : 'start'}
      >
        {relief?.climbedM ? height : t('Schematic profile')}
      </Text>
      <Text x={west} y={caption}>
        {shortened(places[0]?.name)}
      </Text>
      <Text x={east} y={caption} textAnchor="end">
        {shortened(places.at(-1)?.name)}
      </Text>
    </G>
  );
}

interface Props {
  /** Chooses the scenery. */
  questId: string;
  /** With none, or no heights, the picture is scenery alone. */
  trail: Trail | null;
  /** Without it, the course is drawn with no marker. */
  progress?: number;
  /** The room for the course, below the children. */
  height: number;
  /** Adds the checkpoints, the top height and the names of the ends. */
  detailed?: boolean;
  /** The setting for a medal: it takes the spare height, and has no sun. */
  stage?: boolean;
}

const Drawing = memo(function Drawing({
  questId,
  trail,
  progress,
  height,
  detailed,
  stage,
  size,
}: Props & { size: Size }): ReactElement {
  const units = useUnits();
  const captioned = detailed && !!trail?.relief;
  const base = size.height - (captioned ? CAPTION_HEIGHT : 0);
  const flagged =
    captioned || (!!trail?.relief && progress !== undefined && !stage);
  const frame = {
    left: 0,
    right: size.width,
    top: size.height - height + (flagged ? FLAG_ROOM : SPACE.s),
    low: base - height * 0.1,
    base,
  };
  const shape =
    trail?.relief && shapeOf(trail.relief, [0, trail.lengthM], frame);
  // The sun keeps out of the marker's way.
  const sunAt = shape && (progress ?? 0) >= trail.lengthM / 2 ? 0.31 : 0.66;
  return (
    <Svg {...size}>
      <Sky
        {...{ questId, size, frame }}
        bare={!shape}
        sunAt={stage ? undefined : sunAt}
      />
      {shape && (
        <>
          {detailed && <Legend {...{ trail, shape, frame, progress }} />}
          <Ground {...{ trail, shape, progress }} checkpoints={detailed} />
          {progress !== undefined && progress < trail.lengthM && (
            <Marker
              {...{ shape, frame }}
              ink={sceneryFor(questId).ink}
              amount={progress}
              label={`${progressParts({ kind: 'distance', target: trail.lengthM, progress }, units).value} ${units}`}
            />
          )}
        </>
      )}
    </Svg>
  );
});

/** The quest's picture: its course as a landscape, under `children`, whose text should be `onFill`. */
export function Panorama({
  children,
  ...props
}: Props & { children?: ReactNode }): ReactElement {
  const [size, onLayout] = useSize();
  const { ink } = sceneryFor(props.questId);
  return (
    <View
      testID="panorama"
      onLayout={onLayout}
      style={[
        { backgroundColor: ink, paddingBottom: props.height },
        props.stage && styles.stage,
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {size && <Drawing {...props} size={size} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1 } });
