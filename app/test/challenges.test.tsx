import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { createMemoryServer } from '@eqt/utils/memoryServer/index';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { navigationRef } from '~/lib/routes/ref';
import { discardRecording, finishRecording } from '~/lib/recorder/finish';
import { startRecording } from '~/lib/recorder/controls';
import '~/lib/locationTask';
import { line, START } from './recorder/fixes';
import { choose, openApp, press, signUp, sync, user } from './support/app';
import { gps } from './support/location';
import { network } from './support/network';

/** The true time, which the server has. The phone's is `phoneAhead` off. */
let now;
let phoneAhead;
const realNow = Date.now;

beforeEach(() => {
  now = START;
  phoneAhead = 0;
  Date.now = () => now + phoneAhead;
  network.server = createMemoryServer(() => now);
});
afterAll(() => {
  Date.now = realNow;
});

async function start(title) {
  const account = await signUp();
  await openApp('Challenges');
  await press(new RegExp(`^${title}`));
  await press('Start challenge');
  await screen.findByText('left in this window');
  await sync();
  return account;
}

const setOnline = online => act(async () => network.setOnline(online));
const shows = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

/** Runs at 2.5 m/s between two minutes of the attempt, with the phone's own time on each fix. */
async function run(account, fromMinute, toMinute, finish = finishRecording) {
  now = START + fromMinute * MINUTE_MS;
  await act(() => startRecording(account.profile.id, 'run'));
  const fixes = line({
    from: fromMinute * 60,
    seconds: (toMinute - fromMinute) * 60,
    every: 5,
  });
  for (let first = 0; first < fixes.length; first += 120) {
    const batch = fixes.slice(first, first + 120);
    now = batch.at(-1).t;
    await act(() =>
      gps.deliver(batch.map(fix => ({ ...fix, t: fix.t + phoneAhead }))),
    );
  }
  await act(() => finish());
}

test('Checks 7 and 8: a loop passes window 1, and a missed window ends the attempt', async () => {
  const account = await start('One loop every hour');
  now += 50 * MINUTE_MS;
  await press('Mark loop');
  await shows('Window 1 passed');
  await shows('10:00');
  now += 20 * MINUTE_MS;
  await shows('Window 2');

  now += HOUR_MS;
  await shows('That is your best so far.');
  expect(screen.queryByText('Failed')).toBeNull();
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  await sync();
  expect(account).toMatchObject({
    attempts: [{ state: 'failed', windowsDone: 1 }],
    badges: [],
  });
});

test.each([0, HOUR_MS, -HOUR_MS])(
  'a run across a boundary is split between the windows, with the phone %d ms off',
  async ahead => {
    phoneAhead = ahead;
    const account = await start('4 miles');
    await shows('4:00:00');
    await run(account, 190, 260);
    await shows('Window 2 of 12');
    await shows('3.00 km');

    now = START + 8 * HOUR_MS;
    await shows('Missed, with 3.00 km done');
    await sync();
    expect(account.attempts).toMatchObject([
      {
        state: 'failed',
        results: [
          { passed: true },
          { passed: false, doneM: expect.closeTo(3000, -1) },
        ],
      },
    ]);
  },
);

test('a pass made offline never shows as a failure, though the server has failed the attempt', async () => {
  const account = await start('4 miles');
  await setOnline(false);
  await run(account, 10, 60);
  now = START + 5 * HOUR_MS;
  await network.server.handle({
    method: 'GET',
    path: '/sync',
    token: account.token,
  });
  expect(account.attempts[0].state).toBe('failed');
  await shows('Window 2 of 12');

  await setOnline(true);
  await sync();
  expect(account.attempts).toMatchObject([{ state: 'live', windowsDone: 1 }]);
  await shows('Window 2 of 12');
});

test('a pass that was dated by a clock put forward since the last sync is measured again', async () => {
  const account = await start('4 miles');
  await setOnline(false);
  phoneAhead = HOUR_MS;
  await run(account, 10, 60);
  await setOnline(true);

  await waitFor(() =>
    expect(account.attempts).toMatchObject([{ windowsDone: 1 }]),
  );
  await sync();
  expect(screen.queryByText('The server refused a change')).toBeNull();
});

test('the location task reports a pass with no screen open', async () => {
  const account = await start('4 miles');
  screen.unmount();
  await run(account, 10, 60);
  await sync();
  expect(account.attempts).toMatchObject([{ windowsDone: 1 }]);
});

test.each([
  [23, '1 of 12 windows'],
  [25, '0 of 12 windows'],
])(
  'a pass that syncs %d hours late leaves %s, an empty queue and the run',
  async (hours, tally) => {
    const account = await start('4 miles');
    await setOnline(false);
    await run(account, 10, 60);
    await sync();
    await shows(/^Get back online by/);
    now = START + (4 + hours) * HOUR_MS;
    await setOnline(true);
    await sync();

    await shows('Failed');
    await shows(tally);
    await shows(
      hours > 24 ? /offline for more than 24 hours/ : /Window 2 closed/,
    );
    expect(screen.queryByText('Not synced')).toBeNull();
    expect(account.activities).toHaveLength(1);
  },
);

test('the last loop earns the badge, offline too', async () => {
  const account = await start('6 loops');
  await setOnline(false);
  for (let index = 1; index <= 6; index++) {
    now = START + (index - 0.25) * HOUR_MS;
    await shows(`Window ${index} of 6`);
    await press('Mark loop');
    await shows(index < 6 ? `Window ${index} passed` : 'Challenge complete');
  }
  await press('Continue');
  await shows('Finished');
  await setOnline(true);
  await sync();
  expect(account.badges).toMatchObject([{ title: '6 loops in 6 hours' }]);
});

