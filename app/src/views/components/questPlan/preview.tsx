import { formatLeft, formatProgress } from '@eqt/core/quests/format';
import { previewJoin, type JoinPreview } from '@eqt/core/quests/preview';
import { toInstant } from '@eqt/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useUnits } from '~/util/hooks/useProfile';
import { usePreviewHistory, type Offer } from '~/lib/quests/offer';
import { formatMoment } from '~/util/dates';
import { activitiesText } from '~/util/questWords';
import { ForecastRows } from '../forecastRows';
import { Loaded } from '../loaded';
import { Notice } from '../notice';
import { QuestBar } from '../questCard/bar';
import { Skeleton } from '../skeleton';
import { StatRow } from '../stat';
import { AppText } from '../text';

function Figures({
  enrollment,
  activityCount,
  ratePerDay,
  forecast,
  replacesEarlierTry,
}: JoinPreview): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { state, deadline } = enrollment;
  return (
    <>
      {activityCount > 0 && (
        <>
          <StatRow
            icon="checkmark-done"
            label={t('Already counts')}
            value={formatProgress(enrollment, units)}
          />
          <QuestBar enrollment={enrollment} />
          <AppText variant="small" color="muted" italic>
            {t('From {{activities}}', {
              activities: activitiesText(activityCount),
            })}
          </AppText>
        </>
      )}
      {deadline && (
        <StatRow
          icon="time-outline"
          label={t('Deadline')}
          value={formatMoment(deadline)}
        />
      )}
      {state === 'active' && (
        <ForecastRows
          enrollment={enrollment}
          ratePerDay={ratePerDay}
          forecast={forecast}
        />
      )}
      {state === 'completed' && (
        <Notice
          tone="good"
          message={t(
            'You have already done it all. This start earns the badge at once.',
          )}
        />
      )}
      {state === 'failed' && (
        <Notice
          tone="warning"
          message={t(
            'From this date, time has already run out, {{amount}} short.',
            { amount: formatLeft(enrollment, enrollment.target, units) },
          )}
        />
      )}
      {replacesEarlierTry && (
        <Notice
          message={t(
            'This start shares days with a try that ran out of time. That try will be marked as abandoned.',
          )}
        />
      )}
    </>
  );
}

interface Props extends Offer {
  /** Null is now. */
  start: number | null;
  finishBy: string | null;
  now: number;
}

/** What a quest would hold from a start, and the pace that it would need. */
export function PlanPreview({
  quest,
  existing,
  start,
  finishBy,
  now,
}: Props): ReactElement {
  const { id: userId } = useProfile();
  const history = usePreviewHistory(quest.sport, start);
  const startedAt = toInstant(start ?? now);
  return (
    <Loaded from={history} skeleton={<Skeleton rows={1} />}>
      {activities => (
        <Figures
          {...previewJoin(
            {
              id: 'preview',
              userId,
              quest,
              startedAt,
              finishBy,
              existing,
              now,
            },
            activities,
          )}
        />
      )}
    </Loaded>
  );
}
