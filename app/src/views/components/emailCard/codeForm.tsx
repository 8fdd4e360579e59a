import { mailedCodeSchema } from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useSubmit } from '~/hooks/useSubmit';
import { confirmEmail, mailEmailCode } from '~/lib/session/address';
import { useAppState } from '~/store';
import { Button } from '../button';
import { FormField } from '../field/formField';
import { CODE_INPUT } from '../field/inputs';
import { Inline } from '../layout';
import { Notice } from '../notice';
import { AppText } from '../text';

export function CodeForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const sent = useAppState(state => state.session.codeSentTo === email);
  const form = useForm({
    resolver: zodResolver(mailedCodeSchema),
    defaultValues: { code: '' },
  });
  const mail = useAction(async () => {
    await mailEmailCode(email);
    form.reset();
  });
  const confirm = useSubmit(form, confirmEmail);

  return (
    <>
      <AppText variant="small">
        {t(
          "Until you confirm it, this address can't reset a forgotten password.",
        )}
      </AppText>
      <FormField
        control={form.control}
        name="code"
        label={t('Code')}
        hint={
          sent
            ? t('Look for the latest mail. A code lasts an hour.')
            : undefined
        }
        onSubmitEditing={() => confirm.run()}
        {...CODE_INPUT}
      />
      <Notice tone="error" message={confirm.error ?? mail.error} />
      <Inline>
        <Button
          grow
          small
          kind="secondary"
          label={sent ? t('Send a new code') : t('Email me a code')}
          busy={mail.busy}
          onPress={() => mail.run()}
        />
        <Button
          grow
          small
          label={t('Confirm')}
          busy={confirm.busy}
          onPress={() => confirm.run()}
        />
      </Inline>
    </>
  );
}
