import { HOUR_MS } from '@eqt/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { deleteActivity, storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { navigationRef } from '~/lib/routes/ref';
import { choose, openApp, press, signUp, sync, user } from '../support/app';
import { clock } from '../support/clock';
import { network } from '../support/network';
import {
  activity,
  covered,
  daysAgo,
  joined,
  putElsewhere,
  questNamed,
} from './history';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const HUNDRED = 'The First Hundred';
const shows = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const open = (...route) => act(async () => navigationRef.navigate(...route));
const saveHere = fields =>
  act(() => commit(storeActivity, crypto.randomUUID(), fields));
const layOut = element =>
  fireEvent(element, 'layout', {
    nativeEvent: { layout: { width: 390, height: 240 } },
  });

test('a new athlete finds a quest from the empty Home, and joins and abandons it offline', async () => {
  const account = await signUp();
  await openApp();
  await shows('No activities yet');
  network.online = false;
  await press('Pick a quest');
  await user.paste(await screen.findByLabelText('Search quests'), 'foresthill');
  await press('Ride', 'radio');
  await shows('No quest matches');
  await press('Run', 'radio');
  await shows(/Not affiliated/);
  await press(/Western States/);
  await press('Join');
  await shows('0/161.3 km');
  await shows(/^1,900 m up, 16.6 km and [\d,]+ m of climbing to Lyon Ridge$/);

  await press('Abandon quest');
  await choose('Abandon');
  await shows('Abandoned');
  network.online = true;
  await sync();
  expect(account.enrollments).toMatchObject([{ state: 'abandoned' }]);
});

test('the detail traces checkpoints to activities, and says why others did not count', async () => {
  const account = await signUp({ units: 'mi' });
  const enrollmentId = await joined(account, 'Western States 100', 10);
  await covered(account, 5, 11);
  await covered(account, 30, 4, { sport: 'ride' });
  const id = await covered(account, 26, 3, { title: 'Commute' });
  await openApp('Quest', { enrollmentId });

  await shows('16.2/100.2 mi');
  await shows(/ ft up, 8.2 mi and .* to Duncan Canyon$/);
  await shows('3 of 13 cards');
  await press('Not counted');
  await shows(/Before the quest started/);
  await press('Show other sports');
  await shows(/Another sport/);
  await shows('Forecast finish');
  layOut(screen.getByLabelText('Chart of progress over time'));
  await shows('Forecast');

  await open('Activity', { id });
  await shows('From 0 to 16.2/100.2 mi (16%)');
  await shows('Red Star Ridge');
});

test('a time limit shows the days left and the daily need, and runs out with no server', async () => {
  const account = await signUp();
  const enrollmentId = await joined(account, '500 km in 8 Days', 4);
  await covered(account, 100, 3, { sport: 'ride' });
  await openApp('Quest', { enrollmentId });
  await shows('4 days left');
  expect(screen.getByText('Needed each day')).toBeOnTheScreen();
  await shows('Progress');
  await shows('Behind an even pace');
  await shows('150 km');

  network.online = false;
  clock.at = daysAgo(-5);
  try {
    await open('Tabs', { screen: 'Quests', params: { segment: 'mine' } });
    await shows('Out of time');
  } finally {
    clock.at = null;
  }
});

test('a badge earned offline is celebrated once, with haptics, and outlasts a deletion', async () => {
  const account = await signUp();
  const enrollmentId = await joined(account, HUNDRED, 10);
  const first = await covered(account, 95, 5);
  await openApp();
  await shows('95/100 km');
  notificationAsync.mockClear();

  network.online = false;
  await saveHere(activity(6, Date.now() - HOUR_MS));
  await shows('Quest complete');
  await shows(/100 km · 2 activities/);
  await press('View badge');
  await shows('Biggest session');
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  network.online = true;
  await sync();
  await act(() => commit(deleteActivity, first));
  await sync();
  screen.unmount();
  await openApp('Quest', { enrollmentId });
  await choose('Keep the badge');
  await shows('94.00 km stays on your record');
  expect(screen.getAllByText(/ · 6 km outing$/)).toHaveLength(1);
  expect(screen.queryByText('Show earlier activities')).toBeNull();
  expect(screen.queryByText('Quest complete')).toBeNull();
  expect(account.badges).toHaveLength(1);
});

