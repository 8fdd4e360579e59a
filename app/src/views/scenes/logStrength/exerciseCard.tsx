import { findExercise, suggestExercises } from '@eqt/core/strength/exercises';
import type { StrengthLog, Workout } from '@eqt/core/strength/log';
import type { LoadUnit } from '@eqt/core/units/parse';
import type { ReactElement } from 'react';
import {
  useController,
  useFieldArray,
  useWatch,
  type Control,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/hooks/useConfirm';
import { Button } from '~/views/components/button';
import { IconButton } from '~/views/components/button/iconButton';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { FormField } from '~/views/components/field/formField';
import { Column, Inline } from '~/views/components/layout';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { QuestsMoved } from './questsMoved';

interface Props {
  control: Control<StrengthLog, unknown, Workout>;
  index: number;
  unit: LoadUnit;
  isFull: boolean;
  isNew: boolean;
  onRemove?: () => void;
}

const MOST_SUGGESTIONS = 6;
/** Level with the inputs, below their labels. */
const BESIDE_INPUT = { marginTop: 26, height: 48 };

export function ExerciseCard({
  control,
  index,
  unit,
  isFull,
  isNew,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const path = `exercises.${index}` as const;
  const { field: name } = useController({ control, name: `${path}.name` });
  const { fields, append, remove } = useFieldArray({
    control,
    name: `${path}.sets`,
  });
  const sets = useWatch({ control, name: `${path}.sets` });
  const suggestions = findExercise(name.value)
    ? []
    : suggestExercises(name.value).slice(0, MOST_SUGGESTIONS);

  async function removeExercise(): Promise<void> {
    const isEmpty = sets.every(({ reps, load }) => !reps && !load);
    if (
      isEmpty ||
      (await confirm({
        title: t('Remove this exercise and its sets?'),
        confirm: t('Remove'),
      }))
    )
      onRemove?.();
  }

  return (
    <Card>
      <FormField
        control={control}
        name={`${path}.name`}
        label={t('Exercise')}
        placeholder={t('Choose one, or type your own')}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Choices
          label={t('Common exercises')}
          options={suggestions.map(({ name: label }) => ({
            value: label,
            label,
          }))}
          value={null}
          onSelect={name.onChange}
        />
      )}
      {fields.map(({ id }, row) => {
        const number = row + 1;
        return (
          <Inline key={id} align="flex-start">
            <Column justify="center" style={BESIDE_INPUT}>
              <NumberCircle value={number} />
            </Column>
            <FormField
              grow
              control={control}
              name={`${path}.sets.${row}.reps`}
              label={t('Reps')}
              aria-label={t('Reps, set {{number}}', { number })}
              inputMode="numeric"
              selectTextOnFocus
            />
            <FormField
              grow
              control={control}
              name={`${path}.sets.${row}.load`}
              label={t('Load ({{unit}})', { unit })}
              aria-label={t('Load ({{unit}}), set {{number}}', {
                unit,
                number,
              })}
              placeholder={t('None')}
              inputMode="decimal"
              selectTextOnFocus
            />
            {fields.length > 1 && (
              <IconButton
                icon="close"
                color="muted"
                label={t('Remove set {{number}}', { number })}
                style={BESIDE_INPUT}
                onPress={() => remove(row)}
              />
            )}
          </Inline>
        );
      })}
      {isNew && (
        <QuestsMoved
          exercise={name.value}
          isLoaded={sets.some(set => /[1-9]/.test(set.load))}
        />
      )}
      <Inline>
        <Button
          grow
          small
          kind="secondary"
          icon="add"
          label={t('Add set')}
          disabled={isFull}
          onPress={() => append(sets.slice(-1), { shouldFocus: false })}
        />
        {onRemove && (
          <Button
            grow
            small
            kind="link"
            label={t('Remove exercise')}
            onPress={removeExercise}
          />
        )}
      </Inline>
    </Card>
  );
}
