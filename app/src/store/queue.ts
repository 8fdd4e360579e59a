import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface WriteRef {
  seq: number;
  subject: string;
  refusal: string | null;
}

export interface QueueEntry extends WriteRef {
  /** How often the server has failed on this very write. */
  faults?: number;
}

/** Small references to the writes in SQLite, oldest first. */
export interface QueueState {
  accountId: string | null;
  entries: QueueEntry[];
}

const initialState: QueueState = { accountId: null, entries: [] };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueLoaded(
      state,
      { payload }: PayloadAction<{ accountId: string; writes: WriteRef[] }>,
    ) {
      const faults = new Map(
        state.entries.map(entry => [entry.seq, entry.faults]),
      );
      return {
        accountId: payload.accountId,
        entries: payload.writes.map(write => ({
          ...write,
          faults: faults.get(write.seq),
        })),
      };
    },
    writeSent(state, { payload: seq }: PayloadAction<number>) {
      const index = state.entries.findIndex(entry => entry.seq === seq);
      if (index >= 0) state.entries.splice(index, 1);
    },
    writeFaulted(state, { payload: seq }: PayloadAction<number>) {
      const entry = state.entries.find(candidate => candidate.seq === seq);
      if (entry) entry.faults = (entry.faults ?? 0) + 1;
    },
    queueCleared: () => initialState,
  },
});

export const { queueLoaded, writeSent, writeFaulted, queueCleared } =
  queueSlice.actions;
