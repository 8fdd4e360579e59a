import { resetRequestSchema, resetSchema } from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { useFeatures } from '~/hooks/useFeatures';
import { api } from '~/lib/api/client';
import { beginSession } from '~/lib/session/account';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { FormField } from '~/views/components/field/formField';
import {
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
} from '~/views/components/field/inputs';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';

export function ResetPasswordScene(): ReactElement {
  const { t } = useTranslation();
  const noMail = useFeatures()?.mail === false;
  const [hasCode, setHasCode] = useState(false);
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { email: '', code: '', password: '' },
  });

  const mail = useAction(async () => {
    if (!(await trigger('email'))) return;
    await api('mailResetCode', resetRequestSchema.parse(getValues()));
    setHasCode(true);
  });
  const reset = useAction(() =>
    handleSubmit(async body =>
      beginSession(await api('resetPassword', body)),
    )(),
  );

  return (
    <Screen>
      {noMail && (
        <Notice
          tone="warning"
          message={t(
            'Reset by email is unavailable, because this server sends no mail. Ask whoever runs it to reset your password.',
          )}
        />
      )}
      <Card>
        <FormField
          control={control}
          name="email"
          label={t('Email')}
          {...EMAIL_INPUT}
        />
        <Notice tone="error" message={mail.error} />
        {!noMail && (
          <Button
            kind={hasCode ? 'secondary' : 'primary'}
            label={hasCode ? t('Send a new code') : t('Email me a code')}
            busy={mail.busy}
            onPress={() => mail.run()}
          />
        )}
        {hasCode && (
          <Notice
            tone="good"
            message={t('If this address has an account, a code is on its way.')}
          />
        )}
        {(hasCode || noMail) && (
          <>
            <FormField
              control={control}
              name="code"
              label={t('Code')}
              autoComplete="one-time-code"
              autoCapitalize="none"
            />
            <FormField
              control={control}
              name="password"
              label={t('New password')}
              {...NEW_PASSWORD_INPUT}
            />
            <Notice tone="error" message={reset.error} />
            <Button
              label={t('Set password')}
              busy={reset.busy}
              onPress={() => reset.run()}
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
