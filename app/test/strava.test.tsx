import { Refusal } from '@eqt/core/refusal';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { navigationRef } from '~/lib/routes/ref';
import { choose, openApp, press, signUp, sync } from './support/app';
import { network } from './support/network';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

const CONSENT = 'http://127.0.0.1/oauth/mobile/authorize';
const LINK = {
  athleteId: 7001,
  scope: 'read,activity:read_all',
  lastImportAt: null,
  reconnect: null,
  includeWalks: false,
};

/** Gives the in-memory server Strava's calls. Returns the bodies that each has received. */
async function signUpWithStrava(stravaLink = null) {
  const account = await signUp();
  account.stravaLink = stravaLink;
  const { routes, publicRoutes } = network.server;
  const health = publicRoutes['GET /health'];
  publicRoutes['GET /health'] = context => ({
    ...health(context),
    features: { strava: true, apple: true, mail: false },
  });

  const imports = [];
  const received = { connect: [], link: [], disconnect: [], import: [] };
  const serve = (route, name, answer) => {
    routes[route] = ({ body }) => (received[name].push(body), answer());
  };
  serve('POST /strava/connect', 'connect', () => ({ url: CONSENT }));
  serve('POST /strava/link', 'link', () => (account.stravaLink = LINK));
  serve(
    'POST /strava/disconnect',
    'disconnect',
    () => void (account.stravaLink = null),
  );
  serve('POST /imports', 'import', () => {
    const tallies = {
      imported: 200,
      duplicates: 0,
      unsupported: 0,
      unreadable: 0,
      walks: 0,
      removed: 0,
    };
    const createdAt = new Date().toISOString();
    imports.unshift({
      id: crypto.randomUUID(),
      kind: 'strava',
      state: 'running',
      cancelled: false,
      quests: [],
      createdAt,
      ...tallies,
    });
    return imports[0];
  });
  routes['GET /imports'] = () => ({ imports });
  return { imports, received };
}

async function store(source, title, hours, distanceM) {
  const id = crypto.randomUUID();
  await commit(storeActivity, id, {
    sport: 'run',
    source,
    title,
    distanceM,
    elevGainM: 0,
    movingSec: hours * 3600,
    startedAt: '2026-05-01T06:00:00.000Z',
    endedAt: `2026-05-01T0${6 + hours}:00:00.000Z`,
  });
  return id;
}

test('connecting returns by the scheme, and an answer that comes twice is used once', async () => {
  const { received } = await signUpWithStrava();
  const answer = {
    state: 'phone-1',
    code: 'abc',
    scope: 'read,activity:read_all',
  };
  openAuthSessionAsync.mockImplementation(async () => {
    navigationRef.navigate('StravaReturn', answer);
    return {
      type: 'success',
      url: `endurancequest://strava-return?${new URLSearchParams(answer)}`,
    };
  });
  await openApp('Import');
  await press('Connect with Strava');
  await screen.findByRole('radio', { name: '30 days' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    CONSENT,
    'endurancequest://strava-return',
  );
  expect(received).toMatchObject({
    connect: [{ returnTo: 'phone' }],
    link: [answer],
  });
  expect(navigationRef.getRootState().routes.map(route => route.name)).toEqual([
    'Tabs',
    'Import',
  ]);
});

test("an answer that opens the app finishes the link, or shows the server's refusal", async () => {
  await signUpWithStrava();
  await openApp('StravaReturn', {
    state: 'phone-2',
    code: 'abc',
    scope: 'read',
  });
  await screen.findByRole('radio', { name: '30 days' });

  network.server.routes['POST /strava/link'] = () => {
    throw new Refusal(400, 'strava_state_invalid', 'Connect again.');
  };
  await act(async () =>
    navigationRef.navigate('StravaReturn', { state: 'phone-3', code: 'abc' }),
  );
  await screen.findByText('Connect again.');
});

test('closing the consent page changes nothing, and refusing it says so', async () => {
  const { received } = await signUpWithStrava();
  await openApp('Import');
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await press('Connect with Strava');
  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'Connect with Strava' }),
    ).toBeEnabled(),
  );
  expect(screen.queryByText(/was not connected/)).toBeNull();

  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'endurancequest://strava-return?state=s&error=access_denied',
  });
  await press('Connect with Strava');
  await screen.findByText(/access was not given/);
  expect(received.link).toEqual([]);
});

test('an import asks for whole local days, and its count goes on to the report', async () => {
  const { imports, received } = await signUpWithStrava(LINK);
  await openApp('Import');
  await press('Pick dates', 'radio');
  await press('This year', 'radio');
  await press('Import');
  await screen.findByText(/200 activities read/);
  const today = new Date();
  expect(received.import).toEqual([
    {
      from: new Date(today.getFullYear(), 0, 1).toISOString(),
      to: new Date(
        today.getFullYear(),
        today.getMonth(),
        today.getDate() + 1,
      ).toISOString(),
    },
  ]);

  Object.assign(imports[0], { state: 'done', imported: 1200, unreadable: 1 });
  const row = {
    position: 1,
    outcome: 'unreadable',
    title: 'Odd run',
    reason: 'Strava gave no start time.',
  };
  network.server.routes['GET /imports/:id/rows'] = () => ({
    rows: [
      {
        ...row,
        activityId: null,
        startedAt: null,
        distanceM: null,
        match: null,
      },
    ],
    next: null,
  });
  await screen.findByText(/1,200 activities read/);
  await press('Unreadable: 1');
  await screen.findByText(row.reason);
});

test('a choice between twins works offline, and can be undone', async () => {
  await signUpWithStrava(LINK);
  const id = await store('gps', 'Phone', 2, 20_000);
  await store('strava', 'Watch', 3, 30_000);
  await openApp('Activity', { id });
  const watch = () => screen.getByRole('button', { name: 'Watch' });
  network.online = false;
  await screen.findByText(/the import is skipped/);
  await press("Count Strava's 30.0 km");
  await waitFor(() => expect(watch()).toHaveTextContent(/Counts/));
  await press('Undo my choice');
  await waitFor(() => expect(watch()).toHaveTextContent(/Not counted/));
  await press('Count both: adds 30.0 km');
  await waitFor(() => expect(screen.getAllByText('Counts')).toHaveLength(2));
});

test('Home asks to reconnect and looks back, and Settings can disconnect keeping the imports', async () => {
  const { received } = await signUpWithStrava({
    ...LINK,
    reconnect: 'revoked',
  });
  await store('strava', 'Watch', 1, 10_000);
  await openApp();
  await screen.findByRole('button', { name: 'Reconnect Strava' });
  expect(network.calls).toContain('POST /strava/look-back');

  await act(async () => navigationRef.navigate('Settings'));
  await press('Disconnect Strava');
  await choose('Disconnect and keep imports');
  await sync();
  await screen.findByRole('button', { name: 'Connect with Strava' });
  expect(received.disconnect).toEqual([{ removeImports: false }]);
});
