import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@eqt/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { athleteOf, clientFor, ok, signUp } from './support/client';
import { join, RUN_100_KM, runAt, save } from './support/fixtures';
import { startMailbox } from './support/mailbox';
import { spawnServer } from './support/process';
import { freshStorage } from './support/storage';

describe.runIf(process.env.TEST_DATABASE_URL)(
  'two processes on one PostgreSQL',
  () => {
    let storage, mailbox, servers, doors;

    beforeAll(async () => {
      [storage, mailbox] = [await freshStorage(), await startMailbox()];
      // Together, on an empty database, so that they race to migrate it and to make its key.
      servers = await Promise.all(
        ['one', 'two'].map(name =>
          spawnServer({
            ...storage.env,
            DATA_DIR: `${storage.env.DATA_DIR}/${name}`,
            SMTP_URL: mailbox.url,
          }),
        ),
      );
      doors = servers.map(({ url }) => clientFor(() => url));
    });

    afterAll(async () => {
      await Promise.all(servers.map(server => server.stop()));
      await mailbox.close();
      await storage.remove();
    });

    const throughBoth = athlete =>
      servers.map(({ url }) => athleteOf(() => url, athlete));

    test('each badge is awarded once, and each kilometre counted once', async () => {
      for (let round = 0; round < 5; round++) {
        const phones = throughBoth(await signUp(() => servers[round % 2].url));
        await join(
          phones[0],
          RUN_100_KM,
          new Date(Date.now() - 30 * DAY_MS).toISOString(),
        );
        const runs = Array.from({ length: 10 }, (_, day) => [
          runAt(Date.now() - (day + 1) * DAY_MS),
          randomUUID(),
        ]);
        await Promise.all([
          ...runs.map(run => save(phones[0], ...run)),
          ...runs.toReversed().map(run => save(phones[1], ...run)),
        ]);
        const changes = await phones[1].pull();
        expect(changes.activities).toHaveLength(10);
        expect(changes).toMatchObject({
          enrollments: [{ state: 'completed', progress: 100_000 }],
          badges: [{ earnedAt: runs[0][0].endedAt }],
        });
      }
    });

    test('rate limits are shared', async () => {
      const replies = await Promise.all(
        Array.from({ length: 16 }, (_, count) =>
          doors[count % 2].post('/auth/email', {
            mode: 'signIn',
            email: 'a@example.com',
            password: 'guess',
          }),
        ),
      );
      expect(replies.map(reply => reply.status).sort()).toEqual([
        ...Array(10).fill(401),
        ...Array(6).fill(429),
      ]);
    });

    test('each job runs once, whichever process sealed and sent it', async () => {
      const athletes = await Promise.all(
        Array.from({ length: 20 }, () => signUp(() => servers[0].url)),
      );
      await Promise.all(
        athletes.map(({ email }, count) =>
          ok(doors[count % 2].post('/auth/reset-code', { email })),
        ),
      );
      const mails = () =>
        athletes.map(({ email }) => mailbox.mailsTo(email).length);
      await expect.poll(mails, { timeout: 60_000 }).not.toContain(0);

      const endings = await Promise.all(servers.map(server => server.stop()));
      expect(mails()).toEqual(Array(20).fill(1));
      expect(endings.map(({ output }) => output).join()).not.toContain(
        '"level":50',
      );
    });
  },
);
