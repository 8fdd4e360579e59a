import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS, SPACE, type ColorName } from '~/util/theme';
import { Icon, type IconName } from '../icon';
import { Tappable, type TappableProps } from '../tappable';
import { AppText } from '../text';

const KINDS = {
  primary: { ink: 'onFill', ground: 'fill', edge: 'fill' },
  secondary: { ink: 'accent', ground: 'surface', edge: 'brand' },
  danger: { ink: 'bad', ground: 'surface', edge: 'bad' },
  link: { ink: 'accent' },
} satisfies Record<string, Look>;

interface Look {
  ink: ColorName;
  ground?: ColorName;
  edge?: ColorName;
}

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  /** Shares its row equally with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  const { ink, ground, edge }: Look = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        !small && kind !== 'link' && styles.tall,
        grow && styles.grow,
        {
          backgroundColor: ground && colors[ground],
          borderColor: edge ? colors[edge] : 'transparent',
        },
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={small ? 18 : 22} color={ink} />}
      <AppText
        variant={small ? 'small' : kind === 'primary' ? 'large' : 'body'}
        color={ink}
        bold
        center
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
  tall: { minHeight: 50 },
  grow: { flex: 1 },
});
