import type { Attempt } from '@eqt/core/api/challenges';
import { templateOf } from '@eqt/core/catalogue/challenges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { stopAttempt } from '~/lib/challenges/attemptWrites';
import {
  useChallenges,
  type OpenAttempt,
} from '~/lib/challenges/useChallenges';
import { commit } from '~/lib/data/commit';
import type { SceneProps } from '~/lib/routes/params';
import { Button } from '~/views/components/button';
import { CountdownBar } from '~/views/components/challengeBar/countdown';
import { LoopButton } from '~/views/components/challengeBar/loopButton';
import { EmptyState } from '~/views/components/emptyState';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { SyncChip } from '~/views/components/sync/chip';
import { AppText } from '~/views/components/text';
import { ClockCard } from './clockCard';
import { ReconnectNotice } from './reconnect';
import { ResultCard } from './resultCard';
import { WindowList } from './windowList';

interface Props {
  attempt: Attempt;
  /** Null once it has ended. */
  open: OpenAttempt | null;
  onRecord: () => void;
}

function AttemptScreen({ attempt, open, onRecord }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { title, requireLoop } = templateOf(attempt);
  const cancel = useAction(async () => {
    const sure = await confirm({
      title: t('End this attempt?'),
      message: t('It ends here, with no badge. Your activities are kept.'),
      confirm: t('End the attempt'),
      cancel: t('Keep going'),
    });
    if (sure) await commit(stopAttempt, attempt.id);
  });

  return (
    <Screen
      refreshable
      header={open && <CountdownBar {...open} />}
      footer={
        <>
          <Notice tone="error" message={cancel.error} />
          {open && <LoopButton {...open} />}
          <Button
            kind={requireLoop ? 'secondary' : 'primary'}
            icon="radio-button-on"
            label={t('Record')}
            disabled={!open}
            onPress={onRecord}
          />
        </>
      }
    >
      <AppText variant="heading">{title}</AppText>
      <SyncChip subject={attempt.id} />
      <ReconnectNotice />
      {open ? <ClockCard {...open} /> : <ResultCard attempt={attempt} />}
      <WindowList attempt={attempt} open={open} />
      {open && (
        <Button
          kind="danger"
          label={t('Cancel attempt')}
          onPress={() => cancel.run()}
        />
      )}
    </Screen>
  );
}

export function LiveChallengeScene({
  navigation,
  route,
}: SceneProps<'LiveChallenge'>): ReactElement {
  const { t } = useTranslation();
  const challenges = useChallenges();
  const attempt = challenges.data?.attempts.find(
    ({ id }) => id === route.params.id,
  );
  const open = challenges.data?.open.find(one => one.attempt === attempt);

  return attempt ? (
    <AttemptScreen
      attempt={attempt}
      open={open ?? null}
      onRecord={() =>
        navigation.navigate('Record', { sport: 'run' }, { pop: true })
      }
    />
  ) : (
    <Screen refreshable>
      <Loaded from={challenges}>
        {() => (
          <EmptyState
            icon="timer-outline"
            title={t('No such attempt')}
            message={t(
              'If it was started on another phone, it appears after the next sync.',
            )}
          >
            <Button
              label={t('See the challenges')}
              onPress={() => navigation.replace('Challenges')}
            />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
