import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { SPACE, type ColorName } from '~/util/theme';
import { Icon, type IconName } from '../icon';
import { Inline } from '../layout';
import { AppText } from '../text';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** A small pill that states a fact. It is not a control. */
export function Chip({ label, icon, color = 'accent' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Inline gap="xs" style={[styles.chip, { borderColor: colors[color] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="caption" color={color} bold>
        {label}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: 999,
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
  },
});
