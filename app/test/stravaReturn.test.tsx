// The phone against the real server and the Strava stand-in, with Strava's answers arriving as links.
import { act, screen } from '@testing-library/react-native';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { navigationRef } from '~/lib/routes/ref';
import { beginSession } from '~/lib/session/account';
import { openApp, press } from './support/app';
import { withRealServer } from './support/realServer';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

const server = withRealServer();

const approve = async url =>
  (await server.backstage('approveOnStrava', { url })).link;

test('a link that starts the app connects Strava, and a later one sets a stopped import going', async () => {
  const ada = await server.signUp('Ada');
  await act(() => beginSession(ada));
  await server.backstage('withdrawMidImport', { runs: 210 });
  const { url } = await ada.call('POST /strava/connect', { returnTo: 'phone' });
  Linking.getInitialURL.mockResolvedValue(await approve(url));
  await openApp();
  await screen.findByText('Strava is connected');

  await press('Import');
  await screen.findByText(/Strava stopped sharing/);
  expect(screen.getByText('Import stopped')).toBeVisible();

  // Strava's own app answers with a link, and the consent sheet gives nothing.
  dismissAuthSession.mockClear();
  openAuthSessionAsync.mockImplementation(async url => {
    const [, onLink] = Linking.addEventListener.mock.calls.findLast(
      ([type]) => type === 'url',
    );
    onLink({ url: await approve(url) });
    return { type: 'dismiss' };
  });
  await press('Reconnect and carry on');
  await screen.findByText(/210 activities read/);
  await screen.findByText('Import finished');
  expect(screen.queryByText(/Reconnect/)).toBeNull();
  expect(dismissAuthSession).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );

  const { activities } = await ada.call('GET /sync');
  await act(async () =>
    navigationRef.navigate('Activity', { id: activities[0].id }),
  );
  expect(await screen.findAllByTestId('split')).toHaveLength(10);
});
