import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStravaLink } from '~/lib/strava/useStravaLink';
import { formatDay } from '~/util/dates';
import { Card } from '~/views/components/card';
import { Column } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { StravaConnect } from '~/views/components/stravaConnect';
import { useDisconnect } from './useDisconnect';

export function StravaSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useStravaLink();
  const disconnect = useDisconnect();
  const connected = link?.lastImportAt
    ? t('Connected. Last import {{day}}', { day: formatDay(link.lastImportAt) })
    : t('Connected. Nothing imported yet');

  return (
    <Card title={t('Strava')} flush>
      {(link === null || link?.reconnect) && (
        <Column padded style={{ paddingTop: 0 }}>
          <StravaConnect reconnect={link?.reconnect} />
        </Column>
      )}
      <ListRow
        icon="cloud-download-outline"
        title={t('Import activities')}
        subtitle={link && !link.reconnect ? connected : undefined}
        onPress={() => navigation.navigate('Import')}
      />
      {link && (
        <ListRow
          icon="unlink"
          title={t('Disconnect Strava')}
          right={
            disconnect.busy ? (
              <ActivityIndicator aria-label={t('Disconnecting')} />
            ) : undefined
          }
          onPress={() => disconnect.run()}
        />
      )}
      {disconnect.error && (
        <Column padded>
          <Notice tone="error" message={disconnect.error} />
        </Column>
      )}
    </Card>
  );
}
