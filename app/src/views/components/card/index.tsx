import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS, SPACE } from '~/util/theme';
import { Tappable } from '../tappable';
import { AppText } from '../text';

interface Props {
  title?: string;
  /** No padding or gaps, for rows and maps that reach the card's edges. */
  flush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  flush,
  onPress,
  style,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  const content = (
    <>
      {title !== undefined && (
        <AppText variant="heading" style={flush && styles.flushTitle}>
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={look}>
      {content}
    </Tappable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: RADIUS,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)',
  },
  padded: { padding: SPACE.l, gap: SPACE.m },
  flush: { overflow: 'hidden' },
  flushTitle: { padding: SPACE.l, paddingBottom: SPACE.s },
});
