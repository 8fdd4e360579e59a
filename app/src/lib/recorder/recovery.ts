import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';
import { LOST_SIGNAL_SEC } from '@eqt/core/track/fix';
import { read } from '../db';
import { startUpdates } from '../location/updates';
import { current, inTurn, stopUnneededUpdates } from './current';
import { loadFixesAfter } from './fixes';
import { logAccess, logEvent } from './logging';
import { loadOpenRecordings, openPause, type Recording } from './recording';
import {
  beginPause,
  inheritSession,
  nowIn,
  saveSession,
  type Session,
} from './session';

/**
 * Opening the app wakes the registered task too, and its first fixes can beat the first screen.
 * Only a task that has run for longer than that has outlived the app on its own.
 */
const LAUNCH_MS = 15 * SECOND_MS;

/** After a longer silence, a task that the system had revived may have been ended again. */
const REVIVAL_SILENCE_MS = 2 * MINUTE_MS;

/** Loads a recording that an earlier runtime left open. */
export async function inherit(recording: Recording): Promise<Session> {
  const session = await inheritSession(recording);
  const { memory } = session;
  if (nowIn(session) - memory.deliveredAt > REVIVAL_SILENCE_MS)
    memory.revival = null;
  return session;
}

/** Pauses a running recording where its fixes broke off, taking in any that the system still held. */
export async function cutOff(session: Session): Promise<void> {
  if (!openPause(session.recording)) {
    const { memory, inherited } = session;
    let end = (memory.revival ?? inherited)?.lastFixAt ?? nowIn(session);
    const stored = await read(sql =>
      loadFixesAfter(sql, session.recording.key, end),
    );
    const times = [...stored, ...session.unsavedFixes].map(({ t }) => t);
    for (const t of times.sort((a, b) => a - b))
      if (t > end && t - end <= LOST_SIGNAL_SEC * SECOND_MS) end = t;
    beginPause(session, end, true);
  }
  session.recovered = true;
}

export function keptRunning(session: Session): boolean {
  const since = session.memory.revival?.since ?? Infinity;
  return nowIn(session) - since > LAUNCH_MS;
}

/** The athlete has seen it, so the next restart is judged afresh. */
export function adopt(session: Session): void {
  session.inherited = null;
  session.memory.revival = null;
}

/** Another athlete's kilometres must not enter a recording that was left running. */
async function setAside(session: Session): Promise<void> {
  if (keptRunning(session)) adopt(session);
  await cutOff(session);
  await saveSession(session);
  if (session.saveFailed)
    throw new Error("Another account's recording could not be saved.");
}

/** Puts the account's own open recording in hand, if it has one. Call it within a turn. */
export async function takeInHand(accountId: string): Promise<Session | null> {
  if (current.session?.recording.accountId === accountId)
    return current.session;
  if (current.session) await setAside(current.session);
  current.session = null;

  let own: Session | null = null;
  for (const recording of await read(loadOpenRecordings)) {
    if (recording.accountId === accountId) own = await inherit(recording);
    else if (!openPause(recording)) await setAside(await inherit(recording));
  }
  return (current.session = own);
}

/**
 * Brings the recording and the location task into agreement, each time the app comes to the front.
 * Resolves to true when it finds a recording from an earlier runtime.
 */
export const reconcileRecording = (accountId: string): Promise<boolean> =>
  inTurn(async () => {
    const session = await takeInHand(accountId);
    const found = !!session?.inherited;
    if (session) {
      if (found && !keptRunning(session)) await cutOff(session);
      adopt(session);
      logEvent(session, found ? 'app launched' : 'app in front');
      await logAccess(session);
      await saveSession(session);
      // A service that Android restarted can be stopped only after a start, or its notification stays.
      // If access was withdrawn this fails, and Record explains what is missing.
      if (found || !openPause(session.recording))
        await startUpdates().catch(() => {});
    }
    await stopUnneededUpdates();
    return found;
  });
