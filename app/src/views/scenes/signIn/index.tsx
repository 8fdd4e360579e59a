import { emailAuthSchema, type EmailAuth } from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSubmit } from '~/hooks/useSubmit';
import { api } from '~/lib/api/client';
import { BUILT_IN_SERVER } from '~/lib/api/server';
import type { SceneProps } from '~/lib/routes/params';
import { beginSession } from '~/lib/session/account';
import { offerEmailCode } from '~/lib/session/address';
import { useAppState } from '~/store';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import {
  EMAIL_INPUT,
  NEW_PASSWORD_INPUT,
  PASSWORD_INPUT,
} from '~/views/components/field/inputs';
import { FormField } from '~/views/components/field/formField';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { PrivacyLink } from '~/views/components/privacyLink';
import { Screen } from '~/views/components/screen';
import { AppleButton } from './appleButton';
import { EraseButton } from './eraseButton';
import { ServerCard } from './serverCard';
import { Welcome } from './welcome';

export function SignInScene({
  navigation,
}: SceneProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { expired, left, codeSentTo } = useAppState(state => state.session);
  const form = useForm<EmailAuth>({
    resolver: zodResolver(emailAuthSchema),
    defaultValues: {
      mode: expired || codeSentTo || left === 'signedOut' ? 'signIn' : 'signUp',
      email: codeSentTo ?? expired?.email ?? '',
      password: '',
    },
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  const enter = useSubmit(form, async body => {
    await beginSession(await api('enterByEmail', body));
    if (body.mode === 'signUp') await offerEmailCode(body.email);
  });
  const isNew = mode === 'signUp';

  const server =
    useAppState(state => state.connection.server) ?? BUILT_IN_SERVER;
  const canChoose = Platform.OS !== 'web';
  const [choosing, setChoosing] = useState(canChoose && !server);
  if (choosing)
    return (
      <Screen>
        <Welcome />
        <ServerCard server={server} onDone={() => setChoosing(false)} />
        <PrivacyLink />
      </Screen>
    );

  return (
    <Screen>
      {expired ? (
        <Notice
          message={t(
            'Your session has ended. Sign in again: nothing on this phone was lost, and a recording carries on.',
          )}
        />
      ) : (
        <Welcome />
      )}
      {left === 'deleted' && (
        <Notice tone="good" message={t('Your account has been deleted.')} />
      )}
      {left === 'erased' && (
        <Notice
          tone="good"
          message={t('Your data has been erased from this phone.')}
        />
      )}
      <Card>
        <Choices
          segmented
          label={t('Account')}
          value={mode}
          onSelect={next => {
            form.setValue('mode', next);
            form.clearErrors();
          }}
          options={[
            { value: 'signUp', label: t('Sign up') },
            { value: 'signIn', label: t('Sign in') },
          ]}
        />
        <FormField
          control={control}
          name="email"
          label={t('Email')}
          {...EMAIL_INPUT}
        />
        <FormField
          control={control}
          name="password"
          label={t('Password')}
          hint={isNew ? t('At least 8 characters.') : undefined}
          onSubmitEditing={() => enter.run()}
          {...(isNew ? NEW_PASSWORD_INPUT : PASSWORD_INPUT)}
        />
        <Notice tone="error" message={enter.error} />
        <Button
          label={isNew ? t('Create account') : t('Sign in')}
          busy={enter.busy}
          onPress={() => enter.run()}
        />
        {!isNew && (
          <Button
            kind="link"
            label={codeSentTo ? t('I have a code') : t('Forgot your password?')}
            onPress={() => navigation.navigate('ResetPassword')}
          />
        )}
      </Card>
      <AppleButton />
      {canChoose && (
        <Card flush>
          <ListRow
            icon="server-outline"
            title={t('Server')}
            subtitle={server.replace('https://', '')}
            onPress={() => setChoosing(true)}
          />
        </Card>
      )}
      <EraseButton />
      <PrivacyLink />
    </Screen>
  );
}
