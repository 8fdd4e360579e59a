import { Refusal } from '@eqt/core/refusal';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '~/lib/routes/ref';
import { wordNews } from '~/lib/notifications/wording';
import { choose, openApp, press, signUp, sync, user } from '../support/app';
import { network } from '../support/network';
import { gateway } from '../support/pushGateway';
import { athlete, serveOutbox } from './server';

jest.mock('~/lib/notifications/gateway', () =>
  require('../support/pushGateway'),
);

const bea = athlete('Bea');
let account, sent;

beforeEach(async () => {
  serveOutbox();
  account = await signUp({ units: 'mi' });
  sent = [];
  Object.assign(network.server.routes, {
    'GET /athletes': () => ({ athletes: [bea] }),
    'PUT /friendships/:id': ({ id, body }) => {
      sent.push(body);
      const asked = {
        id,
        requesterId: account.profile.id,
        state: 'pending',
        other: bea,
      };
      account.friendships = [{ ...(account.friendships[0] ?? asked), ...body }];
    },
    'DELETE /friendships/:id': () => void (account.friendships = []),
  });
});

function beaAsked(state) {
  account.friendships = [
    {
      id: crypto.randomUUID(),
      requesterId: bea.id,
      addresseeId: account.profile.id,
      state,
      other: bea,
    },
  ];
}

const run = (title, fields = {}) => ({
  type: 'activity',
  id: crypto.randomUUID(),
  athlete: bea,
  title,
  sport: 'run',
  startedAt: '2027-01-05T12:00:00Z',
  movingSec: 3600,
  distanceM: 9656.064,
  elevGainM: 0,
  reps: 0,
  volumeKg: 0,
  ...fields,
});

test('a request made offline shows at once, and is sent on reconnecting', async () => {
  await openApp('AddFriend');
  await user.type(screen.getByLabelText('Display name'), 'be');
  await screen.findByText('#4F2A');
  network.online = false;
  await press('Add Bea');
  expect(await screen.findByText('#4F2A · Request sent')).toBeVisible();
  expect(await screen.findByText('Not synced')).toBeVisible();

  network.online = true;
  await sync();
  expect(sent).toMatchObject([{ addresseeId: bea.id }]);
  await waitFor(() => expect(screen.queryByText('Not synced')).toBeNull());
  await press('Withdraw the request to Bea');
  await waitFor(() => expect(account.friendships).toEqual([]));
});

test('a request is accepted on Profile, and removing the friend asks first', async () => {
  beaAsked('pending');
  await openApp('Tabs', { screen: 'Profile' });
  await press('Accept Bea');
  await waitFor(() => expect(sent).toMatchObject([{ state: 'accepted' }]));
  await press('Remove Bea');
  await choose('Remove friend');
  expect(await screen.findByText(/No friends yet/)).toBeVisible();
  await waitFor(() => expect(account.friendships).toEqual([]));
});

test('a request is counted on the Profile tab until it is declined', async () => {
  beaAsked('pending');
  await openApp();
  await user.press(await screen.findByLabelText('Profile, 1 friend request'));
  expect(await screen.findByText('Friend requests')).toBeVisible();
  await press('Decline Bea');
  await waitFor(() => expect(screen.queryByText('Friend requests')).toBeNull());
  expect(screen.queryByLabelText(/friend request/)).toBeNull();
  expect(await screen.findByText(/No friends yet/)).toBeVisible();
  await waitFor(() => expect(sent).toMatchObject([{ state: 'declined' }]));
});

test('the feed shows its pages in the reader’s units, and reloads on a friend’s news', async () => {
  beaAsked('accepted');
  const newest = [run('Hills')];
  network.server.routes['GET /feed'] = ({ query }) =>
    query.cursor
      ? {
          entries: [
            run('Deadlifts', { sport: 'strength', reps: 10, volumeKg: 1000 }),
          ],
          cursor: null,
        }
      : { entries: newest, cursor: 'older' };
  await openApp('Feed');
  expect(await screen.findByText('6.00 mi')).toBeVisible();
  expect(screen.getByText('1:00:00 · 10:00 /mi')).toBeVisible();
  expect(await screen.findByText('2,205 lb')).toBeVisible();

  newest.unshift(run('Tempo'));
  await act(async () => gateway.emit('receive', { kind: 'friends' }));
  expect(await screen.findByText('Tempo')).toBeVisible();
});

test('a feed that fails says why, and can be tried again', async () => {
  const { routes } = network.server;
  const working = routes['GET /feed'];
  routes['GET /feed'] = () => {
    throw new Refusal(429, 'too_many', 'Too many attempts.');
  };
  await openApp('Feed');
  expect(await screen.findByText('Too many attempts.')).toBeVisible();
  routes['GET /feed'] = working;
  await press('Try again');
  expect(await screen.findByText('No friends yet')).toBeVisible();
});

test('each kind of news opens its own screen', async () => {
  const id = crypto.randomUUID();
  const standing = {
    title: '100 km',
    kind: 'distance',
    target: 100_000,
    progress: 50_000,
  };
  await openApp('Settings');
  for (const [news, route] of [
    [{ type: 'friendRequest', name: 'Bea' }, { name: 'Profile' }],
    [{ type: 'friendAccepted', name: 'Bea' }, { name: 'Feed' }],
    [
      { type: 'milestone', enrollmentId: id, milestone: '50%', ...standing },
      { name: 'Quest', params: { enrollmentId: id } },
    ],
    [
      { type: 'badge', badgeId: id, title: '100 km' },
      { name: 'Badge', params: { badgeId: id } },
    ],
    [{ type: 'importFinished', imported: 3 }, { name: 'History' }],
  ]) {
    await act(async () => gateway.emit('open', wordNews(news, 'km')));
    expect(navigationRef.getCurrentRoute()).toMatchObject(route);
  }
});

test('a friend’s name stays text in a notification', () => {
  const name = '{{distance}} $t(Run) <b>';
  expect(
    wordNews(
      {
        type: 'friendActivity',
        name,
        title: 'x',
        sport: 'run',
        distanceM: 5000,
      },
      'km',
    ).title,
  ).toBe(`${name} ran 5.0 km`);
});
