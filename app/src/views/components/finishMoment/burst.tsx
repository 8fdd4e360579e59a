import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type { Badge } from '@eqt/core/api/quests';
import { BadgeArt } from '../badgeArt';
import { randomFrom } from '../scenery/random';
import { CREAM } from '../scenery/sceneries';

const COLORS = ['#ffb03a', CREAM, '#f0701c', '#7fc79e'];
const LARGEST_BADGE = 230;
const FLIGHT_MS = 2200;

const random = randomFrom('confetti');
const PIECES = Array.from({ length: 36 }, (_, index) => ({
  angle: (index / 36) * 2 * Math.PI,
  reach: 130 + 110 * random(),
  spin: 900 * (random() - 0.5),
}));

const RAYS = Array.from({ length: 16 }, (_, index) => {
  const [from, to] = [0, 0.5]
    .map(part => ((index + part) * Math.PI) / 8)
    .map(
      angle => `${Math.cos(angle).toFixed(3)} ${Math.sin(angle).toFixed(3)}`,
    );
  return `M0 0L${from}L${to}Z`;
}).join('');

function Piece({
  angle,
  reach,
  spin,
  color,
  flight,
}: (typeof PIECES)[number] & {
  color: string;
  flight: SharedValue<number>;
}): ReactElement {
  const style = useAnimatedStyle(() => {
    const time = flight.get();
    const out = reach * (1 - (1 - time) ** 4);
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        { translateX: out * Math.cos(angle) },
        { translateY: out * Math.sin(angle) + 90 * time ** 2 },
        { rotate: `${spin * time}deg` },
      ],
    };
  });
  return (
    <Animated.View
      testID="confetti"
      style={[styles.piece, { backgroundColor: color }, style]}
    />
  );
}

/** The badge springs in over rays and confetti. With reduced motion, it is simply there. */
export function Burst({
  badge,
  confetti,
}: {
  badge: Badge;
  confetti: boolean;
}): ReactElement {
  const size = Math.min(LARGEST_BADGE, 0.25 * useWindowDimensions().height);
  const arrival = useSharedValue(0);
  const flight = useSharedValue(0);
  useEffect(() => {
    arrival.set(withSpring(1, { damping: 11, stiffness: 120, mass: 1 }));
    flight.set(
      withDelay(
        150,
        withTiming(1, { duration: FLIGHT_MS, easing: Easing.linear }),
      ),
    );
  }, [arrival, flight]);

  const badgeStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.2 + 0.8 * arrival.get() },
      { rotate: `${-40 * (1 - arrival.get())}deg` },
    ],
  }));
  const raysStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 5 * flight.get()),
    transform: [{ rotate: `${-30 * (1 - flight.get()) ** 2}deg` }],
  }));

  return (
    <View aria-hidden style={[styles.stage, { minHeight: 1.15 * size }]}>
      <Animated.View style={[styles.layer, raysStyle]}>
        <Svg width={1.9 * size} height={1.9 * size} viewBox="-1 -1 2 2">
          <Defs>
            <RadialGradient
              id="glow"
              cx={0}
              cy={0}
              r={1}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0.3} stopColor={CREAM} stopOpacity={0.3} />
              <Stop offset={0.95} stopColor={CREAM} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={1} fill="url(#glow)" opacity={0.4} />
          <Path d={RAYS} fill="url(#glow)" />
        </Svg>
      </Animated.View>
      {confetti &&
        PIECES.map((piece, index) => (
          <Piece
            key={index}
            {...piece}
            color={COLORS[index % COLORS.length] ?? CREAM}
            flight={flight}
          />
        ))}
      <Animated.View style={badgeStyle}>
        <BadgeArt badge={badge} size={size} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
  piece: { position: 'absolute', width: 7, height: 13, borderRadius: 1 },
});
