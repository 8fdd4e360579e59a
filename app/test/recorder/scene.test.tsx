import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { commit } from '~/lib/data/commit';
import { navigationRef } from '~/lib/routes/ref';
import { current } from '~/lib/recorder/current';
import { discardRecording } from '~/lib/recorder/finish';
import { beginSession } from '~/lib/session/account';
import { store } from '~/store';
import { sessionExpired } from '~/store/session';
import { openApp, press, signUp, sync } from '../support/app';
import { speaker } from '../support/audio';
import { clock } from '../support/clock';
import { gps } from '../support/location';
import { centre } from '../support/notifications';
import { disk } from '../support/sqlite';
import { expectWithin, fixAt, line, START } from './fixes';
import { join } from './quests';
import { holdFinish, move, savedActivity, start } from './screen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let account;
const listeners = new Set<(state: string) => void>();

const appGoes = state =>
  act(async () => {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  });

beforeEach(async () => {
  Object.assign(clock, { at: START, errorMs: 0 });
  gps.set({
    permission: 'always',
    answer: 'always',
    precise: true,
    servicesOn: true,
    silenced: false,
  });
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  jest.spyOn(Linking, 'sendIntent').mockClear().mockResolvedValue();
  account = await signUp();
});

afterEach(async () => {
  disk.free();
  if (current.session) await act(discardRecording);
});

test('Check 2: start, lock, walk a kilometre, unlock and hold Finish', async () => {
  await start();
  expect(gps.isWatched()).toBe(false);
  await appGoes('background');
  await move(line({ seconds: 625, speed: 1.6 }));
  await appGoes('active');
  await screen.findByLabelText('Distance: 1.00 km');
  screen.getByLabelText(/Average .km: 10:2\d/);
  await screen.findByLabelText('Elapsed: 10:25');

  await holdFinish();
  expectWithin((await savedActivity(account)).distanceM, 1000, 5);
});

test('Check 3: the app opens on a recording that an earlier process left, paused', async () => {
  await start();
  await move(line({ seconds: 400 }));
  screen.unmount();
  current.session = null;
  clock.at += 600_000;

  await openApp();
  await screen.findByText('Recording recovered');
  screen.getByText('Paused');
  screen.getByLabelText('Distance: 1.00 km');
  await press('Resume');
  await screen.findByText('Recording');
  expect(screen.queryByText('Recording recovered')).toBeNull();
});

describe('location access', () => {
  const expectStartDisabled = () =>
    expect(screen.getByRole('button', { name: 'Start run' })).toBeDisabled();

  test('not yet asked: explained first, then asked for always', async () => {
    gps.set({ permission: 'undetermined' });
    await openApp('Record');
    await screen.findByText('Recording needs your location');
    expectStartDisabled();
    await press(Platform.OS === 'ios' ? 'Continue' : 'Allow location');
    await screen.findByText('Looking for GPS');
    expect(screen.queryByText(/may stop/)).toBeNull();
  });

  test.each([
    [{ permission: 'denied' }, 'Location is not allowed'],
    [{ precise: false }, 'Location is only approximate'],
    [{ servicesOn: false }, 'Location Services are off'],
  ])(
    '%j: explained, with Settings and no Start until it is mended',
    async (settings, title) => {
      gps.set(settings);
      await openApp('Record');
      await screen.findByText(title);
      expectStartDisabled();
      await press('Open Settings');
      expect(
        Platform.OS === 'android' && 'servicesOn' in settings
          ? Linking.sendIntent
          : Linking.openSettings,
      ).toHaveBeenCalled();

      gps.set({ permission: 'always', precise: true, servicesOn: true });
      await appGoes('active');
      await waitFor(() =>
        expect(screen.getByRole('button', { name: 'Start run' })).toBeEnabled(),
      );
    },
  );

  test('denied where Android will ask again: asked, not sent to Settings', async () => {
    gps.set({ permission: 'denied', asksAgain: true });
    await openApp('Record');
    await press(Platform.OS === 'ios' ? 'Continue' : 'Allow location');
    await screen.findByText('Looking for GPS');
  });

  test('while in use: a warning, and recording starts', async () => {
    gps.set({ permission: 'whileInUse' });
    await start();
    screen.getByText(/Recording may stop when the phone is locked/);
  });

  test('withdrawn mid-run: said, and recording goes on when it returns', async () => {
    await start();
    await move(line({ seconds: 400 }));
    gps.set({ permission: 'denied', silenced: true });
    await appGoes('active');
    await screen.findByText('Location is not allowed');

    gps.set({ permission: 'always' });
    await waitFor(() =>
      expect(screen.queryByText('Location is not allowed')).toBeNull(),
    );
    await sync();
    await move(line({ from: 410, fromM: 1025, seconds: 390 }));
    await screen.findByLabelText('Distance: 2.00 km');
  });
});

