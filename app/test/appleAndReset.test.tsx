import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { newAccount } from '@eqt/utils/memoryServer/tables';
import { openApp, press, user } from './support/app';
import { network } from './support/network';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').Pressable,
  signInAsync: jest.fn(),
}));

function answerWithSession(route) {
  const account = {
    ...newAccount('ada@example.com', '', new Date().toISOString()),
    token: crypto.randomUUID(),
  };
  network.server.accounts.push(account);
  return (network.server.publicRoutes[route] = jest.fn(() => ({
    token: account.token,
    profile: account.profile,
  })));
}

if (Platform.OS === 'ios') {
  test("Apple is given the server's nonce, and cancelling is no error", async () => {
    network.server.publicRoutes['POST /auth/apple/nonce'] = () => ({
      nonce: 'once',
    });
    const verify = answerWithSession('POST /auth/apple');
    signInAsync
      .mockRejectedValueOnce(
        Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' }),
      )
      .mockResolvedValueOnce({
        identityToken: 'jwt',
        authorizationCode: 'code',
      });
    await openApp();

    fireEvent.press(screen.getByLabelText('Continue with Apple'));
    await waitFor(() =>
      expect(signInAsync).toHaveBeenCalledWith({ nonce: 'once' }),
    );
    expect(screen.queryByText('Cancelled')).toBeNull();

    await user.press(screen.getByLabelText('Continue with Apple'));
    expect(await screen.findByLabelText('Display name')).toBeVisible();
    expect(verify.mock.calls[0][0].body).toEqual({
      nonce: 'once',
      identityToken: 'jwt',
      authorizationCode: 'code',
    });
  });
} else {
  test('there is no Apple button', async () => {
    await openApp();
    expect(screen.getByLabelText('Email')).toBeVisible();
    expect(screen.queryByLabelText('Continue with Apple')).toBeNull();
  });
}

test('a mailed code sets a new password and signs in', async () => {
  const { publicRoutes } = network.server;
  const health = publicRoutes['GET /health'];
  publicRoutes['GET /health'] = context => ({
    ...health(context),
    features: { strava: false, apple: false, mail: true },
  });
  const mail = (publicRoutes['POST /auth/reset-code'] = jest.fn());
  const reset = answerWithSession('POST /auth/reset');
  await openApp();
  await press('Sign in', 'radio');
  await press('Forgot your password?');

  await user.paste(await screen.findByLabelText('Email'), 'Ada@example.com');
  await press('Email me a code');
  await user.paste(await screen.findByLabelText('Code'), ' 1234 5678 ');
  await user.paste(
    screen.getByLabelText('New password'),
    'a new long password',
  );
  await press('Set password');

  expect(await screen.findByLabelText('Display name')).toBeVisible();
  expect(mail.mock.calls[0][0].body).toEqual({ email: 'ada@example.com' });
  expect(reset.mock.calls[0][0].body).toEqual({
    email: 'ada@example.com',
    code: '1234 5678',
    password: 'a new long password',
  });
});
