import { toInstant } from '@eqt/core/time';
import type { Extras } from '../../src/express/app';
import { startServer } from '../../src/express/server';
import type { Clock } from '../../src/lib/clock';
import { createLogger } from '../../src/lib/logger';
import type { Services } from '../../src/lib/services';
import { readSettings } from '../../src/lib/settings';
import { type Client, clientFor, signUp, type TestAthlete } from './client';
import { freshStorage, type Storage } from './storage';

// express-zod-api adds a listener to the process for each server.
process.setMaxListeners(0);

/** Stands still until it is moved. A session lapses after 180 days without a call. */
export type TestClock = Clock & {
  set(time: number | string): void;
  advance(ms: number): void;
  /** The ISO time `ms` from now. */
  at(ms?: number): string;
};

export function testClock(start: number | string = Date.now()): TestClock {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set: time => void (now = new Date(time).getTime()),
    advance: ms => void (now += ms),
    at: (ms = 0) => toInstant(now + ms),
  };
}

/** Its own calls carry no token. */
export type TestServer = Client & {
  url: string;
  services: Services;
  clock: TestClock;
  storage: Storage;
  /** Every line logged. Errors are printed too. */
  logs: string[];
  signUp(displayName?: string): Promise<TestAthlete>;
  /** Stops, runs `meanwhile`, and starts again on the same data and port. */
  restart(meanwhile?: () => Promise<unknown>): Promise<void>;
  close(): Promise<void>;
};

type Options = Extras & {
  env?: Record<string, string>;
  clock?: TestClock;
  /** Left in place by `close`. */
  storage?: Storage;
};

/** The real server on a free port, with an empty database. */
export async function startTestServer({
  env,
  clock = testClock(),
  storage: given,
  ...extras
}: Options = {}): Promise<TestServer> {
  const storage = given ?? (await freshStorage());
  const logs: string[] = [];
  const start = (PORT: string): ReturnType<typeof startServer> => {
    const settings = readSettings({
      LOG_LEVEL: 'debug',
      PORT,
      ...storage.env,
      ...env,
    });
    const logger = createLogger(settings, {
      write(line) {
        logs.push(line);
        if (line.startsWith('{"level":50')) process.stderr.write(line);
      },
    });
    return startServer({ settings, clock, logger, ...extras });
  };

  let running = await start('0');
  const { url } = running;
  return {
    ...clientFor(() => url),
    url,
    get services() {
      return running.services;
    },
    clock,
    storage,
    logs,
    signUp: displayName => signUp(() => url, displayName),
    async restart(meanwhile) {
      await running.close();
      await meanwhile?.();
      running = await start(new URL(url).port);
    },
    async close() {
      await running.close();
      if (!given) await storage.remove();
    },
  };
}
