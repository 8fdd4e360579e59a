import { forecast } from '@eqt/core/quests/forecast';
import { formatAmount } from '@eqt/core/quests/format';
import { MINUTE_MS } from '@eqt/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { useUnits } from '~/hooks/useProfile';
import type { QuestDetail } from '~/lib/quests/detail';
import { formatDay, formatMoment } from '~/util/dates';
import { daysTakenText } from '~/util/questWords';
import { Card } from '~/views/components/card';
import { ForecastRows } from '~/views/components/forecastRows';
import { StatRow } from '~/views/components/stat';
import { ProgressChart } from './chart';

export function Pace({
  enrollment,
  ledger,
  ratePerDay,
}: QuestDetail): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const now = useNow(MINUTE_MS);
  const { kind, state, startedAt, deadline, completedAt } = enrollment;
  const active = state === 'active';
  const outlook = forecast(enrollment, ratePerDay, now);
  const charted = ledger.steps.length > 0 || (active && deadline !== null);
  const lead = active && ledger.steps.length > 0 ? outlook.lead : null;
  if (state === 'abandoned' && !charted) return null;

  return (
    <Card title={t('Progress')}>
      {charted && (
        <ProgressChart
          enrollment={enrollment}
          steps={ledger.steps}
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
