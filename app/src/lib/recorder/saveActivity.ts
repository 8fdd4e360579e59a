import type { DistanceSport } from '@eqt/core/api/common';
import { toInstant } from '@eqt/core/time';
import type { TrackSummary } from '@eqt/core/track/track';
import { storeActivity } from '../data/activityWrites';
import type { Sql } from '../db/database';
import { storeEnd, type Recording } from './recording';

/** Closes a recording at its last point, and stores and queues it as an activity. */
export async function saveActivity(
  sql: Sql,
  recording: Recording,
  { lastFixAt, impossiblePace, ...figures }: TrackSummary,
  naming: { title: string; sport: DistanceSport },
): Promise<void> {
  const endedAt = lastFixAt ?? recording.startedAt;
  await storeEnd(sql, {
    ...recording,
    endedAt,
    tooFastFrom: impossiblePace?.trimAt ?? null,
  });
  await storeActivity(sql, recording.accountId, recording.id, {
    ...figures,
    ...naming,
    source: 'gps',
    startedAt: toInstant(recording.startedAt),
    endedAt: toInstant(endedAt),
  });
}
