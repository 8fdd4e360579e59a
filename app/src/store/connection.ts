import type { Health } from '@eqt/core/api/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  /** Why the last sync failed; null if it didn't. */
  trouble: { reachable: boolean; message: string } | null;
  /** The server's clock less the phone's. */
  offsetMs: number;
  /** Null until the server has said. */
  features: Health['features'] | null;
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
    offsetMeasured(state, { payload }: PayloadAction<number>) {
      state.offsetMs = payload;
    },
    featuresLearned(state, { payload }: PayloadAction<Health['features']>) {
      state.features = payload;
    },
  },
});

export const { troubleChanged, offsetMeasured, featuresLearned } =
  connectionSlice.actions;
