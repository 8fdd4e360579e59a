import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { athletes } from '../src/lib/db/schema/athletes';
import { withAthlete } from '../src/lib/turns';
import { runAt, save } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { services } = server;
afterAll(() => server.close());

const addToName = (tx, id) =>
  tx
    .update(athletes)
    .set({ displayName: sql`display_name || '!'` })
    .where(eq(athletes.id, id));
const nameOf = async athlete => (await athlete.pull()).profile.displayName;

test('work that is a bare query runs once', async () => {
  const ann = await server.signUp('Ann');
  await withAthlete(services, ann.id, tx => addToName(tx, ann.id));
  expect(await nameOf(ann)).toBe('Ann!');
});

test('work that fails is rolled back', async () => {
  const ann = await server.signUp('Ann');
  const failing = withAthlete(services, ann.id, async tx => {
    await addToName(tx, ann.id);
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect(await nameOf(ann)).toBe('Ann');
});

test('work for an athlete who is gone is refused as such, and leaves nothing', async () => {
  const ann = await server.signUp('Ann');
  for (const work of [tx => addToName(tx, ann.id), () => JSON.parse('')]) {
    await expect(
      withAthlete(services, [ann.id, randomUUID()], work),
    ).rejects.toMatchObject({ status: 404 });
  }
  expect(await nameOf(ann)).toBe('Ann');
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a connection lost in a transaction costs only that transaction',
  async () => {
    const ann = await server.signUp('Ann');
    for (
      let count = 0;
      count <= services.settings.DATABASE_POOL_SIZE;
      count++
    ) {
      const cut = withAthlete(services, ann.id, async tx => {
        await addToName(tx, ann.id);
        await tx.execute('select pg_terminate_backend(pg_backend_pid())');
      });
      await expect(cut).rejects.toThrow();
    }
    await save(ann, runAt(0));
    expect(await nameOf(ann)).toBe('Ann');
  },
);
