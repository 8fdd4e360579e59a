// The whole app against the real server, among stand-ins for Apple, Strava, mail and the phone's services.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { HOUR_MS, toInstant } from '@eqt/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { strFromU8, unzipSync } from 'fflate';
import { AccessibilityInfo, Platform } from 'react-native';
import { api } from '~/lib/api/client';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { changeProfile } from '~/lib/data/profileWrites';
import { navigationRef } from '~/lib/routes/ref';
import { gateway } from '~/lib/notifications/gateway';
import { beginSession, signOut } from '~/lib/session/account';
import { readCredentials } from '~/lib/credentials';
import { choose, openApp, PASSWORD, press, sync, user } from './support/app';
import { runTask } from './support/location';
import { network } from './support/network';
import { centre } from './support/notifications';
import { withRealServer } from './support/realServer';
import { storage } from './support/storage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').Pressable,
  signInAsync: jest.fn(),
}));

const server = withRealServer();
const DELETED = 'Your account has been deleted.';
const ERASE = /Erase my data from this phone/;

const runOf = (title, hoursAgo = 2) => ({
  sport: 'run',
  source: 'gps',
  title,
  startedAt: toInstant(Date.now() - hoursAgo * HOUR_MS),
  endedAt: toInstant(Date.now() - (hoursAgo - 1) * HOUR_MS),
  movingSec: 3600,
  distanceM: 10_000,
  elevGainM: 0,
  polyline: '_p~iF~ps|U_ulLnnqC',
});

const type = async (label, text) =>
  user.paste((await screen.findAllByLabelText(label)).at(-1), text);

/** Which of the texts can be found in the database's files, in AsyncStorage or in the keychain. */
function onPhone(texts) {
  const files = readdirSync(defaultDatabaseDirectory).map(name =>
    readFileSync(join(defaultDatabaseDirectory, name), 'latin1'),
  );
  const all =
    files.join() + JSON.stringify([...storage.values, ...storage.keychain]);
  return texts.filter(text => all.includes(text));
}

/** Signs this phone in to an account with a run. `traces` are what it then holds of the athlete. */
async function athleteWithRun() {
  const word = `w${crypto.randomUUID().slice(0, 8)}`;
  const athlete = await server.signUp(`Ada ${word}`);
  await athlete.call(
    `PUT /activities/${crypto.randomUUID()}`,
    runOf(`Run ${word}`),
  );
  await act(() => beginSession(athlete));
  await sync();
  const traces = [word, athlete.email, athlete.token, athlete.profile.id];
  expect(onPhone(traces)).toEqual(traces);
  return { ...athlete, traces };
}

async function codeMailedTo(to, count = 1) {
  let mails;
  await waitFor(async () => {
    mails = await server.backstage('mails', { to });
    expect(mails).toHaveLength(count);
  });
  return /Tracker: (\S+)/.exec(mails.at(-1).text)[1];
}

describe('deleting the account', () => {
  test('withdraws Apple’s and Strava’s access, and empties the keychain', async () => {
    const credentialFor = ({ nonce }) =>
      server.backstage('appleCredential', { sub: 'ada', nonce });
    await openApp();
    if (Platform.OS === 'ios') {
      signInAsync.mockImplementation(credentialFor);
      await user.press(await screen.findByLabelText('Continue with Apple'));
    } else {
      const { nonce } = await api('issueAppleNonce');
      const credential = await credentialFor({ nonce });
      await act(async () =>
        beginSession(await api('enterByApple', { nonce, ...credential })),
      );
    }
    await screen.findByLabelText('Display name');
    await server.backstage('connectStrava', await readCredentials());
    expect(await server.backstage('grants')).toEqual({ apple: 1, strava: 1 });

    await act(async () =>
      beginSession({
        ...(await readCredentials()),
        profile: await commit(changeProfile, { displayName: 'Ada' }),
      }),
    );
    await act(async () => navigationRef.navigate('Settings'));
    await press(/Delete account/);
    await choose('Delete everything');
    expect(await screen.findByText(DELETED)).toBeVisible();
    await waitFor(async () =>
      expect(await server.backstage('grants')).toEqual({ apple: 0, strava: 0 }),
    );
    expect(storage.keychain.size).toBe(0);
  });

  test('leaves nothing in the phone’s files, even when the reply is lost', async () => {
    const { traces } = await athleteWithRun();
    await openApp('Settings');
    network.server = {
      async handle(request) {
        const reply = await server.handle(request);
        return request.method === 'DELETE' ? { status: 502, body: '' } : reply;
      },
    };
    await press(/Delete account/);
    await choose('Delete everything');
    expect(await screen.findByText(DELETED)).toBeVisible();
    await waitFor(() => expect(onPhone(traces)).toEqual([]));
  });

  test('on another phone empties this one at its next wake-up', async () => {
    const { email, traces } = await athleteWithRun();
    await (await server.signIn(email)).call('DELETE /account');
    await runTask('collect-notifications');
    expect(onPhone(traces)).toEqual([]);
    await openApp();
    expect(screen.getByText(DELETED)).toBeVisible();
  });
});

