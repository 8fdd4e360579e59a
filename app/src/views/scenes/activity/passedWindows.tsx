import type { Activity } from '@eqt/core/api/activities';
import { templateOf } from '@eqt/core/catalogue/challenges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowsPassedBy } from '~/lib/challenges/passedBy';
import { useChallenges } from '~/lib/challenges/useChallenges';
import { Card } from '~/views/components/card';
import { ChallengeBar } from '~/views/components/challengeBar';
import { LoopButton } from '~/views/components/challengeBar/loopButton';
import { Notice } from '~/views/components/notice';

/** On a run's summary: what it did for the challenge under way, and what is left to do. */
export function PassedWindows({
  activity: { startedAt, endedAt, source },
}: {
  activity: Activity;
}): ReactElement {
  const { t } = useTranslation();
  const passed = useWindowsPassedBy({ startedAt, endedAt }).data ?? [];
  const challenges = useChallenges().data;
  const open = challenges?.open[0];
  const byLoop = open && templateOf(open.attempt).requireLoop;
  const isTyped = source === 'manual';
  return (
    <>
      {passed.length > 0 && !isTyped && (
        <Notice
          tone="good"
          message={t('Windows {{numbers}} passed', {
            count: passed.length,
            numbers: passed.join(', '),
            defaultValue_one: 'Window {{numbers}} passed',
          })}
        />
      )}
      {open && !byLoop && isTyped && (
        <Notice
          tone="warning"
          message={t(
            'A run added by hand does not count for your challenge. Record it, or import it from your watch.',
          )}
        />
      )}
      {(open ?? challenges?.unseen) && (
        <Card flush>
          <ChallengeBar>{byLoop && <LoopButton {...open} />}</ChallengeBar>
        </Card>
      )}
    </>
  );
}
