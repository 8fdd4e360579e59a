import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../logger';
import {
  BEGIN_SNAPSHOT,
  type Database,
  type Db,
  DRIZZLE_OPTIONS,
} from './types';

const SCHEMA_LOCK = 7_311_001;

/** Holds its own connection, and takes a new one whenever that is lost. */
async function listen(
  config: pg.ClientConfig,
  channel: string,
  onPayload: (payload: string) => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config)
      .on('notification', ({ payload }) => onPayload(payload ?? ''))
      .on('error', () => {})
      .once('end', () => {
        if (stopped) return;
        retry = setTimeout(
          () => connect().catch(() => client.end()),
          SECOND_MS,
        );
      });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

const handleOn = (client: pg.Pool | pg.PoolClient): Db =>
  drizzle(client, DRIZZLE_OPTIONS) as unknown as Db;

export function openPostgres(
  connectionString: string,
  poolSize: number,
  logger: Logger,
): Database {
  const config = {
    connectionString,
    connectionTimeoutMillis: 10 * SECOND_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: MINUTE_MS,
  };
  // Connections stay open, since a call that has to make one takes several times as long.
  const pool = new pg.Pool({ ...config, max: poolSize, idleTimeoutMillis: 0 })
    .on('error', err => logger.warn({ err }, 'Lost a database connection'))
    // The query under way rejects too; without a listener the process would end.
    .on('connect', client => client.on('error', () => {}));

  // One handle per connection, so that its prepared queries outlive a transaction.
  const handles = new WeakMap<pg.PoolClient, Db>();
  async function transaction<T>(
    work: (tx: Db) => Promise<T>,
    options?: { snapshot: boolean },
  ): Promise<T> {
    const client = await pool.connect();
    if (!handles.has(client)) handles.set(client, handleOn(client));
    const tx = handles.get(client)!;
    let broken = false;
    try {
      await client.query(
        options?.snapshot ? `begin ${BEGIN_SNAPSHOT}` : 'begin',
      );
      const result = await work(tx);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    db: handleOn(pool),
    transaction,
    async query(query) {
      const { rows, rowCount } = [await pool.query(query)].flat().at(-1)!;
      return { rows, rowCount: rowCount ?? 0 };
    },
    async exclusively(work) {
      const client = await pool.connect();
      try {
        await client.query(`select pg_advisory_lock(${SCHEMA_LOCK})`);
        const result = await work();
        await client.query(`select pg_advisory_unlock(${SCHEMA_LOCK})`);
        client.release();
        return result;
      } catch (error) {
        // Closing the connection gives up the lock.
        client.release(true);
        throw error;
      }
    },
    listen: (channel, onPayload) => listen(config, channel, onPayload),
    close: () => pool.end(),
  };
}
