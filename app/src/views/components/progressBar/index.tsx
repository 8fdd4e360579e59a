import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';
import type { ColorName } from '~/util/theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  /** Shares at which to cut a notch, such as checkpoints. */
  notches?: readonly number[];
  height?: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  share,
  notches = [],
  height = 10,
  color = 'brand',
}: Props): ReactElement {
  const { colors } = useTheme();
  const percent = 100 * Math.min(1, Math.max(0, share));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
    >
      <Svg width="100%" height={height}>
        <Rect width="100%" height={height} rx={2} fill={colors.border} />
        <Rect
          width={`${percent}%`}
          height={height}
          rx={2}
          fill={colors[color]}
        />
        {notches.map(notch => (
          <Rect
            key={notch}
            x={`${100 * notch}%`}
            width={2}
            height={height}
            fill={colors.surface}
          />
        ))}
      </Svg>
    </View>
  );
}
