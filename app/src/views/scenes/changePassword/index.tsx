import { passwordChangeSchema } from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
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

export function ChangePasswordScene(): ReactElement {
  const { t } = useTranslation();
  const [changed, setChanged] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const change = useAction(() =>
    handleSubmit(async body => {
      await api('changePassword', body);
      setChanged(true);
    })(),
  );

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
