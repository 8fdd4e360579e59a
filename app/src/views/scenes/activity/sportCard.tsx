import type { Activity } from '@eqt/core/api/activities';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/views/components/card';
import { SportQuestion } from '~/views/components/sportQuestion';

/** Asks about a sport that was a guess, and stays to show the answer. */
export function SportCard({
  activity,
}: {
  activity: Activity;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isAnswered, setAnswered] = useState(false);
  if (!activity.sportGuessed && !isAnswered) return null;
  return (
    <Card title={t('Run or ride?')}>
      <SportQuestion id={activity.id} onAnswer={() => setAnswered(true)} />
    </Card>
  );
}
