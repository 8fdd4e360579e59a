import { store } from '~/store';
import { read, transact } from '../db';
import type { Sql } from '../db/database';

type Work<Args extends unknown[], Result> = (
  sql: Sql,
  accountId: string,
  ...args: Args
) => Promise<Result>;

const asAthlete =
  (run: typeof transact) =>
  async <Args extends unknown[], Result>(
    work: Work<Args, Result>,
    ...args: Args
  ): Promise<Result> => {
    const { profile } = store.getState().session;
    if (!profile) throw new Error('Nobody is signed in.');
    return run(sql => work(sql, profile.id, ...args));
  };

/** Runs a write of the data layer for the signed-in athlete: `commit(deleteActivity, id)`. */
export const commit = asAthlete(transact);

/** Runs a read in the same way, for an answer that a tap needs once. */
export const readOnce = asAthlete(read);
