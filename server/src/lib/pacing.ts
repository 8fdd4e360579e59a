// How long work leaves room for other athletes' calls.
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

/** Enough for a call to be answered. */
const LONGEST_REST_MS = 20;

/** The embedded database serves nobody else during a transaction. */
const LONGEST_PART_MS = 60;

/** The embedded database never yields by itself, and requests must get their turn. */
export const letOthersIn = (): Promise<void> => setImmediate();

/** Rests for as long as the work took, so that no call waits for two such steps. */
export async function withRest<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  const began = performance.now();
  const result = await work();
  await sleep(Math.min(LONGEST_REST_MS, performance.now() - began));
  return result;
}

/** Gives a way to cut lists into parts that are each soon done, going by how long the last part took. */
export function partsByTime(
  firstSize: number,
): <Item>(items: Item[]) => AsyncGenerator<{ part: Item[]; isLast: boolean }> {
  let size = firstSize;
  return async function* (items) {
    let left = items;
    for (;;) {
      const partsLeft = Math.max(1, Math.ceil(left.length / size));
      const part = left.slice(0, Math.ceil(left.length / partsLeft));
      left = left.slice(part.length);
      const began = performance.now();
      yield { part, isLast: left.length === 0 };
      const tookMs = performance.now() - began;
      // A short part says more of a transaction's fixed cost than of its items'.
      if (part.length >= firstSize)
        size = Math.max(firstSize, (part.length * LONGEST_PART_MS) / tookMs);
      if (left.length === 0) return;
      await letOthersIn();
    }
  };
}
