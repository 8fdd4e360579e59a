import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailCard } from '~/views/components/emailCard';
import { Column } from '~/views/components/layout';
import { PrivacyLink } from '~/views/components/privacyLink';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';
import { version } from '../../../../package.json';
import { AccountCard } from './accountCard';
import { NotificationSettings } from './notifications';
import { ProfileCard } from './profileCard';
import { StravaSettings } from './strava';

export function SettingsScene(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ProfileCard />
      <NotificationSettings />
      <StravaSettings />
      <EmailCard />
      <AccountCard />
      <PrivacyLink />
      <Column gap="xs">
        <AppText variant="caption" color="muted" center>
          {t('Endurance Quest Tracker {{version}}', { version })}
        </AppText>
        <AppText variant="caption" color="muted" center>
          {t(
            'Places from GeoNames (CC BY 4.0). Coastlines from Natural Earth.',
          )}
        </AppText>
      </Column>
    </Screen>
  );
}
