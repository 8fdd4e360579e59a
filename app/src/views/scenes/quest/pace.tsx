import { forecast } from '@eqt/core/quests/forecast';
import { formatAmount } from '@eqt/core/quests/format';
import { MINUTE_MS } from '@eqt/core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { useUnits } from '~/util/hooks/useProfile';
import type { QuestOverview } from '~/lib/quests/overview';
import { formatDay, formatMoment } from '~/util/dates';
import { daysTakenText } from '~/util/questWords';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ForecastRows } from '~/views/components/forecastRows';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';
import { ProgressChart } from './chart';

export function Pace({
  enrollment,
  curve,
  ratePerDay,
}: QuestOverview): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const now = useNow(MINUTE_MS);
  const { id, kind, state, startedAt, deadline, finishBy, completedAt } =
    enrollment;
  const active = state === 'active';
  const outlook = forecast(enrollment, ratePerDay, now);
  const charted = curve.length > 0 || (active && outlook.endAt !== null);
  const lead = active && curve.length > 0 ? outlook.lead : null;
  if (state === 'abandoned' && !charted) return null;

  return (
    <Card title={t('Progress')}>
      {charted && (
        <ProgressChart
          enrollment={enrollment}
          curve={curve}
          endAt={outlook.endAt}
          finishAt={active ? outlook.finishAt : null}
          now={now}
        />
      )}
      {deadline && (
        <StatRow
          icon="time-outline"
          label={t('Deadline')}
          value={formatMoment(deadline)}
        />
      )}
      {active && finishBy && (
        <StatRow
          icon="calendar-outline"
          label={t('Your date')}
          value={formatDay(finishBy)}
        />
      )}
      {active && finishBy && Date.parse(finishBy) <= now && (
        <AppText variant="small" color="muted" italic>
          {t(
            'That day has passed, and the quest goes on. Pick a new one if you like.',
          )}
        </AppText>
      )}
      {lead !== null && (
        <StatRow
          icon="speedometer-outline"
          label={
            lead < 0 ? t('Behind an even pace') : t('Ahead of an even pace')
          }
          value={formatAmount(kind, Math.abs(lead), units)}
        />
      )}
      {active && (
        <ForecastRows
          enrollment={enrollment}
          ratePerDay={ratePerDay}
          forecast={outlook}
        />
      )}
      {active && (
        <Button
          kind="secondary"
          small
          icon="calendar-outline"
          label={
            finishBy ? t('Change dates') : t('Set a date, or move the start')
          }
          onPress={() =>
            navigation.navigate('QuestDates', { enrollmentId: id })
          }
        />
      )}
      {completedAt && (
        <>
          <StatRow
            icon="flag-outline"
            label={t('Finished')}
            value={formatDay(completedAt)}
          />
          <StatRow
            icon="calendar-outline"
            label={t('Took')}
            value={daysTakenText(startedAt, completedAt)}
          />
        </>
      )}
    </Card>
  );
}
