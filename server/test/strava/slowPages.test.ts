import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ALL_TIME, MINUTE, useStrava } from './support';

const world = useStrava();
const { clock, athlete, idle } = world;

// As on a slow machine, where each page is stored in several parts.
beforeEach(() => {
  const now = performance.now.bind(performance);
  vi.spyOn(performance, 'now').mockImplementation(() => 100 * now());
});
afterEach(() => vi.restoreAllMocks());

test('pages that are stored in parts bring each activity once', async () => {
  const ann = await athlete();
  ann.uploadMany(250);
  expect(await ann.runImport(ALL_TIME)).toMatchObject({
    state: 'done',
    imported: 250,
    duplicates: 0,
  });
  expect(await ann.counting()).toHaveLength(250);
});

test('a later part that always fails stops the import, which keeps the parts before it', async () => {
  const ann = await athlete();
  ann.uploadMany(150);
  await world.server.services.db.execute(
    sql`alter table import_rows add constraint fault check (position <= 100) not valid`,
  );
  const { id } = await ann.runImport(ALL_TIME);
  for (let tries = 0; tries < 8; tries++) {
    clock.advance(2 * MINUTE);
    await idle();
  }
  expect(await ann.report(id)).toMatchObject({
    imported: 100,
    error: { code: 'server_error' },
  });
});
