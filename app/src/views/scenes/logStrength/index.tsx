import type { StrengthSet } from '@eqt/core/api/activities';
import { exerciseName } from '@eqt/core/strength/exercises';
import { loadUnitOf } from '@eqt/core/strength/format';
import {
  isLogFull,
  strengthLogSchema,
  type StrengthLog,
} from '@eqt/core/strength/log';
import { toInstant } from '@eqt/core/time';
import type { LoadUnit } from '@eqt/core/units/parse';
import { zodResolver } from '@hookform/resolvers/zod';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { useUnits } from '~/hooks/useProfile';
import { useSaveTyped } from '~/hooks/useSaveTyped';
import { deviceNow } from '~/lib/clock';
import { Button } from '~/views/components/button';
import { SaveButton } from '~/views/components/button/saveButton';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { DateField } from '~/views/components/field/dateField';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { ExerciseCard } from './exerciseCard';

const NEW_EXERCISE = { name: '', sets: [{ reps: '', load: '' }] };
const NAMES_IN_TITLE = 3;

function titleOf(sets: StrengthSet[]): string {
  const names = [...new Set(sets.map(set => exerciseName(set.exercise)))];
  return (
    names.slice(0, NAMES_IN_TITLE).join(', ') +
    (names.length > NAMES_IN_TITLE ? '…' : '')
  );
}

/** Today's session is dated now, so that it counts for a quest joined a minute ago. */
function momentOf(day: Date | null): string {
  const now = deviceNow();
  return toInstant(
    !day || isSameDay(day, now) ? now : setHours(day, 12).getTime(),
  );
}

export function LogStrengthScene(): ReactElement {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<LoadUnit>(loadUnitOf(useUnits()));
  const [day, setDay] = useState<Date | null>(null);
  const { control, handleSubmit, formState } = useForm<
    StrengthLog,
    unknown,
    StrengthSet[]
  >({
    resolver: zodResolver(strengthLogSchema(unit)),
    defaultValues: { exercises: [NEW_EXERCISE] },
  });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'exercises',
  });
  const isFull = useWatch({ control, compute: isLogFull });
  const saveTyped = useSaveTyped(formState.isDirty);
  const save = useAction(
    handleSubmit(sets => {
      const moment = momentOf(day);
      return saveTyped({
        sport: 'strength',
        title: titleOf(sets),
        startedAt: moment,
        endedAt: moment,
        movingSec: 0,
        distanceM: 0,
        elevGainM: 0,
        sets,
      });
    }),
  );
  const today = new Date(deviceNow());

  return (
    <Screen footer={<SaveButton save={save} />}>
      {fields.map(({ id }, index) => (
        <ExerciseCard
          key={id}
          {...{ control, index, unit, isFull }}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {isFull ? (
        <Notice
          message={t(
            'This session is full. Save it, and log the rest as another.',
          )}
        />
      ) : (
        <Button
          kind="secondary"
          icon="add"
          label={t('Add exercise')}
          onPress={() => append(NEW_EXERCISE)}
        />
      )}
      <Card>
        <Choices
          segmented
          label={t('Unit of load')}
          options={[
            { value: 'kg', label: t('Kilograms') },
            { value: 'lb', label: t('Pounds') },
          ]}
          value={unit}
          onSelect={setUnit}
        />
        <DateField
          label={t('Day')}
          value={day ?? today}
          onChange={setDay}
          maxDate={today}
        />
      </Card>
    </Screen>
  );
}
