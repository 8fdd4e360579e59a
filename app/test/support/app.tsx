import { createMemoryServer } from '@eqt/utils/memoryServer/index';
import {
  act,
  cleanup,
  configure,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';
import { navigationRef } from '~/lib/routes/ref';
import { beginSession, signOut } from '~/lib/session/account';
import { stopRetrying, syncNow } from '~/lib/sync/scheduler';
import { Root } from '~/root';
import { store } from '~/store';
import { queries } from '~/store/queries';
import { network } from './network';

configure({ asyncUtilTimeout: 15_000 });

export const PASSWORD = 'a long password';
export const user = userEvent.setup();

let sheet = null;

beforeEach(() => {
  Object.assign(network, {
    server: createMemoryServer(),
    online: true,
    calls: [],
  });
  if (Platform.OS !== 'ios') return;
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation((options, answer) => {
      sheet = { options: options.options, answer };
    });
});

afterEach(async () => {
  await act(async () => {
    await signOut().catch(() => {});
    await syncNow();
  });
  stopRetrying();
  cleanup();
  // This stops the cache's timers.
  store.dispatch(queries.util.resetApiState());
});

/** Makes an onboarded account on the in-memory server and signs the phone in. Returns the server's tables for it. */
export async function signUp(
  profile = {},
  email = `${crypto.randomUUID()}@example.com`,
) {
  const body = { mode: 'signUp', email, password: PASSWORD };
  await network.server.handle({ method: 'POST', path: '/auth/email', body });
  const account = network.server.accounts.at(-1);
  Object.assign(
    account.profile,
    { displayName: 'Ada', sports: ['run'], onboarded: true },
    profile,
  );
  await act(() =>
    beginSession({ token: account.token, profile: { ...account.profile } }),
  );
  return account;
}

/** Renders the whole app, and opens a route if one is given. */
export async function openApp(route?, params?) {
  render(<Root />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await sync();
  if (route) await act(async () => navigationRef.navigate(route, params));
}

export const sync = () => act(syncNow);

export const press = async (name, role = 'button') =>
  user.press(await screen.findByRole(role, { name }));

/** Picks an option of the open action sheet, which is native on iOS. */
export async function choose(label) {
  if (Platform.OS !== 'ios')
    return user.press((await screen.findAllByText(label)).at(-1));
  await waitFor(() => expect(sheet?.options).toContain(label));
  const { options, answer } = sheet;
  sheet = null;
  await act(async () => answer(options.indexOf(label)));
}
