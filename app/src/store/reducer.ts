import { combineSlices } from '@reduxjs/toolkit';
import { connectionSlice } from './connection';
import { queries } from './queries';
import { queueSlice } from './queue';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  sessionSlice,
  queueSlice,
  connectionSlice,
  queries,
);

export type RootState = ReturnType<typeof rootReducer>;
