import {
  profileFieldsSchema,
  type ProfileFields,
} from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/hooks/useProfile';
import { commit } from '~/lib/data/commit';
import { changeProfile } from '~/lib/data/profileWrites';
import { messageOf } from '~/util/errors';
import { Card } from '~/views/components/card';
import { Notice } from '~/views/components/notice';
import { ProfileFieldset } from '~/views/components/profileFields';
import { SyncChip } from '~/views/components/sync/chip';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { displayName, units, sports } = profile;
  const { control, trigger, getValues, setError, formState } = useForm({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: { displayName, units, sports },
  });

  async function save(field: keyof ProfileFields): Promise<void> {
    const value = getValues(field);
    if (value === profile[field] || !(await trigger(field))) return;
    await commit(changeProfile, { [field]: value }).catch((error: unknown) =>
      setError('root', { message: messageOf(error) }),
    );
  }

  // Going back doesn't blur the name's field on a phone.
  useEffect(() =>
    navigation.addListener('beforeRemove', () => void save('displayName')),
  );

  return (
    <Card title={t('Profile')}>
      <ProfileFieldset control={control} onSettled={save} />
      <Notice tone="error" message={formState.errors.root?.message} />
      <SyncChip subject="profile" />
    </Card>
  );
}
