import { toInstant } from '@eqt/core/time';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { DateField } from '~/views/components/field/dateField';
import { FinishByField } from '~/views/components/questPlan/finishBy';
import { AppText } from '~/views/components/text';

export interface Period {
  kind: 'year' | 'month' | 'own';
  /** "2027" or "January", for the goal's name. */
  name: string | null;
  start: number;
  finishBy: string | null;
}

export function periodAt(kind: Period['kind'], now: number): Period {
  if (kind === 'own')
    return { kind, name: null, start: +startOfDay(now), finishBy: null };
  const [startOf, endOf, pattern] =
    kind === 'year'
      ? [startOfYear, endOfYear, 'yyyy']
      : [startOfMonth, endOfMonth, 'MMMM'];
  return {
    kind,
    name: format(now, pattern),
    start: +startOf(now),
    finishBy: toInstant(+endOf(now)),
  };
}

interface Props {
  period: Period;
  onChange: (period: Period) => void;
  now: number;
  /** Offers this year and this month. */
  presets: boolean;
}

export function PeriodCard({
  period,
  onChange,
  now,
  presets,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('When')}>
      {presets && (
        <Choices
          segmented
          label={t('When')}
          value={period.kind}
          onSelect={kind => onChange(periodAt(kind, now))}
          options={[
            { value: 'year', label: t('This year') },
            { value: 'month', label: t('This month') },
            { value: 'own', label: t('Other dates') },
          ]}
        />
      )}
      {period.kind === 'own' && (
        <>
          <DateField
            label={t('Start date')}
            value={new Date(period.start)}
            onChange={day => onChange({ ...period, start: day.getTime() })}
            minDate={new Date(1971, 0)}
            maxDate={new Date(now)}
          />
          <AppText bold>{t('Finish by')}</AppText>
          <FinishByField
            value={period.finishBy}
            onChange={finishBy => onChange({ ...period, finishBy })}
            now={now}
          />
        </>
      )}
    </Card>
  );
}
