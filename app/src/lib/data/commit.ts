import { store } from '~/store';
import { transact } from '../db';
import type { Sql } from '../db/database';
import { applyWrite, type LocalChange, type Write } from './writes';

/** Runs a write of the data layer for the signed-in athlete: `commit(deleteActivity, id)`. */
export async function commit<Args extends unknown[], Result>(
  work: (sql: Sql, accountId: string, ...args: Args) => Promise<Result>,
  ...args: Args
): Promise<Result> {
  const { profile } = store.getState().session;
  if (!profile) throw new Error('Nobody is signed in.');
  return transact(sql => work(sql, profile.id, ...args));
}

export const commitWrite = (
  write: Write,
  change?: LocalChange,
): Promise<void> => commit(applyWrite, write, change);
