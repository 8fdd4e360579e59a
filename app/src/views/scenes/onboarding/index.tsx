import {
  profileFieldsSchema,
  type ProfileFields,
} from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import { signOut } from '~/lib/session/account';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmailCard } from '~/views/components/emailCard';
import { Notice } from '~/views/components/notice';
import { ProfileFieldset } from '~/views/components/profileFields';
import { Screen } from '~/views/components/screen';
import { LocationStep } from './locationStep';
import { OfferStep } from './offerStep';

export function OnboardingScene(): ReactElement {
  const { t } = useTranslation();
  const [fields, setFields] = useState<ProfileFields>();
  const [askedLocation, setAskedLocation] = useState(false);
  const { control, handleSubmit } = useForm<ProfileFields>({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: { displayName: '', units: 'km', sports: ['run'] },
  });
  const back = useAction(async () => {
    if (askedLocation) setAskedLocation(false);
    else if (fields) setFields(undefined);
    else await signOut();
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !fields) return;
    const key = BackHandler.addEventListener('hardwareBackPress', () => {
      void back.run();
      return true;
    });
    return () => key.remove();
  });

  return (
    <Screen>
      {fields && askedLocation ? (
        <OfferStep fields={fields} />
      ) : fields ? (
        <LocationStep onDone={() => setAskedLocation(true)} />
      ) : (
        <>
          <EmailCard />
          <Card title={t('About you')}>
            <ProfileFieldset control={control} />
            <Button
              label={t('Continue')}
              onPress={() => handleSubmit(setFields)()}
            />
          </Card>
        </>
      )}
      <Notice tone="error" message={back.error} />
      <Button
        kind="link"
        label={fields ? t('Back') : t('Back to sign-in')}
        onPress={() => back.run()}
      />
    </Screen>
  );
}
