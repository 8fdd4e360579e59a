import type { Fix } from '@eqt/core/track/fix';
import { read, transact } from '../db';
import { FIXES_PER_CALL, lastFixTime, storeFixes } from './fixes';
import { storePauses, type RecordedPause, type Recording } from './recording';
import {
  catchUp,
  replayBefore,
  startReplay,
  storeYield,
  type Replay,
} from './replay';
import { dropSnapshotsFrom } from './snapshots';

/** An open recording as this process holds it. Changes are made here first, and then saved. */
export interface Session {
  recording: Recording;
  replay: Replay;
  /** The replay has not seen a change at this time; Infinity when it has seen them all. */
  changedAt: number;
  unsavedFixes: Fix[];
  unsavedPauses: boolean;
  saveFailed: boolean;
  /** Set while it comes from an earlier process, and the athlete has not yet opened the app on it. */
  inherited: { lastFixAt: number; firstDeliveryAt: number | null } | null;
  /** The app was closed on it, and it has not been resumed since. */
  recovered: boolean;
  heardAt: number;
}

export const startSession = (recording: Recording): Session => ({
  recording,
  replay: startReplay(recording),
  changedAt: Infinity,
  unsavedFixes: [],
  unsavedPauses: false,
  saveFailed: false,
  inherited: null,
  recovered: false,
  heardAt: Date.now(),
});

export const inheritSession = (recording: Recording): Promise<Session> =>
  read(async sql => ({
    ...startSession(recording),
    replay: await replayBefore(sql, recording, Number.MAX_SAFE_INTEGER),
    inherited: {
      lastFixAt: (await lastFixTime(sql, recording.key)) ?? recording.startedAt,
      firstDeliveryAt: null,
    },
  }));

/** `changedAt` is the first instant that the new pauses treat differently. */
export function setPauses(
  session: Session,
  pauses: RecordedPause[],
  changedAt: number,
): void {
  session.recording = { ...session.recording, pauses };
  session.unsavedPauses = true;
  session.changedAt = Math.min(session.changedAt, changedAt);
}

export function beginPause(session: Session, at: number, forced = false): void {
  const { pauses, startedAt } = session.recording;
  const from = Math.max(at, pauses.at(-1)?.to ?? startedAt);
  setPauses(session, [...pauses, { from, to: null, forced }], from);
}

/** The fixes get a transaction of their own, so that nothing worked out from them can hold them up. */
async function saveChanges(session: Session): Promise<void> {
  const { recording, replay, unsavedFixes } = session;
  while (unsavedFixes.length || session.unsavedPauses) {
    const fixes = unsavedFixes.slice(0, FIXES_PER_CALL);
    session.changedAt = await transact(async sql => {
      if (session.unsavedPauses) await storePauses(sql, recording);
      const changedAt = Math.min(
        session.changedAt,
        await storeFixes(sql, recording.key, fixes),
      );
      if (changedAt <= replay.upTo)
        await dropSnapshotsFrom(sql, recording.key, changedAt);
      return changedAt;
    });
    unsavedFixes.splice(0, fixes.length);
    session.unsavedPauses = false;
  }
}

async function updateReplay(session: Session): Promise<void> {
  const { recording, changedAt } = session;
  const worked = await read(async sql => {
    if (changedAt <= session.replay.upTo)
      session.replay = await replayBefore(sql, recording, changedAt);
    // Until its legs are stored, this stretch has to be replayed again.
    session.changedAt = Math.min(changedAt, session.replay.upTo + 1);
    return catchUp(sql, recording, session.replay);
  });
  await transact(sql => storeYield(sql, recording.key, worked));
  if (!session.unsavedFixes.length && !session.unsavedPauses)
    session.changedAt = Infinity;
}

/** Never throws: what can't be written stays in memory for the next call, and `saveFailed` says so. */
export async function saveSession(session: Session): Promise<void> {
  session.saveFailed = false;
  for (const step of [saveChanges, updateReplay])
    await step(session).catch(() => {
      session.saveFailed = true;
    });
}
