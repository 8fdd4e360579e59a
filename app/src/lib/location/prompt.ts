import { t } from 'i18next';
import { Platform } from 'react-native';

/** Apple allows only one neutral button in front of its own prompt. Google wants a way to decline. */
export const mayDeclineFirst = (): boolean => Platform.OS !== 'ios';

export const askLabel = (): string =>
  mayDeclineFirst() ? t('Allow location') : t('Continue');
