import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { commit } from '~/lib/data/commit';
import '~/lib/locationTask';
import { startRecording } from '~/lib/recorder/controls';
import { deleteRecording } from '~/lib/recorder/erase';
import { finishRecording } from '~/lib/recorder/finish';
import { openApp, press, signUp, sync } from '../support/app';
import { clock } from '../support/clock';
import { gps } from '../support/location';
import { network } from '../support/network';
import { expectWithin, line, START } from './fixes';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    ...jest.requireActual('expo-constants').default,
    deviceName: 'Pixel 9',
  },
}));

let account;

async function record(fixes) {
  clock.at = START;
  account = await signUp();
  await startRecording(account.profile.id, 'run');
  clock.at = fixes.at(-1).t;
  await gps.deliver(fixes);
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
