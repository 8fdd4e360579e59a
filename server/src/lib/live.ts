import { LIVE_WAIT_MS } from '@eqt/core/api/notifications';
import { sql } from 'drizzle-orm';
import type { Database, Db } from './db/types';
import type { Logger } from './logger';

const CHANNEL = 'athlete_news';
/** PostgreSQL takes payloads of up to 8,000 bytes. */
const IDS_PER_PAYLOAD = 200;
const GATHER_MS = 50;
const MAX_WAITING_PER_ATHLETE = 20;

export type Live = {
  /** Call it after the commit. Wakes are gathered, since a NOTIFY in each save would make all commits take turns. */
  wake(athleteIds: string[]): void;
  /** Resolves when any process wakes the athlete, or else on abort, on shutdown or after a while. */
  wait(athleteId: string, signal: AbortSignal): Promise<void>;
  close(): Promise<void>;
};

/** Wakes the athletes in every process. In a transaction, that happens as it commits. */
export async function broadcastWake(
  db: Db,
  athleteIds: string[],
): Promise<void> {
  for (let from = 0; from < athleteIds.length; from += IDS_PER_PAYLOAD) {
    const payload = athleteIds.slice(from, from + IDS_PER_PAYLOAD).join();
    await db.execute(sql`select pg_notify(${CHANNEL}, ${payload})`);
  }
}

/** A wake that gets lost only delays: whoever waits looks at the database afterwards. */
export async function openLive({
  db,
  listen,
  logger,
}: Pick<Database, 'db' | 'listen'> & { logger: Logger }): Promise<Live> {
  const waiting = new Map<string, Set<() => void>>();
  const gathered = new Set<string>();
  let gathering: NodeJS.Timeout | undefined;
  let closed = false;

  const release = (athleteId: string): void =>
    waiting.get(athleteId)?.forEach(end => end());
  const stopListening = await listen(CHANNEL, payload =>
    payload.split(',').forEach(release),
  );

  async function sendGathered(): Promise<void> {
    clearTimeout(gathering);
    gathering = undefined;
    const athleteIds = [...gathered];
    gathered.clear();
    await broadcastWake(db, athleteIds).catch(err =>
      logger.warn({ err }, 'Could not wake live connections'),
    );
  }

  return {
    wake(athleteIds) {
      if (closed) return;
      athleteIds.forEach(id => gathered.add(id));
      gathering ??= setTimeout(sendGathered, GATHER_MS);
    },

    wait: (athleteId, signal) =>
      new Promise(resolve => {
        if (closed || signal.aborted) return resolve();
        const ends = waiting.get(athleteId) ?? new Set();
        const timer = setTimeout(end, LIVE_WAIT_MS);
        function end(): void {
          clearTimeout(timer);
          signal.removeEventListener('abort', end);
          ends.delete(end);
          if (!ends.size) waiting.delete(athleteId);
          resolve();
        }
        signal.addEventListener('abort', end);
        waiting.set(athleteId, ends.add(end));
        if (ends.size > MAX_WAITING_PER_ATHLETE) [...ends][0]?.();
      }),

    async close() {
      closed = true;
      [...waiting.keys()].forEach(release);
      await sendGathered();
      await stopListening();
    },
  };
}
