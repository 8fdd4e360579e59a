import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';
import { AppText } from '../text';

export function SectionHeader({ title }: { title: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <AppText
      variant="small"
      color="muted"
      role="heading"
      bold
      style={[styles.header, { backgroundColor: colors.page }]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexShrink: 0,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.s,
  },
});
