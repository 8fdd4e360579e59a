import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { AppText } from '../text';

interface Props {
  value: number | string;
  /** Not reached yet. */
  hollow?: boolean;
}

export function NumberCircle({ value, hollow }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        hollow
          ? { borderColor: colors.muted }
          : { borderColor: colors.fill, backgroundColor: colors.fill },
      ]}
    >
      <AppText variant="caption" color={hollow ? 'muted' : 'onFill'} bold>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 3,
    borderRadius: 999,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
