import {
  profileFieldsSchema,
  type Profile,
  type ProfileFields,
} from '@eqt/core/api/accounts';
import { t } from 'i18next';
import type { Sql } from '../db/database';
import { getSingle } from './records';
import { applyWrite, type Write } from './writes';

export async function changeProfile(
  sql: Sql,
  accountId: string,
  fields: Partial<ProfileFields>,
): Promise<Profile> {
  const body = profileFieldsSchema.partial().parse(fields);
  const profile = await getSingle(sql, accountId, 'profile');
  if (!profile) throw new Error(t('Sign in again to change your profile.'));
  const write: Write = {
    subject: 'profile',
    label: t('Profile'),
    method: 'PATCH',
    path: '/profile',
    body,
  };
  const changed = {
    ...profile,
    ...body,
    onboarded: profile.onboarded || !!body.displayName,
  };
  await applyWrite(sql, accountId, write, editor =>
    editor.put('profile', changed),
  );
  return changed;
}
