import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePairs } from '~/lib/activities/pairs';
import { Card } from '~/views/components/card';
import { TwinPair } from './pair';

/** Draws nothing for an activity that has no twin. */
export function DuplicateTwins({
  activityId,
}: {
  activityId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: pairs } = usePairs(activityId);
  if (!pairs?.length) return null;
  return (
    <Card title={t('Recorded more than once')}>
      {pairs.map(pair => (
        <TwinPair
          key={pair.duplicate.id + pair.twin.id}
          {...pair}
          openId={activityId}
        />
      ))}
    </Card>
  );
}
