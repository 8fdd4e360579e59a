import { createMemoryServer } from '@eqt/utils/memoryServer/index';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState, Platform } from 'react-native';
import { api } from '~/lib/api/client';
import { serversMeantBy } from '~/lib/api/server';
import { beginSession } from '~/lib/session/account';
import { chooseServer } from '~/lib/session/chooseServer';
import { store } from '~/store';
import { serverChosen } from '~/store/connection';
import { openApp, PASSWORD, press, signUp, sync, user } from './support/app';
import { network } from './support/network';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));

const CLUB = 'https://club.example';
const ownServer = () => store.dispatch(serverChosen({ features: null }));
const signUpBody = {
  mode: 'signUp',
  email: 'a@example.com',
  password: PASSWORD,
};

beforeEach(() => {
  network.others = { [CLUB]: createMemoryServer() };
  ownServer();
});

test.each([
  [' Club.Example ', [CLUB]],
  ['HTTPS://club.example//', [CLUB]],
  ['club.example:8443', [`${CLUB}:8443`]],
  ['https://club.example/quests/?x=1#y', [`${CLUB}/quests`, CLUB]],
])('"%s" is read as %j', (typed, meant) => {
  expect(serversMeantBy(typed)).toEqual(meant);
});

test.each([
  ['http://club.example', /must start with https/],
  ['ada@club.example', /such as/],
  ['ftp://club.example', /such as/],
  ['my club', /such as/],
  ['', /such as/],
])('"%s" is refused', (typed, message) => {
  expect(() => serversMeantBy(typed)).toThrow(message);
});

test("a typo is explained, and then the account is made on the club's server", async () => {
  await openApp();
  expect(!!screen.queryByLabelText('Continue with Apple')).toBe(
    Platform.OS === 'ios',
  );
  await press(/Server/);
  await user.paste(screen.getByLabelText('Server address'), 'clbu.example');
  await press('Use this server');
  await screen.findByText(/No .* server answers at https:..clbu.example/);
  await user.paste(screen.getByLabelText('Server address'), `${CLUB}/sign-in`);
  await press('Use this server');
  await screen.findByText('club.example');
  expect(screen.queryByLabelText('Continue with Apple')).toBeNull();

  await press('Sign up', 'radio');
  await user.paste(screen.getByLabelText('Email'), 'ada@example.com');
  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await press('Create account');
  await screen.findByLabelText('Display name');
  expect(network.others[CLUB].accounts).toHaveLength(1);
  expect(network.server.accounts).toEqual([]);
});

test('a token goes only to the server that issued it', async () => {
  await chooseServer(CLUB);
  await beginSession(await api('enterByEmail', signUpBody));
  ownServer();
  const own = jest.spyOn(network.server, 'handle');
  await sync();

  expect(network.calls).toContain('GET /sync');
  expect(own.mock.calls.filter(([{ token }]) => token)).toEqual([]);
  expect(store.getState().session.profile).not.toBeNull();
});

test('a sign-in that is answered after a change of server is dropped', async () => {
  const entering = api('enterByEmail', signUpBody);
  store.dispatch(serverChosen({ server: CLUB, features: null }));
  await expect(entering).rejects.toThrow('The server was changed.');
});

test("an empty address leads back to the build's own server", async () => {
  await chooseServer(CLUB);
  await chooseServer(' ');
  await api('enterByEmail', signUpBody);
  expect(network.server.accounts).toHaveLength(1);
});

test('sign-in links to the privacy policy that the build names', async () => {
  process.env.EXPO_PUBLIC_PRIVACY_URL = 'https://quests.example/privacy';
  await openApp();
  await press('Privacy policy');
  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://quests.example/privacy',
  );
});

test("Settings links to the server's own policy, where it has one", async () => {
  const { handle } = network.server;
  network.server.handle = async call => {
    const reply = await handle(call);
    if (call.path === '/health')
      reply.body.features.privacyUrl = `${CLUB}/privacy`;
    return reply;
  };
  await signUp();
  await openApp('Settings');
  await press('Privacy policy');
  expect(openBrowserAsync).toHaveBeenLastCalledWith(`${CLUB}/privacy`);
});

test('the network is not polled, and a change of it in the pocket starts no sync', async () => {
  await signUp();
  await openApp();
  expect(network.settings.reachabilityShouldRun()).toBe(false);
  const changeWhile = async state => {
    AppState.currentState = state;
    network.calls = [];
    await act(async () => {
      network.setOnline(true);
      await new Promise(resolve => setTimeout(resolve, 300));
    });
  };
  await changeWhile('background');
  expect(network.calls).not.toContain('GET /sync');
  await changeWhile('active');
  await waitFor(() => expect(network.calls).toContain('GET /sync'));
});
