import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';

export function PrivacyLink(): ReactElement | null {
  const { t } = useTranslation();
  const url = process.env.EXPO_PUBLIC_PRIVACY_URL;
  if (!url) return null;
  return (
    <Button
      kind="link"
      label={t('Privacy policy')}
      onPress={() => openBrowserAsync(url)}
    />
  );
}
