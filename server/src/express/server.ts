import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { registerJobs } from '../jobs';
import { type Clock, systemClock } from '../lib/clock';
import { migrate, openDatabase } from '../lib/db/open';
import { ensureEpoch, generatedKey } from '../lib/installation';
import { startJobs } from '../lib/jobs';
import { openLive } from '../lib/live';
import { openLocks } from '../lib/locks';
import { createLogger, type Logger } from '../lib/logger';
import { createRateLimits } from '../lib/rateLimits';
import { createSecrets } from '../lib/secrets';
import type { Services } from '../lib/services';
import type { Settings } from '../lib/settings';
import { createApp, type Extras } from './app';

const DRAIN_MS = 10 * SECOND_MS;
const SILENCE_MS = 2 * MINUTE_MS;
const TIMEOUTS = {
  // Longer than the idle time of common proxies, so that they close a connection first.
  keepAliveTimeout: 65 * SECOND_MS,
  // An archive may take hours to upload.
  requestTimeout: 12 * HOUR_MS,
};

export type ServerOptions = Extras & {
  settings: Settings;
  clock?: Clock;
  logger?: Logger;
};

export type RunningServer = {
  url: string;
  services: Services;
  /** Finishes the requests and jobs under way, then closes the database. */
  close(): Promise<void>;
};

async function listen(
  server: Server,
  { HOST, PORT }: Settings,
): Promise<string> {
  await once(server.listen(PORT, HOST), 'listening').catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${PORT} is in use. Set PORT to another.`)
      : error;
  });
  const { port } = server.address() as AddressInfo;
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
}

async function drain(server: Server): Promise<void> {
  const closed = new Promise(resolve => server.close(resolve));
  const idle = setInterval(() => server.closeIdleConnections(), 20);
  const patience = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await closed;
  clearInterval(idle);
  clearTimeout(patience);
}

export async function startServer({
  settings,
  clock = systemClock,
  logger = createLogger(settings),
  ...extras
}: ServerOptions): Promise<RunningServer> {
  // Undone in reverse order, by `close` or when a later step fails.
  const opened: (() => Promise<void>)[] = [];
  const closeAll = async (): Promise<void> => {
    for (const close of opened.splice(0).reverse()) await close();
  };

  try {
    const database = await openDatabase(settings, logger);
    opened.push(database.close);
    const { db, transaction } = database;
    await migrate(database);
    await ensureEpoch(db);
    const key = await generatedKey(db, settings);

    const locks = openLocks(settings, logger);
    opened.push(locks.close);
    const jobs = await startJobs(database, logger);
    opened.push(jobs.stop);
    const live = await openLive({ db, listen: database.listen, logger });
    const server = createServer(TIMEOUTS).setTimeout(SILENCE_MS);
    // Closing `live` ends the long polls, which would hold up the drain.
    opened.push(
      async () => void (await Promise.all([live.close(), drain(server)])),
    );

    const url = await listen(server, settings);
    const services: Services = {
      settings,
      publicUrl: settings.PUBLIC_URL ?? url,
      clock,
      logger,
      db,
      transaction,
      jobs,
      locks,
      live,
      limits: createRateLimits(database, settings),
      secrets: createSecrets(key, settings.SECRET_KEY),
    };
    const app = createApp(services, extras);
    const ready = registerJobs(services);
    server.on('request', (request, response) =>
      ready.then(
        () => app(request, response),
        () => response.destroy(),
      ),
    );
    await ready;
    return { url, services, close: closeAll };
  } catch (error) {
    await closeAll();
    throw error;
  }
}
