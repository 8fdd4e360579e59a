import { WINDOW_TOO_LATE } from '@eqt/core/api/challenges';
import { emptySchema } from '@eqt/core/api/common';
import {
  queueLoaded,
  writeFaulted,
  writeSent,
  type QueueEntry,
} from '~/store/queue';
import { ApiError } from '../api/call';
import { dropWrite, getCall, listWriteRefs, parkWrite } from '../data/writes';
import type { SyncContext } from './context';

/** A write that has crashed the server this often is still retried, but no longer holds up other rows. */
const FAULTS_BEFORE_PASSING = 5;

/** SQLite is the truth: whatever the Redux queue has lost is queued again. */
export async function reloadQueue({
  accountId,
  database,
  store,
}: Omit<SyncContext, 'send'>): Promise<void> {
  const writes = await database.read(sql => listWriteRefs(sql, accountId));
  if (store.getState().session.profile?.id === accountId)
    store.dispatch(queueLoaded({ accountId, writes }));
}

const isRefusal = ({ status }: ApiError): boolean =>
  status !== null && status < 500 && ![401, 408, 429].includes(status);

async function sendWrite(
  { accountId, database, send, store }: SyncContext,
  { seq }: QueueEntry,
): Promise<void> {
  const call = await database.read(sql => getCall(sql, accountId, seq));
  try {
    if (call) await send(call, emptySchema);
  } catch (error) {
    if (!(error instanceof ApiError) || !isRefusal(error)) throw error;
    if (error.code !== WINDOW_TOO_LATE)
      return database.transact(sql => parkWrite(sql, seq, error.message));
  }
  await database.transact(sql => dropWrite(sql, seq));
  store.dispatch(writeSent(seq));
}

/** Sends the queue in order. Returns the failure of a write that it had to pass over, if any. */
export async function pushWrites(
  context: SyncContext,
): Promise<ApiError | undefined> {
  await reloadQueue(context);
  const { queue } = context.store.getState();
  const passedOver = new Map<string, ApiError>();
  for (const entry of queue.accountId === context.accountId
    ? queue.entries
    : []) {
    if (entry.refusal !== null || passedOver.has(entry.subject)) continue;
    try {
      await sendWrite(context, entry);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 500) throw error;
      context.store.dispatch(writeFaulted(entry.seq));
      if ((entry.faults ?? 0) < FAULTS_BEFORE_PASSING) throw error;
      passedOver.set(entry.subject, error);
    }
  }
  await reloadQueue(context);
  return [...passedOver.values()][0];
}
