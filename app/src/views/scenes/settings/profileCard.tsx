import {
  profileFieldsSchema,
  type ProfileFields,
} from '@eqt/core/api/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/util/hooks/useProfile';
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
  const { displayName, units, sports } = useProfile();
  // A field follows the profile until the athlete edits it, and only an edited one is saved.
  const {
    control,
    trigger,
    getValues,
    resetField,
    setError,
    clearErrors,
    formState,
  } = useForm({
    resolver: zodResolver(profileFieldsSchema),
    mode: 'onChange',
    values: { displayName, units, sports },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const nameEdited = formState.dirtyFields.displayName;

  async function save(field: keyof ProfileFields): Promise<void> {
    if (field === 'displayName' && !nameEdited) return;
    if (!(await trigger(field))) return;
    const value = getValues(field);
    clearErrors('root');
    try {
      const saved = await commit(changeProfile, { [field]: value });
      if (getValues(field) === value)
        resetField(field, { defaultValue: saved[field] });
    } catch (error) {
      setError('root', { message: messageOf(error) });
    }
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
