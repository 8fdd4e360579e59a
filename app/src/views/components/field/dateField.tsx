import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { formatDay } from '~/util/dates';
import { Button } from '../button';
import { Column } from '../layout';
import { AppText } from '../text';
import { Calendar } from './calendar';

interface Props {
  label: string;
  value: Date;
  /** Gets the start of the chosen local day. */
  onChange: (day: Date) => void;
  minDate?: Date;
  maxDate?: Date;
}

export function DateField({
  label,
  value,
  onChange,
  minDate,
  maxDate,
}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Column gap="xs">
      <AppText bold>{label}</AppText>
      <Button
        kind="secondary"
        icon="calendar-outline"
        label={formatDay(value)}
        aria-label={`${label}: ${formatDay(value)}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Calendar
          mode="single"
          date={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={({ date }) => {
            onChange(startOfDay(Number(date)));
            setOpen(false);
          }}
        />
      )}
    </Column>
  );
}
