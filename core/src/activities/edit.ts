import type { Activity, ActivityEdit, Pause } from '../api/activities';
import { editMade, takeLater, type Edited } from '../edits';
import { Refusal } from '../refusal';
import { SECOND_MS, toInstant } from '../time';

/** What the athlete can set, in a form where no field depends on another: pauses count from the start. */
type Fields = Omit<Required<ActivityEdit>, 'sport' | 'track'> & {
  sport: Activity['sport'];
  track: Pick<Activity, 'polyline' | 'detail'> & { pauses: [number, number][] };
};

function sinceStart(pauses: Pause[], startedAt: string): [number, number][] {
  const start = Date.parse(startedAt);
  return pauses.map(({ from, to }) => [
    Date.parse(from) - start,
    Date.parse(to) - start,
  ]);
}

function fieldsOf(activity: Activity): Edited<Fields> {
  const { startedAt, endedAt, polyline, detail, pauses, editedAt } = activity;
  const { title, sport, movingSec, distanceM, elevGainM, sets } = activity;
  const { choice, sameAs } = activity;
  return {
    editedAt,
    fields: {
      ...{ title, sport, movingSec, distanceM, elevGainM, sets },
      ...{ choice, sameAs },
      startedAt,
      elapsedSec: (Date.parse(endedAt) - Date.parse(startedAt)) / SECOND_MS,
      track: { polyline, detail, pauses: sinceStart(pauses, startedAt) },
    },
  };
}

function withLater(
  activity: Activity,
  other: Edited<Partial<Fields>>,
): Activity {
  const { fields, editedAt } = takeLater(fieldsOf(activity), other);
  const { elapsedSec, track, ...plain } = fields;
  const after = (ms: number): string =>
    toInstant(Date.parse(plain.startedAt) + Math.round(ms));
  return {
    ...activity,
    ...plain,
    ...track,
    pauses: track.pauses.map(([from, to]) => ({
      from: after(from),
      to: after(to),
    })),
    endedAt: after(elapsedSec * SECOND_MS),
    hiddenStart: activity.hiddenStart && !editedAt.startedAt,
    sportGuessed: activity.sportGuessed && !editedAt.sport,
    editedAt,
  };
}

/** `activity`, with whatever the athlete set later on `other`, a copy of the same row. */
export const withEditsOf = (activity: Activity, other: Activity): Activity =>
  withLater(activity, fieldsOf(other));

function checkFits({ sport }: Activity, edit: ActivityEdit): void {
  if (sport !== 'strength' && edit.sets?.length)
    throw new Refusal(400, 'not_a_workout', 'A run or a ride has no sets.');
  if (
    sport === 'strength' &&
    (edit.sport || edit.choice || edit.sameAs || edit.distanceM || edit.track)
  ) {
    throw new Refusal(
      400,
      'not_a_run_or_ride',
      'A strength session has no distance, and its sport cannot be changed.',
    );
  }
}

/** A delete beats an edit: a deleted activity comes back as it was. */
export function editActivity(
  activity: Activity,
  edit: ActivityEdit,
  at: string,
): Activity {
  if (activity.deletedAt) return activity;
  checkFits(activity, edit);
  const { track, elapsedSec, startedAt = activity.startedAt } = edit;
  const typedSec = activity.source === 'manual' ? edit.movingSec : undefined;
  const fields = {
    ...edit,
    elapsedSec: elapsedSec ?? typedSec,
    track: track && { ...track, pauses: sinceStart(track.pauses, startedAt) },
  };
  return withLater(activity, editMade(fields, at));
}
