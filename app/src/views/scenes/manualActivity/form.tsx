import { asManualEntry, correctionOf } from '@eqt/core/activities/correction';
import {
  manualEntrySchema,
  type ManualActivity,
  type ManualEntry,
} from '@eqt/core/activities/manualEntry';
import type { Activity } from '@eqt/core/api/activities';
import { distanceSportSchema, type Units } from '@eqt/core/api/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useCalendar } from '~/hooks/useCalendar';
import { useUnits } from '~/util/hooks/useProfile';
import { useSaveTyped } from '~/hooks/useSaveTyped';
import { deviceNow } from '~/lib/clock';
import { defaultTitle } from '~/lib/recorder/title';
import { sportChoices } from '~/util/sports';
import { SaveButton } from '~/views/components/button/saveButton';
import { answerPair } from '~/lib/twins/pairs';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { FormField } from '~/views/components/field/formField';
import { Screen } from '~/views/components/screen';
import { StartFields } from '~/views/components/startFields';
import { RatePreview } from './ratePreview';
import { useOverlapCheck } from './useOverlapCheck';

const blankEntry = (): ManualEntry => ({
  sport: 'run',
  title: '',
  distance: '',
  duration: '',
  climb: '',
  day: new Date(deviceNow()),
  startTime: '',
});

const usualTitle = ({
  sport,
  startedAt,
}: Pick<ManualActivity, 'sport' | 'startedAt'>): string =>
  defaultTitle({ sport, startedAt: Date.parse(startedAt) });

/** A title that the app gave is left empty, so that it follows the sport and the time. */
function entryOf(activity: Activity, units: Units): ManualEntry {
  const entry = asManualEntry(activity, units);
  const isUsual = entry.title === usualTitle({ ...activity, ...entry });
  return isUsual ? { ...entry, title: '' } : entry;
}

/** Makes a run or a ride, or corrects `activity`. */
export function EntryForm({ activity }: { activity?: Activity }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const calendarFor = useCalendar();
  const [before] = useState(() =>
    activity ? entryOf(activity, units) : blankEntry(),
  );
  const { control, handleSubmit, formState, getValues } = useForm<
    ManualEntry,
    unknown,
    ManualActivity
  >({
    resolver: (entry, ...rest) =>
      zodResolver(manualEntrySchema(units, calendarFor(entry.sport)))(
        entry,
        ...rest,
      ),
    defaultValues: before,
  });
  const saver = useSaveTyped(formState.isDirty);
  const askAboutOverlap = useOverlapCheck();
  const save = useAction(
    handleSubmit(async typed => {
      const read = { ...typed, title: typed.title || usualTitle(typed) };
      if (activity) {
        const form = { before, after: getValues() };
        return saver.correct(activity, correctionOf(activity, form, read));
      }
      const twin = await askAboutOverlap(read);
      if (twin === 'cancelled') return;
      await saver.add(
        read,
        twin &&
          ((sql, accountId, id) =>
            answerPair(sql, accountId, [id, twin.id], twin.answer)),
      );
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
        <StartFields control={control} />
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
