import { seesPrivate } from '@eqt/core/strava/scope';
import { formatNumber } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { skipToken } from '~/lib/query';
import { useImportedCount } from '~/lib/strava/imported';
import { useStravaLink } from '~/lib/strava/useStravaLink';
import { formatDay } from '~/util/dates';
import { Card } from '~/views/components/card';
import { Column } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { StravaConnect } from '~/views/components/stravaConnect';
import { PrivateHidden } from '~/views/components/stravaConnect/privateHidden';
import { useDisconnect, useRemoveImports } from './useDisconnect';

export function StravaSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useStravaLink();
  const disconnect = useDisconnect();
  const remove = useRemoveImports();
  const { data: kept = 0 } = useImportedCount(
    link === null ? 'api' : skipToken,
  );
  const error = disconnect.error ?? remove.error;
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
      {link && !link.reconnect && !seesPrivate(link.scope) && (
        <Column padded style={{ paddingTop: 0 }}>
          <PrivateHidden />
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
      {kept > 0 && (
        <ListRow
          icon="trash-outline"
          title={t('Remove Strava imports')}
          subtitle={t('{{number}} activities were kept', {
            count: kept,
            number: formatNumber(kept),
            defaultValue_one: '1 activity was kept',
          })}
          right={
            remove.busy ? (
              <ActivityIndicator aria-label={t('Removing')} />
            ) : undefined
          }
          onPress={() => remove.run()}
        />
      )}
      {error && (
        <Column padded>
          <Notice tone="error" message={error} />
        </Column>
      )}
    </Card>
  );
}
