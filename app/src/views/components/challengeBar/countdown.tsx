import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenAttempt } from '~/lib/challenges/useChallenges';
import { ProgressBar } from '../progressBar';

/** The thin bar that empties as the window runs out. */
export function CountdownBar({
  window,
  leftMs,
  passed,
}: OpenAttempt): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t('Time left in the window')}
      share={leftMs / (window.to - window.from)}
      height={6}
      color={passed ? 'good' : 'fill'}
    />
  );
}
