import { passwordChangeSchema } from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '~/hooks/useSubmit';
import { api } from '~/lib/api/client';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { FormField } from '~/views/components/field/formField';
import {
  NEW_PASSWORD_INPUT,
  PASSWORD_INPUT,
} from '~/views/components/field/inputs';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';

const formSchema = passwordChangeSchema.refine(
  ({ currentPassword, password }) => currentPassword !== password,
  { path: ['password'], error: 'must differ from the current one' },
);

export function ChangePasswordScene(): ReactElement {
  const { t } = useTranslation();
  const [changed, setChanged] = useState(false);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { control } = form;
  const change = useSubmit(form, async body => {
    await api('changePassword', body);
    setChanged(true);
  });

  return (
    <Screen>
      {changed ? (
        <Notice
          tone="good"
          message={t(
            'Your password is changed, and your other phones are signed out.',
          )}
        />
      ) : (
        <Card>
          <FormField
            control={control}
            name="currentPassword"
            label={t('Current password')}
            {...PASSWORD_INPUT}
          />
          <FormField
            control={control}
            name="password"
            label={t('New password')}
            hint={t('At least 8 characters.')}
            {...NEW_PASSWORD_INPUT}
          />
          <Notice tone="error" message={change.error} />
          <Button
            label={t('Save password')}
            busy={change.busy}
            onPress={() => change.run()}
          />
        </Card>
      )}
    </Screen>
  );
}
