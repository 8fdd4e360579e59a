import { DAY_MS, HOUR_MS, toInstant } from '@eqt/core/time';
import {
  act,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ProfileContext } from '~/util/hooks/useProfile';
import { isHeader, useHistory } from '~/lib/history/list';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { getNote, setNote } from '~/lib/data/notes';
import { database, transact } from '~/lib/db';
import { navigationRef } from '~/lib/routes/ref';
import { localQuery, query } from '~/lib/query';
import { persistor, store } from '~/store';
import { openApp, signUp, sync, user } from './support/app';
import { network } from './support/network';
import { storage } from './support/storage';

const useNote = localQuery(['note'], getNote);

function mount(hook, profile) {
  const signedIn = { profile };
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ProfileContext value={signedIn.profile}>{children}</ProfileContext>
    </Provider>
  );
  return { signedIn, ...renderHook(hook, { wrapper }) };
}

function run(daysAgo) {
  const start = Math.floor(Date.now() / DAY_MS - daysAgo) * DAY_MS;
  return {
    sport: 'run',
    source: 'manual',
    title: `Run ${daysAgo}`,
    distanceM: 10_000,
    elevGainM: 0,
    movingSec: 3600,
    startedAt: toInstant(start),
    endedAt: toInstant(start + HOUR_MS),
  };
}

const settle = () => act(() => new Promise(done => setTimeout(done, 50)));

/** The names of the cached queries that `work` makes run again. */
async function rerunBy(work) {
  await settle();
  const before = store.getState().queries.queries;
  await act(work);
  await settle();
  return Object.entries(store.getState().queries.queries)
    .filter(([key, entry]) => entry.requestId !== before[key]?.requestId)
    .map(([key]) => key.split('#')[0]);
}

test('a pull reruns only the queries whose rows it changed', async () => {
  const account = await signUp();
  await act(() => commit(storeActivity, crypto.randomUUID(), run(1)));
  await openApp('History');
  await screen.findByTestId('history');

  expect(await rerunBy(sync)).toEqual([]);
  account.notificationPrefs = { ...account.notificationPrefs, friends: true };
  expect(await rerunBy(sync)).toEqual(['getPrefs']);
});

test('a transaction tells of its changes once, and only if it commits', async () => {
  const heard = jest.fn();
  const stop = database.onChange(heard);
  const write = (value, fail = false) =>
    transact(async sql => {
      await setNote(sql, 'ada', 'first', value);
      await setNote(sql, 'ada', 'second', value);
      if (fail) throw new Error('The disk is full.');
    });

  await expect(write(1, true)).rejects.toThrow('disk');
  await transact(async () => {});
  expect(heard).not.toHaveBeenCalled();
  await write(1);
  await write(1);
  expect(heard.mock.calls).toEqual([[['note']]]);
  stop();
});

test('an answer is for one account, is not stored, and goes with its screen', async () => {
  await transact(sql => setNote(sql, 'ada', 'route', 'Up the Brévent'));
  const seen = [];
  const { result, rerender, unmount, signedIn } = mount(
    () => {
      const note = useNote('route');
      seen.push(note.data);
      return note;
    },
    { id: 'ada' },
  );
  await waitFor(() => expect(result.current.data).toBe('Up the Brévent'));
  await persistor.flush();
  expect(JSON.stringify([...storage.values])).not.toContain('queries');

  seen.length = 0;
  signedIn.profile = { id: 'bea' };
  rerender();
  await waitFor(() => expect(result.current.data).toBeNull());
  expect(seen).not.toContain('Up the Brévent');

  unmount();
  await waitFor(() => expect(store.getState().queries.queries).toEqual({}));
});

test('a slow server holds back no local query, and a reload during it asks again', async () => {
  const replies = [];
  const useSlow = query(() => new Promise(reply => replies.push(reply)));
  const { result } = mount(() => ({ slow: useSlow(), note: useNote('mood') }), {
    id: 'ada',
  });
  await waitFor(() => expect(result.current.note.data).toBeNull());
  await act(() => transact(sql => setNote(sql, 'ada', 'mood', 'fresh')));
  await waitFor(() => expect(result.current.note.data).toBe('fresh'));

  act(result.current.slow.reload);
  await act(async () => replies[0]('old'));
  await waitFor(() => expect(replies).toHaveLength(2));
  await act(async () => replies[1]('new'));
  await waitFor(() => expect(result.current.slow.data).toBe('new'));
});

test('History pages to its end, also when a page is asked for during a reload', async () => {
  const { profile } = await signUp();
  await commit(async (sql, accountId) => {
    // Threes that start together, so that a page ends inside one.
    for (let index = 0; index < 55; index++)
      await storeActivity(
        sql,
        accountId,
        crypto.randomUUID(),
        run(2 + Math.floor(index / 3)),
      );
  });
  network.online = false;
  const all = { words: [], sport: null, month: null };
  const { result } = mount(() => useHistory(all), profile);
  const listed = () => result.current.data.filter(item => !isHeader(item));
  await waitFor(() => expect(listed()).toHaveLength(50));

  await act(async () => {
    result.current.reload();
    await result.current.more.run();
  });
  expect(new Set(listed().map(({ id }) => id)).size).toBe(55);
  expect(result.current.more).toBeUndefined();

  await act(() => commit(storeActivity, crypto.randomUUID(), run(1)));
  await waitFor(() => expect(listed()).toHaveLength(56));
  expect(listed()[0].title).toBe('Run 1');
});

describe('Settings, while another phone changes the profile', () => {
  const name = () => screen.getByLabelText('Display name');
  async function change(account, fields) {
    Object.assign(account.profile, fields);
    await sync();
    await waitFor(() =>
      expect(store.getState().session.profile).toMatchObject(fields),
    );
  }
  async function leave() {
    await act(async () => navigationRef.goBack());
    await settle();
    await sync();
  }

  it('shows the new name, and going back leaves it', async () => {
    const account = await signUp();
    await openApp('Settings');
    await user.type(name(), ' L');
    await settle();
    await sync();
    expect(account.profile.displayName).toBe('Ada L');

    await change(account, { displayName: 'Ada King' });
    expect(name()).toHaveDisplayValue('Ada King');
    await leave();
    expect(account.profile.displayName).toBe('Ada King');
  });

  it('keeps a name that is being typed, and saves nothing else', async () => {
    const account = await signUp();
    await openApp('Settings');
    await user.type(name(), ' L', { skipBlur: true });
    await change(account, { displayName: 'Ada King', units: 'mi' });
    expect(name()).toHaveDisplayValue('Ada L');
    expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
    await leave();
    expect(account.profile).toMatchObject({
      displayName: 'Ada L',
      units: 'mi',
    });
  });
});
