import type { AttemptInput, ChallengeTemplate } from '@eqt/core/api/challenges';
import { windowSchedule } from '@eqt/core/challenges/windows';
import { toInstant } from '@eqt/core/time';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useUnits } from '~/util/hooks/useProfile';
import { beginAttempt } from '~/lib/challenges/attemptWrites';
import { useChallenges } from '~/lib/challenges/useChallenges';
import { hoursOf, ruleOf } from '~/lib/challenges/wording';
import { serverNow } from '~/lib/clock';
import { commit } from '~/lib/data/commit';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ChallengeBar } from '~/views/components/challengeBar';
import { Inline } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { AppText } from '~/views/components/text';
import { useAlertOffer } from './alerts';
import { startOf, StartChoice, type Plan } from './startChoice';

const OPEN_ENDED_ROWS = 6;

interface Props {
  template: ChallengeTemplate;
  onClose: () => void;
  onStarted: (id: string) => void;
}

export function Confirmation({
  template,
  onClose,
  onStarted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const now = useNow();
  const taken = !!useChallenges().data?.open.length;
  const [plan, setPlan] = useState<Plan>({ when: 'now' });
  const alerts = useAlertOffer();
  const planned = startOf(plan, now);
  const inputAt = (time: number): AttemptInput => ({
    templateId: template.id,
    startAt: toInstant(time),
  });
  const start = useAction(async () => {
    // First, so that the system's question takes no time from the first window.
    await alerts.apply();
    const time = startOf(plan, serverNow());
    if (typeof time === 'string') throw new Error(time);
    const id = randomUUID();
    await commit(beginAttempt, id, inputAt(time));
    onStarted(id);
  });
  // Back leads to the list, as if this were a screen of its own.
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) =>
    ['REPLACE', 'NAVIGATE'].includes(action.type)
      ? navigation.dispatch(action)
      : onClose(),
  );

  return (
    <Screen
      header={<ChallengeBar />}
      footer={
        <>
          <Notice tone="error" message={start.error} />
          <Notice
            message={
              taken && !start.busy
                ? t(
                    'One challenge at a time: finish or cancel the one under way first.',
                  )
                : null
            }
          />
          <Inline>
            <Button kind="secondary" label={t('Not now')} onPress={onClose} />
            <Button
              grow
              label={t('Start challenge')}
              disabled={taken || typeof planned === 'string'}
              busy={start.busy}
              onPress={() => start.run()}
            />
          </Inline>
        </>
      }
    >
      <Card title={template.title}>
        <AppText>{ruleOf(template, units)}</AppText>
        <AppText variant="small" color="muted">
          {template.requireLoop
            ? t(
                'Choose your own loop, and tap Mark loop before each window closes.',
              )
            : t(
                'Recorded and imported runs count, but not those added by hand. Extra distance is not carried over to the next window.',
              )}{' '}
          {t(
            'It works offline, if the phone gets back online within 24 hours of each window.',
          )}
        </AppText>
        {!template.totalWindows && (
          <AppText variant="small" color="muted">
            {t('It has no badge. Your number of loops goes on your record.')}
          </AppText>
        )}
        <StartChoice {...{ plan, now }} onChange={setPlan} />
      </Card>
      {alerts.card}
      <Card flush title={t('Schedule')}>
        {typeof planned === 'number' &&
          windowSchedule(
            inputAt(planned),
            now,
            template.totalWindows ?? OPEN_ENDED_ROWS,
          ).map(window => (
            <ListRow
              key={window.index}
              left={<NumberCircle value={window.index} />}
              title={hoursOf(window)}
            />
          ))}
        {!template.totalWindows && (
          <ListRow icon="infinite" title={t('And so on, until you miss one')} />
        )}
      </Card>
    </Screen>
  );
}
