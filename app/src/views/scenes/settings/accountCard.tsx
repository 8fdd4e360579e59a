import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/hooks/useConfirm';
import { useProfile } from '~/util/hooks/useProfile';
import { useGap } from '~/lib/export/gap';
import { getLive } from '~/lib/recorder/live';
import { deleteAccount, signOut, signOutAndErase } from '~/lib/session/account';
import { useAppState } from '~/store';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { ActionRow } from './actionRow';
import { ExportRow } from './exportRow';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { id, email } = useProfile();
  const unsent = useAppState(state => state.queue.entries.length);
  const waiting = t('{{count}} changes are not synced', {
    count: unsent,
    defaultValue_one: '{{count}} change is not synced',
  });
  const gap = useGap();

  async function leave(): Promise<void> {
    const question = getLive()
      ? {
          title: t('A recording is open'),
          message: t(
            'It is paused, and waits on this phone until you sign in here again.',
          ),
        }
      : unsent > 0 && {
          title: waiting,
          message: t(
            'Unsent work stays on this phone, and is sent when you sign in here again.',
          ),
        };
    if (
      !question ||
      (await confirm({ ...question, confirm: t('Sign out anyway') }))
    )
      await signOut();
  }

  async function erase(): Promise<void> {
    const sure = await confirm({
      title: t('Erase your data from this phone?'),
      message: t(
        'Your account keeps its activities, routes and badges. The full GPS points of recordings made here are only on this phone, so export them first if you want them.',
      ),
      confirm: t('Erase and sign out'),
    });
    if (sure) await signOutAndErase(id);
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('Delete your account?'),
      message: t(
        "Your activities, quests, badges and friends are erased from the server and your phones. This can't be undone.",
      ),
      confirm: t('Delete everything'),
    });
    if (sure) await deleteAccount(id);
  }

  return (
    <Card title={t('Account')} flush>
      <ListRow
        icon="sync"
        title={t('Sync')}
        subtitle={
          unsent
            ? waiting
            : gap
              ? t('This phone is not up to date')
              : t('Everything is synced')
        }
        onPress={() => navigation.navigate('Sync')}
      />
      <ExportRow />
      {email !== null && (
        <ListRow
          icon="key-outline"
          title={t('Change password')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <ActionRow
        icon="log-out-outline"
        title={t('Sign out')}
        subtitle={email ?? t('Signed in with Apple')}
        work={leave}
      />
      <ActionRow
        icon="phone-portrait-outline"
        title={t('Erase my data from this phone')}
        subtitle={t('For a shared device. Your account stays.')}
        work={erase}
      />
      <ActionRow
        icon="trash-outline"
        color="bad"
        title={t('Delete account')}
        work={remove}
      />
    </Card>
  );
}
