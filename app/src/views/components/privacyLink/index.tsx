import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatures } from '~/hooks/useFeatures';
import { Button } from '../button';

/** The policy of the server that holds the data, or else that of whoever published the app. */
export function PrivacyLink(): ReactElement | null {
  const { t } = useTranslation();
  const url = useFeatures()?.privacyUrl ?? process.env.EXPO_PUBLIC_PRIVACY_URL;
  if (!url) return null;
  return (
    <Button
      kind="link"
      label={t('Privacy policy')}
      onPress={() => openBrowserAsync(url)}
    />
  );
}
