import type { Activity } from '../api/activities';
import { toInstant } from '../time';

/** What the source had said, for each field that the athlete has edited since. */
export type BeforeEdits = Partial<Pick<Activity, 'title' | 'sport'>>;

export type StoredActivity = Activity & { beforeEdits: BeforeEdits };

export function rememberEdits(
  stored: StoredActivity,
  edited: Activity,
): StoredActivity {
  const beforeEdits = { ...stored.beforeEdits };
  if (edited.title !== stored.title) beforeEdits.title ??= stored.title;
  if (edited.sport !== stored.sport) beforeEdits.sport ??= stored.sport;
  return { ...edited, beforeEdits };
}

/** The same id is uploaded again. A repeat of the first upload undoes no later edit. */
export function reviseByUpload(
  stored: StoredActivity,
  upload: Activity,
): StoredActivity {
  if (stored.deletedAt || stored.origin) return stored;
  const { beforeEdits, source, origin, externalId, duplicateOf, choice } =
    stored;
  return {
    ...upload,
    ...{ beforeEdits, source, origin, externalId, duplicateOf, choice },
    title: upload.title === beforeEdits.title ? stored.title : upload.title,
    sport: upload.sport === beforeEdits.sport ? stored.sport : upload.sport,
  };
}

const elapsedMs = ({ startedAt, endedAt }: Activity): number =>
  Date.parse(endedAt) - Date.parse(startedAt);

/** Duplicates are found by time, so a hidden start or an empty span gives way to a known one. */
function bestTimes(
  first: Activity,
  second: Activity,
): Pick<Activity, 'startedAt' | 'hiddenStart' | 'endedAt' | 'movingSec'> {
  const { startedAt, hiddenStart } =
    first.hiddenStart && !second.hiddenStart ? second : first;
  const lasting = elapsedMs(first) > 0 ? first : second;
  return {
    startedAt,
    hiddenStart,
    endedAt: toInstant(Date.parse(startedAt) + elapsedMs(lasting)),
    movingSec: lasting.movingSec,
  };
}

/**
 * A known `externalId` is imported again. Strava's API has the latest word on the figures,
 * an archive has the fuller track, and the athlete's edits outlast both.
 */
export function reviseByImport(
  stored: StoredActivity,
  imported: Activity,
): StoredActivity {
  if (stored.deletedAt) return stored;
  const [figures, other] =
    imported.origin === 'api' ? [imported, stored] : [stored, imported];
  const track =
    imported.detail || (!stored.detail && imported.polyline)
      ? imported
      : stored;
  return {
    ...figures,
    ...bestTimes(figures, other),
    id: stored.id,
    duplicateOf: stored.duplicateOf,
    choice: stored.choice,
    beforeEdits: stored.beforeEdits,
    title: stored.beforeEdits.title ? stored.title : figures.title,
    sport: stored.beforeEdits.sport ? stored.sport : figures.sport,
    // What the athlete's own archive holds is theirs, whatever becomes of the API link.
    origin: stored.origin === 'api' ? imported.origin : stored.origin,
    deviceName: imported.deviceName ?? stored.deviceName,
    polyline: track.polyline,
    detail: track.detail,
    pauses: track.pauses,
  };
}
