import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { commit } from '~/lib/data/commit';
import { startRecording } from '~/lib/recorder/controls';
import { deleteRecording } from '~/lib/recorder/erase';
import { finishRecording } from '~/lib/recorder/finish';
import { choose, openApp, press, signUp, sync } from '../support/app';
import { clock } from '../support/clock';
import { gps } from '../support/location';
import { network } from '../support/network';
import { expectWithin, line, START } from './fixes';
import { join } from './quests';
import { holdFinish, move, savedActivity, start, tapFinish } from './screen';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    ...jest.requireActual('expo-constants').default,
    deviceName: 'Pixel 9',
  },
}));

let account;

beforeEach(async () => {
  clock.at = START;
  gps.set({ permission: 'always', precise: true, servicesOn: true });
  account = await signUp();
});

async function record(fixes) {
  await startRecording(account.profile.id, 'run');
  await move(fixes);
  return finishRecording();
}

const withShuttle = [
  ...line({ seconds: 250, speed: 4 }),
  ...line({ from: 251, fromM: 1015, seconds: 99, speed: 15 }),
  ...line({ from: 351, fromM: 2504, seconds: 374, speed: 4 }),
];

const expectKept = distance =>
  waitFor(() => expect(screen.getByTestId('kept')).toHaveTextContent(distance));

async function save() {
  await press('Save');
  await screen.findByText('Moving time');
  await sync();
  return account.activities[0];
}

describe('Finish', () => {
  test('by a tap asks first', async () => {
    await start();
    await move(line({ seconds: 400 }));
    await tapFinish();
    await choose('Finish and save');
    expectWithin((await savedActivity(account)).distanceM, 1000, 5);
  });

  test('under 50 m offers to discard', async () => {
    await start();
    await move(line({ seconds: 10 }));
    await holdFinish();
    await choose('Discard');
    await screen.findByRole('button', { name: 'Start' });
    expect(gps.taskOptions()).toBeUndefined();
  });

  test('discards any recording, after asking twice', async () => {
    await start();
    await move(line({ seconds: 400 }));
    await tapFinish();
    await choose('Discard');
    await choose('Discard the recording');
    await screen.findByRole('button', { name: 'Start' });
    expect(gps.taskOptions()).toBeUndefined();
  });

  test('offers to cut the drive home', async () => {
    await start();
    await move([
      ...line({ seconds: 400 }),
      ...line({ from: 401, fromM: 1015, seconds: 300, speed: 15 }),
    ]);
    await holdFinish();
    await choose('Cut to 1.00 km');
    expectWithin((await savedActivity(account)).distanceM, 1000, 5);
  });

  test('takes a run at riding speed for a ride', async () => {
    await start();
    await move([
      ...line({ seconds: 375, speed: 8 }),
      ...line({ from: 500, fromM: 4000, seconds: 375, speed: 8 }),
    ]);
    await holdFinish();
    await choose('It was a ride');
    expect(await savedActivity(account)).toMatchObject({
      sport: 'ride',
      distanceM: expect.closeTo(7000, -1),
    });
  });

  test.each([
    ['asks about a doubtful drive when it would finish a quest', 6000, 2000],
    ['lets it pass when no quest is at stake', 100_000, 7010],
  ])('%s', async (_, target, savedM) => {
    await act(() =>
      commit((sql, id) =>
        join(sql, id, 'The First Hundred', { sport: 'ride', target }),
      ),
    );
    await openApp('Record', { sport: 'ride' });
    await press('Start ride');
    await screen.findByText('Recording');
    await move([
      ...line({ seconds: 250, speed: 8 }),
      ...line({ from: 251, fromM: 2016.7, seconds: 299, speed: 16.7 }),
    ]);
    await holdFinish();
    if (target < 7000) await choose('Cut to 2.00 km');
    expectWithin((await savedActivity(account)).distanceM, savedM, 15);
  });
});

test('the second tap of a double tap on Start pauses nothing', async () => {
  const stillClock = jest.spyOn(performance, 'now').mockReturnValue(0);
  await start();
  await press('Pause');
  await tapFinish();
  stillClock.mockRestore();
  await move(line({ seconds: 400 }));
  await screen.findByLabelText('Distance: 1.00 km');
  // It would be ignored if the second tap had opened a question.
  await holdFinish();
  await savedActivity(account);
});

test('a shuttle is offered as a cut, which can be moved, saved and undone', async () => {
  const id = await record(withShuttle);
  await openApp('Activity', { id });
  await press('See the cut');
  await expectKept(/2\.(49|50) km$/);
  await press('End of cut 1: 0.1 km later');
  await expectKept(/2\.(39|40) km$/);
  expectWithin((await save()).distanceM, 2400, 15);
  expect(screen.queryByText('See the cut')).toBeNull();

  await press(/Cut a stretch/);
  await press('Undo cut 1');
  await screen.findByText(/looks like a vehicle/);
  expectWithin((await save()).distanceM, 4000, 1);
});

test('the ends of a cut are dragged on the chart', async () => {
  const id = await record(line({ seconds: 1000, speed: 4 }));
  await openApp('Cut', { id });
  // The 4 km lie between 24 and 424 points.
  fireEvent(await screen.findByLabelText(/Chart of speed/), 'layout', {
    nativeEvent: { layout: { width: 448 } },
  });
  await press('Cut the start');
  await expectKept(/3\.60 km$/);
  // The gesture takes its new handlers in a later task.
  await act(() => new Promise(resolve => setTimeout(resolve, 50)));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('cut-drag'), [
      { state: State.BEGAN, x: 70 },
      { state: State.ACTIVE, x: 80 },
      { state: State.ACTIVE, x: 124 },
      { state: State.END, x: 124 },
    ]),
  );
  await expectKept(/3\.00 km$/);
});

test('a phone that lacks the points names the one that has them', async () => {
  const id = await record(withShuttle);
  await commit(deleteRecording, id);
  await openApp('Activity', { id });
  await press(/Cut a stretch/);
  await screen.findByText(/recorded on “Pixel 9”/);
});

test('the figures follow a sport that another phone changed', async () => {
  const id = await record([
    ...line({ seconds: 125, speed: 8 }),
    ...line({ from: 250, fromM: 2000, seconds: 125, speed: 8 }),
  ]);
  await openApp('Activity', { id });
  await screen.findByText('2.00 km');
  await network.server.handle({
    method: 'PATCH',
    path: `/activities/${id}`,
    token: account.token,
    body: { sport: 'ride', title: 'Commute' },
  });
  await sync();
  await screen.findByText('3.00 km');
  await sync();
  expect(account.activities[0]).toMatchObject({
    sport: 'ride',
    title: 'Commute',
    distanceM: expect.closeTo(3000, -1),
  });
});
