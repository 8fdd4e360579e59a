import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '~/store';
import { ListRow } from '../list/row';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ready = useAppState(state => !!state.session.profile?.onboarded);
  const trouble = useAppState(state => state.connection.trouble);
  const refused = useAppState(state =>
    state.queue.entries.some(entry => entry.refusal !== null),
  );
  if (!ready || !(trouble || refused)) return null;

  const open = (): void => navigation.navigate('Sync');
  if (refused) {
    return (
      <ListRow
        icon="alert-circle"
        color="bad"
        title={t('The server refused a change')}
        onPress={open}
      />
    );
  }
  return (
    <ListRow
      icon="cloud-offline"
      color="accent"
      title={
        trouble?.reachable ? t('Sync is held up') : t("Can't reach the server")
      }
      subtitle={t('Your work is saved on this phone.')}
      onPress={open}
    />
  );
}
