import type { Profile } from '@eqt/core/api/accounts';
import { store } from '~/store';
import { codeSent, profileChanged } from '~/store/session';
import { api } from '../api/client';
import type { Input } from '../api/typed';
import { acceptProfile } from './account';

const show = async (profile: Profile): Promise<void> =>
  void store.dispatch(profileChanged(await acceptProfile(profile)));

export async function mailEmailCode(email: string): Promise<void> {
  await api('mailEmailCode');
  store.dispatch(codeSent(email));
}

/** For an address that was just typed. Where there is no mail, or it fails, the screens still offer to send one. */
export const offerEmailCode = (email: string): Promise<void> =>
  store.getState().connection.features?.mail === false
    ? Promise.resolve()
    : mailEmailCode(email).catch(() => {});

export async function changeEmail(change: Input<'changeEmail'>): Promise<void> {
  const profile = await api('changeEmail', change);
  await show(profile);
  if (!profile.emailConfirmed) await offerEmailCode(profile.email!);
}

export const confirmEmail = (input: Input<'confirmEmail'>): Promise<void> =>
  api('confirmEmail', input).then(show);
