import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSingle } from '~/lib/data/records';
import { localQuery } from '~/lib/query';
import { useAppState } from '~/store';
import { ListRow } from '../list/row';

const useSingle = localQuery(['position'], getSingle<'position'>);

function Status(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trouble = useAppState(state => state.connection.trouble);
  const refused = useAppState(state =>
    state.queue.entries.some(entry => entry.refusal !== null),
  );
  const { data: position } = useSingle('position');
  const incomplete = position === null || position?.more;
  const open = (): void => navigation.navigate('Sync');

  if (refused)
    return (
      <ListRow
        icon="alert-circle"
        color="bad"
        title={t('The server refused a change')}
        onPress={open}
      />
    );
  if (trouble) {
    return (
      <ListRow
        icon="cloud-offline"
        color="accent"
        title={
          trouble.reachable ? t('Sync is held up') : t("Can't reach the server")
        }
        subtitle={
          incomplete
            ? t('Some of your history has yet to arrive.')
            : t('Your work is saved on this phone.')
        }
        onPress={open}
      />
    );
  }
  return incomplete ? (
    <ListRow
      icon="cloud-download"
      color="info"
      title={t('Fetching your history…')}
    />
  ) : null;
}

export function SyncBanner(): ReactElement | null {
  const ready = useAppState(state => state.session.profile?.onboarded);
  return ready ? <Status /> : null;
}
