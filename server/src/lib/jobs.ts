import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@eqt/core/time';
import PgBoss from 'pg-boss';
import type { Database } from './db/types';
import type { Logger } from './logger';

const POLL_SECONDS = 1;
const STOP_WITHIN_MS = 10 * SECOND_MS;

type WorkOptions = Omit<PgBoss.Queue, 'name'> & {
  /** Jobs that one process runs at once. */
  workers?: number;
};

export type Jobs = {
  /** Declares a queue. A handler that throws is retried with back-off, so it must be repeatable. */
  work<Data extends object>(
    queue: string,
    handler: (data: Data, stopping: AbortSignal) => Promise<void>,
    options?: WorkOptions,
  ): Promise<void>;
  /** Never call it inside a transaction. `startAfter` is in real time. */
  send(
    queue: string,
    data: object,
    options?: PgBoss.SendOptions,
  ): Promise<void>;
  /**
   * Runs `task` at start and every `everyMs` of real time, in each process. It finds what is due by
   * `services.clock`, and checks again under the athlete's lock, so that only one process acts.
   */
  sweep(name: string, everyMs: number, task: () => Promise<void>): void;
  /** Runs a sweep without waiting for its interval. */
  hasten(name: string): void;
  /** Starts work that only this process can do. A shutdown waits for it. */
  run(name: string, task: (stopping: AbortSignal) => Promise<void>): void;
  /** Runs every sweep now, and waits for them. */
  runSweeps(): Promise<void>;
  stop(): Promise<void>;
};

export async function startJobs(
  database: Database,
  logger: Logger,
): Promise<Jobs> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.query({ text, values }) },
    schedule: false,
    maintenanceIntervalSeconds: 10,
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 24,
  });
  boss.on('error', err => logger.error({ err }, 'The job queue failed'));
  await database.exclusively(() => boss.start());

  const stopping = new AbortController();
  const workerIds = new Map<string, string[]>();
  const sweeps = new Map<string, () => Promise<void>>();
  const running = new Set<Promise<void>>();
  const timers: NodeJS.Timeout[] = [];

  function track(name: string, work: Promise<void>): Promise<void> {
    const settled = work
      .catch(err => logger.error({ err, job: name }, 'A job failed'))
      .finally(() => running.delete(settled));
    running.add(settled);
    return work;
  }

  return {
    async work(queue, handler, { workers = 1, ...options } = {}) {
      const terms = {
        name: queue,
        retryLimit: 8,
        retryDelay: 2,
        retryBackoff: true,
        ...options,
      };
      await database.exclusively(() => boss.createQueue(queue, terms));
      const ids: string[] = [];
      workerIds.set(queue, ids);
      for (let index = 0; index < workers; index++) {
        ids[index] = await boss.work<Parameters<typeof handler>[0]>(
          queue,
          { pollingIntervalSeconds: POLL_SECONDS },
          async ([job]) => {
            // Looks for the next job without waiting out the interval.
            if (ids[index]) boss.notifyWorker(ids[index]!);
            await track(queue, handler(job!.data, stopping.signal)).catch(
              () => {
                // pg-boss stores what is thrown, and an HTTP error holds tokens.
                throw new Error('See the log');
              },
            );
          },
        );
      }
    },

    async send(queue, data, options = {}) {
      const ids = workerIds.get(queue);
      if (!ids) throw new Error(`The queue ${queue} was never declared`);
      await boss.send(queue, data, options);
      ids.forEach(id => boss.notifyWorker(id));
    },

    sweep(name, everyMs, task) {
      let latest: Promise<void> | undefined;
      const run = (): Promise<void> =>
        (latest ??= track(name, task()).finally(() => (latest = undefined)));
      const tick = (): void => void run().catch(() => {});
      timers.push(setInterval(tick, everyMs), setTimeout(tick));
      sweeps.set(name, async () => {
        await latest;
        if (!stopping.signal.aborted) await run();
      });
    },

    hasten(name) {
      sweeps
        .get(name)?.()
        .catch(() => {});
    },

    run(name, task) {
      track(name, task(stopping.signal));
    },

    async runSweeps() {
      for (const sweep of sweeps.values()) await sweep();
    },

    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      for (const queue of workerIds.keys()) await boss.offWork(queue);
      await Promise.race([
        Promise.all(running),
        sleep(STOP_WITHIN_MS, undefined, { ref: false }),
      ]);
      // A turn of the event loop lets pg-boss record the jobs that have just ended.
      await sleep(0);
      await boss.stop({ graceful: false });
    },
  };
}
