import { activityInputSchema } from '@eqt/core/api/activities';
import { toInstant } from '@eqt/core/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { line, path, summary } from '../../core/test/track/paths';
import { getActivity, recentActivities } from '~/lib/data/activities';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { choose, openApp, press, signUp, sync, user } from './support/app';

async function store(fixes, fields = {}) {
  const id = crypto.randomUUID();
  const input = activityInputSchema.parse({
    ...summary(fixes),
    sport: 'run',
    source: 'gps',
    title: 'Long run',
    startedAt: toInstant(fixes[0].t),
    endedAt: toInstant(fixes.at(-1).t),
    ...fields,
  });
  await act(() => commit(storeActivity, id, input));
  return id;
}

const stored = id => commit(getActivity, id);
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('R15: splits follow the unit setting, and the chart is drawn', async () => {
  await signUp({ units: 'mi' });
  const id = await store(
    path(3600, s => [(s * 9656.064) / 3600, 0, 100 + s / 36]),
  );
  await openApp('Activity', { id });
  await screen.findByText('Splits per mile');
  expect(screen.getAllByTestId('split')).toHaveLength(6);
  expect(screen.getAllByText('10:00 /mi')).toHaveLength(7);
  // The fixes are 100 to 200 m above the ellipsoid, and the sea lies 49 m above it there.
  const chart = screen.getByLabelText(
    /Elevation chart, from 1[67]\d ft to [45]\d\d ft/,
  );
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 330 } } });
  expect(
    chart.findAll(node => node.props.d?.startsWith?.('M')).length,
  ).toBeGreaterThan(0);
  expect(screen.queryByText('Recording quality')).toBeNull();
});

test('R3: lost signal is reported, with a way to the battery settings', async () => {
  const openSettings = jest.fn(async () => {});
  jest.spyOn(Linking, 'openSettings').mockImplementation(openSettings);
  jest.spyOn(Linking, 'sendIntent').mockImplementation(openSettings);
  await signUp();
  const id = await store([
    ...line(250, 4),
    ...line(250, 4, { from: 1450, north: 4000 }),
  ]);
  await openApp('Activity', { id });
  await screen.findByText('20:00');
  screen.getByText('3.00 km');
  await press('Battery settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a long day has splits of 5 km, and hundreds of single ones are drawn a page at a time', async () => {
  await signUp();
  const id = await store(path(100_000, s => [s * 3, 0, 4000 - s * 0.03], 20));
  await openApp('Activity', { id });
  expect(await screen.findAllByText('−50 m')).toHaveLength(12);
  screen.getByText('3,000 m');
  await press('1 km', 'radio');
  await press('Show 100 more');
  expect(screen.getAllByText('−10 m')).toHaveLength(112);
});

test('the title and the sport can be changed', async () => {
  await signUp();
  const id = await store(line(600, 5));
  await openApp('Activity', { id });
  await press('Rename');
  await type('Title', '  ');
  await press('Save title');
  await screen.findByText('Title must not be empty.');
  await type('Title', 'Commute');
  await press('Save title');
  await press(/Change to a ride/);
  await choose('Change to a ride');
  await screen.findAllByText('18.0 km/h');
  expect(await stored(id)).toMatchObject({ title: 'Commute', sport: 'ride' });
});

test.each([
  ['Delete all', null],
  [
    'Delete, and keep “Second phone” (2.40 km)',
    expect.objectContaining({ duplicateOf: null }),
  ],
])('deleting an activity with a duplicate: %s', async (answer, twinAfter) => {
  await signUp();
  const id = await store(line(600, 5));
  const twin = await store(line(600, 4), { title: 'Second phone' });
  await openApp('Activity', { id });
  await press(/Delete activity/);
  await choose(answer);
  await waitFor(async () => expect(await stored(id)).toBeNull());
  expect(await stored(twin)).toEqual(twinAfter);
});

test('S11: an import with no route says so, and links to Strava', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await signUp();
  const id = await store(line(600, 4), {
    source: 'strava',
    externalId: '20900000001',
    polyline: '',
    detail: null,
  });
  await openApp('Activity', { id });
  await screen.findByText('No route');
  await press('View on Strava', 'link');
  expect(openURL).toHaveBeenCalledWith(
    'https://www.strava.com/activities/20900000001',
  );
});

test('an activity that is not there says so', async () => {
  await signUp();
  await openApp('Activity', { id: crypto.randomUUID() });
  await screen.findByText('This activity is gone');
});

test('a strength session in pounds is saved in kilograms, with the last set prefilled', async () => {
  const account = await signUp({ units: 'mi' });
  await openApp('LogStrength');
  await press('Deadlift', 'radio');
  await type('Reps, set 1', '5');
  await type('Load (lb), set 1', '225');
  await press('Add set');
  await press('Save');
  expect(await screen.findAllByText('5 × 225 lb')).toHaveLength(2);
  await sync();
  expect(account.activities[0].sets).toEqual(
    Array(2).fill({
      exercise: 'deadlift',
      reps: 5,
      loadKg: expect.closeTo(102.06),
      loadUnit: 'lb',
    }),
  );
});

test('a ride typed by hand is saved', async () => {
  await signUp();
  await openApp('ManualActivity');
  await press('Ride', 'radio');
  await press('Save');
  await screen.findByText('Distance (km) must be filled in.');
  await user.type(screen.getByLabelText('Distance (km)'), '30,5');
  await type('Time', '1h');
  await press('Save');
  await screen.findByText('No route');
  screen.getByText('30.5 km/h');
});

test('an entry by hand over a counting run asks first, and is marked', async () => {
  await signUp();
  await store(
    line(600, 4).map((fix, second) => ({
      ...fix,
      t: Date.now() - (1200 - second) * 1000,
    })),
  );
  await openApp('ManualActivity');
  await type('Distance (km)', '10');
  await type('Time', '1h');
  await press('Save');
  expect(await commit(recentActivities, 9)).toHaveLength(1);
  await choose('Save and count both');
  await screen.findByText(/You chose to count both/);
  screen.getAllByText('Added by hand');
  expect(await commit(recentActivities, 9)).toHaveLength(2);
});

test('the only split has the pace of the whole run', async () => {
  await signUp();
  const id = await store(
    line(34, 5).map((fix, second) => ({ ...fix, t: fix.t - second * 12 })),
  );
  await openApp('Activity', { id });
  await screen.findByText('Splits per km');
  const paces = screen
    .getAllByText(/^\d:\d\d \/km$/)
    .map(pace => pace.props.children);
  expect(paces).toEqual([paces[0], paces[0]]);
});
