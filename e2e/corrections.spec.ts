import {
  button,
  expect,
  inspect,
  signIn,
  test,
  text,
} from './support/fixtures';
import { coveredDaysAgo, joinedDaysAgo } from './support/quests';
import { openScreen } from './support/world';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function inBothThemes(page, name) {
  await inspect(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.screenshot({
    path: `${import.meta.dirname}/shots/${name}-dark.png`,
  });
  await page.emulateMedia({ colorScheme: 'light' });
}

test('a slip that finished a quest is questioned, corrected offline, and the quest reopened', async ({
  page,
  server,
  context,
}) => {
  const ada = await server.signUp('Ada');
  const enrollmentId = await joinedDaysAgo(ada, 'The First Hundred', 9);
  await coveredDaysAgo(ada, 'run', 30, 3);
  await signIn(page, ada);
  await expect(text(page, '30/100 km')).toBeVisible();
  await context.setOffline(true);

  await openScreen(page, 'add-activity');
  await field(page, 'Distance (km)').fill('82');
  await field(page, 'Time').fill('1:12:00');
  await button(page, 'Save').click();
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await inBothThemes(page, 'entry-question');
  await button(page, 'Yes, save it').click();
  await button(page, 'Continue').click();

  await button(page, /^Edit/).click();
  await expect(field(page, 'Time')).toHaveValue('1:12:00');
  await inBothThemes(page, 'entry-edit');
  await field(page, 'Distance (km)').fill('8,2');
  await button(page, 'Save').click();
  await expect(text(page, /38.2\/100 km of “The First Hundred”/)).toBeVisible();
  await expect(button(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await inBothThemes(page, 'reopen-offer');
  await button(page, 'Keep the badge').click();
  await expect(button(page, 'Keep the badge')).toHaveCount(0);

  await openScreen(page, `quests/${enrollmentId}`);
  await button(page, 'Reopen the quest').scrollIntoViewIfNeeded();
  await inBothThemes(page, 'quest-short');
  await button(page, 'Reopen the quest').click();
  await button(page, 'Reopen and give it back').click();
  await context.setOffline(false);
  await expect
    .poll(async () => (await ada.pull()).enrollments)
    .toMatchObject([{ state: 'active', progress: 38_200 }]);
});

test('an unsaved workout outlasts a reload, and a treadmill recording takes its distance', async ({
  page,
  server,
}) => {
  const ada = await server.signUp('Ada');
  await joinedDaysAgo(ada, '1,000 Pull-ups', 9);
  const lying = await coveredDaysAgo(ada, 'run', 0.05, 1, { source: 'gps' });
  await signIn(page, ada);
  await openScreen(page, 'log-strength');
  await field(page, 'Exercise').fill('pullups');
  await field(page, 'Reps, set 1').fill('12');
  await expect(text(page, 'Counts toward “1,000 Pull-ups”.')).toBeVisible();
  await field(page, 'Start time').fill('25:00');
  await button(page, 'Save').click();
  await expect(text(page, 'Start time must look like 06:30.')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Reps, set 1')).toHaveValue('12');
  await inBothThemes(page, 'workout-draft');
  await field(page, 'Start time').fill('');
  await button(page, 'Save').click();
  await expect(text(page, '12 reps')).toBeVisible();

  await openScreen(page, `activities/${lying}`);
  await button(page, /^Edit/).click();
  await field(page, 'Distance (km)').fill('12');
  await field(page, 'Time').fill('1:00:00');
  await inBothThemes(page, 'treadmill-edit');
  await button(page, 'Save').click();
  await expect(text(page, '5:00 /km')).toBeVisible();
});
