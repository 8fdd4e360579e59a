import { screen } from '@testing-library/react-native';
import { startOfYear } from 'date-fns/startOfYear';
import { activity, putElsewhere } from './quests/history';
import { openApp, press, signUp } from './support/app';

test("Profile's totals are of all time or of this year, with long times in hours", async () => {
  const account = await signUp();
  const newYear = startOfYear(Date.now()).getTime();
  for (const fields of [
    activity(20_000, newYear - 3_600_000, { movingSec: 13_409_400 }),
    activity(12.5, newYear),
  ])
    await putElsewhere(account, 'activities', fields);
  await openApp('Tabs', { screen: 'Profile' });
  expect(await screen.findByText('3,726 h')).toBeVisible();

  await press('This year', 'radio');
  expect(await screen.findByText('12.5 km')).toBeVisible();
  expect(screen.getByText('1 h')).toBeVisible();
});
