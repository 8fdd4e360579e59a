// Android repeats only the tests that can differ there, so this is where it draws the rest of the scenes.
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { toInstant } from '@eqt/core/time';
import { act, screen } from '@testing-library/react-native';
import { startRecording } from '~/lib/recorder/controls';
import { finishRecording } from '~/lib/recorder/finish';
import { navigationRef } from '~/lib/routes/ref';
import { covered, joined, putElsewhere, questNamed } from './quests/history';
import { line, START } from './recorder/fixes';
import { move } from './recorder/screen';
import { openApp, signUp, sync } from './support/app';
import { clock } from './support/clock';
import { gps } from './support/location';

test('every scene opens on an account with a history, on a phone whose clock is months behind', async () => {
  clock.at = START;
  gps.set({ permission: 'always', precise: true, servicesOn: true });
  const account = await signUp();
  const badgeId = await joined(account, 'Two Oceans Marathon', 20);
  const enrollmentId = await joined(account, 'Western States 100', 20);
  await covered(account, 30, 9);
  await covered(account, 32, 5);
  const attemptId = await putElsewhere(account, 'attempts', {
    templateId: challengeTemplates[0].id,
    startAt: toInstant(Date.now()),
  });
  await startRecording(account.profile.id, 'run');
  await move(line({ seconds: 900, every: 5 }));
  const id = await finishRecording();
  await openApp();
  await sync();

  const questId = questNamed('Western States 100').id;
  const SCENES = [
    ['Tabs', { screen: 'Home' }, /to Last Chance$/],
    ['Tabs', { screen: 'Quests' }, 'Ultra-Trail du Mont-Blanc'],
    ['Tabs', { screen: 'Quests', params: { segment: 'mine' } }, '62/161.3 km'],
    [
      'Tabs',
      { screen: 'Quests', params: { segment: 'expeditions' } },
      'No expeditions yet',
    ],
    ['Tabs', { screen: 'Profile' }, 'Finished quests'],
    ['Record', undefined, 'Start run'],
    ['Activity', { id }, 'Splits per km'],
    ['Cut', { id }, 'Kept, of 2.25 km'],
    ['History', undefined, '30 km outing'],
    ['LogStrength', undefined, 'Add set'],
    ['ManualActivity', undefined, 'Distance (km)'],
    [
      'Join',
      { questId: questNamed('Race Across America').id },
      'Count activities from',
    ],
    ['Quest', { enrollmentId }, '5 of 13 cards'],
    ['Course', { questId, enrollmentId }, 'Next, in 7.7 km'],
    ['Checkpoint', { questId, enrollmentId, index: 3 }, 'On to Robinson Flat'],
    ['Share', { id: badgeId }, 'Share the picture'],
    ['QuestDates', { enrollmentId }, 'Already counts'],
    ['OwnGoal', undefined, 'My own race'],
    ['Badge', { badgeId }, 'Biggest session'],
    ['ExpeditionBuilder', undefined, 'Tap the map to add a waypoint'],
    ['Challenges', undefined, /^The clock never stops/],
    ['LiveChallenge', { id: attemptId }, 'Window 1 of 12'],
    ['Import', undefined, 'Import a Strava archive or files'],
    ['StravaReturn', { error: 'access_denied' }, /access was not given/],
    ['AddFriend', undefined, 'Find a training partner'],
    // The server in memory has no feed.
    ['Feed', undefined, 'Try again'],
    ['Settings', undefined, 'Milestones'],
    ['ChangePassword', undefined, 'Current password'],
    ['Sync', undefined, 'Sync now'],
  ];
  expect(new Set(SCENES.map(([name]) => name))).toEqual(
    new Set(navigationRef.getRootState().routeNames),
  );
  for (const [name, params, words] of SCENES) {
    await act(async () => navigationRef.reset({ routes: [{ name, params }] }));
    expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
  }
});