test('a new phone shows old badges, repeats and totals without celebrating them', async () => {
  const account = await signUp();
  await joined(account, HUNDRED, 30);
  await covered(account, 100, 25);
  await joined(account, HUNDRED, 20);
  await covered(account, 101, 15);
  const sets = [{ exercise: 'squat', reps: 10, loadKg: 62.5 }];
  await covered(account, 0, 2, { sport: 'strength', sets });
  await openApp('Tabs', { screen: 'Profile' });

  await shows('201 km');
  await shows('625 kg');
  await press(`Badge: ${HUNDRED}, earned 2 times`);
  await shows('Earned 2 times');
  expect(screen.queryByText('Quest complete')).toBeNull();
});

test('a badge that arrives while Record is open waits for it to close', async () => {
  const account = await signUp();
  await joined(account, HUNDRED, 10);
  await openApp();
  await shows('0/100 km');
  await open('Record');
  await covered(account, 100, 5);
  await sync();
  await screen.findByText('Pick a quest', { includeHiddenElements: true });
  expect(screen.queryByText('Quest complete')).toBeNull();
  await act(async () => navigationRef.goBack());
  await shows('Quest complete');
});

test('badges earned together take turns, and the rest can be skipped', async () => {
  const account = await signUp();
  for (const title of [
    HUNDRED,
    'Pistoia-Abetone',
    'JFK 50 Mile',
    'Comrades Marathon',
  ])
    await joined(account, title, 10);
  await openApp();
  await shows('0/100 km');
  await covered(account, 100, 5);
  await sync();
  await press('Next badge');
  await press('Skip the rest');
  expect(screen.queryByText('Quest complete')).toBeNull();
  expect(account.badges).toHaveLength(4);
});

test('an earlier start previews what counts, and can earn the badge at once', async () => {
  const account = await signUp();
  const midnight = new Date().setHours(0, 0, 0, 0);
  await putElsewhere(account, 'activities', activity(120, midnight));
  await openApp('Join', { questId: questNamed(HUNDRED).id });
  await shows('Forecast finish');
  expect(screen.queryByText('Already counts')).toBeNull();
  await shows(/Only activities from now on count/);
  await press('An earlier date', 'radio');
  await shows(/All of today's activities count/);
  await shows(/This start earns the badge at once/);
  await press('Join');
  await shows('Quest complete');
});

test('an activity names only the quests that it could have moved, and how to make it count', async () => {
  const account = await signUp();
  await joined(account, 'Pistoia-Abetone', 10);
  await covered(account, 60.16, 6);
  await joined(account, 'Pistoia-Abetone', 1);
  await joined(account, HUNDRED, 10);
  await joined(account, 'The Thousand Month', 10);
  await joined(account, 'JFK 50 Mile', 1);
  const id = await covered(account, 0.07, 5);
  const sets = [{ exercise: 'squat', reps: 10, loadKg: 60 }];
  const squats = await covered(account, 0, 2, { sport: 'strength', sets });
  await openApp('Activity', { id });

  await shows('+0.07 km');
  await shows('Now at 60.2/100 km (60%)');
  await shows(/^Not counted toward .*JFK 50 Mile/);
  await shows('Move the start earlier');
  expect(screen.queryByText(/Thousand Month|After the quest/)).toBeNull();

  await open('Activity', { id: squats });
  await shows('Your active quests are for other sports.');
});

test('History lists activities newest first, and Home only the latest', async () => {
  const account = await signUp();
  for (let day = 1; day <= 9; day++) await covered(account, day, day / 100);
  await openApp();
  await shows('8 km outing');
  expect(screen.queryByText('9 km outing')).toBeNull();
  await press('All activities');
  await shows('9 km outing');
});

test.each([
  ['Quest', 'enrollmentId'],
  ['Join', 'questId'],
  ['Badge', 'badgeId'],
])('a link to an unknown %s says so', async (route, param) => {
  await signUp();
  await openApp(route, { [param]: 'unknown' });
  await shows('Not on this phone');
});
