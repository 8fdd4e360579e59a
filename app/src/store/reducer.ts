import { combineSlices } from '@reduxjs/toolkit';
import { connectionSlice } from './connection';
import { leavingSlice } from './leaving';
import { queries } from './queries';
import { queueSlice } from './queue';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  sessionSlice,
  queueSlice,
  connectionSlice,
  leavingSlice,
  queries,
);

export type RootState = ReturnType<typeof rootReducer>;
