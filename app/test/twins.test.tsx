import { newActivity } from '@eqt/core/activities/create';
import { activityInputSchema } from '@eqt/core/api/activities';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { put } from '@eqt/utils/memoryServer/tables';
import { loopPolyline } from '@eqt/utils/strava/history';
import { act, screen, waitFor } from '@testing-library/react-native';
import { line, summary } from '../../core/test/track/paths';
import { getActivity, selectActivities } from '~/lib/data/activities';
import { storeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { storeEnrollment } from '~/lib/data/enrollmentWrites';
import { setNote } from '~/lib/data/notes';
import { storeRows } from '~/lib/data/storage';
import { IS_IN_QUESTION } from '~/lib/db/migrations/twins';
import { choose, openApp, press, signUp, sync } from './support/app';
import { network } from './support/network';

const NOW = Date.now();

const input = (source, hoursAgo, minutes, km, fields = {}) =>
  activityInputSchema.parse({
    sport: 'run',
    source,
    title: 'Morning run',
    startedAt: toInstant(NOW - hoursAgo * HOUR_MS),
    endedAt: toInstant(NOW - hoursAgo * HOUR_MS + minutes * MINUTE_MS),
    movingSec: minutes * 60,
    distanceM: km * 1000,
    elevGainM: 0,
    ...fields,
  });

async function store(...args) {
  const id = crypto.randomUUID();
  await act(() => commit(storeActivity, id, input(...args)));
  return id;
}

async function phoneDied(hoursAgo, km = 40) {
  await store('gps', hoursAgo, 121, 21, { polyline: loopPolyline(21_000, 1) });
  return store('strava', hoursAgo, 240, km, {
    polyline: loopPolyline(40_000, 1),
  });
}

const countedKm = async () =>
  (await commit(selectActivities, 'AND duplicate_of IS NULL')).reduce(
    (sum, row) => sum + row.distanceM / 1000,
    0,
  );

const joinSince = daysAgo =>
  act(() =>
    commit(storeEnrollment, {
      id: crypto.randomUUID(),
      quest: catalogueQuests.find(
        ({ sport, target, timeLimitDays }) =>
          sport === 'run' && target === 100_000 && !timeLimitDays,
      ),
      startedAt: toInstant(NOW - daysAgo * DAY_MS),
    }),
  );

test('H14: a question on Home gives 40 km in one tap, offline, and a second tap changes nothing', async () => {
  await signUp();
  await phoneDied(10);
  await phoneDied(60, 41);
  await joinSince(5);
  await openApp();
  network.online = false;
  await screen.findByText('Count both: adds 40.0 km');
  expect(
    screen.getAllByTestId('route-sketch', { includeHiddenElements: true }),
  ).toHaveLength(2);
  await press("Count Strava's 40.0 km");
  await screen.findByText(/You chose which of these counts/);
  await press("Count Strava's 40.0 km");
  expect(await countedKm()).toBe(61);

  await press('Next question (1 more)');
  await screen.findByText(/Counting both would finish/);
  await press("Count the phone's 21.0 km");
  await press('Done');
  await waitFor(() => expect(screen.queryByText('Recorded twice?')).toBeNull());
  expect(await countedKm()).toBe(61);
});

test('a question over a month old waits on Home only while it bears on a quest', async () => {
  await signUp();
  const id = await phoneDied(40 * 24);
  await openApp();
  await screen.findByText('Recorded twice');
  expect(screen.queryByText('Recorded twice?')).toBeNull();
  await joinSince(50);
  await screen.findByText('Recorded twice?');
  expect((await commit(getActivity, id)).twins.question.kind).toBe('longer');
});

test('questions are found through their index', async () => {
  await signUp();
  const plan = await commit(sql =>
    sql.getAllAsync(
      `EXPLAIN QUERY PLAN SELECT summary FROM activities WHERE account_id = '' AND ${IS_IN_QUESTION} ORDER BY started_at DESC`,
    ),
  );
  expect(plan[0].detail).toContain('activities_in_question');
});

test('a sport that was a guess is asked about on Home', async () => {
  const account = await signUp();
  const id = crypto.randomUUID();
  const file = newActivity({
    id,
    userId: account.profile.id,
    input: input('file', 9, 92, 20),
  });
  put(account, 'activities', { ...file, sportGuessed: true });
  await openApp();
  await screen.findByText(/20.0 km at 13.0 km\/h could be either/);
  await press('Count as a ride');
  await screen.findByText('It counts as a ride.');
  await sync();
  expect(account.activities).toMatchObject([
    { sport: 'ride', sportGuessed: false },
  ]);
});

test('"Same outing as…" joins two activities, and can be undone', async () => {
  await signUp();
  await store('strava', 5, 60, 12, { title: 'Wrong clock' });
  const id = await store('gps', 12, 55, 10);
  await openApp('Activity', { id });
  await press(/Same outing as…/);
  const day = new Date(NOW - 5 * HOUR_MS);
  await choose(
    `${day.toDateString().slice(0, 3)} ${day.toTimeString().slice(0, 5)} · 12.00 km · Wrong clock`,
  );
  await screen.findByText(/You said that these are one outing/);
  await screen.findByText(/one outing, and the other copy counts/);
  expect(await countedKm()).toBe(12);
  await press('Undo my choice');
  await waitFor(async () => expect(await countedKm()).toBe(22));
});

test('the copy that counts shows the title and the splits of the other', async () => {
  await signUp();
  const id = await store('strava', 5, 20, 6);
  const { detail } = summary(line(1200, 5));
  await store('file', 5, 20, 6, { title: 'Club hills with Sam', detail });
  await openApp('Activity', { id });
  await screen.findByRole('heading', { name: 'Club hills with Sam' });
  await screen.findByText('Splits from the other copy (File)');
  expect(screen.getAllByTestId('split')).toHaveLength(6);
});

test('an update that moves a total says so once', async () => {
  const { profile } = await signUp();
  const unsettled = [
    input('manual', 5, 60, 12),
    input('strava', 5, 60, 12.05),
  ].map(each =>
    newActivity({ id: crypto.randomUUID(), userId: profile.id, input: each }),
  );
  await sync();
  await act(() =>
    commit(async (sql, accountId) => {
      await storeRows(sql, accountId, 'activity', unsettled);
      await setNote(sql, accountId, 'rulesVersion', 1);
    }),
  );
  network.online = false;
  await openApp();
  await screen.findByText(/Your running total is 12.0 km less/);
  await press('See which');
  await screen.findByText(/No longer counts/);
  await press('Got it');
  await sync();
  await waitFor(() =>
    expect(screen.queryByText('Your totals were recounted')).toBeNull(),
  );
  expect(await countedKm()).toBe(12.05);
});
