import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { RULES_VERSION } from '@eqt/core/rulesVersion';
import { HOUR_MS } from '@eqt/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { operate } from '../src/commands/operate';
import { migrationCount } from '../src/lib/db/open';
import { readSettings } from '../src/lib/settings';
import { athleteOf, ok, PASSWORD } from './support/client';
import { runAt, save } from './support/fixtures';
import { startTestServer, testClock } from './support/server';
import { blankStorage } from './support/storage';

const folder = fileURLToPath(new URL('samples/', import.meta.url));
const samples = readdirSync(folder).flatMap(
  file => /^(.*)\.backup$/.exec(file)?.[1] ?? [],
);

const inOrder = changes => ({
  ...changes,
  ...Object.fromEntries(
    ['activities', 'enrollments', 'badges'].map(list => [
      list,
      changes[list].toSorted((a, b) => a.id.localeCompare(b.id)),
    ]),
  ),
});

test('there is a sample of the current schema', () => {
  expect(samples).toContain(`schema-${migrationCount()}`);
});

test.each(samples)(
  'a database stored as %s migrates, reads the same and goes on counting',
  async sample => {
    const held = JSON.parse(readFileSync(`${folder}${sample}.json`, 'utf8'));
    // Its sums are worked out again under later rules.
    for (const { tally } of held.enrollments)
      if (tally) tally.rulesVersion = RULES_VERSION;
    const storage = await blankStorage();
    onTestFinished(storage.remove);
    await operate(readSettings(storage.env), [
      'restore',
      `${folder}${sample}.backup`,
    ]);
    const server = await startTestServer({
      storage,
      clock: testClock(held.now),
    });
    onTestFinished(server.close);

    const session = await ok(
      server.post('/auth/email', {
        mode: 'signIn',
        email: held.profile.email,
        password: PASSWORD,
      }),
    );
    const athlete = athleteOf(() => server.url, session);
    const changes = await athlete.pull();
    expect(inOrder(changes)).toMatchObject(inOrder(held));

    await save(athlete, runAt(server.clock.at(-2 * HOUR_MS)));
    expect((await athlete.pull(changes.cursor)).enrollments).toMatchObject([
      { progress: 31_097.5 },
    ]);
  },
);
