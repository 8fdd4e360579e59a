import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { DAY_MS, HOUR_MS, toInstant } from '@eqt/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';
import { getActivity, recentActivities } from '~/lib/data/activities';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { listEnrollments } from '~/lib/data/enrollments';
import { storeEnrollment } from '~/lib/data/enrollmentWrites';
import { listRecords } from '~/lib/data/records';
import { navigationRef } from '~/lib/routes/ref';
import { choose, openApp, press, signUp, sync, user } from './support/app';
import { network } from './support/network';

const questNamed = title =>
  catalogueQuests.find(quest => quest.title === title);

const join = (title, startedAt = toInstant(Date.now() - 7 * DAY_MS)) =>
  commit(storeEnrollment, {
    id: crypto.randomUUID(),
    quest: questNamed(title),
    startedAt,
  });

async function entered(daysAgo, km, fields = {}) {
  const id = crypto.randomUUID();
  const start = Date.now() - daysAgo * DAY_MS;
  await commit(storeActivity, id, {
    ...{ sport: 'run', source: 'manual', title: 'Outing', elevGainM: 0 },
    ...{ startedAt: toInstant(start), endedAt: toInstant(start + 9 * HOUR_MS) },
    ...{ movingSec: 9 * 3600, distanceM: km * 1000, ...fields },
  });
  return id;
}

async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await user.clear(field);
  await user.paste(field, text);
}

/** What the open action sheet says, which is native on iOS. */
const sheetSays = pattern =>
  Platform.OS === 'ios'
    ? waitFor(() =>
        expect(
          ActionSheetIOS.showActionSheetWithOptions.mock.lastCall[0].message,
        ).toMatch(pattern),
      )
    : screen.findAllByText(pattern);

test('a hand entry that finished a quest is corrected offline, and the quest reopens', async () => {
  const account = await signUp({ units: 'mi' });
  await join('The First Hundred');
  await entered(3, 85);
  const id = await entered(2, 18);
  await openApp('Activity', { id });
  network.online = false;
  await press(/^Edit/);
  expect(await screen.findByLabelText('Distance (mi)')).toHaveDisplayValue(
    '11.18',
  );
  await type('Distance (mi)', '8 km');
  await press('Save');
  await sheetSays(/57.8\/62.1 mi of “The First Hundred”/);
  await choose('Reopen the quest');
  await waitFor(async () =>
    expect(await commit(listRecords, 'badge')).toEqual([]),
  );

  network.online = true;
  await sync();
  expect(account.enrollments).toMatchObject([
    { state: 'active', progress: 93_000 },
  ]);
  expect(Object.keys(account.activities[1].editedAt)).toEqual(['distanceM']);
});

test('changing the sport says what becomes of the badge, which can be kept and given back later', async () => {
  await signUp();
  await join('The First Hundred');
  const id = await entered(2, 100);
  await openApp('Activity', { id });
  await press(/Change to a ride/);
  await sheetSays(/“The First Hundred” would be short, at 0\/100 km/);
  await choose('Change to a ride');
  await choose('Keep the badge');
  const [{ id: enrollmentId }] = await commit(listEnrollments);
  await act(async () => navigationRef.navigate('Quest', { enrollmentId }));
  await screen.findByText('This finish is now short');
  expect(await commit(listRecords, 'badge')).toHaveLength(1);

  await press('Reopen the quest');
  await choose('Reopen and give it back');
  await waitFor(async () =>
    expect(await commit(listEnrollments)).toMatchObject([{ state: 'active' }]),
  );
});

test('what is hard to believe is asked about before it earns a badge', async () => {
  await signUp({ units: 'mi' });
  await join('The First Hundred');
  await openApp('ManualActivity');
  await type('Distance (mi)', '65');
  await type('Time', '1:12:00');
  await press('Save');
  await sheetSays(/run at 1:06 \/mi.*finish “The First Hundred”/);
  await choose('Cancel');
  expect(await commit(recentActivities, 1)).toEqual([]);
  expect(await commit(listRecords, 'badge')).toEqual([]);
});

test('a workout outlasts its screen, says what it counts toward, and one set is mended later', async () => {
  await signUp();
  await join('1,000 Pull-ups');
  await openApp('LogStrength');
  await press('Pounds', 'radio');
  await press('Squat', 'radio');
  await type('Reps, set 1', '5');
  await type('Load (lb), set 1', '1350');
  await screen.findByText('Counts toward none of the quests that you are on.');

  screen.unmount();
  await openApp('LogStrength');
  expect(await screen.findByLabelText('Load (lb), set 1')).toHaveDisplayValue(
    '1350',
  );
  await press('Save');
  await sheetSays(/Squat has a load of 1,350 lb/);
  await choose('Yes, save it');
  await screen.findByText('5 × 1,350 lb');
  expect(screen.getByText(/\d:\d\d/)).toBeOnTheScreen();

  await press(/^Edit/);
  await type('Load (lb), set 1', '135');
  await press('Save');
  await screen.findByText('5 × 135 lb');
  await act(async () => navigationRef.navigate('LogStrength'));
  expect(await screen.findByLabelText('Load (lb), set 1')).toHaveDisplayValue(
    '',
  );
});

test('a recording that the server refused for its date is re-dated from Sync', async () => {
  const account = await signUp();
  const id = await entered(-3, 10, {
    source: 'gps',
    polyline: '_ibE_ibE_ibE?',
  });
  await openApp('Sync');
  await screen.findByText(/This activity starts more than a day from now/);
  await press('Correct it');
  await press(/^Day:/);
  const before = new Date(Date.now() - 2 * DAY_MS);
  await act(async () =>
    screen
      .UNSAFE_getAllByProps({ mode: 'single' })[0]
      .props.onChange({ date: before }),
  );
  await press('Save');
  await waitFor(() => expect(account.activities).toMatchObject([{ id }]));
  const { startedAt, polyline } = await commit(getActivity, id);
  expect(new Date(startedAt).toDateString()).toBe(before.toDateString());
  expect(polyline).toBe('_ibE_ibE_ibE?');
});

test('deleting an activity while its title is being edited closes it', async () => {
  await signUp();
  await openApp('Activity', { id: await entered(1, 10) });
  await press('Rename');
  await type('Title', 'Half typed');
  await press('Delete activity');
  await choose('Delete');
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('Home'),
  );
});

test('a deadline that passes offline ends the quest on its open page', async () => {
  await signUp();
  await join('500 km in 8 Days', toInstant(Date.now() - 8 * DAY_MS + HOUR_MS));
  const [{ id }] = await commit(listEnrollments);
  await openApp('Quest', { enrollmentId: id });
  await screen.findByText('Needed each day');
  network.online = false;
  const realNow = Date.now;
  Date.now = () => realNow() + 2 * HOUR_MS;
  await screen
    .findByRole('button', { name: /Try it again/ })
    .finally(() => (Date.now = realNow));
  expect(screen.queryByText('Needed each day')).toBeNull();
});
