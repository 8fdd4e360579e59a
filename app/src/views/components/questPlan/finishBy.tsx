import { toInstant } from '@eqt/core/time';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '../chip/choices';
import { DateField } from '../field/dateField';
import { Column } from '../layout';
import { AppText } from '../text';

const SUGGESTED_WEEKS = 8;

interface Props {
  /** The end of the chosen day, or null for none. */
  value: string | null;
  onChange: (finishBy: string | null) => void;
  now: number;
  /** Of a timed quest. */
  deadline?: number;
}

export function FinishByField({
  value,
  onChange,
  now,
  deadline = Infinity,
}: Props): ReactElement {
  const { t } = useTranslation();
  const latest = Math.max(now, deadline);
  const choose = (day: Date | number): void =>
    onChange(toInstant(endOfDay(day).getTime()));
  return (
    <Column>
      <Choices
        segmented
        label={t('Finish by')}
        value={value ? 'date' : 'none'}
        onSelect={choice => {
          if (choice === 'none') onChange(null);
          else if (!value)
            choose(Math.min(latest, addWeeks(now, SUGGESTED_WEEKS).getTime()));
        }}
        options={[
          { value: 'none', label: t('No date') },
          { value: 'date', label: t('A date of my own') },
        ]}
      />
      {!!value && (
        <DateField
          label={t('Finish-by date')}
          value={new Date(value)}
          onChange={choose}
          minDate={startOfDay(now)}
          maxDate={latest < Infinity ? new Date(latest) : undefined}
        />
      )}
      <AppText variant="small" color="muted">
        {t(
          'A date, such as race day, shows the pace that gets you there. Missing it fails nothing.',
        )}
      </AppText>
    </Column>
  );
}
