import type { DistanceSport } from '@eqt/core/api/common';
import { isWalk, sportFromStrava } from '@eqt/core/strava/sports';
import { toInstant } from '@eqt/core/time';
import type { ImportedActivity, ImportEntry, LeftOut } from '../report/entry';
import { measure } from './measure';
import type { Outing } from './outing';
import { quoted, Unreadable } from './problems';
import { statesSport, stravaTypeOf, typeFromSpeed } from './sports';

export const TOO_BIG_TO_READ =
  'It needs more memory to read than one file may use.';

/** A sport as Strava's English type, with the name that the athlete will know it by. */
export interface Kind {
  type: string;
  name: string;
  /** Set where the speed had to tell: it is either clear, or could be that of a run or a ride. */
  bySpeed?: 'clear' | 'unclear';
}

export function kindOf(outing: Outing): Kind {
  const name = outing.sportName;
  if (statesSport(name)) {
    const type = stravaTypeOf(name) ?? (outing.namesFixedSport && 'Other');
    if (type) return { type, name };
  }
  const { type, isClear } = typeFromSpeed(outing);
  return { type, name: type, bySpeed: isClear ? 'clear' : 'unclear' };
}

/** Walks are always read. The athlete's switch decides afterwards whether they count. */
export const sportOf = ({ type }: Kind): DistanceSport | null =>
  sportFromStrava(type);

export const otherSport = (
  { name, bySpeed }: Kind,
  title: string,
  startMs: number | null,
): LeftOut => ({
  outcome: 'unsupported',
  title,
  reason: bySpeed
    ? 'It names no sport, and its speed is that of a car or a train.'
    : `Another sport: ${quoted(name)}.`,
  startedAt: startMs === null ? undefined : toInstant(startMs),
});

export function unreadable(title: string, error: unknown): LeftOut {
  if (!(error instanceof Unreadable)) throw error;
  return { outcome: 'unreadable', title, reason: error.message };
}

export function entryFor(
  outing: Outing,
  kind: Kind,
  context: Pick<ImportedActivity, 'origin' | 'externalId' | 'hiddenStart'> & {
    key: string;
    /** What the report calls it if it is left out. */
    label: string;
    note?: string;
  },
): ImportEntry {
  const { key, label, note, ...identity } = context;
  const { startMs } = outing;
  const sport = sportOf(kind);
  if (!sport) return { key, ...otherSport(kind, label, startMs) };
  if (startMs === null) throw new Unreadable('It has no start time.');
  return {
    key,
    activity: {
      ...measure({ ...outing, startMs }, sport),
      ...identity,
      sportGuessed: kind.bySpeed === 'unclear',
    },
    walk: isWalk(kind.type) || undefined,
    note: kind.bySpeed
      ? `The file names no sport that we know, so it came in as a ${sport} from its speed.`
      : note,
  };
}
