import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { scaled, type ColorName } from '~/util/theme';

const BALANCED = Platform.select({ web: { textWrap: 'balance' } as TextStyle });

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  bold?: boolean;
  italic?: boolean;
  center?: boolean;
  /** Takes the free space of its row. */
  grow?: boolean;
  /** Breaks into lines of even length, where the platform can. */
  balanced?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  bold,
  italic,
  center,
  grow,
  balanced,
  style,
  ...rest
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      role={
        variant === 'title' || variant === 'heading' ? 'heading' : undefined
      }
      maxFontSizeMultiplier={
        variant === 'hero' || variant === 'figure' ? 1.2 : 2
      }
      style={[
        styles.base,
        variants[variant],
        { color: colors[color] },
        bold && styles.bold,
        italic && styles.italic,
        center && styles.center,
        grow && styles.grow,
        balanced && BALANCED,
        style,
      ]}
      textBreakStrategy={balanced ? 'balanced' : undefined}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  hero: {
    fontSize: scaled(64),
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  figure: {
    fontSize: scaled(30),
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  title: { fontSize: scaled(22), fontWeight: '700' },
  heading: { fontSize: scaled(17), fontWeight: '700' },
  large: { fontSize: 19, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
});

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
