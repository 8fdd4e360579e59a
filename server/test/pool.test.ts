import { HOUR_MS } from '@eqt/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openPostgres } from '../src/lib/db/postgres';

const url = process.env.TEST_DATABASE_URL;

test.runIf(url)(
  'a call after a quiet hour needs no new connection',
  async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const database = openPostgres(url, 2, console);
    onTestFinished(() => database.close().finally(vi.useRealTimers));
    const backend = () => database.query({ text: 'select pg_backend_pid()' });

    const first = await backend();
    vi.advanceTimersByTime(HOUR_MS);
    expect(await backend()).toEqual(first);
  },
);
