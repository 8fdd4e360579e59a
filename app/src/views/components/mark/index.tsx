import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';
import type { ColorName } from '~/util/theme';

const PEAKS_AND_FLAG =
  'M4 86L38 34L70 86ZM75.5 86L58.5 58.4L68 44L96 86ZM36.3 12H39.7V38H36.3ZM39 12L59 19L39 26Z';

export function Mark({
  size,
  color,
}: {
  size: number;
  color: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={PEAKS_AND_FLAG} fill={colors[color]} />
    </Svg>
  );
}
