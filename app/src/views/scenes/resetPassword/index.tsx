import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatures } from '~/hooks/useFeatures';
import type { SceneProps } from '~/lib/routes/params';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/emptyState';
import { Screen } from '~/views/components/screen';
import { ResetForm } from './form';

export function ResetPasswordScene({
  navigation,
}: SceneProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      {useFeatures()?.mail === false ? (
        <EmptyState
          icon="mail-outline"
          title={t('Reset by email is unavailable')}
          message={t(
            'This server sends no mail. Ask whoever runs it to reset your password. Then sign in with the one that they give you, and change it in Settings.',
          )}
        >
          <Button
            label={t('Back to sign-in')}
            onPress={() => navigation.popTo('SignIn')}
          />
        </EmptyState>
      ) : (
        <ResetForm />
      )}
    </Screen>
  );
}
