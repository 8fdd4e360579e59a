import type { Profile } from '@eqt/core/api/accounts';
import type { Activity } from '@eqt/core/api/activities';
import type { Attempt } from '@eqt/core/api/challenges';
import type { Friendship } from '@eqt/core/api/friends';
import type { NotificationPrefs } from '@eqt/core/api/notifications';
import type { Badge, Enrollment, Quest } from '@eqt/core/api/quests';
import type { StravaLink } from '@eqt/core/api/strava';

export interface Tables {
  activities: Activity[];
  quests: Quest[];
  enrollments: Enrollment[];
  attempts: Attempt[];
  badges: Badge[];
}

export interface Account extends Tables {
  password: string;
  token: string | null;
  profile: Profile;
  notificationPrefs: NotificationPrefs;
  stravaLink: StravaLink | null;
  friendships: Friendship[];
  /** Every version of a row that was stored, in order. A cursor is a length of it. */
  log: object[];
}

export function newAccount(
  email: string,
  password: string,
  createdAt: string,
): Account {
  const id = crypto.randomUUID();
  return {
    password,
    token: null,
    profile: {
      id,
      authUserId: id,
      displayName: 'Athlete',
      tag: id.slice(0, 4),
      email,
      emailConfirmed: false,
      units: 'km',
      sports: [],
      onboarded: false,
      createdAt,
      editedAt: {},
    },
    notificationPrefs: {
      friends: false,
      milestones: false,
      reminders: false,
      windows: false,
    },
    stravaLink: null,
    friendships: [],
    activities: [],
    quests: [],
    enrollments: [],
    attempts: [],
    badges: [],
    log: [],
  };
}

export function put<Name extends keyof Tables>(
  account: Account,
  table: Name,
  row: Tables[Name][number],
): void {
  const rows: { id: string }[] = account[table];
  const index = rows.findIndex(other => other.id === row.id);
  rows[index < 0 ? rows.length : index] = row;
  account.log.push(row);
}
