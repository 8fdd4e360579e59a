import { MINUTE_MS } from '@eqt/core/time';
import { liveFigures, outlineTrack, trackLine } from '@eqt/core/track/track';
import { stopUpdates } from '../location/updates';
import { publishLive, type LiveRecording } from './live';
import { openPause } from './recording';
import { nowIn, type Session } from './session';

/** GPS stays on for the start of a pause: late batches still arrive, and Resume loses no metres. */
const WARM_PAUSE_MS = 10 * MINUTE_MS;

/** The phone has one GPS, so one recording at a time is in hand. */
export const current: { session: Session | null } = { session: null };

let lastTurn: Promise<unknown> = Promise.resolve();

function describe(session: Session): LiveRecording {
  const { id, accountId, sport, startedAt } = session.recording;
  const { track } = session.replay;
  const { timeline, unusableSince } = session.memory;
  const pause = openPause(session.recording);
  return {
    id,
    accountId,
    sport,
    startedAt,
    clockShiftMs: timeline.clockShiftMs,
    pausedAt: pause?.from ?? null,
    recovered: session.recovered,
    cutOff: pause?.forced ?? false,
    unsaved: session.saveFailed,
    heardAt: session.heardAt,
    weakSignal: unusableSince !== null,
    figures: liveFigures(track),
    line: () => trackLine(track),
    outline: () => outlineTrack(track),
  };
}

/** Deliveries and the athlete's taps take turns, and the screens see the result of each. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn
    .then(work)
    .finally(() => publishLive(current.session && describe(current.session)));
  lastTurn = turn.catch(() => {});
  return turn;
}

export function needsUpdates(): boolean {
  const { session } = current;
  if (!session) return false;
  const pause = openPause(session.recording);
  // A delivery is also what retries a failed write.
  if (!pause || session.saveFailed) return true;
  if (session.recovered || pause.forced) return false;
  return nowIn(session) - pause.from < WARM_PAUSE_MS;
}

/** A failure is left alone: the next delivery, if one comes, ends here again. */
export async function stopUnneededUpdates(): Promise<void> {
  if (!needsUpdates()) await stopUpdates().catch(() => {});
}