describe('a shared device', () => {
  test('is erased only once its work is synced, and the server hears of it later', async () => {
    const { call, email, traces } = await athleteWithRun();
    await openApp('Settings');
    network.online = false;
    await act(() =>
      commit(storeActivity, crypto.randomUUID(), runOf('Unsent', 9)),
    );
    await press(ERASE);
    await choose('Erase and sign out');
    const refusal = await screen.findByText(/Nothing was erased/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      refusal.props.children,
    );

    network.online = true;
    await sync();
    await waitFor(() =>
      expect(screen.queryByText(/Nothing was erased/)).toBeNull(),
    );
    network.online = false;
    await press(ERASE);
    await choose('Erase and sign out');
    await screen.findByText('Your data has been erased from this phone.');
    await waitFor(() => expect(onPhone(traces)).toEqual([]));

    await call('GET /sync');
    await act(async () => network.setOnline(true));
    await waitFor(() =>
      expect(call('GET /sync')).rejects.toThrow('signed_out'),
    );
    expect(
      (await (await server.signIn(email)).call('GET /sync')).activities,
    ).toHaveLength(2);
  });

  test('can be erased from sign-in, which names the unsent work and spares other athletes', async () => {
    const other = await athleteWithRun();
    await act(signOut);
    const { profile, traces } = await athleteWithRun();
    await commit(storeActivity, crypto.randomUUID(), runOf('Unsent', 9));
    await act(signOut);
    await openApp();
    await press(ERASE);
    await choose(`Erase ${profile.displayName}'s data and 1 unsent change`);
    await waitFor(() => expect(onPhone(traces)).toEqual([]));
    expect(onPhone([other.email])).toEqual([other.email]);
  });
});

test('a mistyped address is corrected and confirmed in onboarding, and later resets the password', async () => {
  await openApp();
  await press('Sign up', 'radio');
  await type('Email', 'ada@exmaple.com');
  await type('Password', PASSWORD);
  await press('Create account');
  expect(await screen.findByText('ada@exmaple.com')).toBeVisible();
  await type('Display name', 'Ada');
  await press('Continue');
  await press('Back');
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ada');

  await press('Change email address');
  await type('Email', 'ada@example.com');
  await type('Current password', 'not it');
  await press('Save address');
  await screen.findByText('The current password is not right.');
  await type('Current password', PASSWORD);
  expect(screen.queryByText('The current password is not right.')).toBeNull();
  await press('Save address');
  await type('Code', await codeMailedTo('ada@example.com'));
  await press('Confirm');
  await screen.findByText('Confirmed');

  await press('Back to sign-in');
  await press('Forgot your password?');
  await type('Email', 'ada@example.com');
  await press('Email me a code');
  const code = await codeMailedTo('ada@example.com', 2);
  await screen.findByText(/a mail is on its way/);
  screen.unmount();
  expect(storage.values.get('persist:root')).toContain('ada@example.com');
  await openApp();
  await press('I have a code');
  await type('Code', code);
  await type('New password', 'a new long password');
  await press('Set password');
  expect(await screen.findByText('Confirmed')).toBeVisible();
});

