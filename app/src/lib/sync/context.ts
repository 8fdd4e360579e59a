import type { Store } from '@reduxjs/toolkit';
import type { RootState } from '~/store/reducer';
import type { Send } from '../api/send';
import type { Database } from '../db/database';

/** One account on one phone. `send` must call as that account. */
export interface SyncContext {
  accountId: string;
  database: Database;
  send: Send;
  store: Pick<Store<RootState>, 'getState' | 'dispatch'>;
}
