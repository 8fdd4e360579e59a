import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { signOut } from '~/lib/session/account';
import { choose, openApp, press, signUp } from './support/app';
import { network } from './support/network';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('the export is shared as one zip, offline and with unsent work', async () => {
  await signUp();
  network.online = false;
  const id = crypto.randomUUID();
  const title = '"Hills" </name> ⛰';
  const times = {
    startedAt: '2026-05-01T06:00:00.000Z',
    endedAt: '2026-05-01T07:00:00.000Z',
    movingSec: 3600,
  };
  await commit(storeActivity, id, {
    sport: 'run',
    source: 'manual',
    title,
    distanceM: 9000,
    elevGainM: 0,
    ...times,
  });

  await openApp('Settings');
  await press(/Export my data/);
  await choose('Export the 1 activity here');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const files = unzipSync(await new File(shareAsync.mock.calls[0][0]).bytes());
  expect(JSON.parse(strFromU8(files['endurance-quest.json']))).toMatchObject({
    formatVersion: 1,
    profile: { displayName: 'Ada' },
    activities: [{ id, title, distanceM: 9000 }],
  });
});

test('an activity whose points are not on this phone is shared as its route, with no times', async () => {
  await signUp();
  const id = crypto.randomUUID();
  await commit(storeActivity, id, {
    sport: 'ride',
    source: 'gps',
    title: 'From the other phone',
    startedAt: '2026-05-01T06:00:00.000Z',
    endedAt: '2026-05-01T07:00:00.000Z',
    movingSec: 3600,
    distanceM: 20_000,
    elevGainM: 0,
    polyline: '_p~iF~ps|U_ulLnnqC',
  });
  shareAsync.mockClear();

  await openApp('Activity', { id });
  await press(/Export as GPX/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(shareAsync.mock.calls[0][0]);
  expect(await file.text()).toContain(
    '<trkpt lat="38.5" lon="-120.2"></trkpt>\n<trkpt lat="40.7" lon="-120.95"></trkpt>',
  );
  expect(screen.queryByText('Share recording log')).toBeNull();

  await act(signOut);
  expect(file.exists).toBe(false);
});
