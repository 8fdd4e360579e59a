import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatures } from '~/hooks/useFeatures';
import { useProfile } from '~/util/hooks/useProfile';
import { Button } from '../button';
import { Card } from '../card';
import { Column, Inline } from '../layout';
import { AppText } from '../text';
import { ChangeForm } from './changeForm';
import { CodeForm } from './codeForm';

/** The address that the athlete signs in with, to check, confirm or change. An Apple account has none. */
export function EmailCard(): ReactElement | null {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useProfile();
  const hasMail = useFeatures()?.mail;
  const [changing, setChanging] = useState(false);
  if (email === null) return null;

  return (
    <Card title={t('Your email address')}>
      {changing ? (
        <ChangeForm email={email} onDone={() => setChanging(false)} />
      ) : (
        <>
          <Inline>
            <Column gap="none" grow>
              <AppText bold>{email}</AppText>
              <AppText
                variant="small"
                color={emailConfirmed ? 'good' : 'muted'}
              >
                {emailConfirmed ? t('Confirmed') : t('You sign in with it.')}
              </AppText>
            </Column>
            <Button
              small
              kind="secondary"
              label={t('Change')}
              aria-label={t('Change email address')}
              onPress={() => setChanging(true)}
            />
          </Inline>
          {hasMail && emailConfirmed === false && <CodeForm email={email} />}
        </>
      )}
    </Card>
  );
}
