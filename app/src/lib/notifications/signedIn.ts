import type { Profile } from '@eqt/core/api/accounts';
import { store } from '~/store';

export const signedInProfile = (): Profile | null =>
  store.getState().session.profile;
