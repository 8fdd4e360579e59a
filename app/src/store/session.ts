import type { Profile } from '@eqt/core/api/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  profile: Profile | null;
  /** Whose session the server refused, until someone signs in. */
  expired: { email: string | null } | null;
  /** How the last athlete left, until someone signs in. */
  left?: 'signedOut' | 'erased' | 'deleted';
  /** The address that a code was last mailed to. The app may be closed while the athlete reads that mail. */
  codeSentTo?: string;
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
    accountDeleted: (
      state,
      { payload: accountId }: PayloadAction<string>,
    ): SessionState =>
      state.profile?.id === accountId
        ? { ...initialState, left: 'deleted' }
        : state,
    codeSent(state, { payload }: PayloadAction<string>) {
      state.codeSentTo = payload;
    },
  },
});

export const {
  signedIn,
  profileChanged,
  sessionExpired,
  signedOut,
  accountDeleted,
  codeSent,
} = sessionSlice.actions;
