import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@eqt/core/time';
import pg from 'pg';
import type { Logger } from './logger';
import type { Settings } from './settings';

const RETRY_MS = 50;

/** Has PostgreSQL notice within a minute that a process's machine is gone. */
const PROBE_OFTEN =
  'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3';

type Release = () => Promise<void>;

/** Named locks across all processes, for work that outlasts a transaction, such as a call to Strava. */
export type Locks = {
  /** Null if it is taken. */
  tryTake(name: string): Promise<Release | null>;
  /** Waits for the lock, and holds it while `work` runs. */
  holding<T>(name: string, work: () => Promise<T>): Promise<T>;
  close(): Promise<void>;
};

/**
 * They are PostgreSQL's advisory locks, on a connection of their own, so a process that dies frees
 * them at once. An embedded database has only this process to keep out.
 */
export function openLocks({ DATABASE_URL }: Settings, logger: Logger): Locks {
  const held = new Set<string>();
  const session = DATABASE_URL
    ? new pg.Pool({
        connectionString: DATABASE_URL,
        connectionTimeoutMillis: 10 * SECOND_MS,
        keepAlive: true,
        max: 1,
        idleTimeoutMillis: 0,
        onConnect: client => client.on('error', () => {}).query(PROBE_OFTEN),
      }).on('error', err => logger.warn({ err }, 'Lost the locks’ connection'))
    : null;

  async function call(lockFunction: string, name: string): Promise<boolean> {
    const reply = await session?.query(
      `select ${lockFunction}(hashtextextended($1, 0)) as granted`,
      [name],
    );
    return reply?.rows[0].granted ?? true;
  }

  async function tryTake(name: string): Promise<Release | null> {
    if (held.has(name)) return null;
    held.add(name);
    let granted = false;
    try {
      granted = await call('pg_try_advisory_lock', name);
    } finally {
      if (!granted) held.delete(name);
    }
    if (!granted) return null;
    return async () => {
      // A failure closes the connection, which frees the lock as well.
      await call('pg_advisory_unlock', name).catch(() => {});
      held.delete(name);
    };
  }

  return {
    tryTake,
    async holding(name, work) {
      let release: Release | null;
      while (!(release = await tryTake(name))) await sleep(RETRY_MS);
      return work().finally(release);
    },
    close: async () => session?.end(),
  };
}
