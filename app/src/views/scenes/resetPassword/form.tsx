import { resetRequestSchema, resetSchema } from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useSubmit } from '~/hooks/useSubmit';
import { api } from '~/lib/api/client';
import { beginSession } from '~/lib/session/account';
import { store, useAppState } from '~/store';
import { codeSent } from '~/store/session';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { FormField } from '~/views/components/field/formField';
import {
  CODE_INPUT,
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
} from '~/views/components/field/inputs';
import { Notice } from '~/views/components/notice';

export function ResetForm(): ReactElement {
  const { t } = useTranslation();
  const { codeSentTo: sentTo, expired } = useAppState(state => state.session);
  const [claimsCode, setClaimsCode] = useState(false);
  const hasCode = claimsCode || !!sentTo;
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: {
      email: sentTo ?? expired?.email ?? '',
      code: '',
      password: '',
    },
  });
  const { control, clearErrors } = form;

  const { dismiss, ...mail } = useAction(async () => {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const request = resetRequestSchema.parse(form.getValues());
    await api('mailResetCode', request);
    store.dispatch(codeSent(request.email));
  });
  const reset = useSubmit(form, async body =>
    beginSession(await api('resetPassword', body)),
  );
  const typed = useWatch({ control, name: 'email' });
  useEffect(() => {
    dismiss();
    clearErrors('email');
  }, [typed, dismiss, clearErrors]);

  return (
    <Card>
      <FormField
        control={control}
        name="email"
        label={t('Email')}
        {...EMAIL_INPUT}
      />
      <Notice tone="error" message={mail.error} />
      {!!sentTo && !mail.error && (
        <Notice
          tone="good"
          message={t('If {{email}} has an account, a mail is on its way.', {
            email: sentTo,
          })}
        />
      )}
      {hasCode && (
        <>
          <FormField
            control={control}
            name="code"
            label={t('Code')}
            {...CODE_INPUT}
          />
          <FormField
            control={control}
            name="password"
            label={t('New password')}
            hint={t('At least 8 characters.')}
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
      <Button
        kind={hasCode ? 'link' : 'primary'}
        label={hasCode ? t('Send a new code') : t('Email me a code')}
        busy={mail.busy}
        onPress={() => mail.run()}
      />
      {!hasCode && (
        <Button
          kind="link"
          label={t('I have a code')}
          onPress={() => setClaimsCode(true)}
        />
      )}
    </Card>
  );
}
