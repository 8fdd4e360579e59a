import { emailChangeSchema } from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '~/hooks/useSubmit';
import { changeEmail } from '~/lib/session/address';
import { Button } from '../button';
import { FormField } from '../field/formField';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../field/inputs';
import { Inline } from '../layout';
import { Notice } from '../notice';

interface Props {
  email: string;
  onDone: () => void;
}

export function ChangeForm({ email, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(emailChangeSchema),
    defaultValues: { email, password: '' },
  });
  const save = useSubmit(form, change => changeEmail(change).then(onDone));

  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label={t('Email')}
        autoFocus
        {...EMAIL_INPUT}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('Current password')}
        onSubmitEditing={() => save.run()}
        {...PASSWORD_INPUT}
      />
      <Notice tone="error" message={save.error} />
      <Inline>
        <Button kind="secondary" label={t('Cancel')} onPress={onDone} />
        <Button
          grow
          label={t('Save address')}
          busy={save.busy}
          onPress={() => save.run()}
        />
      </Inline>
    </>
  );
}
