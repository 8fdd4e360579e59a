import type { DistanceSport } from '@eqt/core/api/common';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Quests: { segment?: 'catalogue' | 'mine' | 'expeditions' } | undefined;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  ResetPassword: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Record: { sport?: DistanceSport } | undefined;
  Activity: { id: string; justFinished?: boolean };
  /** With `tooFast`, it opens with the stretches at an impossible pace cut. */
  Cut: { id: string; tooFast?: boolean };
  History: undefined;
  LogStrength: { id?: string } | undefined;
  ManualActivity: { id?: string } | undefined;
  Join: { questId: string };
  Quest: { enrollmentId: string };
  Course: { questId: string; enrollmentId?: string };
  Checkpoint: { questId: string; enrollmentId?: string; index: number };
  QuestDates: { enrollmentId: string };
  OwnGoal: undefined;
  Badge: { badgeId: string };
  /** A badge, or an enrolment with one of its checkpoints. */
  Share: { id: string; checkpoint?: number };
  ExpeditionBuilder: undefined;
  Challenges: undefined;
  LiveChallenge: { id: string };
  Import: undefined;
  StravaReturn:
    | { code?: string; state?: string; scope?: string; error?: string }
    | undefined;
  AddFriend: undefined;
  Feed: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  Sync: undefined;
};

export type SceneProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  // React Navigation reads the routes for `useNavigation` from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
