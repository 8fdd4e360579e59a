import { combineSlices } from '@reduxjs/toolkit';
import { connectionSlice } from './connection';
import { queueSlice } from './queue';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  sessionSlice,
  queueSlice,
  connectionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
