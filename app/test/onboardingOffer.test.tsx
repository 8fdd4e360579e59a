import { screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '~/lib/routes/ref';
import { openApp, press, signUp, user } from './support/app';

test.each([
  [/^(Connect Strava|Import an archive or files)$/, 'Import'],
  ['Pick a quest', 'Quests'],
  ['Skip', 'Home'],
])(
  'onboarding ends with an offer, where %s leads to %s',
  async (choice, route) => {
    const account = await signUp({ onboarded: false });
    await openApp();
    await user.type(await screen.findByLabelText('Display name'), 'Ada');
    await press('Continue');
    await screen.findByText('Record with the phone in your pocket');
    await press(/^(Continue|Allow location)$/);
    await press(choice);
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute().name).toBe(route),
    );
    await waitFor(() => expect(account.profile.onboarded).toBe(true));
  },
);
