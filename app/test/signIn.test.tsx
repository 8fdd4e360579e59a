import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { navigationRef } from '~/lib/routes/ref';
import { startRecording } from '~/lib/recorder/controls';
import {
  choose,
  openApp,
  PASSWORD,
  press,
  signUp,
  sync,
  user,
} from './support/app';
import { gps } from './support/location';
import { network } from './support/network';
import { storage } from './support/storage';

test('signing up leads through onboarding, and refusing location does not block it', async () => {
  await openApp();
  await user.type(screen.getByLabelText('Email'), ' Ada@Example.com ');
  await user.type(screen.getByLabelText('Password'), 'short');
  await press('Create account');
  expect(
    await screen.findByText('Password must have at least 8 characters.'),
  ).toBeVisible();

  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await press('Create account');
  await user.type(await screen.findByLabelText('Display name'), 'Ada');
  await press('Miles', 'radio');
  await press('Ride', 'checkbox');
  await press('Continue');
  await screen.findByText('Record with the phone in your pocket');
  // Apple allows one neutral button in front of its own prompt.
  if (Platform.OS === 'ios')
    expect(screen.queryByText(/Not now|Allow location/)).toBeNull();
  gps.set({ permission: 'undetermined', answer: 'denied' });
  await press(Platform.OS === 'ios' ? 'Continue' : 'Not now');
  await press('Skip');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeVisible();
  gps.wipe();
  await sync();
  expect(network.server.accounts[0].profile).toMatchObject({
    email: 'ada@example.com',
    displayName: 'Ada',
    units: 'mi',
    sports: ['run', 'ride'],
  });
});

test('the token is in the keychain, readable while locked, and nowhere else', async () => {
  const { token } = await signUp();
  expect([...storage.keychain.values()]).toEqual([
    {
      value: expect.stringContaining(token),
      keychainAccessible: 'afterFirstUnlock',
    },
  ]);
  expect([...storage.values.values()].join()).not.toContain(token);
});

test('signing out asks first while a recording is open, then leads to sign-in', async () => {
  const { profile } = await signUp();
  await openApp('Settings');
  await act(() => startRecording(profile.id, 'run'));
  await press(/Sign out/);
  await choose('Sign out anyway');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('deleting the account asks first, then leads to sign-in', async () => {
  await signUp();
  await openApp('Settings');
  await press(/Delete account/);
  await choose('Delete everything');
  expect(
    await screen.findByRole('button', { name: 'Create account' }),
  ).toBeVisible();
  expect(network.server.accounts).toEqual([]);
});

test('a name that is too short says so, aloud too, until it is long enough', async () => {
  const TOO_SHORT = 'Display name must have at least 2 characters.';
  await signUp();
  await openApp('Settings');
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'A');
  expect(await screen.findByText(TOO_SHORT)).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    TOO_SHORT,
  );
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Al');
  await waitFor(() => expect(screen.queryByText(TOO_SHORT)).toBeNull());

  await act(async () => navigationRef.navigate('AddFriend'));
  await user.paste(await screen.findByLabelText('Display name'), 'B');
  expect(await screen.findByText(/at least 2 characters/)).toBeVisible();
});
