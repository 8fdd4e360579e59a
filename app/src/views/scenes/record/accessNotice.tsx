import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import type { LocationAccess } from '~/lib/location/access';
import { requestLocationAccess } from '~/lib/location/permissions';
import { askLabel } from '~/lib/location/prompt';
import { openSystemSettings } from '~/lib/location/systemSettings';
import { Notice } from '~/views/components/notice';

export interface AccessProps {
  access: LocationAccess;
  onAccessAsked: () => void;
}

export function AccessNotice({
  access,
  onAccessAsked,
}: AccessProps): ReactElement | null {
  const { t } = useTranslation();
  const ask = useAction(() => requestLocationAccess().finally(onAccessAsked));
  const inBrowser = Platform.OS === 'web';
  const settings = {
    label: t('Open Settings'),
    onPress: () =>
      openSystemSettings(access === 'servicesOff' ? 'services' : 'app'),
  };

  switch (access) {
    case 'unasked':
      return (
        <Notice
          title={t('Recording needs your location')}
          message={
            ask.error ??
            (inBrowser
              ? t(
                  'Your browser will ask whether this page may know where you are.',
                )
              : t(
                  'Allow precise location at all times, so that recording goes on while the phone is locked.',
                ))
          }
          action={{ label: askLabel(), onPress: () => ask.run() }}
        />
      );
    case 'refused':
      return (
        <Notice
          tone="error"
          title={t('Location is not allowed')}
          message={
            inBrowser
              ? t(
                  'No distance can be recorded without it. Allow location in the site settings, beside the address bar.',
                )
              : t(
                  'No distance can be recorded without it. In Settings, allow precise location at all times.',
                )
          }
          action={
            inBrowser
              ? { label: t('Check again'), onPress: () => ask.run() }
              : settings
          }
        />
      );
    case 'servicesOff':
      return (
        <Notice
          tone="error"
          title={t('Location Services are off')}
          message={t(
            "No distance can be recorded until you turn them on in the phone's privacy or location settings.",
          )}
          action={settings}
        />
      );
    case 'approximate':
      return (
        <Notice
          tone="error"
          title={t('Location is only approximate')}
          message={t(
            'It can be a kilometre out, so no distance can be recorded. In Settings, turn on precise location.',
          )}
          action={settings}
        />
      );
    case 'whileInUse':
      return (
        <Notice
          tone="warning"
          message={
            inBrowser
              ? t(
                  "A browser can't record while the screen is locked. Keep this page in front.",
                )
              : t(
                  'Recording may stop when the phone is locked. In Settings, allow location at all times.',
                )
          }
          action={inBrowser ? undefined : settings}
        />
      );
    case 'always':
      return null;
  }
}
