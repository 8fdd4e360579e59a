import equal from 'fast-deep-equal';
import type { Activity } from '../api/activities';
import { stampAfter } from '../edits';
import { toInstant } from '../time';
import { withEditsOf } from './edit';

/** The source's new word on a row, under the athlete's edits. */
function revised(stored: Activity, source: Activity, at: string): Activity {
  const { id, duplicateOf, twins, choice, sameAs, editedAt } = stored;
  const kept = { id, duplicateOf, twins, choice, sameAs };
  const row = {
    ...withEditsOf({ ...source, ...kept, editedAt: {} }, stored),
    editedAt,
  };
  return equal(row, stored)
    ? stored
    : { ...row, editedAt: { ...editedAt, saved: at } };
}

/** The same id is uploaded again. A repeat of an earlier upload undoes nothing. */
export function reviseByUpload(
  stored: Activity,
  upload: Activity,
  at: string,
): Activity {
  const { source, origin, externalId, deletedAt, editedAt } = stored;
  if (deletedAt || origin || at <= (editedAt.saved ?? '')) return stored;
  return revised(stored, { ...upload, source, origin, externalId }, at);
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
 * an archive has the fuller track, a file is read afresh, and the athlete's edits outlast them all.
 */
export function reviseByImport(
  stored: Activity,
  imported: Activity,
  now: number,
): Activity {
  if (stored.deletedAt) return stored;
  const [figures, other] =
    imported.origin === 'archive' ? [stored, imported] : [imported, stored];
  // Splits that came from Strava's streams are stale once the route is cropped there.
  const isStale =
    stored.origin === 'api' && stored.polyline !== imported.polyline;
  const track =
    imported.detail || ((!stored.detail || isStale) && imported.polyline)
      ? imported
      : stored;
  const best = {
    ...figures,
    ...bestTimes(figures, other),
    // What the athlete's own archive holds is theirs, whatever becomes of the API link.
    origin: stored.origin === 'api' ? imported.origin : stored.origin,
    deviceName: imported.deviceName ?? stored.deviceName,
    polyline: track.polyline,
    detail: track.detail,
    pauses: track.pauses,
  };
  return revised(stored, best, stampAfter(stored.editedAt, now));
}
