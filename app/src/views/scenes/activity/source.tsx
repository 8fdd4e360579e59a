import type { Activity } from '@eqt/core/api/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { ListRow } from '~/views/components/list/row';

/** Where an import came from. Strava's terms ask for the link back and the device's name. */
export function Source({
  activity,
}: {
  activity: Activity;
}): ReactElement | null {
  const { t } = useTranslation();
  const { source, origin, externalId, deviceName } = activity;
  if (!origin) return null;
  const title = {
    api: t('Imported from Strava'),
    archive: t('Imported from a Strava archive'),
    file: t('Imported from a file'),
  }[origin];

  return (
    <Card flush>
      <ListRow
        icon="cloud-download-outline"
        title={title}
        subtitle={deviceName ?? undefined}
      />
      {source === 'strava' && externalId && (
        <ListRow
          role="link"
          aria-label={t('View on Strava')}
          icon="link"
          color="accent"
          title={t('View on Strava')}
          right={<Icon name="open-outline" size={18} color="muted" />}
          onPress={() =>
            Linking.openURL(
              `https://www.strava.com/activities/${encodeURIComponent(externalId)}`,
            )
          }
        />
      )}
    </Card>
  );
}
