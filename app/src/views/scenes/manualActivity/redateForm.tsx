import { elapsedSecOf } from '@eqt/core/activities/correction';
import {
  asTypedStart,
  startChanged,
  typedStartSchema,
  type TypedStart,
} from '@eqt/core/activities/typedStart';
import type { Activity } from '@eqt/core/api/activities';
import { toInstant } from '@eqt/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useCalendar } from '~/hooks/useCalendar';
import { useSaveTyped } from '~/hooks/useSaveTyped';
import { SaveButton } from '~/views/components/button/saveButton';
import { Card } from '~/views/components/card';
import { Screen } from '~/views/components/screen';
import { StartFields } from '~/views/components/startFields';
import { AppText } from '~/views/components/text';

/** For a recording with a route, whose figures come from its points. */
export function RedateForm({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const calendarFor = useCalendar();
  const [before] = useState(() => asTypedStart(activity.startedAt));
  const { control, handleSubmit, formState, getValues } = useForm<
    TypedStart,
    unknown,
    number
  >({
    resolver: (...args) =>
      zodResolver(
        typedStartSchema(elapsedSecOf(activity), calendarFor(activity.sport)),
      )(...args),
    defaultValues: before,
  });
  const saver = useSaveTyped(formState.isDirty);
  const save = useAction(
    handleSubmit(start =>
      saver.correct(
        activity,
        startChanged(before, getValues())
          ? { startedAt: toInstant(start) }
          : {},
      ),
    ),
  );

  return (
    <Screen footer={<SaveButton save={save} />}>
      <Card title={activity.title}>
        <StartFields control={control} />
        <AppText variant="small" color="muted">
          {t(
            'Its distance and time come from its route, and stay as they are.',
          )}
        </AppText>
      </Card>
    </Screen>
  );
}
