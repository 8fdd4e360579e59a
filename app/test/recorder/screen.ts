// Drives Record in the whole app.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import '~/lib/locationTask';
import { navigationRef } from '~/lib/routes/ref';
import { openApp, press, sync } from '../support/app';
import { clock } from '../support/clock';
import { gps } from '../support/location';

export function move(fixes) {
  clock.at = fixes.at(-1).t;
  return act(() => gps.deliver(fixes));
}

export async function start() {
  await openApp('Record');
  await press('Start run');
  await screen.findByText('Recording');
}

// A timed press would turn into a hold on a busy machine.
const finishBy = gesture => () =>
  act(
    async () =>
      void fireEvent(
        screen.getByRole('button', { name: 'Hold to finish' }),
        gesture,
      ),
  );

export const holdFinish = finishBy('longPress');
export const tapFinish = finishBy('press');

export async function savedActivity(account) {
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Activity',
      params: { justFinished: true },
    }),
  );
  await sync();
  return account.activities[0];
}
