import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND_MS } from '@eqt/core/time';
import { configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import {
  createMigrate,
  createTransform,
  persistReducer,
  persistStore,
  type MigrationManifest,
} from 'redux-persist';
import { setServerOffset } from '~/lib/clock';
import { database } from '~/lib/db';
import type { ConnectionState } from './connection';
import { queries, rereadAll } from './queries';
import type { QueueState } from './queue';
import { rootReducer, type RootState } from './reducer';

/** Keyed by the version that each one leads to. Add one whenever a stored slice changes shape. */
const MIGRATIONS: MigrationManifest = {};
const VERSION = 1;

/** AsyncStorage fails on large values. Launch queues the rest again from SQLite. */
const MAX_STORED_ENTRIES = 100;

const transforms = [
  createTransform(
    (queue: QueueState) => ({
      ...queue,
      entries: queue.entries.slice(0, MAX_STORED_ENTRIES),
    }),
    null,
    { whitelist: ['queue'] },
  ),
  createTransform(
    (connection: ConnectionState) => ({ ...connection, trouble: null }),
    null,
    { whitelist: ['connection'] },
  ),
];

export const store = configureStore({
  reducer: persistReducer<RootState>(
    {
      key: 'root',
      version: VERSION,
      storage: AsyncStorage,
      migrate: createMigrate(MIGRATIONS),
      transforms,
      blacklist: [queries.reducerPath],
      timeout: 0,
    },
    rootReducer,
  ),
  // redux-persist's own actions carry functions, and walking a long queue on each action is slow.
  middleware: defaults =>
    defaults({
      serializableCheck: false,
      immutableCheck: false,
      thunk: { extraArgument: database },
    }).concat(queries.middleware),
  // The default waits for a frame, and none is drawn in the background.
  enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
});

database.onChange(topics => store.dispatch(rereadAll(topics)));

let offsetReadBy = 0;
store.subscribe(() => {
  const { offsetMs } = store.getState().connection;
  setServerOffset(offsetMs);
  // Any reply can nudge the offset, and a nudge changes nothing on screen.
  if (Math.abs(offsetMs - offsetReadBy) < SECOND_MS) return;
  offsetReadBy = offsetMs;
  store.dispatch(rereadAll(['clock']));
});

export const persistor = persistStore(store);

export const useAppState = useSelector.withTypes<RootState>();
