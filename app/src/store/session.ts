import type { Profile } from '@eqt/core/api/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  profile: Profile | null;
  /** Whose session the server refused, until someone signs in. */
  expired: { email: string | null } | null;
  /** How the last athlete chose to leave, until someone signs in. */
  left?: 'signedOut' | 'deleted';
}

const initialState: SessionState = { profile: null, expired: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Profile>) => ({
      profile: payload,
      expired: null,
    }),
    profileChanged(state, { payload }: PayloadAction<Profile>) {
      if (state.profile?.id === payload.id) state.profile = payload;
    },
    sessionExpired: state =>
      state.profile
        ? { profile: null, expired: { email: state.profile.email } }
        : state,
    signedOut: (_state, { payload }: PayloadAction<SessionState['left']>) => ({
      ...initialState,
      left: payload,
    }),
  },
});

export const { signedIn, profileChanged, sessionExpired, signedOut } =
  sessionSlice.actions;
