import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Badge, Enrollment } from '@eqt/core/api/quests';
import type { Db } from '../db/types';

export type Happenings = {
  athleteId: string;
  now: number;
  activities?: ActivitySummary[];
  progress?: { before: Enrollment; after: Enrollment }[];
  badges?: Badge[];
  bulk?: boolean;
};

export async function notify(_tx: Db, _happenings: Happenings): Promise<void> {}
