import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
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
