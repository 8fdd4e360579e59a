import type { Athlete, Friendship } from '@eqt/core/api/friends';
import { standingOf } from '@eqt/core/friends/friendship';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { commit } from '~/lib/data/commit';
import {
  answerRequest,
  endFriendship,
  sendRequest,
} from '~/lib/friends/friendships';
import { SPACE } from '~/util/theme';
import { Button } from '../button';
import { IconButton } from '../button/iconButton';
import { Inline } from '../layout';
import { ListRow } from '../list/row';
import { Notice } from '../notice';
import { SyncChip } from '../sync/chip';

interface Props {
  athlete: Athlete;
  friendship: Friendship | undefined;
}

/** Another athlete, with whatever can be done about them next. */
export function AthleteRow({ athlete, friendship }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, error } = useAction((work: () => Promise<void>) => work());
  const standing = standingOf(friendship);
  const named = { name: athlete.displayName };

  const ask = (): Promise<void> => commit(sendRequest, athlete);
  const answer = async (state: 'accepted' | 'declined'): Promise<void> =>
    friendship && commit(answerRequest, friendship, state);
  const end = async (): Promise<void> =>
    friendship && commit(endFriendship, friendship);
  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('Remove {{name}} from your friends?', named),
      message: t("You will no longer see each other's activities."),
      confirm: t('Remove friend'),
    });
    if (sure) await end();
  }

  const { note, control } = {
    stranger: {
      note: undefined,
      control: (
        <Button
          small
          label={t('Add')}
          aria-label={t('Add {{name}}', named)}
          onPress={() => run(ask)}
        />
      ),
    },
    askedByMe: {
      note: t('Request sent'),
      control: (
        <Button
          small
          kind="secondary"
          label={t('Withdraw')}
          aria-label={t('Withdraw the request to {{name}}', named)}
          onPress={() => run(end)}
        />
      ),
    },
    asksMe: { note: t('Wants to be friends'), control: undefined },
    friend: {
      note: t('Friend'),
      control: (
        <IconButton
          icon="person-remove-outline"
          label={t('Remove {{name}}', named)}
          onPress={() => run(remove)}
        />
      ),
    },
  }[standing];

  return (
    <ListRow
      icon={standing === 'friend' ? 'person-circle' : 'person-circle-outline'}
      title={athlete.displayName}
      subtitle={[`#${athlete.tag}`, note].filter(Boolean).join(' · ')}
      right={control}
    >
      {standing === 'asksMe' && (
        <Inline style={{ paddingVertical: SPACE.xs }}>
          <Button
            small
            grow
            label={t('Accept')}
            aria-label={t('Accept {{name}}', named)}
            onPress={() => run(() => answer('accepted'))}
          />
          <Button
            small
            grow
            kind="secondary"
            label={t('Decline')}
            aria-label={t('Decline {{name}}', named)}
            onPress={() => run(() => answer('declined'))}
          />
        </Inline>
      )}
      {friendship && <SyncChip subject={friendship.id} />}
      <Notice tone="error" message={error} />
    </ListRow>
  );
}
