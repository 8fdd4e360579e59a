import type { Fix } from '@eqt/core/track/fix';
import { read, transact } from '../db';
import type { Sql } from '../db/database';
import { systemClock } from '../systemClock';
import { FIXES_PER_CALL, lastFixTime, storeFixes } from './fixes';
import { storeLog, type LogEntry } from './log';
import { loadMemory, startMemory, storeMemory, type Memory } from './memory';
import { storePauses, type RecordedPause, type Recording } from './recording';
import {
  catchUp,
  replayBefore,
  startReplay,
  storeYield,
  type Replay,
} from './replay';
import { dropSnapshotsFrom } from './snapshots';
import { readClock } from './timeline';

/** An open recording as this runtime holds it. Changes are made here first, and then saved. */
export interface Session {
  recording: Recording;
  memory: Memory;
  replay: Replay;
  /** The replay has not seen a change at this time; Infinity when it has seen them all. */
  changedAt: number;
  unsavedFixes: Fix[];
  unsavedPauses: boolean;
  unsavedLog: LogEntry[];
  saveFailed: boolean;
  /** Set while it comes from an earlier runtime, and the athlete has not yet opened the app on it. */
  inherited: { lastFixAt: number; hasDelivered: boolean } | null;
  /** The app was closed on it, and it has not been resumed since. */
  recovered: boolean;
  heardAt: number;
  /** The steady clock when the phone's clock was last read. */
  steadyAt: number;
}

export const startSession = (recording: Recording): Session => ({
  recording,
  memory: startMemory(recording.startedAt),
  replay: startReplay(recording),
  changedAt: Infinity,
  unsavedFixes: [],
  unsavedPauses: false,
  unsavedLog: [],
  saveFailed: false,
  inherited: null,
  recovered: false,
  heardAt: Date.now(),
  steadyAt: systemClock.steady(),
});

export const inheritSession = (recording: Recording): Promise<Session> =>
  read(async sql => {
    const { key, startedAt } = recording;
    const lastFixAt = await lastFixTime(sql, key);
    return {
      ...startSession(recording),
      memory: {
        ...startMemory(startedAt, lastFixAt),
        ...(await loadMemory(sql, key)),
      },
      replay: await replayBefore(sql, recording, Number.MAX_SAFE_INTEGER),
      inherited: { lastFixAt: lastFixAt ?? startedAt, hasDelivered: false },
    };
  });

/** The present on the recording's own timeline. */
export function nowIn(session: Session): number {
  const before = session.steadyAt;
  session.steadyAt = systemClock.steady();
  return readClock(
    session.memory.timeline,
    systemClock.now(),
    session.steadyAt - before,
  );
}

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

async function storeChanges(sql: Sql, session: Session): Promise<void> {
  const { recording, unsavedFixes } = session;
  const { key } = recording;
  if (session.unsavedPauses) await storePauses(sql, recording);
  for (let first = 0; first < unsavedFixes.length; first += FIXES_PER_CALL) {
    const page = unsavedFixes.slice(first, first + FIXES_PER_CALL);
    const earliest = await storeFixes(sql, key, page);
    session.changedAt = Math.min(session.changedAt, earliest);
  }
  if (session.changedAt <= session.replay.upTo)
    await dropSnapshotsFrom(sql, key, session.changedAt);
  await storeLog(sql, key, session.unsavedLog);
  await storeMemory(sql, key, session.memory);
}

async function updateReplay(sql: Sql, session: Session): Promise<void> {
  const { recording, changedAt } = session;
  if (changedAt <= session.replay.upTo)
    session.replay = await replayBefore(sql, recording, changedAt);
  // Until its legs are stored, this stretch has to be replayed again.
  session.changedAt = Math.min(changedAt, session.replay.upTo + 1);
  const worked = await catchUp(sql, recording, session.replay);
  await storeYield(sql, recording.key, worked);
}

const succeeds = (work: Promise<void>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  );

/**
 * One commit, since each costs a flush and, on Android, job time. Never throws: what can't be
 * written stays in memory for the next call, and `saveFailed` says so.
 */
export async function saveSession(session: Session): Promise<void> {
  const whole = await succeeds(
    transact(async sql => {
      await storeChanges(sql, session);
      await updateReplay(sql, session);
    }),
  );
  // Apart, so that no fix is held up by what is worked out from it.
  if (whole || (await succeeds(transact(sql => storeChanges(sql, session))))) {
    session.unsavedFixes = [];
    session.unsavedPauses = false;
    session.unsavedLog = [];
  }
  // The figures of what is stored show even when nothing can be written.
  if (!whole) await succeeds(transact(sql => updateReplay(sql, session)));
  else session.changedAt = Infinity;
  session.saveFailed = !whole;
}
