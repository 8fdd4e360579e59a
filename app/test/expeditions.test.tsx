import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { choose, openApp, press, signUp, sync, user } from './support/app';
import { network } from './support/network';

function layOutMap() {
  fireEvent(screen.getByTestId('route-map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 500 } },
  });
}

test('a searched start and a tap on the plain map make an expedition, saved offline', async () => {
  const account = await signUp();
  await openApp('ExpeditionBuilder');
  await user.type(await screen.findByLabelText('Start from'), 'trom');
  await press(/Tromsø/);
  await press('Continue');
  expect(
    screen.getByText('An expedition needs at least 2 waypoints.'),
  ).toBeVisible();

  await act(async () => network.setOnline(false));
  layOutMap();
  // The map is 80 km wide, so 100 of its 400 points are 20 km.
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('map-tap'),
      [State.BEGAN, State.ACTIVE, State.END].map(state => ({
        state,
        x: 300,
        y: 250,
      })),
    ),
  );
  expect(screen.getByText('20.0 km')).toBeVisible();

  await press('Continue');
  await press('Ride', 'radio');
  await press('Save expedition');
  expect(await screen.findByText('Not synced')).toBeVisible();

  await act(async () => network.setOnline(true));
  await sync();
  expect(account.quests).toMatchObject([
    {
      title: 'Tromsø expedition',
      sport: 'ride',
      target: expect.closeTo(20_000, -2),
    },
  ]);
  expect(account.enrollments).toMatchObject([
    { questId: account.quests[0].id },
  ]);
});

test('going back to the route keeps a typed name, and Undo takes the last waypoint', async () => {
  await signUp();
  await openApp('ExpeditionBuilder');
  for (const town of ['Bergen', 'Trondheim', 'Tromsø']) {
    await user.type(await screen.findByPlaceholderText(/A town/), town);
    await press(new RegExp(town));
  }
  await press('Continue');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bergen to Tromsø');
  await user.clear(screen.getByLabelText('Name'));
  await press('Save expedition');
  expect(await screen.findByText('Name must not be empty.')).toBeVisible();

  await user.type(screen.getByLabelText('Name'), 'North');
  await press('Back');
  await press('Undo');
  expect(screen.getByText('2 waypoints')).toBeVisible();
  await press('Continue');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North');
});

test('searched places stay as checkpoints, and the expedition is renamed and removed offline', async () => {
  const account = await signUp();
  await openApp('ExpeditionBuilder');
  for (const town of ['Bergen', 'Trondheim', 'Tromsø']) {
    await user.paste(await screen.findByPlaceholderText(/A town/), town);
    await press(new RegExp(town));
  }
  await act(async () => network.setOnline(false));
  await press('Continue');
  await press('Save expedition');
  expect((await screen.findAllByText(/Trondheim/))[0]).toBeVisible();

  await press('Rename');
  await user.paste(screen.getByLabelText('Title'), 'Up the coast');
  await press('Save title');
  await screen.findAllByText('Up the coast');
  await press('Remove');
  await choose('Remove quest');
  await user.press(await screen.findByText('Quests'));
  await press('Expeditions', 'radio');
  expect(await screen.findByText('No expeditions yet')).toBeVisible();

  await act(async () => network.setOnline(true));
  await sync();
  expect(account.enrollments).toMatchObject([
    { title: 'Up the coast', state: 'abandoned' },
  ]);
});
