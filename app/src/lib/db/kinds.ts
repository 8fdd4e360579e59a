import type { Profile } from '@eqt/core/api/accounts';
import type { Activity } from '@eqt/core/api/activities';
import type { Attempt } from '@eqt/core/api/challenges';
import type { Friendship } from '@eqt/core/api/friends';
import type { NotificationPrefs } from '@eqt/core/api/notifications';
import type { Badge, Enrollment, Quest } from '@eqt/core/api/quests';
import type { StravaLink } from '@eqt/core/api/strava';

/** The rows that the server sends, by kind. */
export interface SyncedRows {
  activity: Activity;
  quest: Quest;
  enrollment: Enrollment;
  attempt: Attempt;
  badge: Badge;
  friendship: Friendship;
  profile: Profile;
  notificationPrefs: NotificationPrefs;
  stravaLink: StravaLink;
}

/** The rows that stay on this phone. */
interface PrivateRows {
  position: {
    cursor?: string;
    epoch: string;
    more: boolean;
    friendsDigest?: string;
    /** The version of the app that met rows which it could not read. */
    skippedBy?: string;
  };
  /** A deleted activity, which no list or sum reads. */
  deletion: Activity;
  note: { id: string; value: unknown };
}

export type Rows = SyncedRows & PrivateRows;
export type Kind = keyof Rows;
export type SyncedKind = keyof SyncedRows;

const SINGLE_KINDS = [
  'profile',
  'notificationPrefs',
  'stravaLink',
  'position',
] as const;

/** An account has at most one row of these kinds, and its id is the kind's name. */
export type SingleKind = (typeof SINGLE_KINDS)[number];

export const idOf = <K extends Kind>(kind: K, row: Rows[K]): string =>
  SINGLE_KINDS.some(single => single === kind)
    ? kind
    : (row as { id: string }).id;

/** What a query can depend on: a kind of row, or the queue of unsent writes. */
export type Topic = Kind | 'write';
