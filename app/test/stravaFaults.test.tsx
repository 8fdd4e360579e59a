import { Refusal } from '@eqt/core/refusal';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { navigationRef } from '~/lib/routes/ref';
import { choose, openApp, press, signUp, sync } from './support/app';
import { network } from './support/network';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

const LINK = {
  athleteId: 7001,
  scope: 'read,activity:read_all',
  lastImportAt: null,
  reconnect: null,
};
const REPORT = {
  id: crypto.randomUUID(),
  kind: 'strava',
  state: 'done',
  imported: 399,
  duplicates: 0,
  unsupported: 0,
  unreadable: 0,
  walks: 0,
  removed: 0,
  cancelled: false,
  quests: [],
  createdAt: new Date().toISOString(),
};

async function signUpWith(stravaLink, report?) {
  const account = Object.assign(await signUp(), { stravaLink });
  const { routes, publicRoutes } = network.server;
  const health = publicRoutes['GET /health'];
  publicRoutes['GET /health'] = context => {
    const reply = health(context);
    return { ...reply, features: { ...reply.features, strava: true } };
  };
  const held = {
    report: report && { ...REPORT, ...report },
    includeWalks: false,
  };
  Object.assign(routes, {
    'GET /imports': () => ({
      imports: held.report ? [held.report] : [],
      next: null,
    }),
    'GET /import-settings': () => held,
    'PUT /import-settings': ({ body }) => Object.assign(held, body),
    'POST /strava/connect': () => ({ url: 'http://127.0.0.1/authorize' }),
    'POST /strava/link': () => (account.stravaLink = LINK),
  });
  return { account, held, routes };
}

function giveWatchRun(account) {
  const row = {
    id: crypto.randomUUID(),
    userId: account.profile.id,
    sport: 'run',
    source: 'strava',
    origin: 'api',
    status: 'finished',
    externalId: '1',
    title: 'Watch',
    startedAt: '2026-05-01T06:00:00.000Z',
    endedAt: '2026-05-01T06:05:00.000Z',
    movingSec: 300,
    distanceM: 1000,
    elevGainM: 0,
    deviceName: null,
    hiddenStart: false,
    duplicateOf: null,
    choice: null,
    deletedAt: null,
  };
  const put = fields => {
    account.activities[0] = { ...row, ...fields };
    account.log.push(account.activities[0]);
  };
  put({});
  return { id: row.id, put };
}

test('the report names both kinds of duplicate, and its walks follow the saved switch', async () => {
  const { held } = await signUpWith(LINK, {
    duplicates: 15,
    known: 12,
    twice: 3,
    unsupported: 2,
    walks: 2,
  });
  await openApp('Import');
  await screen.findByText('12 already here · 3 recorded twice');
  await press('Count walks and hikes');
  await screen.findByText(/left out then, and count now/);
  await waitFor(() => expect(held.includeWalks).toBe(true));

  network.online = false;
  await press('Count walks and hikes as runs', 'switch');
  await screen.findByText(/Can't reach the server/);
  expect(screen.getByRole('switch')).toBeChecked();
});

test('a link that cannot see private activities says so', async () => {
  await signUpWith({ ...LINK, scope: 'read,activity:read' });
  await openApp('Import');
  await screen.findByText('Private activities are left out');
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: 'endurancequest://strava-return?state=wider&code=abc',
  });
  await press('Change this at Strava');
  await waitFor(() =>
    expect(screen.queryByText(/Private activities/)).toBeNull(),
  );
});

test('opening a watch run says why it has no splits, until it has', async () => {
  const { account, routes } = await signUpWith(LINK);
  const { id, put } = giveWatchRun(account);
  routes['POST /activities/:id/streams'] = () => {
    throw new Refusal(429, 'strava_limit', 'Later.');
  };
  await openApp('Activity', { id });
  await screen.findByText(/imports come first/);

  const splits = [{ distanceM: 1000, movingSec: 300, elevGainM: 0 }];
  const detail = {
    kmSplits: splits,
    mileSplits: splits,
    heights: [],
    segmentStarts: [],
    bridgeEnds: [],
    noGpsSec: 0,
    bridgedM: 0,
  };
  routes['POST /activities/:id/streams'] = () => (
    put({ detail }),
    { outcome: 'stored' }
  );
  await press('Try again');
  await screen.findByText('Splits per km');
  expect(
    screen.queryByText(/Splits and elevation|Time without GPS/),
  ).toBeNull();
});

test('imports that were kept at a disconnection can be removed later', async () => {
  const { account, routes } = await signUpWith(null);
  const { put } = giveWatchRun(account);
  routes['POST /strava/disconnect'] = ({ body }) =>
    body.removeImports &&
    put({ origin: null, deletedAt: new Date().toISOString() });
  await openApp();
  await act(async () => navigationRef.navigate('Settings'));
  await press(/Remove Strava imports/);
  await choose('Remove imports');
  await sync();
  await waitFor(() =>
    expect(screen.queryByText('Remove Strava imports')).toBeNull(),
  );
});
