import { SECOND_MS } from '@eqt/core/time';
import { syncNow } from '../sync/scheduler';
import { createCollector } from './collector';

/** Keeps a long queue of writes from being answered by as many calls. */
const REST_MS = SECOND_MS / 2;
const LONGEST_REST_MS = 30 * SECOND_MS;

/** Raises notifications as they come, and pulls whenever the server's data has changed. Returns the way to stop. */
export function openLiveConnection(accountId: string): () => void {
  const closing = new AbortController();
  const collect = createCollector(accountId, closing.signal);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function listen(known?: string): Promise<void> {
    // The sync banner already tells of a server that can't be reached.
    const changes = await collect(known).catch(() => undefined);
    if (closing.signal.aborted) return;
    if (changes !== undefined && changes !== known) void syncNow();
    failures = changes === undefined ? failures + 1 : 0;
    const rest = Math.min(REST_MS * 2 ** failures, LONGEST_REST_MS);
    timer = setTimeout(() => listen(changes), rest * (0.5 + Math.random() / 2));
  }

  void listen();
  return () => {
    closing.abort();
    clearTimeout(timer);
  };
}
