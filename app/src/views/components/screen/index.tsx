import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '~/hooks/useRefresh';
import { useTheme } from '~/hooks/useTheme';
import { SPACE } from '~/util/theme';
import { Column } from '../layout';
import { SyncBanner } from '../sync/banner';

interface Props {
  /** No padding or gaps, for rows that run edge to edge. */
  flush?: boolean;
  /** Doesn't scroll, for a screen that is a list or a map of its own. */
  fixed?: boolean;
  /** Pulling down syncs. */
  refreshable?: boolean;
  /** Leaves out the banner about the connection. */
  quiet?: boolean;
  /** Stay in place above and below what scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The page of every scene: clear of the home bar and the keyboard. */
export function Screen({
  flush,
  fixed,
  refreshable,
  quiet,
  header,
  footer,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefresh();
  const page = useRef<View>(null);
  const [top, setTop] = useState(0);

  return (
    <View
      ref={page}
      onLayout={() => page.current?.measureInWindow((_x, y) => setTop(y))}
      style={[
        styles.fill,
        {
          backgroundColor: colors.page,
          paddingBottom: inTab ? 0 : insets.bottom,
        },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}
      >
        {!quiet && <SyncBanner />}
        {header}
        {fixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshable ? refreshControl : undefined}
            contentContainerStyle={flush ? styles.flush : styles.padded}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Column
            gap="s"
            padded
            style={{
              backgroundColor: colors.surface,
              borderTopWidth: 1,
              borderColor: colors.border,
            }}
          >
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  flush: { paddingBottom: SPACE.l },
  padded: { padding: SPACE.l, gap: SPACE.m },
});
