import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from '~/hooks/useTheme';
import type { ColorName } from '~/util/theme';
import { Runner } from './runner';

export type IconName = ComponentProps<typeof Ionicons>['name'] | 'run';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 22,
  color = 'brand',
}: Props): ReactElement {
  const look = { size, color: useTheme().colors[color] };
  return name === 'run' ? (
    <Runner {...look} />
  ) : (
    <Ionicons name={name} {...look} aria-hidden />
  );
}
