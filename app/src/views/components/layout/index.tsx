import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE } from '~/util/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
  wrap?: boolean;
  padded?: boolean;
}

export function Column({
  gap = 'm',
  align,
  justify,
  grow,
  wrap,
  padded,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      style={[
        {
          gap: gap === 'none' ? 0 : SPACE[gap],
          alignItems: align,
          justifyContent: justify,
        },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        padded && { padding: SPACE.l },
        style,
      ]}
      {...rest}
    />
  );
}

export function Inline({ style, ...rest }: Props): ReactElement {
  return (
    <Column
      gap="s"
      align="center"
      style={[{ flexDirection: 'row' }, style]}
      {...rest}
    />
  );
}
