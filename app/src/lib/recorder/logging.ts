import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { isUsableFix, LOST_SIGNAL_SEC, type Fix } from '@eqt/core/track/fix';
import { describeBattery, describeDevice } from '../device';
import { getLocationAccess } from '../location/permissions';
import { startTally, type LogDetail } from './log';
import { nowIn, type Session } from './session';
import type { Timeline } from './timeline';

const TALLY_MS = 10 * MINUTE_MS;

const toSeconds = (ms: number): number => Math.round(ms / SECOND_MS);

export function logEvent(
  session: Session,
  event: string,
  detail?: LogDetail,
): void {
  session.unsavedLog.push({ t: nowIn(session), event, detail });
}

/** No event tells of a change, so it is logged when it is next looked at. */
export async function logAccess(session: Session): Promise<void> {
  const access = await getLocationAccess().catch(() => null);
  if (!access || access === session.memory.access) return;
  session.memory.access = access;
  logEvent(session, 'location', { access });
}

/** Closes the tally of deliveries, beside the state of the battery and of the permission. */
export async function logConditions(session: Session): Promise<void> {
  const { since: _, ...counts } = session.memory.tally;
  session.memory.tally = startTally(nowIn(session));
  if (counts.deliveries) logEvent(session, 'deliveries', counts);
  logEvent(session, 'battery', await describeBattery());
  await logAccess(session);
}

export async function logStart(session: Session): Promise<void> {
  logEvent(session, 'start', describeDevice());
  await logConditions(session);
}

/** `before` is the timeline as the last delivery left it. */
export async function logDelivery(
  session: Session,
  fixes: readonly Fix[],
  before: Timeline,
): Promise<void> {
  const { tally, timeline, deliveredAt } = session.memory;
  const waitSec = toSeconds(timeline.seenAt - deliveredAt);
  tally.deliveries++;
  tally.fixes += fixes.length;
  tally.unusable += fixes.filter(fix => !isUsableFix(fix)).length;
  tally.failedSaves += Number(session.saveFailed);
  tally.longestWaitSec = Math.max(tally.longestWaitSec, waitSec);

  const isGap = waitSec > LOST_SIGNAL_SEC;
  if (isGap)
    logEvent(session, 'gap', { seconds: waitSec, fixes: fixes.length });
  const shifts = {
    phoneSec: toSeconds(timeline.clockShiftMs - before.clockShiftMs),
    fixesSec: toSeconds(timeline.fixShiftMs - before.fixShiftMs),
  };
  if (Math.abs(shifts.phoneSec) > 1 || shifts.fixesSec)
    logEvent(session, 'clock corrected', shifts);
  if (timeline.seenAt - tally.since >= TALLY_MS) await logConditions(session);
  else if (isGap) await logAccess(session);
}
