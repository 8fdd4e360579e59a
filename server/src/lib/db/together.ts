/**
 * Sends the first statement of each step in one round trip; they run in the order given.
 * Unlike `Promise.all` it waits for every step, so that none is still writing after a rollback.
 */
export async function together<Results extends unknown[]>(
  ...steps: { [Index in keyof Results]: () => Promise<Results[Index]> }
): Promise<Results> {
  const started = steps.map(async step => step());
  await Promise.allSettled(started);
  return Promise.all(started) as Promise<Results>;
}
