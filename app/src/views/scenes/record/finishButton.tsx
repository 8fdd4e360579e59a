import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS } from '~/util/theme';
import { Button } from '~/views/components/button';
import type { Gesture } from './useFinish';

const HOLD_MS = 1000;

/** Holding finishes at once. A tap asks first, which also serves screen readers and keyboards. */
export function FinishButton({
  onFinish,
}: {
  onFinish: (gesture: Gesture) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [held] = useState(() => new Animated.Value(0));
  const fillTo = (toValue: number, duration: number): void =>
    Animated.timing(held, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();

  return (
    <View style={styles.frame}>
      <Button
        kind="secondary"
        icon="stop"
        label={t('Hold to finish')}
        accessibilityHint={t('Activate to be asked for confirmation instead.')}
        delayLongPress={HOLD_MS}
        onPressIn={() => fillTo(1, HOLD_MS)}
        onPressOut={() => held.setValue(0)}
        onLongPress={() => onFinish('hold')}
        onPress={() => onFinish('tap')}
      />
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: colors.brand, transform: [{ scaleX: held }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1.25 },
  fill: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS,
    opacity: 0.4,
    pointerEvents: 'none',
    transformOrigin: 'left',
  },
});
