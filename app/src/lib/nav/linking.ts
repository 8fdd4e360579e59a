import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from '../routes/params';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['endurancequest://'],
  config: {
    // In the browser, the API has the paths at the top.
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      ResetPassword: 'reset-password',
      Onboarding: 'welcome',
      Tabs: { screens: { Home: 'home', Quests: 'quests', Profile: 'profile' } },
      Record: 'record',
      Activity: 'activities/:id',
      Cut: 'activities/:id/cut',
      History: 'history',
      LogStrength: 'log-strength',
      ManualActivity: 'add-activity',
      Join: 'join/:questId',
      Quest: 'quests/:enrollmentId',
      Course: 'courses/:questId',
      Checkpoint: { path: 'courses/:questId/:index', parse: { index: Number } },
      QuestDates: 'quests/:enrollmentId/dates',
      OwnGoal: 'new-goal',
      Badge: 'badges/:badgeId',
      Share: { path: 'share/:id', parse: { checkpoint: Number } },
      ExpeditionBuilder: 'new-expedition',
      Challenges: 'challenges',
      LiveChallenge: 'challenges/:id',
      Import: 'import',
      StravaReturn: 'strava-return',
      AddFriend: 'add-friend',
      Feed: 'feed',
      Settings: 'settings',
      ChangePassword: 'password',
      Sync: 'sync',
    },
  },
};
