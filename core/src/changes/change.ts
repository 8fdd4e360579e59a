import type { Activity } from '../api/activities';
import type { Contract } from '../api/contract/index';
import type { Taken } from '../api/contract/types';
import type { HandBack } from '../api/sync';

/** What an athlete can do to their rows. Each is the input of the API's call of the same name. */
export const ATHLETE_CHANGES = [
  'saveActivity',
  'editActivity',
  'deleteActivity',
  'restoreActivity',
  'joinQuest',
  'abandonQuest',
  'reopenQuest',
  'editEnrollment',
  'saveExpedition',
  'saveGoal',
  'editQuest',
  'startAttempt',
  'reportWindow',
  'cancelAttempt',
] as const;

export type AthleteChanges = {
  [Type in (typeof ATHLETE_CHANGES)[number]]: Taken<Contract[Type]>;
};

export interface Changes extends AthleteChanges {
  /** A known `externalId` revises its row and adds none. */
  importActivities: { activities: Activity[] };
  /** Takes back imports that their source withdrew. Their twins stay. */
  withdrawImports: { ids: string[] };
  /** What a phone holds, for a server that went back to a backup at `restoredAt`. */
  handBack: HandBack & { restoredAt: number };
  /** Lets deadlines and windows pass. */
  passTime: unknown;
  /** Settles and counts the whole history, as new rules need. */
  recount: unknown;
}

export type Typed<Inputs, Type extends keyof Inputs = keyof Inputs> = {
  [Each in Type]: { type: Each } & Inputs[Each];
}[Type];

export type Change<Type extends keyof Changes = keyof Changes> = Typed<
  Changes,
  Type
>;
