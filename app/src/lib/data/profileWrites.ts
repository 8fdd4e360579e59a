import {
  profileFieldsSchema,
  type Profile,
  type ProfileFields,
} from '@eqt/core/api/accounts';
import { t } from 'i18next';
import type { Sql } from '../db/database';
import { perform } from './perform';
import { getSingle } from './records';

export async function changeProfile(
  sql: Sql,
  accountId: string,
  fields: Partial<ProfileFields>,
): Promise<Profile> {
  const edit = profileFieldsSchema.partial().parse(fields);
  await perform(sql, accountId, { type: 'editProfile', ...edit }, t('Profile'));
  const profile = await getSingle(sql, accountId, 'profile');
  if (!profile) throw new Error(t('Sign in again to change your profile.'));
  return profile;
}
