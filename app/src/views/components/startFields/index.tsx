import type { TypedStart } from '@eqt/core/activities/typedStart';
import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deviceNow } from '~/lib/clock';
import { DateField } from '../field/dateField';
import { FormField } from '../field/formField';

/** The day and the time at which an activity began. */
export function StartFields<Values extends TypedStart, Output>(props: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  const control = props.control as unknown as Control<TypedStart>;
  return (
    <>
      <Controller
        control={control}
        name="day"
        render={({ field }) => (
          <DateField
            label={t('Day')}
            value={field.value}
            onChange={field.onChange}
            maxDate={new Date(deviceNow())}
          />
        )}
      />
      <FormField
        control={control}
        name="startTime"
        label={t('Start time')}
        hint={t('Such as 06:30. Leave it empty if you have just finished.')}
        keyboardType="numbers-and-punctuation"
      />
    </>
  );
}
