import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';

/** Drawn, since the browser's Switch would be a second control inside its row. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={48} height={28} aria-hidden>
      <Rect
        width={48}
        height={28}
        rx={14}
        fill={on ? colors.brand : colors.muted}
        opacity={on ? 1 : 0.65}
      />
      <Circle cx={on ? 34 : 14} cy={14} r={11.5} fill={colors.onFill} />
    </Svg>
  );
}
