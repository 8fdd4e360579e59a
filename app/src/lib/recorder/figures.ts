import type { Activity } from '@eqt/core/api/activities';
import { SECOND_MS, toInstant } from '@eqt/core/time';
import { cutTrack, keptPieces } from '@eqt/core/track/cut';
import type { Stretch } from '@eqt/core/track/fastStretches';
import { spanWithout, type Span } from '@eqt/core/track/spans';
import type { Outline, TrackSummary } from '@eqt/core/track/track';
import { changeActivity } from '../data/activityWrites';
import type { Sql } from '../db/database';
import { marksOf } from './legs';
import { FOREVER, storeEnd, type Recording } from './recording';

export const spanOf = ({ startedAt }: Recording): Span => [startedAt, FOREVER];

/** A cut to the end goes on for ever, since another sport may accept later fixes. */
export const spanOfStretch = (
  { fromT, toT }: Stretch,
  whole: Stretch,
): Span => [fromT, toT < whole.toT ? toT : FOREVER];

export const keptStart = (recording: Recording): number =>
  spanWithout(spanOf(recording), recording.cuts)[0]?.[0] ?? recording.startedAt;

export async function cutSummary(
  sql: Sql,
  recording: Recording,
  outline: Outline,
): Promise<TrackSummary> {
  const marks = marksOf(sql, recording.key);
  return cutTrack(
    marks,
    outline,
    await keptPieces(marks, spanOf(recording), recording.cuts),
  );
}

/** Stores the sport and the cuts, with the end and the doubt that follow from them. */
export function closeRecording(
  sql: Sql,
  recording: Recording,
  outline: Outline,
  lastFixAt: number | null,
): Promise<void> {
  const { cuts } = recording;
  const tooFast = outline.fast.impossible.find(
    ({ fromT, toT }) => !cuts.some(([from, to]) => from < toT && to > fromT),
  );
  return storeEnd(sql, {
    ...recording,
    endedAt: lastFixAt ?? recording.startedAt,
    tooFastFrom: tooFast?.fromT ?? null,
  });
}

/** Edits the activity's track and figures alone, so that a title or a sport set on another phone stands. */
export async function saveFigures(
  sql: Sql,
  activity: Activity,
  { before, after }: Record<'before' | 'after', Recording>,
  outline: Outline,
): Promise<void> {
  const { polyline, detail, pauses, lastFixAt, ...figures } = await cutSummary(
    sql,
    after,
    outline,
  );
  await closeRecording(sql, after, outline, lastFixAt);
  const start = keptStart(after);
  // The activity may have been re-dated since it was recorded.
  const shiftMs = Date.parse(activity.startedAt) - keptStart(before);
  const shifted = (instant: string): string =>
    toInstant(Date.parse(instant) + shiftMs);
  await changeActivity(sql, after.accountId, after.id, {
    ...figures,
    ...(start !== keptStart(before) && {
      startedAt: toInstant(start + shiftMs),
    }),
    elapsedSec: Math.max(0, (lastFixAt ?? start) - start) / SECOND_MS,
    track: {
      polyline,
      detail: { ...activity.detail, ...detail },
      pauses: pauses.map(({ from, to }) => ({
        from: shifted(from),
        to: shifted(to),
      })),
    },
  });
}
