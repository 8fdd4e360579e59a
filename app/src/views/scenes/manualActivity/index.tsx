import {
  manualEntrySchema,
  type ManualActivity,
  type ManualEntry,
} from '@eqt/core/activities/manualEntry';
import { distanceSportSchema } from '@eqt/core/api/common';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { useUnits } from '~/hooks/useProfile';
import { useSaveTyped } from '~/hooks/useSaveTyped';
import { deviceNow } from '~/lib/clock';
import { defaultTitle } from '~/lib/recorder/title';
import { sportChoices } from '~/util/sports';
import { SaveButton } from '~/views/components/button/saveButton';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { DateField } from '~/views/components/field/dateField';
import { FormField } from '~/views/components/field/formField';
import { Screen } from '~/views/components/screen';
import { RatePreview } from './ratePreview';
import { useOverlapCheck } from './useOverlapCheck';

export function ManualActivityScene(): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { control, handleSubmit, formState } = useForm<
    ManualEntry,
    unknown,
    ManualActivity
  >({
    resolver: (...args) =>
      zodResolver(manualEntrySchema(units, deviceNow()))(...args),
    defaultValues: {
      sport: 'run',
      title: '',
      distance: '',
      duration: '',
      climb: '',
      day: new Date(deviceNow()),
      startTime: '',
    },
  });
  const saveTyped = useSaveTyped(formState.isDirty);
  const mayAdd = useOverlapCheck();
  const save = useAction(
    handleSubmit(async activity => {
      if (!(await mayAdd(activity))) return;
      await saveTyped({
        ...activity,
        title:
          activity.title ||
          defaultTitle({
            sport: activity.sport,
            startedAt: Date.parse(activity.startedAt),
          }),
      });
    }),
  );

  return (
    <Screen footer={<SaveButton save={save} />}>
      <Card>
        <Controller
          control={control}
          name="sport"
          render={({ field }) => (
            <Choices
              segmented
              label={t('Sport')}
              options={sportChoices(distanceSportSchema.options)}
              value={field.value}
              onSelect={field.onChange}
            />
          )}
        />
        <FormField
          control={control}
          name="distance"
          label={t('Distance ({{unit}})', { unit: units })}
          inputMode="decimal"
        />
        <FormField
          control={control}
          name="duration"
          label={t('Time')}
          hint={t('Such as 45:30 or 1:05:00.')}
          keyboardType="numbers-and-punctuation"
        />
        <RatePreview control={control} />
      </Card>
      <Card>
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
        <FormField
          control={control}
          name="climb"
          label={t('Climb ({{unit}})', { unit: units === 'km' ? 'm' : 'ft' })}
          placeholder={t('Optional')}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="title"
          label={t('Title')}
          placeholder={t('Optional')}
        />
      </Card>
    </Screen>
  );
}