test('cancelling asks first, and stays a cancellation when it syncs late', async () => {
  const account = await start('6 loops');
  await setOnline(false);
  await press('Cancel attempt');
  await choose('Keep going');
  await press('Cancel attempt');
  await choose('End the attempt');
  await shows('Cancelled');
  now += 30 * HOUR_MS;
  await setOnline(true);
  await sync();
  expect(account.attempts).toMatchObject([{ state: 'cancelled' }]);
});

const saveElsewhere = (account, fromMinute, km, source) =>
  network.server.handle({
    method: 'PUT',
    path: `/activities/${crypto.randomUUID()}`,
    token: account.token,
    body: {
      ...{
        sport: 'run',
        source,
        title: 'Leg',
        distanceM: km * 1000,
        elevGainM: 0,
      },
      startedAt: toInstant(START + fromMinute * MINUTE_MS),
      endedAt: toInstant(START + (fromMinute + 20) * MINUTE_MS),
      movingSec: 1200,
    },
  });

test('a leg that is split over two phones counts, and a hand entry says that it does not', async () => {
  const account = await start('4 miles');
  now = START + 40 * MINUTE_MS;
  await saveElsewhere(account, 5, 4, 'gps');
  await sync();
  await shows('4.00 km');

  now = START + 100 * MINUTE_MS;
  const { body: typed } = await saveElsewhere(account, 60, 5, 'manual');
  await sync();
  await act(async () =>
    navigationRef.navigate('Activity', { id: typed.id, justFinished: true }),
  );
  await shows(/added by hand does not count/);
  expect(account.attempts).toMatchObject([{ windowsDone: 0 }]);

  await run(account, 100, 120);
  await sync();
  expect(account.attempts).toMatchObject([{ windowsDone: 1 }]);
});

test('a pass that rested on a discarded recording is taken back while its window is open', async () => {
  const account = await start('4 miles');
  await run(account, 10, 60, async () => {
    await waitFor(() =>
      expect(account.attempts).toMatchObject([{ windowsDone: 1 }]),
    );
    now += MINUTE_MS;
    await discardRecording();
  });
  await shows('Window 1 of 12');
  await waitFor(() =>
    expect(account.attempts).toMatchObject([{ windowsDone: 0 }]),
  );
});

test('a loop is marked on the summary of its run, and can be undone', async () => {
  const account = await start('6 loops');
  await run(account, 1, 30);
  await sync();
  const [{ id }] = account.activities;
  await act(async () =>
    navigationRef.reset({
      routes: [{ name: 'Activity', params: { id, justFinished: true } }],
    }),
  );
  for (const [button, windowsDone] of [
    ['Mark loop', 1],
    ['Undo', 0],
    ['Mark loop', 1],
  ]) {
    now += MINUTE_MS;
    await press(button);
    await shows(
      windowsDone ? /Window 1 passed. Next in/ : /Window 1: mark your loop/,
    );
    await sync();
    expect(account.attempts).toMatchObject([{ windowsDone }]);
  }

  now += 2 * HOUR_MS;
  await shows('Your challenge has ended: 1 of 6 loops');
});

test('"Later" offers the next full hour, though the screen opened days before by the clock', async () => {
  await signUp();
  await openApp('Challenges');
  await press(/4x4x48/);
  now = new Date(START + 3 * DAY_MS).setHours(16, 20);
  await shows('At 17:00');
  await press('Later', 'radio');
  expect(screen.getByLabelText('Start time')).toHaveDisplayValue('17:00');
  expect(screen.getByRole('button', { name: 'Start challenge' })).toBeEnabled();

  await user.clear(screen.getByLabelText('Start time'));
  await user.paste(screen.getByLabelText('Start time'), '21:30');
  await press('Now', 'radio');
  await press('Later', 'radio');
  expect(screen.getByLabelText('Start time')).toHaveDisplayValue('21:30');
});

test('a 4x4x48 is planned for later, with alerts that pass Sleep Focus and stop with the attempt', async () => {
  const account = await signUp();
  await openApp('Challenges');
  await press(/4x4x48/);
  await act(async () => navigationRef.goBack());
  await shows(/The clock never stops/);

  await press(/4x4x48/);
  await press('Later', 'radio');
  await press(/^Day:/);
  const day = new Date(START + 3 * DAY_MS);
  await act(async () =>
    screen
      .UNSAFE_getAllByProps({ mode: 'single' })[0]
      .props.onChange({ date: day }),
  );
  await user.clear(screen.getByLabelText('Start time'));
  await user.paste(screen.getByLabelText('Start time'), '8 pm');
  await press('Start challenge');
  await shows('until window 1 opens');
  await sync();
  expect(account.attempts).toMatchObject([
    { startAt: toInstant(day.setHours(20, 0, 0, 0)) },
  ]);

  const alerts = async () =>
    (await getAllScheduledNotificationsAsync()).map(({ content }) => content);
  await waitFor(async () =>
    expect(await alerts()).toMatchObject(
      ['is open', 'closes soon', 'if you ran'].map(words => ({
        title: expect.stringContaining(words),
        interruptionLevel: 'timeSensitive',
      })),
    ),
  );
  await press('Cancel attempt');
  await choose('End the attempt');
  await waitFor(async () => expect(await alerts()).toEqual([]));
});