test('Check 11: the background task raises a friend’s run once, and not one that was deleted', async () => {
  centre.wipe();
  const [ada, bea] = [await server.signUp('Ada'), await server.signUp('Bea')];
  const friendship = `PUT /friendships/${crypto.randomUUID()}`;
  await ada.call(friendship, { addresseeId: bea.profile.id });
  await bea.call(friendship, { state: 'accepted' });
  await ada.call('PATCH /notification-prefs', { friends: true });
  await beginSession(ada);
  await gateway.register();

  const mistake = crypto.randomUUID();
  await bea.call(`PUT /activities/${mistake}`, runOf('Mistake', 5));
  await bea.call(`DELETE /activities/${mistake}`);
  await bea.call(
    `PUT /activities/${crypto.randomUUID()}`,
    runOf('Hill\nrepeats\u202e'),
  );
  await runTask('collect-notifications');
  await runTask('collect-notifications');
  expect(centre.shown).toMatchObject([{ content: { body: 'Hill repeats' } }]);
});

test('the background task sets the window alerts of an attempt from another phone, and drops them at its end', async () => {
  centre.wipe();
  const ada = await server.signUp('Ada');
  await ada.call('PATCH /notification-prefs', { windows: true });
  await beginSession(ada);
  await gateway.register();
  const attempt = `/attempts/${crypto.randomUUID()}`;
  async function alertsAfter(route, body) {
    await ada.call(route, body);
    await runTask('collect-notifications');
    return [...centre.pending.values()].map(({ content }) => content.title);
  }

  const startAt = toInstant(Date.now());
  const templateId = challengeTemplates.find(each => each.requireLoop).id;
  expect(await alertsAfter(`PUT ${attempt}`, { templateId, startAt })).toEqual([
    'Window 1 closes soon',
  ]);
  const proof = { index: 1, loopMarkedAt: toInstant(Date.now()) };
  expect(await alertsAfter(`POST ${attempt}/results`, proof)).toEqual([
    'Window 2 is open',
    'Window 2 closes soon',
  ]);
  expect(await alertsAfter(`POST ${attempt}/cancel`, {})).toEqual([]);
});

test('a request that is accepted after it was withdrawn makes no friend', async () => {
  const [ada, bea] = [await server.signUp('Ada'), await server.signUp('Bea')];
  const id = crypto.randomUUID();
  await bea.call(`PUT /friendships/${id}`, { addresseeId: ada.profile.id });
  await act(() => beginSession(ada));
  await openApp('Tabs', { screen: 'Profile' });
  await screen.findByText(/Wants to be friends/);
  network.online = false;
  await bea.call(`DELETE /friendships/${id}`);
  await press('Accept Bea');
  await screen.findByRole('button', { name: 'Remove Bea' });
  network.online = true;
  await sync();
  await waitFor(() => expect(screen.queryByText('Bea')).toBeNull());
});

test('an export says what it may lack while sync fails, and goes to the share sheet whole afterwards', async () => {
  const { call } = await athleteWithRun();
  await openApp('Settings');
  network.online = false;
  await call(`PUT /activities/${crypto.randomUUID()}`, runOf('Elsewhere', 9));
  async function shared(count) {
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(count));
    const [uri, options] = shareAsync.mock.lastCall;
    expect(options).toEqual({
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    });
    const files = unzipSync(await new File(uri).bytes());
    return JSON.parse(strFromU8(files['endurance-quest.json']));
  }

  await press(/Export my data/);
  await choose('Export the 1 activity here');
  expect((await shared(1)).missing).toMatch(/another phone/);
  expect(screen.queryByText('Everything is synced')).toBeNull();

  network.online = true;
  await press(/Export my data/);
  expect(await shared(2)).toMatchObject({
    missing: null,
    activities: [{}, {}],
  });
  await act(signOut);
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});
