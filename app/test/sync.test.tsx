import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { Refusal } from '@eqt/core/refusal';
import { DAY_MS, HOUR_MS, toInstant } from '@eqt/core/time';
import { put } from '@eqt/utils/memoryServer/tables';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { recentActivities } from '~/lib/data/activities';
import {
  changeActivity,
  deleteActivity,
  storeActivity,
} from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { listEnrollments } from '~/lib/data/enrollments';
import { storeEnrollment } from '~/lib/data/enrollmentWrites';
import { perform } from '~/lib/data/perform';
import { listRecords } from '~/lib/data/records';
import { listWriteRefs } from '~/lib/data/writes';
import { signOut } from '~/lib/session/account';
import { store } from '~/store';
import {
  choose,
  openApp,
  PASSWORD,
  press,
  signUp,
  sync,
  user,
} from './support/app';
import { network } from './support/network';
import { storage } from './support/storage';

const hundred = catalogueQuests.find(
  quest =>
    quest.sport === 'run' && quest.target === 100_000 && !quest.timeLimitDays,
);

async function run(daysAgo, distanceM = 10_000, title = 'Morning run') {
  const id = crypto.randomUUID();
  const start = Math.floor(Date.now() / DAY_MS - daysAgo) * DAY_MS;
  const times = {
    startedAt: toInstant(start),
    endedAt: toInstant(start + HOUR_MS),
    movingSec: 3600,
  };
  await act(() =>
    commit(storeActivity, id, {
      sport: 'run',
      source: 'gps',
      title,
      distanceM,
      elevGainM: 0,
      ...times,
    }),
  );
  return id;
}

const join = () =>
  act(() =>
    commit(storeEnrollment, {
      id: crypto.randomUUID(),
      quest: hundred,
      startedAt: toInstant(Date.now() - 30 * DAY_MS),
    }),
  );
const progress = async () => (await commit(listEnrollments))[0].progress;
const titles = async () =>
  (await commit(recentActivities, 10)).map(activity => activity.title);

test('offline, progress, duplicates and the badge show at once, and the server then agrees', async () => {
  const account = await signUp();
  network.online = false;
  await join();
  await run(3, 60_000);
  await run(3, 59_000);
  const mistake = await run(2);
  expect(await progress()).toBe(70_000);
  await commit(deleteActivity, mistake);
  expect(await progress()).toBe(60_000);
  await run(1, 40_000);
  const badges = await commit(listRecords, 'badge');
  expect(badges).toHaveLength(1);

  network.online = true;
  await sync();
  expect(account.badges).toEqual(badges);
  expect(await commit(listEnrollments)).toEqual(account.enrollments);
});

test('"Not synced" shows until the connection returns', async () => {
  await signUp();
  await openApp();
  act(() => network.setOnline(false));
  await run(1);
  expect(await screen.findByText('Not synced')).toBeVisible();
  expect(await screen.findByText("Can't reach the server")).toBeVisible();

  act(() => network.setOnline(true));
  await waitFor(() => expect(screen.queryByText('Not synced')).toBeNull());
  await waitFor(() =>
    expect(screen.queryByText("Can't reach the server")).toBeNull(),
  );
});

test('a write is retried by itself after a failure, and when the app comes to the front', async () => {
  const account = await signUp();
  await openApp();
  const save = network.server.routes['PUT /activities/:id'];
  network.server.routes['PUT /activities/:id'] = () => {
    network.server.routes['PUT /activities/:id'] = save;
    throw new Refusal(429, 'rate_limited', 'Too fast.');
  };
  await run(1);
  await waitFor(() => expect(account.activities).toHaveLength(1));

  await sync();
  account.profile.displayName = 'Renamed elsewhere';
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('active'),
    ),
  );
  await waitFor(() =>
    expect(store.getState().session.profile.displayName).toBe(
      'Renamed elsewhere',
    ),
  );
});

test('a 401 leads to sign-in and keeps the queue', async () => {
  const account = await signUp();
  await openApp();
  account.token = null;
  await run(1);
  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
  expect(account.activities).toEqual([]);

  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');
  await waitFor(() => expect(account.activities).toHaveLength(1));
});