test('the GPS sign tells a weak fix from a good one before Start', async () => {
  await openApp('Record', { sport: 'ride' });
  await screen.findByText('Looking for GPS');
  await move([fixAt(0, 0, { accuracyM: 65 })]);
  screen.getByText(/Weak GPS/);
  await move([fixAt(1, 0)]);
  screen.getByText('GPS ready');
  screen.getByRole('button', { name: 'Start ride' });
});

test("Android is asked to show the recording's notification, and a refusal stops nothing", async () => {
  Object.assign(centre, {
    permission: 'undetermined',
    answer: 'denied',
    prompts: 0,
  });
  await start();
  await waitFor(() =>
    expect(centre.prompts).toBe(Platform.OS === 'android' ? 1 : 0),
  );
});

test('fixes that are all too vague are said to be so at once', async () => {
  await start();
  await move([fixAt(1, 0, { accuracyM: 65 })]);
  screen.getByText('GPS too weak to measure');
  await move([fixAt(2, 0)]);
  screen.getByText('Recording');
});

test('the elapsed time runs on when the clock is set back', async () => {
  await start();
  await move(line({ seconds: 100 }));
  clock.errorMs = -3_600_000;
  await move(line({ from: 101, fromM: 252.5, seconds: 99 }));
  clock.at += 4000;
  await screen.findByLabelText('Elapsed: 3:24');
  screen.getByLabelText('Distance: 0.50 km');
  screen.getByLabelText(/Altitude: 4\d\d m/);
});

test('before Start, the next checkpoint is named and speech can be turned on', async () => {
  centre.wipe();
  speaker.wipe();
  await act(() => commit((sql, id) => join(sql, id, 'Western States 100')));
  await openApp('Record');
  await screen.findByText('16.6 km to Lyon Ridge');
  await waitFor(() => expect(centre.prompts).toBe(1));
  await press(/In your pocket/);
  await press('Speak', 'switch');
  await press('1 km', 'radio');
  await screen.findByText('Speaks at checkpoints, and every 1 km');
  await press('Start run');
  await screen.findByText('Recording');
  await move(line({ seconds: 410 }));
  await waitFor(() =>
    expect(speaker.words()).toEqual([
      'Spoken cues are on.',
      '1 kilometre, 6 minutes. 15.6 to Lyon Ridge.',
    ]),
  );
});

test('a finished recording is shared as GPX, and its log without a position', async () => {
  await start();
  await move(line({ seconds: 400 }));
  await holdFinish();
  await savedActivity(account);
  const shared = async label => {
    shareAsync.mockClear();
    await press(label);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    return new File(shareAsync.mock.calls[0][0]).text();
  };

  const gpx = await shared(/Export as GPX/);
  expect(shareAsync.mock.calls[0][0]).toMatch(/2026-0\d-\d\d-\d{4}-run\.gpx$/);
  expect(gpx.match(/<time>/g)).toHaveLength(401);
  expect(await shared(/Share recording log/)).toMatch(/deliveries=1 fixes=401/);
});

test('standing still shows the auto-pause sign', async () => {
  await start();
  await move([
    ...line({ seconds: 100 }),
    ...line({ from: 101, fromM: 250, seconds: 90, speed: 0 }),
  ]);
  await screen.findByText('Auto-paused');
});

test('R3: fixes that stopped while locked are reported, with the battery hint', async () => {
  await start();
  await move([
    ...line({ seconds: 400 }),
    ...line({ from: 1600, fromM: 4000, seconds: 400 }),
  ]);
  await screen.findByText('GPS was lost for 20:00');
  screen.getByText(/3\.0\d km was bridged.*battery saving/);
});

test('a full disk is shown until a retry works', async () => {
  await start();
  disk.fill();
  await move(line({ seconds: 400 }));
  await screen.findByText("Can't save to this phone");
  disk.free();
  await press('Try again');
  await screen.findByLabelText('Distance: 1.00 km');
  expect(screen.queryByText("Can't save to this phone")).toBeNull();
});

test('an expired session does not stop the recording', async () => {
  await start();
  await act(async () => void store.dispatch(sessionExpired()));
  await move(line({ seconds: 400 }));
  await act(() =>
    beginSession({ token: account.token, profile: { ...account.profile } }),
  );
  await screen.findByRole('button', { name: 'Recording: 1.00 km' });
});

test('Home leads back to the running recording', async () => {
  await start();
  await move(line({ seconds: 400 }));
  await act(async () => navigationRef.goBack());
  await press('Recording: 1.00 km');
  await screen.findByLabelText('Distance: 1.00 km');
});
