import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useProfile } from '~/hooks/useProfile';
import { exportAccount } from '~/lib/export';
import { getLive } from '~/lib/recorder/live';
import { deleteAccount, signOut } from '~/lib/session/account';
import { useAppState } from '~/store';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';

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

  const share = useAction(() => exportAccount(id));
  const leave = useAction(async () => {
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
  });
  const erase = useAction(async () => {
    const sure = await confirm({
      title: t('Delete your account?'),
      message: t(
        "Your activities, quests, badges and friends are erased from the server and this phone. This can't be undone.",
      ),
      confirm: t('Delete everything'),
    });
    if (sure) await deleteAccount(id);
  });

  return (
    <>
      <Card title={t('Account')} flush>
        <ListRow
          icon="sync"
          title={t('Sync')}
          subtitle={unsent ? waiting : t('Everything is synced')}
          onPress={() => navigation.navigate('Sync')}
        />
        <ListRow
          icon="download-outline"
          title={t('Export my data')}
          subtitle={
            share.busy
              ? t('Packing…')
              : t('One zip: everything as JSON, and a GPX for each recording')
          }
          disabled={share.busy}
          onPress={() => share.run()}
        />
        {email !== null && (
          <ListRow
            icon="key-outline"
            title={t('Change password')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ListRow
          icon="log-out-outline"
          title={t('Sign out')}
          subtitle={email ?? t('Signed in with Apple')}
          onPress={() => leave.run()}
        />
        <ListRow
          icon="trash-outline"
          color="bad"
          title={t('Delete account')}
          disabled={erase.busy}
          onPress={() => erase.run()}
        />
      </Card>
      <Notice
        tone="error"
        message={share.error ?? leave.error ?? erase.error}
      />
    </>
  );
}
