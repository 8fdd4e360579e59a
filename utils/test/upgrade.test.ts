// The samples are a server and a phone as release 0.1.0 left them, with a write of each kind unsent.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import axios from 'axios';
import { expect, onTestFinished, test, vi } from 'vitest';
import { reapplyQueue } from '~/lib/data/perform';
import { listWriteRefs } from '~/lib/data/writes';
import { operate } from '../../server/src/commands/operate';
import { readSettings } from '../../server/src/lib/settings';
import { athleteOf, PASSWORD } from '../../server/test/support/client';
import { startTestServer } from '../../server/test/support/server';
import { blankStorage } from '../../server/test/support/storage';
import { shownOn } from './simulation/household';
import { Phone } from './simulation/phone';

const sample = name => join(import.meta.dirname, 'samples', name);

test('a released phone’s unsent writes outlast the update, and reach a released server’s data', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2026, 5, 1, 1) });
  const storage = await blankStorage();
  await operate(readSettings(storage.env), [
    'restore',
    sample('queue-1.backup'),
  ]);
  const server = await startTestServer({
    storage,
    clock: { now: () => Date.now() },
  });
  onTestFinished(() => server.close().then(storage.remove));

  const phone = new Phone(axios.create({ baseURL: server.url, proxy: false }), {
    email: 'ada@example.com',
    password: PASSWORD,
  });
  phone.disk.exec(readFileSync(sample('queue-1.sql'), 'utf8'));
  await phone.signIn();
  const expected = {
    activities: [{ title: 'Club hills' }, { distanceM: 12_000 }],
    enrollments: [
      { title: 'To the coast' },
      { state: 'active', progress: 22_000 },
      { state: 'abandoned' },
    ],
    attempts: [{ state: 'cancelled', windowsDone: 1 }],
  };
  expect(await shownOn(phone)).toMatchObject(expected);
  await phone.run(reapplyQueue);
  expect(await shownOn(phone)).toMatchObject(expected);

  await phone.sync();
  expect(await phone.run(listWriteRefs)).toEqual([]);
  expect(await shownOn(phone)).toMatchObject(expected);
  expect(await athleteOf(() => server.url, phone.session).pull()).toMatchObject(
    {
      profile: { displayName: 'Ada' },
      notificationPrefs: { milestones: true },
      friendships: [{ state: 'pending' }],
    },
  );
});
