import type { Contract } from '@eqt/core/api/contract/index';
import type { Taken } from '@eqt/core/api/contract/types';
import type { Athlete } from '@eqt/core/api/friends';
import type { AthleteChanges, Typed } from '@eqt/core/changes/change';

/** Changes to the account and its friendships, which move no kilometre. */
type AccountChanges = {
  [Type in 'editProfile' | 'editNotificationPrefs' | 'endFriendship']: Taken<
    Contract[Type]
  >;
} & { saveFriendship: Taken<Contract['saveFriendship']> & { other?: Athlete } };

export type AccountChange = Typed<AccountChanges> & { at?: string };

/** What the athlete did, as the queue holds it. It is sent as the call of the same name. */
export type Queued = Typed<AthleteChanges> | AccountChange;

/** The id of the row that it is about, or the kind's name for a single row. */
export const subjectOf = (change: Queued): string =>
  change.type === 'editProfile'
    ? 'profile'
    : change.type === 'editNotificationPrefs'
      ? 'notificationPrefs'
      : change.id;
