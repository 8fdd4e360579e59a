import type { Health } from '@eqt/core/api/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** Why the last sync failed; null if it didn't. */
  trouble: { reachable: boolean; message: string } | null;
  /** The server's clock less the phone's. */
  offsetMs: number;
  /** Null until the server has said. */
  features: Health['features'] | null;
  /** The address chosen at sign-in, where it is not the build's own. */
  server?: string;
}

const initialState: ConnectionState = {
  trouble: null,
  offsetMs: 0,
  features: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    troubleChanged(
      state,
      { payload }: PayloadAction<ConnectionState['trouble']>,
    ) {
      state.trouble = payload;
    },
    /** The server read its clock at some point of the round trip. A slow reply proves little, so it moves the offset little. */
    offsetBounded(
      state,
      { payload }: PayloadAction<{ least: number; most: number }>,
    ) {
      state.offsetMs = Math.max(
        payload.least,
        Math.min(payload.most, state.offsetMs),
      );
    },
    featuresLearned(state, { payload }: PayloadAction<Health['features']>) {
      state.features = payload;
    },
    serverChosen: (
      _state,
      { payload }: PayloadAction<Pick<ConnectionState, 'server' | 'features'>>,
    ) => ({ ...initialState, ...payload }),
  },
});

export const { troubleChanged, offsetBounded, featuresLearned, serverChosen } =
  connectionSlice.actions;
