import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountDeleted } from './session';

/** Enough to end a session, and not enough to use it. */
export interface DroppedToken {
  server: string;
  tokenSha256: string;
}

/** What athletes who left this phone are still owed. It is stored, so that a kill or a dead network only delays it. */
export interface LeavingState {
  toErase: string[];
  dropped: DroppedToken[];
}

const initialState: LeavingState = { toErase: [], dropped: [] };

function oweErasure(
  state: LeavingState,
  { payload: accountId }: PayloadAction<string>,
): void {
  if (!state.toErase.includes(accountId)) state.toErase.push(accountId);
}

export const leavingSlice = createSlice({
  name: 'leaving',
  initialState,
  reducers: {
    erasureAsked: oweErasure,
    erasureEnded(state, { payload }: PayloadAction<string>) {
      if (state.toErase.includes(payload))
        state.toErase = state.toErase.filter(id => id !== payload);
    },
    tokenDropped(state, { payload }: PayloadAction<DroppedToken>) {
      state.dropped.push(payload);
    },
    tokenWithdrawn(state, { payload }: PayloadAction<string>) {
      state.dropped = state.dropped.filter(
        ({ tokenSha256 }) => tokenSha256 !== payload,
      );
    },
  },
  extraReducers: builder => builder.addCase(accountDeleted, oweErasure),
});

export const { erasureAsked, erasureEnded, tokenDropped, tokenWithdrawn } =
  leavingSlice.actions;
