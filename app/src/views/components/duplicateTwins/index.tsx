import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivity } from '~/hooks/useRows';
import { usePartners } from '~/lib/twins/pairs';
import { Card } from '~/views/components/card';
import { TwinPair } from './pair';

/** Draws nothing for an activity that has no twin. */
export function DuplicateTwins({
  activityId,
}: {
  activityId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: partners } = usePartners(activityId);
  const twins = useActivity(activityId).data?.twins;
  if (!partners?.length) return null;
  return (
    <Card
      title={
        twins?.reason || twins?.copies
          ? t('Recorded more than once')
          : t('Recorded twice?')
      }
    >
      {partners.map(id => (
        <TwinPair key={id} ids={[activityId, id]} openId={activityId} />
      ))}
    </Card>
  );
}
