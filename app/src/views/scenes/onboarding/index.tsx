import {
  profileFieldsSchema,
  type ProfileFields,
} from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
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

  return (
    <Screen>
      {fields && askedLocation ? (
        <OfferStep fields={fields} />
      ) : fields ? (
        <LocationStep onDone={() => setAskedLocation(true)} />
      ) : (
        <Card title={t('About you')}>
          <ProfileFieldset control={control} />
          <Button
            label={t('Continue')}
            onPress={() => handleSubmit(setFields)()}
          />
        </Card>
      )}
    </Screen>
  );
}
