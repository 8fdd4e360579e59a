import {
  addFixes,
  openLegs,
  startTrack,
  type TalliedLeg,
  type Track,
} from '@eqt/core/track/track';
import type { Sql } from '../db/database';
import { FIXES_PER_CALL, loadFixesAfter } from './fixes';
import { replaceLegsAfter } from './legs';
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
  creditedTo: number;
}

/** What a stretch of replay worked out, to be stored by `storeYield`. */
interface Yield {
  legsAfter: number;
  legs: TalliedLeg[];
  snapshots: Map<number, Snapshot>;
}

export const startReplay = ({ sport, startedAt }: Recording): Replay => ({
  track: startTrack(sport, startedAt),
  fixCount: 0,
  upTo: startedAt - 1,
  creditedTo: startedAt - 1,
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

/** Moves `replay` on, in place, over the fixes that were stored after it. */
export async function catchUp(
  sql: Sql,
  recording: Recording,
  replay: Replay,
): Promise<Yield> {
  const { track } = replay;
  const legsAfter = replay.creditedTo;
  const legs: TalliedLeg[] = [];
  const snapshots = new Map<number, Snapshot>();
  track.pauses = recording.pauses.map(({ from, to }) => [from, to]);

  for (let more = true; more;) {
    const fixes = await loadFixesAfter(sql, recording.key, replay.upTo);
    more = fixes.length === FIXES_PER_CALL;
    for (const fix of fixes) {
      legs.push(...addFixes(track, [fix]));
      replay.creditedTo = legs.at(-1)?.toT ?? replay.creditedTo;
      replay.upTo = fix.t;
      if (
        ++replay.fixCount % FIXES_PER_SNAPSHOT === 0 &&
        recording.endedAt === null
      ) {
        const slot = slotOf(replay.fixCount / FIXES_PER_SNAPSHOT);
        snapshots.set(slot, { slot, t: fix.t, json: JSON.stringify(replay) });
      }
    }
  }
  legs.push(...openLegs(track));
  return { legsAfter, legs, snapshots };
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
