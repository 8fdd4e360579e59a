import type { AttemptInput, ChallengeTemplate } from '@eqt/core/api/challenges';
import { windowSchedule } from '@eqt/core/challenges/windows';
import { HOUR_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useUnits } from '~/hooks/useProfile';
import { beginAttempt } from '~/lib/challenges/attemptWrites';
import { useChallenges } from '~/lib/challenges/useChallenges';
import { hoursOf, ruleOf } from '~/lib/challenges/wording';
import { serverNow } from '~/lib/clock';
import { commit } from '~/lib/data/commit';
import { formatClock } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ChallengeBar } from '~/views/components/challengeBar';
import { Choices } from '~/views/components/chip/choices';
import { Inline } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { AppText } from '~/views/components/text';

const OPEN_ENDED_ROWS = 6;

/** By the local clock, whose hours begin at half past in some zones. */
function nextFullHour(now: number): number {
  const local = now - new Date(now).getTimezoneOffset() * MINUTE_MS;
  return now + HOUR_MS - (local % HOUR_MS);
}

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
  const [when, setWhen] = useState<'now' | 'hour'>('now');
  const inputAt = (time: number): AttemptInput => ({
    templateId: template.id,
    startAt: toInstant(when === 'now' ? time : nextFullHour(now)),
  });
  const start = useAction(async () => {
    const id = randomUUID();
    await commit(beginAttempt, id, inputAt(serverNow()));
    onStarted(id);
  });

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
              disabled={taken}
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
                'Runs recorded with this app count. Extra distance is not carried over to the next window.',
              )}{' '}
          {t(
            'It works offline, if the phone gets back online within 24 hours of each window.',
          )}
        </AppText>
        <Choices
          segmented
          label={t('Start')}
          value={when}
          onSelect={setWhen}
          options={[
            { value: 'now', label: t('Start now') },
            {
              value: 'hour',
              label: t('Start at {{time}}', {
                time: formatClock(nextFullHour(now)),
              }),
            },
          ]}
        />
      </Card>
      <Card flush title={t('Schedule')}>
        {windowSchedule(
          inputAt(now),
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
