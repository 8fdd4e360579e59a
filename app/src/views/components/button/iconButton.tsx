import type { ReactElement } from 'react';
import type { ColorName } from '~/util/theme';
import { Icon, type IconName } from '../icon';
import { Tappable, type TappableProps } from '../tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `onFill` in the header. */
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      style={[{ alignItems: 'center' }, style]}
      {...rest}
    >
      <Icon name={icon} size={25} color={color} />
    </Tappable>
  );
}
