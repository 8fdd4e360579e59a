import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '~/hooks/useTheme';

/** Only shows the state: its row takes the press. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        trackColor={{ true: colors.brand, false: colors.muted }}
        thumbColor={colors.onFill}
      />
    </View>
  );
}
