import type { Leg } from '@eqt/core/track/stride';
import {
  addFixes,
  openLegs,
  startTrack,
  type Track,
} from '@eqt/core/track/track';
import type { Sql } from '../db/database';
import { FIXES_PER_CALL, loadFixesAfter } from './fixes';
import { replaceLegsAfter, type TotalledLeg } from './legs';
import type { Recording } from './recording';
import {
  loadSnapshot,
  slotOf,
  storeSnapshot,
  type Snapshot,
} from './snapshots';

const FIXES_PER_SNAPSHOT = 300;

/** How far the filter has read a recording's stored fixes. Plain JSON. */
export interface Replay {
  track: Track;
  fixCount: number;
  /** The time of the last fix read. */
  upTo: number;
  /** The end of the last leg that the filter credited for good. */
  credited: { toT: number; totalM: number };
}

/** What a stretch of replay worked out, to be stored by `storeYield`. */
interface Yield {
  legsAfter: number;
  legs: TotalledLeg[];
  snapshots: Map<number, Snapshot>;
}

export const startReplay = ({ sport, startedAt }: Recording): Replay => ({
  track: startTrack(sport, startedAt),
  fixCount: 0,
  upTo: startedAt - 1,
  credited: { toT: startedAt - 1, totalM: 0 },
});

/** The latest known state that has read no fix from `t` on. */
export async function replayBefore(
  sql: Sql,
  recording: Recording,
  t: number,
): Promise<Replay> {
  const json = await loadSnapshot(sql, recording.key, t);
  return json ? JSON.parse(json) : startReplay(recording);
}

function withTotals(legs: Leg[], beforeM: number): TotalledLeg[] {
  let totalM = beforeM;
  return legs.map(leg => ({ ...leg, totalM: (totalM += leg.metres) }));
}

/** Moves `replay` on, in place, over the fixes that were stored after it. */
export async function catchUp(
  sql: Sql,
  recording: Recording,
  replay: Replay,
  until = Number.MAX_SAFE_INTEGER,
): Promise<Yield> {
  const { track } = replay;
  const legsAfter = replay.credited.toT;
  const legs: TotalledLeg[] = [];
  const snapshots = new Map<number, Snapshot>();
  track.pauses = recording.pauses
    .filter(({ from }) => from <= until)
    .map(({ from, to }) => [from, to]);

  for (let more = true; more;) {
    const fixes = await loadFixesAfter(sql, recording.key, replay.upTo, until);
    more = fixes.length === FIXES_PER_CALL;
    for (const fix of fixes) {
      legs.push(...withTotals(addFixes(track, [fix]), replay.credited.totalM));
      replay.credited = legs.at(-1) ?? replay.credited;
      replay.upTo = fix.t;
      if (++replay.fixCount % FIXES_PER_SNAPSHOT === 0) {
        const slot = slotOf(replay.fixCount / FIXES_PER_SNAPSHOT);
        snapshots.set(slot, { slot, t: fix.t, json: JSON.stringify(replay) });
      }
    }
  }
  legs.push(...withTotals(openLegs(track), replay.credited.totalM));
  return { legsAfter, legs, snapshots };
}

/** The track as it stood at an instant. */
export async function trackUntil(
  sql: Sql,
  recording: Recording,
  until: number,
): Promise<Track> {
  const replay = await replayBefore(sql, recording, until);
  await catchUp(sql, recording, replay, until);
  return replay.track;
}

export async function storeYield(
  sql: Sql,
  key: number,
  { legsAfter, legs, snapshots }: Yield,
): Promise<void> {
  await replaceLegsAfter(sql, key, legsAfter, legs);
  for (const snapshot of snapshots.values())
    await storeSnapshot(sql, key, snapshot);
}
