import type { Topic } from './kinds';
import { takeChanges } from './changes';

export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's connection that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(
    source: string,
    ...params: SqlValue[]
  ): Promise<{ lastInsertRowId: number; changes: number }>;
  getAllAsync<Row>(source: string, ...params: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(
    source: string,
    ...params: SqlValue[]
  ): Promise<Row | null>;
}

type Work<Result> = (sql: Sql) => Promise<Result>;

/** Work takes turns on one connection, so never call these from inside each other. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  transact<Result>(work: Work<Result>): Promise<Result>;
  /** Hears what each committed transaction changed. Returns the function that stops listening. */
  onChange(listener: (topics: Topic[]) => void): () => void;
}

async function inTransaction<Result>(
  sql: Sql,
  work: Work<Result>,
): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // A full disk has rolled back already, and the first error is the one to tell.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function prepare(sql: Sql, migrations: readonly string[]): Promise<void> {
  await sql.execAsync(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;',
  );
  const stored = await sql.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = stored?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      'A newer version of the app stored this data. Update the app to open it.',
    );
  }
  if (version === migrations.length) return;
  await inTransaction(sql, () =>
    sql.execAsync(
      `${migrations.slice(version).join(';')}; PRAGMA user_version = ${migrations.length}`,
    ),
  );
}

const isAlive = (sql: Sql): Promise<boolean> =>
  sql.getFirstAsync('SELECT 1').then(
    () => true,
    () => false,
  );

/**
 * Opens on first use, and again on the next use if that failed. Android can close the connection
 * under running JavaScript, which rolls its work back, so that work is done again on a new one.
 */
export function createDatabase(
  open: () => Promise<Sql>,
  migrations: readonly string[],
): Database {
  let connection: Sql | undefined;
  let prepared = false;
  let lastTurn: Promise<unknown> = Promise.resolve();
  const listeners = new Set<(topics: Topic[]) => void>();

  async function attempt<Result>(work: Work<Result>): Promise<Result> {
    connection ??= await open();
    if (!prepared) await prepare(connection, migrations);
    prepared = true;
    return work(connection);
  }

  function read<Result>(work: Work<Result>): Promise<Result> {
    const turn = lastTurn
      .then(() => attempt(work))
      .catch(async (error: unknown) => {
        if (!connection || (await isAlive(connection))) throw error;
        connection = undefined;
        prepared = false;
        return attempt(work);
      });
    lastTurn = turn.catch(() => {});
    return turn;
  }

  const transact: Database['transact'] = work =>
    read(async sql => {
      let topics: Topic[] = [];
      const result = await inTransaction(sql, work).finally(() => {
        topics = takeChanges(sql);
      });
      if (topics.length) listeners.forEach(listener => listener(topics));
      return result;
    });

  return {
    read,
    transact,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
