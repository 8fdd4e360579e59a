import { startChanged } from '@eqt/core/activities/typedStart';
import type {
  Activity,
  ActivityEdit,
  StrengthSet,
} from '@eqt/core/api/activities';
import { exerciseName } from '@eqt/core/strength/exercises';
import {
  isLogFull,
  strengthLogSchema,
  type StrengthLog,
  type Workout,
} from '@eqt/core/strength/log';
import type { LoadUnit } from '@eqt/core/units/parse';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useCalendar } from '~/hooks/useCalendar';
import { useSaveTyped } from '~/hooks/useSaveTyped';
import {
  keepDraft,
  rememberLoadUnit,
  type Draft,
} from '~/lib/activities/workoutDraft';
import { deviceNow } from '~/lib/clock';
import { commit } from '~/lib/data/commit';
import { Button } from '~/views/components/button';
import { SaveButton } from '~/views/components/button/saveButton';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { StartFields } from '~/views/components/startFields';
import { ExerciseCard } from './exerciseCard';

const NEW_EXERCISE = { name: '', sets: [{ reps: '', load: '' }] };
const NAMES_IN_TITLE = 3;

export const emptyLog = (unit: LoadUnit): StrengthLog => ({
  unit,
  day: new Date(deviceNow()),
  startTime: '',
  exercises: [NEW_EXERCISE],
});

function titleOf(sets: StrengthSet[]): string {
  const names = [...new Set(sets.map(set => exerciseName(set.exercise)))];
  return (
    names.slice(0, NAMES_IN_TITLE).join(', ') +
    (names.length > NAMES_IN_TITLE ? '…' : '')
  );
}

const setsChanged = (from: StrengthLog, to: StrengthLog): boolean =>
  from.unit !== to.unit ||
  JSON.stringify(from.exercises) !== JSON.stringify(to.exercises);

/** Only what the athlete changed. A title that named the exercises follows them. */
function correctionOf(
  activity: Activity,
  form: [before: StrengthLog, after: StrengthLog],
  { startedAt, sets }: Workout,
): ActivityEdit {
  const title = titleOf(sets);
  const retitled =
    activity.title === titleOf(activity.sets) && title !== activity.title;
  return {
    ...(startChanged(...form) && { startedAt }),
    ...(setsChanged(...form) && { sets }),
    ...(retitled && { title }),
  };
}

/** A failure here costs only the draft, and Save reports its own. */
const keep = (log: StrengthLog | null): void =>
  void commit(keepDraft, log).catch(() => {});

interface Props {
  /** The form before anything is typed. */
  blank: StrengthLog;
  /** What was typed before the app closed. */
  draft?: Draft | null;
  /** The workout to correct. */
  activity?: Activity;
}

export function WorkoutForm({ activity, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const calendarFor = useCalendar();
  const [{ blank, draft }] = useState(props);
  const { control, handleSubmit, formState, getValues, subscribe } = useForm<
    StrengthLog,
    unknown,
    Workout
  >({
    resolver: (log, ...rest) =>
      zodResolver(strengthLogSchema(log.unit, calendarFor('strength')))(
        log,
        ...rest,
      ),
    defaultValues: draft ? { ...draft, day: new Date(draft.day) } : blank,
  });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'exercises',
  });
  const isFull = useWatch({ control, compute: isLogFull });
  const unit = useWatch({ control, name: 'unit' });

  const isNew = !activity;
  useEffect(() => {
    if (!isNew) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        keep(
          setsChanged({ ...blank, unit: values.unit }, values) ? values : null,
        ),
    });
  }, [isNew, blank, subscribe]);

  const saver = useSaveTyped(formState.isDirty || !!draft, () => {
    if (isNew) keep(null);
  });
  const save = useAction(
    handleSubmit(workout => {
      if (activity) {
        const edit = correctionOf(activity, [blank, getValues()], workout);
        return saver.correct(activity, edit);
      }
      return saver.add(
        {
          ...workout,
          sport: 'strength',
          title: titleOf(workout.sets),
          endedAt: workout.startedAt,
          movingSec: 0,
          distanceM: 0,
          elevGainM: 0,
        },
        async (sql, accountId) => {
          await keepDraft(sql, accountId, null);
          await rememberLoadUnit(sql, accountId, unit);
        },
      );
    }),
  );

  return (
    <Screen footer={<SaveButton save={save} />}>
      <Notice
        message={draft && t('This is the workout that you had not saved yet.')}
      />
      {fields.map(({ id }, index) => (
        <ExerciseCard
          key={id}
          {...{ control, index, unit, isFull, isNew }}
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
        <Controller
          control={control}
          name="unit"
          render={({ field }) => (
            <Choices
              segmented
              label={t('Unit of load')}
              options={[
                { value: 'kg', label: t('Kilograms') },
                { value: 'lb', label: t('Pounds') },
              ]}
              value={field.value}
              onSelect={field.onChange}
            />
          )}
        />
        <StartFields control={control} />
      </Card>
    </Screen>
  );
}
