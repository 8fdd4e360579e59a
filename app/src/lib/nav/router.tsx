import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileContext } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import { useAppState } from '~/store';
import { ActivityScene } from '~/views/scenes/activity';
import { AddFriendScene } from '~/views/scenes/addFriend';
import { BadgeScene } from '~/views/scenes/badge';
import { ChallengesScene } from '~/views/scenes/challenges';
import { ChangePasswordScene } from '~/views/scenes/changePassword';
import { CheckpointScene } from '~/views/scenes/checkpoint';
import { CourseScene } from '~/views/scenes/course';
import { CutScene } from '~/views/scenes/cut';
import { ExpeditionBuilderScene } from '~/views/scenes/expeditionBuilder';
import { FeedScene } from '~/views/scenes/feed';
import { OwnGoalScene } from '~/views/scenes/goal';
import { HistoryScene } from '~/views/scenes/history';
import { ImportScene } from '~/views/scenes/import';
import { JoinScene } from '~/views/scenes/join';
import { LiveChallengeScene } from '~/views/scenes/liveChallenge';
import { LogStrengthScene } from '~/views/scenes/logStrength';
import { ManualActivityScene } from '~/views/scenes/manualActivity';
import { OnboardingScene } from '~/views/scenes/onboarding';
import { QuestScene } from '~/views/scenes/quest';
import { QuestDatesScene } from '~/views/scenes/questDates';
import { RecordScene } from '~/views/scenes/record';
import { ResetPasswordScene } from '~/views/scenes/resetPassword';
import { SettingsScene } from '~/views/scenes/settings';
import { ShareScene } from '~/views/scenes/share';
import { SignInScene } from '~/views/scenes/signIn';
import { StravaReturnScene } from '~/views/scenes/stravaReturn';
import { SyncScene } from '~/views/scenes/sync';
import { Header } from './header';
import { linking } from './linking';
import type { StackParams } from '../routes/params';
import { navigationRef } from '../routes/ref';
import { Shell } from './shell';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<StackParams>();

type Stage = 'signedOut' | 'onboarding' | 'ready';

function Routes({ stage }: { stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const [mounted, setMounted] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      onReady={() => setMounted(true)}
    >
      <Stack.Navigator
        screenOptions={{
          header: ({ options, back, navigation }) => (
            <Header
              title={options.title}
              onBack={back && navigation.goBack}
              action={options.headerRight?.({ canGoBack: !!back })}
            />
          ),
        }}
      >
        {stage === 'signedOut' && (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScene}
              options={{ title: t('Endurance Quest') }}
            />
            <Stack.Screen
              name="ResetPassword"
              component={ResetPasswordScene}
              options={{ title: t('Reset password') }}
            />
          </>
        )}
        {stage === 'onboarding' && (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScene}
            options={{ title: t('Welcome') }}
          />
        )}
        {stage === 'ready' && (
          <>
            <Stack.Screen
              name="Tabs"
              component={Tabs}
              options={{ headerShown: false }}
            />
            <Stack.Screen
              name="Record"
              component={RecordScene}
              options={{ title: t('Record') }}
            />
            <Stack.Screen
              name="Activity"
              component={ActivityScene}
              options={{ title: t('Activity') }}
            />
            <Stack.Screen
              name="Cut"
              component={CutScene}
              options={{ title: t('Cut a stretch') }}
            />
            <Stack.Screen
              name="History"
              component={HistoryScene}
              options={{ title: t('History') }}
            />
            <Stack.Screen
              name="LogStrength"
              component={LogStrengthScene}
              options={{ title: t('Log strength') }}
            />
            <Stack.Screen
              name="ManualActivity"
              component={ManualActivityScene}
              options={{ title: t('Add a run or ride') }}
            />
            <Stack.Screen
              name="Join"
              component={JoinScene}
              options={{ title: t('Join a quest') }}
            />
            <Stack.Screen
              name="Quest"
              component={QuestScene}
              options={{ title: t('Quest') }}
            />
            <Stack.Screen
              name="Course"
              component={CourseScene}
              options={{ title: t('Map') }}
            />
            <Stack.Screen
              name="Checkpoint"
              component={CheckpointScene}
              options={{ title: t('Checkpoint') }}
            />
            <Stack.Screen
              name="Share"
              component={ShareScene}
              options={{ title: t('Share') }}
            />
            <Stack.Screen
              name="QuestDates"
              component={QuestDatesScene}
              options={{ title: t('Dates') }}
            />
            <Stack.Screen
              name="OwnGoal"
              component={OwnGoalScene}
              options={{ title: t('My own goal') }}
            />
            <Stack.Screen
              name="Badge"
              component={BadgeScene}
              options={{ title: t('Badge') }}
            />
            <Stack.Screen
              name="ExpeditionBuilder"
              component={ExpeditionBuilderScene}
              options={{ title: t('New expedition') }}
            />
            <Stack.Screen
              name="Challenges"
              component={ChallengesScene}
              options={{ title: t('Challenges') }}
            />
            <Stack.Screen
              name="LiveChallenge"
              component={LiveChallengeScene}
              options={{ title: t('Live challenge') }}
            />
            <Stack.Screen
              name="Import"
              component={ImportScene}
              options={{ title: t('Import') }}
            />
            <Stack.Screen
              name="StravaReturn"
              component={StravaReturnScene}
              options={{ title: t('Strava') }}
            />
            <Stack.Screen
              name="AddFriend"
              component={AddFriendScene}
              options={{ title: t('Add friend') }}
            />
            <Stack.Screen
              name="Feed"
              component={FeedScene}
              options={{ title: t('Friend feed') }}
            />
            <Stack.Screen
              name="Settings"
              component={SettingsScene}
              options={{ title: t('Settings') }}
            />
            <Stack.Screen
              name="ChangePassword"
              component={ChangePasswordScene}
              options={{ title: t('Change password') }}
            />
            <Stack.Screen
              name="Sync"
              component={SyncScene}
              options={{ title: t('Sync') }}
            />
          </>
        )}
      </Stack.Navigator>
      {stage === 'ready' && mounted && <Shell />}
    </NavigationContainer>
  );
}

export function Router(): ReactElement {
  const profile = useAppState(state => state.session.profile);
  const stage = !profile
    ? 'signedOut'
    : profile.onboarded
      ? 'ready'
      : 'onboarding';
  // The key drops every screen of one athlete before the next one's appear.
  return (
    <ProfileContext value={profile}>
      <Routes key={profile?.id} stage={stage} />
    </ProfileContext>
  );
}
