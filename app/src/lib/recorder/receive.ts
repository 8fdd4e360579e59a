import { HOUR_MS } from '@eqt/core/time';
import { isUsableFix, type Fix } from '@eqt/core/track/fix';
import { read } from '../db';
import { thinUpdates } from '../location/updates';
import { current, inTurn, needsUpdates, stopUnneededUpdates } from './current';
import { logDelivery, logEvent } from './logging';
import { isRecorded, loadOpenRecordings, openPause } from './recording';
import { cutOff, inherit, keptRunning } from './recovery';
import { nowIn, saveSession, type Session } from './session';
import { placeFixes } from './timeline';

/** A task that comes back later than this was not restarted: the phone was off, or the run is over. */
const LONGEST_RESTART_MS = HOUR_MS;

/** Fixes wait here while the database can't be opened. */
let waiting: Fix[][] = [];

/** The system restarted the task with no screen, so only the database knows what is being recorded. */
async function inheritRunning(): Promise<Session | null> {
  const running = (await read(loadOpenRecordings)).find(
    recording => !openPause(recording),
  );
  return running ? inherit(running) : null;
}

/** Notes the first delivery to a runtime that the athlete has not opened. */
async function noteBoot(session: Session, now: number): Promise<void> {
  const { inherited, memory } = session;
  if (!inherited || inherited.hasDelivered) return;
  inherited.hasDelivered = true;
  memory.tally.boots++;
  if (memory.revival) return;
  memory.revival = { since: now, lastFixAt: inherited.lastFixAt };
  logEvent(session, 'task restarted');
  if (now - memory.deliveredAt > LONGEST_RESTART_MS) await cutOff(session);
}

async function take(session: Session, fixes: Fix[]): Promise<void> {
  const { memory, recording } = session;
  const before = { ...memory.timeline };
  nowIn(session);
  const usable = fixes.filter(isUsableFix);
  const pause = recording.pauses.at(-1);
  const placed = placeFixes(
    memory.timeline,
    usable,
    pause ? (pause.to ?? pause.from) : recording.startedAt,
  );
  session.unsavedFixes = session.unsavedFixes.concat(
    placed.filter(fix => isRecorded(recording, fix.t)),
  );

  const now = memory.timeline.seenAt;
  if (usable.length) {
    session.heardAt = Date.now();
    memory.unusableSince = null;
  } else if (fixes.length) memory.unusableSince ??= now;
  await noteBoot(session, now);
  await logDelivery(session, fixes, before);
  memory.deliveredAt = now;
  await saveSession(session);
  // Without the permission for it, deliveries simply stay as they are.
  if (keptRunning(session) && needsUpdates())
    await thinUpdates().catch(() => {});
}

/** One batch from the platform: in any order, with repeats, and possibly late. */
export const receiveFixes = (fixes: Fix[]): Promise<void> =>
  inTurn(async () => {
    waiting.push(fixes);
    current.session ??= await inheritRunning();
    const batch = waiting.flat();
    waiting = [];
    if (current.session) await take(current.session, batch);
    await stopUnneededUpdates();
  });