test("a reply that arrives late does not move the server's clock", async () => {
  await signUp();
  const pull = network.server.routes['GET /sync'];
  const realNow = Date.now;
  network.server.routes['GET /sync'] = async context => {
    const changes = await pull(context);
    Date.now = () => realNow() + HOUR_MS;
    return changes;
  };
  await sync();
  Date.now = realNow;
  network.server.routes['GET /sync'] = pull;
  expect(Math.abs(store.getState().connection.offsetMs)).toBeLessThan(1000);
});

test('a locked keychain is not a sign-out', async () => {
  await signUp();
  storage.keychainLocked = true;
  await sync();
  storage.keychainLocked = false;
  expect(store.getState().session.profile).not.toBeNull();
});

test('another account on the phone sees and sends nothing of the first', async () => {
  const first = await signUp();
  network.online = false;
  await run(1);
  await signOut();
  network.online = true;

  const second = await signUp();
  await sync();
  expect(await titles()).toEqual([]);
  expect([...first.activities, ...second.activities]).toEqual([]);
  expect(store.getState().queue.entries).toEqual([]);
});

test('a refused write is parked with its reason, blocks nothing, and can be discarded', async () => {
  const account = await signUp();
  const id = await run(2);
  await sync();
  network.server.routes['PATCH /activities/:id'] = () => {
    throw new Refusal(400, 'invalid_input', 'That title will not do.');
  };
  await commit(changeActivity, id, { title: 'Renamed' });
  await run(1, 5000, 'Later');
  await openApp();
  expect(account.activities).toHaveLength(2);
  expect(await titles()).toEqual(['Later', 'Renamed']);

  await press(/The server refused a change/);
  expect(await screen.findByText('That title will not do.')).toBeVisible();
  await press('Discard');
  await choose('Discard the change');
  await waitFor(async () =>
    expect(await titles()).toEqual(['Later', 'Morning run']),
  );
});

test('only a window that is too late is dropped', async () => {
  await signUp();
  network.server.routes['PATCH /profile'] = () => {
    throw new Refusal(409, 'window_too_late', 'Too late.');
  };
  await commit(perform, { type: 'editProfile', units: 'mi' }, 'Late');
  await sync();
  expect(await commit(listWriteRefs)).toEqual([]);
});

test('a write that keeps crashing the server stops holding up the others', async () => {
  const account = await signUp();
  network.server.routes['PATCH /profile'] = () => {
    throw new Refusal(500, 'internal', 'Something broke.');
  };
  await commit(perform, { type: 'editProfile', units: 'mi' }, 'Poison');
  await run(1);
  await sync();
  expect(account.activities).toEqual([]);
  for (let round = 0; round < 5; round++) await sync();
  expect(account.activities).toHaveLength(1);
  expect(await commit(listWriteRefs)).toMatchObject([
    { subject: 'profile', refusal: null },
  ]);
});

test('a sport, a state or a template that the app does not know stops nothing else', async () => {
  const account = await signUp();
  await join();
  const [swim] = [await run(3), await run(2, 5000, 'Known')];
  await sync();
  const [enrollment] = account.enrollments;
  const changed = account.activities.find(({ id }) => id === swim);
  put(account, 'activities', { ...changed, sport: 'swim' });
  put(account, 'enrollments', { ...enrollment, id: swim, state: 'resting' });
  put(account, 'attempts', {
    ...{ id: swim, userId: account.profile.id, templateId: swim },
    ...{ startAt: toInstant(0), endedAt: toInstant(0), state: 'finished' },
    ...{ windowsDone: 0, results: [] },
  });
  account.profile.sports = ['swim', 'run'];
  await run(1, 5000, 'Later');
  await sync();
  expect(store.getState().connection.trouble).toBeNull();
  expect(await titles()).toEqual(['Later', 'Known']);
  expect(await commit(listEnrollments)).toHaveLength(1);
  expect(await commit(listRecords, 'attempt')).toEqual([]);
});
