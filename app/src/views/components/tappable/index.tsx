import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY, TAP_TARGET } from '~/util/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Tappable({
  style,
  disabled,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        {
          minHeight: TAP_TARGET,
          minWidth: TAP_TARGET,
          justifyContent: 'center',
        },
        style,
        (pressed || disabled) && { opacity: disabled ? 0.4 : PRESSED_OPACITY },
      ]}
      {...rest}
    />
  );
}
