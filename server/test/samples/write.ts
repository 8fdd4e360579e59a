// Usage: tsx server/test/samples/write.ts
// Stores a sample of the current schema, for the migration test. Run it once for each release that adds a migration.
import { rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { operate } from '../../src/commands/operate';
import { migrationCount } from '../../src/lib/db/open';
import { liveALittle } from '../support/history';
import { startTestServer, testClock } from '../support/server';

const stem = fileURLToPath(
  new URL(`schema-${migrationCount()}`, import.meta.url),
);

const server = await startTestServer({ clock: testClock('2026-06-01') });
const athlete = await server.signUp('Sample');
await liveALittle(athlete, server.clock.now());
const { profile, activities, enrollments, badges, now } = await athlete.pull();
await writeFile(
  `${stem}.json`,
  JSON.stringify({ now, profile, activities, enrollments, badges }),
);
await rm(`${stem}.backup`, { force: true });
await server.restart(() =>
  operate(server.services.settings, ['backup', `${stem}.backup`]),
);
await server.close();
