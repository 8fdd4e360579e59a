import { DAY_MS, HOUR_MS } from '@eqt/core/time';
import { isUsableFix, type Fix } from '@eqt/core/track/fix';
import { deviceNow } from '../clock';
import { read } from '../db';
import { current, inTurn, stopUnneededUpdates } from './current';
import { isRecorded, loadOpenRecordings, openPause } from './recording';
import { cutOff } from './recovery';
import { inheritSession, saveSession, type Session } from './session';

/** A task that comes back later than this was not restarted: the phone was off, or the run is over. */
const LONGEST_RESTART_MS = HOUR_MS;

/** Fixes wait here while the database can't be opened. */
let waiting: Fix[][] = [];

/** The system restarted the task with no screen, so only the database knows what is being recorded. */
async function inheritRunning(): Promise<Session | null> {
  const running = (await read(loadOpenRecordings)).find(
    recording => !openPause(recording),
  );
  return running ? inheritSession(running) : null;
}

async function take(session: Session, fixes: Fix[]): Promise<void> {
  const now = deviceNow();
  const usable = fixes.filter(fix => isUsableFix(fix) && fix.t < now + DAY_MS);
  if (usable.length) session.heardAt = Date.now();
  session.unsavedFixes = session.unsavedFixes.concat(
    usable.filter(fix => isRecorded(session.recording, fix.t)),
  );

  const { inherited } = session;
  if (inherited?.firstDeliveryAt === null) {
    inherited.firstDeliveryAt = now;
    if (now - inherited.lastFixAt > LONGEST_RESTART_MS) await cutOff(session);
  }
  if (session.unsavedFixes.length || session.saveFailed)
    await saveSession(session);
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
