import { fullAmount } from '@eqt/core/quests/contribution';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { skipToken } from '~/lib/query';
import { useQuestDetail } from '~/lib/quests/detail';
import type { QuestOverview } from '~/lib/quests/overview';
import { formatDay } from '~/util/dates';
import { exactAmount } from '~/util/questWords';
import { ActivityRow } from '~/views/components/activityRow';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';

const FIRST = 5;
const PAGE = 30;

export function CountedActivities({
  enrollment,
  latest,
  hasEarlier,
  untraced,
}: QuestOverview): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [count, setCount] = useState(FIRST);
  const { id, kind, state } = enrollment;
  const whole = useQuestDetail(count > FIRST ? id : skipToken);
  const steps = whole.data?.ledger.steps ?? latest;
  const shown = steps.slice(-count).reverse();
  const more = whole.data
    ? steps.length > count
    : steps.length > FIRST || hasEarlier;
  const exact = (amount: number): string => exactAmount(kind, amount, units);
  return (
    <Card flush title={t('Activities that count')}>
      {shown.map(({ activity, amount, after }) => (
        <ActivityRow
          key={activity.id}
          activity={activity}
          figure={`+${exact(amount)}`}
          subtitle={[
            formatDay(activity.startedAt),
            amount < fullAmount(enrollment, activity)
              ? t('the part before the deadline')
              : t('total {{amount}}', { amount: exact(after) }),
          ].join(' · ')}
        />
      ))}
      <Notice tone="error" message={whole.error} />
      {more && (
        <Button
          kind="link"
          small
          label={t('Show earlier activities')}
          onPress={() => setCount(count + PAGE)}
        />
      )}
      {untraced > 0 && (
        <ListRow
          icon="lock-closed-outline"
          title={t('{{amount}} stays on your record', {
            amount: exact(untraced),
          })}
          subtitle={t('From activities since deleted or changed.')}
        />
      )}
      {enrollment.progress === 0 && (
        <ListRow
          color="muted"
          title={t('None yet')}
          subtitle={
            state === 'active'
              ? t('Record, log or import one, and it counts by itself.')
              : undefined
          }
        />
      )}
    </Card>
  );
}
