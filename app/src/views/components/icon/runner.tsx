import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const LIMBS =
  'M10.6 13.6L14.8 16.4L13.2 21.8M10.6 13.6L8.2 17.8L2.8 17.4M13.6 8.2L9.2 7.4L6.4 10.2M13.6 8.2L16.6 11.8L20.6 10.6';

/** Ionicons has only a walker. */
export function Runner({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={16.2} cy={3.6} r={2.2} fill={color} stroke="none" />
        <Path d="M13.4 8.6L10.8 13.2" strokeWidth={3.2} />
        <Path d={LIMBS} strokeWidth={2} />
      </Svg>
    </View>
  );
}
