import { templateOf } from '@eqt/core/catalogue/challenges';
import { formatDistance } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import type { OpenAttempt } from '~/lib/challenges/useChallenges';
import { countdownOf, doneOf, tallyOf } from '~/lib/challenges/wording';
import { Card } from '~/views/components/card';
import { Column } from '~/views/components/layout';
import { ProgressBar } from '~/views/components/progressBar';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';

export function ClockCard(open: OpenAttempt): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const {
    attempt,
    window: { index },
    passed,
    doneM,
  } = open;
  const { requiredM, totalWindows: total } = templateOf(attempt);
  const name = total
    ? t('Window {{index}} of {{total}}', { index, total })
    : t('Window {{index}}', { index });
  const waiting = passed || attempt.state === 'scheduled';

  return (
    <Card>
      <Column gap="none" align="center">
        <AppText
          variant="title"
          color={passed ? 'good' : 'text'}
          aria-live="polite"
        >
          {passed ? t('Window {{index}} passed', { index }) : name}
        </AppText>
        <AppText variant="hero" role="timer">
          {countdownOf(open)}
        </AppText>
        <AppText color="muted">
          {waiting
            ? t('until window {{index}} opens', {
                index: passed ? index + 1 : index,
              })
            : t('left in this window')}
        </AppText>
      </Column>
      {requiredM !== null && (
        <ProgressBar
          label={t('Distance in this window')}
          share={doneM / requiredM}
          color={passed ? 'good' : 'brand'}
        />
      )}
      <StatRow
        icon="flag-outline"
        label={t('Required')}
        value={requiredM ? formatDistance(requiredM, units) : t('One loop')}
      />
      <StatRow
        icon="run"
        label={requiredM ? t('Done in this window') : t('Distance so far')}
        value={doneOf(doneM, requiredM ?? 0, units)}
      />
      <StatRow
        icon="checkmark-done"
        label={t('Passed')}
        value={tallyOf(attempt)}
      />
    </Card>
  );
}
