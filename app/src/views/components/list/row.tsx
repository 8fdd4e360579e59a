import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { SPACE, type ColorName } from '~/util/theme';
import { Icon, type IconName } from '../icon';
import { Column } from '../layout';
import { Tappable, type TappableProps } from '../tappable';
import { AppText } from '../text';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  left?: ReactNode;
  /** A row that can be pressed gets a chevron, unless this is given. */
  right?: ReactNode;
  /** Goes under the two lines. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  left,
  right,
  children,
  ...press
}: Props): ReactElement {
  const { colors } = useTheme();
  const look = [
    styles.row,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : left}
      <Column gap="none" grow style={styles.lines}>
        <AppText color={color} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" color="muted" italic>
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {right ??
        (press.onPress && (
          <Icon name="chevron-forward" size={18} color="muted" />
        ))}
    </>
  );
  return press.onPress ? (
    <Tappable style={look} {...press}>
      {content}
    </Tappable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 52,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
  },
  lines: { rowGap: 2 },
});
