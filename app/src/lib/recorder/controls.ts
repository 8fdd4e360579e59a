import type { DistanceSport } from '@eqt/core/api/common';
import { randomUUID } from 'expo-crypto';
import { deviceNow } from '../clock';
import { transact } from '../db';
import { startUpdates } from '../location/updates';
import { current, inTurn, stopUnneededUpdates } from './current';
import { logStart } from './logging';
import { insertRecording, openPause } from './recording';
import { adopt, takeInHand } from './recovery';
import {
  beginPause,
  nowIn,
  saveSession,
  setPauses,
  startSession,
  type Session,
} from './session';

/** Does nothing if the account has an open recording already. */
export function startRecording(
  accountId: string,
  sport: DistanceSport,
): Promise<void> {
  const fields = { id: randomUUID(), accountId, sport, startedAt: deviceNow() };
  return inTurn(async () => {
    if (await takeInHand(accountId)) return;
    try {
      await startUpdates();
      const session = startSession(
        await transact(sql => insertRecording(sql, fields)),
      );
      current.session = session;
      await logStart(session);
      await saveSession(session);
    } finally {
      await stopUnneededUpdates();
    }
  });
}

/** `now` is the time of the tap, however long its turn takes to come. */
function change(
  work: (session: Session, now: number) => Promise<void> | void,
): Promise<void> {
  const tappedAt = current.session && nowIn(current.session);
  return inTurn(async () => {
    const { session } = current;
    if (!session) return;
    adopt(session);
    await work(session, tappedAt ?? nowIn(session));
    await saveSession(session);
  });
}

export const pauseRecording = (): Promise<void> =>
  change(async (session, now) => {
    if (openPause(session.recording)) return;
    beginPause(session, now);
    // GPS stays on for a while, and Android's notification must not say that it is recording.
    await startUpdates({ paused: true }).catch(() => {});
  });

/** With `keptMoving`, the pause is taken back, and its time is treated as lost signal. */
export const resumeRecording = ({ keptMoving = false } = {}): Promise<void> =>
  change(async (session, now) => {
    const pause = openPause(session.recording);
    if (!pause) return;
    await startUpdates();
    const earlier = session.recording.pauses.slice(0, -1);
    const to = Math.max(now, pause.from);
    if (keptMoving) setPauses(session, earlier, pause.from);
    else setPauses(session, [...earlier, { from: pause.from, to }], to);
    session.recovered = false;
    session.heardAt = Date.now();
    session.memory.deliveredAt = to;
    session.memory.unusableSince = null;
  });

export const retrySaving = (): Promise<void> => change(() => {});
