import { WINDOW_TOO_LATE } from '@eqt/core/api/challenges';
import { emptySchema } from '@eqt/core/api/common';
import {
  queueLoaded,
  writeFaulted,
  writeSent,
  type QueueEntry,
} from '~/store/queue';
import { ApiError } from '../api/call';
import { toCall } from '../api/typed';
import { noteLate } from '../data/attemptNotes';
import { getChange, listWriteRefs, markSent, parkWrite } from '../data/writes';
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
  const change = await database.read(sql => getChange(sql, accountId, seq));
  if (!change) return;
  const { type, ...input } = change;
  try {
    await send(toCall(type, input), emptySchema);
  } catch (error) {
    if (!(error instanceof ApiError) || !isRefusal(error)) throw error;
    if (error.code !== WINDOW_TOO_LATE)
      return database.transact(sql => parkWrite(sql, seq, error.message));
    if (change.type === 'reportWindow')
      await database.transact(sql => noteLate(sql, accountId, change));
  }
  await database.transact(sql => markSent(sql, seq));
  store.dispatch(writeSent(seq));
}

/** Oldest first, without those that the server refused. */
export async function waitingWrites(
  context: SyncContext,
): Promise<QueueEntry[]> {
  await reloadQueue(context);
  const { queue } = context.store.getState();
  return queue.accountId === context.accountId
    ? queue.entries.filter(entry => entry.refusal === null)
    : [];
}

/** Sends the queue in order. Returns the failure of a write that it had to pass over, if any. */
export async function pushWrites(
  context: SyncContext,
): Promise<ApiError | undefined> {
  const passedOver = new Map<string, ApiError>();
  for (const entry of await waitingWrites(context)) {
    if (passedOver.has(entry.subject)) continue;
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
