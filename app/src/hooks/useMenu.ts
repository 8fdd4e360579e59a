import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAfterRender } from './useAfterRender';
import { useTheme } from './useTheme';

interface Menu<Value> {
  title: string;
  message?: string;
  /** The label of the way out, where "Cancel" could be misread. */
  cancel?: string;
  options: { value: Value; label: string; destructive?: boolean }[];
}

/** Asks in an action sheet. The answer is undefined when the athlete cancels. */
export function useMenu(): <Value>(
  menu: Menu<Value>,
) => Promise<Value | undefined> {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslation();
  const { colors, dark } = useTheme();

  const insets = useSafeAreaInsets();
  const afterRender = useAfterRender();

  return ({ title, message, options, cancel = t('Cancel') }) => {
    // Android's sheet is a view of the app's own, which the keyboard would cover.
    Keyboard.dismiss();
    return new Promise(resolve =>
      showActionSheetWithOptions(
        {
          title,
          message,
          options: [...options.map(option => option.label), cancel],
          cancelButtonIndex: options.length,
          destructiveButtonIndex: options.flatMap((option, index) =>
            option.destructive ? [index] : [],
          ),
          userInterfaceStyle: dark ? 'dark' : 'light',
          containerStyle: {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom,
          },
          titleTextStyle: {
            color: colors.text,
            fontSize: 17,
            fontWeight: '700',
          },
          messageTextStyle: { color: colors.muted, fontSize: 15 },
          textStyle: { fontWeight: '700' },
          tintColor: colors.accent,
          cancelButtonTintColor: colors.muted,
          showSeparators: true,
          separatorStyle: { backgroundColor: colors.border },
          destructiveColor: colors.bad,
        },
        // Android's sheet answers before it has closed, and would drop a question that follows at once.
        index =>
          afterRender(() =>
            resolve(index === undefined ? undefined : options[index]?.value),
          ),
      ),
    );
  };
}
