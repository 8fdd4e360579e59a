import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useTheme } from './useTheme';

interface Menu<Value> {
  title: string;
  message?: string;
  options: { value: Value; label: string; destructive?: boolean }[];
}

/** Asks in an action sheet. The answer is undefined when the athlete cancels. */
export function useMenu(): <Value>(
  menu: Menu<Value>,
) => Promise<Value | undefined> {
  const { showActionSheetWithOptions } = useActionSheet();
  const { t } = useTranslation();
  const { colors, dark } = useTheme();

  return ({ title, message, options }) =>
    new Promise(resolve =>
      showActionSheetWithOptions(
        {
          title,
          message,
          options: [...options.map(option => option.label), t('Cancel')],
          cancelButtonIndex: options.length,
          destructiveButtonIndex: options.flatMap((option, index) =>
            option.destructive ? [index] : [],
          ),
          userInterfaceStyle: dark ? 'dark' : 'light',
          containerStyle: { backgroundColor: colors.surface },
          titleTextStyle: {
            color: colors.text,
            fontSize: 17,
            fontWeight: '700',
          },
          messageTextStyle: { color: colors.muted, fontSize: 15 },
          textStyle: { color: colors.text },
          destructiveColor: colors.bad,
        },
        index =>
          resolve(index === undefined ? undefined : options[index]?.value),
      ),
    );
}
