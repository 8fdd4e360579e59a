import { DAY_MS, HOUR_MS, toInstant } from '@eqt/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { strToU8 } from 'fflate';
import { deleteActivity } from '~/lib/data/activityWrites';
import { commit, readOnce } from '~/lib/data/commit';
import { navigationRef } from '~/lib/routes/ref';
import { changePlan } from '~/lib/quests/goals';
import { questOverview } from '~/lib/quests/overview';
import { HILL_RACE } from '../../../core/test/goals/gpx';
import { choose, openApp, press, signUp, sync, user } from '../support/app';
import { network } from '../support/network';
import { activity, covered, daysAgo, joined, putElsewhere } from './history';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const UTMB = 'Ultra-Trail du Mont-Blanc';
const shows = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const lacks = text =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

function offerFile(bytes) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.gpx`);
  file.create();
  file.write(bytes);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: file.uri, name: 'race.gpx', size: bytes.length }],
  });
}

test('an arrival waits on Home until it is seen, and a new phone replays none', async () => {
  const account = await signUp();
  await joined(account, UTMB, 10);
  await joined(account, 'The First Hundred', 9);
  await covered(account, 10, 8);
  await openApp();
  await shows('10/170 km');
  expect(screen.queryByText(/You reached/)).toBeNull();

  await covered(account, 12, 5);
  const id = await covered(account, 12, 3);
  await sync();
  screen.unmount();
  await openApp();
  await shows('You reached Les Contamines');
  await shows(/after 1 other checkpoint/);
  await press(/You reached 25%/);
  await act(async () => navigationRef.goBack());
  await lacks('You reached 25%');
  await press('Onward');
  await lacks(/You reached/);

  await act(async () => navigationRef.navigate('Activity', { id }));
  await shows('You reached Les Contamines');
});

test('Home leads with the chosen quest, and adds up the week', async () => {
  const account = await signUp();
  await joined(account, UTMB, 30);
  await joined(account, 'Tour Divide', 20);
  const monday = startOfISOWeek(Date.now()).getTime();
  for (const fields of [
    activity(7, monday - 2 * HOUR_MS),
    activity(12.5, monday),
    activity(30, monday + 2 * HOUR_MS, { sport: 'ride' }),
  ])
    await putElsewhere(account, 'activities', fields);
  await openApp();
  for (const figure of ['12.5 km', '30 km', '2 h', '200 m'])
    await shows(figure);
  await lacks(/to Saint-Gervais/);
  await press('Lead with another quest');
  await choose(UTMB);
  await shows(/to Saint-Gervais/);
});

test("a year's goal is made offline, and counts from New Year", async () => {
  const account = await signUp();
  const newYear = startOfYear(Date.now()).getTime();
  await putElsewhere(account, 'activities', activity(9, newYear - DAY_MS));
  await putElsewhere(account, 'activities', activity(21, newYear));
  await openApp('OwnGoal');
  network.online = false;
  await press(/A distance/);
  await press('Start this quest');
  await shows('Distance (km) must be filled in.');
  await user.paste(screen.getByLabelText('Distance (km)'), '3,000');
  await shows('Already counts');
  await press('Start this quest');
  await shows('Your date');
  await shows('21/3,000 km');

  network.online = true;
  await sync();
  const year = new Date().getFullYear();
  expect(account.enrollments).toMatchObject([
    { title: `3,000 km in ${year}`, progress: 21_000, deadline: null },
  ]);
  expect(new Date(account.enrollments[0].finishBy).getFullYear()).toBe(year);
});

test("a race's GPX becomes a quest with its waypoints, and a wrong file says why not", async () => {
  const account = await signUp();
  await openApp('OwnGoal');
  offerFile(strToU8('Date,Distance'));
  await press(/My own race/);
  await shows(/not a GPX file/);

  const latin = HILL_RACE.replace('UTF-8', 'ISO-8859-1').replace(
    'Bridge',
    'Pré',
  );
  offerFile(strToU8(latin, true));
  await press(/My own race/);
  await shows('Pré · Summit hut');
  await press('Start this quest');
  await shows(/8 km and 400 m of climbing to Pré/);

  await sync();
  await covered(account, 9, 0);
  await sync();
  await act(async () => navigationRef.goBack());
  await shows('You reached Pré');
});

test('an activity from before the start leads to the dates, and an earlier start counts it', async () => {
  const account = await signUp();
  const id = await covered(account, 10, 4);
  const enrollmentId = await joined(account, UTMB, 2);
  await openApp('Activity', { id });
  await press('Move the start earlier');
  await press('A date of my own', 'radio');
  await shows('Needed each week');
  await press('Save');
  await shows('Before the quest started');

  const startedAt = toInstant(daysAgo(5));
  await act(() =>
    commit(changePlan, { id: enrollmentId, title: UTMB }, { startedAt }),
  );
  await shows('From 0 to 10/170 km (6%)');
  await sync();
  expect(account.enrollments).toMatchObject([
    { progress: 10_000, finishBy: expect.any(String) },
  ]);
});

test('a long quest opens on its latest steps, and folds away every run that did not count', async () => {
  const account = await signUp();
  await covered(account, 5, 202, { title: 'Too early' });
  for (let day = 1; day < 200; day += 5) await covered(account, 2, day);
  for (let day = 1; day <= 31; day++)
    await covered(account, 9, day + 0.5, { sport: 'ride' });
  const enrollmentId = await joined(account, 'Spine Race', 200);
  await openApp('Quest', { enrollmentId });
  await shows(/total 80.00 km/);
  await shows('4,000 m');
  expect(screen.queryByText('Too early')).toBeNull();
  await press('Not counted');
  await shows('Too early');
  await press('Show earlier activities');
  await shows(/total 12.00 km/);

  const finishedId = await joined(account, 'Pistoia-Abetone', 200);
  await sync();
  await act(() =>
    commit(deleteActivity, account.enrollments[1].finish.steps[1].activityId),
  );
  expect(await readOnce(questOverview, finishedId)).toMatchObject({
    climbM: 2500,
    untraced: 2000,
  });
});
