import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '~/hooks/useTheme';
import { HEADER_HEIGHT, SPACE, TAP_TARGET } from '~/util/theme';
import { IconButton } from '~/views/components/button/iconButton';
import { Inline } from '~/views/components/layout';
import { Mark } from '~/views/components/mark';
import { AppText } from '~/views/components/text';

interface Props {
  title: NativeStackNavigationOptions['title'];
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, onBack, action }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.fill, paddingTop: insets.top }}>
      <Inline style={styles.bar}>
        <View style={styles.side}>
          {onBack ? (
            <IconButton
              icon="chevron-back"
              label={t('Back')}
              color="onFill"
              onPress={onBack}
            />
          ) : (
            <Mark size={30} color="onFill" />
          )}
        </View>
        <AppText
          variant="large"
          color="onFill"
          role="heading"
          center
          grow
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        <View style={styles.side}>{action}</View>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEADER_HEIGHT, paddingHorizontal: SPACE.s },
  side: { minWidth: TAP_TARGET, alignItems: 'center' },
});
