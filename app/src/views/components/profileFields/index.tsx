import type { ProfileFields } from '@eqt/core/api/accounts';
import { sportSchema } from '@eqt/core/api/common';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sportChoices } from '~/util/sports';
import { Choices } from '../chip/choices';
import { FormField } from '../field/formField';
import { Column } from '../layout';
import { AppText } from '../text';

interface Props {
  control: Control<ProfileFields>;
  /** Called when a field has its final value, for a form with no Save button. */
  onSettled?: (field: keyof ProfileFields) => void;
}

export function ProfileFieldset({ control, onSettled }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: units } = useController({ control, name: 'units' });
  const { field: sports } = useController({ control, name: 'sports' });

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('Display name')}
        hint={t('Friends find you by this name.')}
        autoComplete="name"
        onBlur={() => onSettled?.('displayName')}
      />
      <Column gap="xs">
        <AppText bold>{t('Units')}</AppText>
        <Choices
          segmented
          label={t('Units')}
          value={units.value}
          onSelect={value => {
            units.onChange(value);
            onSettled?.('units');
          }}
          options={[
            { value: 'km', label: t('Kilometres') },
            { value: 'mi', label: t('Miles') },
          ]}
        />
      </Column>
      <Column gap="xs">
        <AppText bold>{t('Main sports')}</AppText>
        <Choices
          label={t('Main sports')}
          value={sports.value}
          onSelect={sport => {
            const chosen = sportSchema.options.filter(
              each => sports.value.includes(each) !== (each === sport),
            );
            if (!chosen.length) return;
            sports.onChange(chosen);
            onSettled?.('sports');
          }}
          options={sportChoices(sportSchema.options)}
        />
      </Column>
    </>
  );
}
