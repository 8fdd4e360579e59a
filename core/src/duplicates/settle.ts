import type { Activity } from '../api/activities';
import { DAY_MS } from '../time';
import {
  isStill,
  isTyped,
  SAME_AS_REACH_MS,
  toCopies,
  type Copy,
  type Matchable,
} from './copy';
import { toGround, type Ground } from './ground';
import { SpanSet } from './spanSet';
import { groupByOverlap, spansMeet, widen, type Span } from './spans';
import { judge, type Verdict } from './verdict';

export type Settleable = Matchable & Verdict;

export type Routed = Pick<Activity, 'id' | 'polyline'>;

export type LoadRoutes = (ids: string[]) => Promise<Routed[]>;

export interface History<Row> {
  /** The athlete's activities with `startedAt <= to` and `endedAt >= from`. More do no harm. */
  outlines(span: Span): Promise<Row[]>;
  activities: LoadRoutes;
}

const ALONE: Verdict = { duplicateOf: null, twins: null };

/** The furthest that a copy bears beyond its own times. A hidden start bears on its whole day. */
const reachOf = ({ from, to }: Span): Span =>
  widen({ from, to: to + DAY_MS }, SAME_AS_REACH_MS + 1000);

/** Comparing routes costs the square of their number, and no athlete's day has this many. */
const MOST_ROUTES_A_DAY = 50;

/** The copies whose routes are worth comparing. */
function comparable(group: Copy[]): Set<Copy> {
  const dayOf = ({ start }: Copy): number => Math.floor(start / DAY_MS);
  const counts = new Map<number, number>();
  for (const day of group.map(dayOf))
    counts.set(day, (counts.get(day) ?? 0) + 1);
  return new Set(
    group.filter(
      copy =>
        !isTyped(copy) &&
        !isStill(copy) &&
        counts.get(dayOf(copy))! <= MOST_ROUTES_A_DAY,
    ),
  );
}

/** Judges each group with no routes, and again with those that it asked for. */
async function judgeGroups(
  groups: Copy[][],
  nearby: Copy[],
  loadRoutes: LoadRoutes,
): Promise<Map<string, Verdict>> {
  let measured: SpanSet<Copy> | undefined;
  const measuredNearby = (): SpanSet<Copy> =>
    (measured ??= SpanSet.of(nearby.filter(copy => !isTyped(copy))));
  const verdicts = new Map<string, Verdict>();
  const grounds = new Map<Copy, Ground | null>();
  let open = groups.filter(group => group.length > 1 || group.some(isTyped));
  while (open.length > 0) {
    const wanted = new Set<Copy>();
    open = open.filter(group => {
      const before = wanted.size;
      const routed = comparable(group);
      const groundOf = (copy: Copy): Ground | null => {
        if (!routed.has(copy)) return null;
        if (!grounds.has(copy)) wanted.add(copy);
        return grounds.get(copy) ?? null;
      };
      const judged = judge(group, groundOf, measuredNearby);
      if (wanted.size > before) return true;
      judged.forEach((each, { activity }) => verdicts.set(activity.id, each));
      return false;
    });
    if (wanted.size === 0) break;
    const rows = await loadRoutes([...wanted].map(copy => copy.activity.id));
    const routes = new Map(rows.map(row => [row.id, row.polyline]));
    for (const copy of wanted) {
      const { id, distanceM } = copy.activity;
      grounds.set(copy, toGround(routes.get(id) ?? null, distanceM));
    }
  }
  return verdicts;
}

/** The same activities, each with its verdict. They must include all that bear on one another. */
export async function settleAll<Row extends Matchable>(
  activities: Row[],
  loadRoutes: LoadRoutes,
): Promise<(Row & Verdict)[]> {
  const copies = toCopies(activities);
  const verdicts = await judgeGroups(
    groupByOverlap(copies).map(group => group.items),
    copies,
    loadRoutes,
  );
  return activities.map(row => ({
    ...row,
    ...(verdicts.get(row.id) ?? ALONE),
  }));
}

const fingerprint = ({ duplicateOf, twins }: Verdict): string =>
  twins
    ? JSON.stringify([
        duplicateOf,
        twins.reason,
        twins.copies,
        twins.title,
        twins.question?.kind,
        twins.question?.about,
      ])
    : (duplicateOf ?? '');

/** Reads until it has every copy that bears on `changed`, however long the chain of overlaps. */
export async function loadAround<Row extends Matchable>(
  changed: Span,
  history: History<Row>,
): Promise<{ rows: Row[]; copies: Copy[]; groups: Copy[][] }> {
  const seed = reachOf(changed);
  for (let margin = SAME_AS_REACH_MS + 2 * DAY_MS; ; margin *= 4) {
    const loaded = widen(seed, margin);
    const from = Math.max(0, loaded.from);
    const rows = (await history.outlines({ ...loaded, from })).filter(
      row => !row.deletedAt,
    );
    const copies = toCopies(rows);
    const groups = groupByOverlap(copies).filter(group =>
      spansMeet(group, seed),
    );
    const first = groups[0] ?? seed;
    const last = groups.at(-1) ?? seed;
    const needed = widen(
      { from: first.from - DAY_MS, to: last.to },
      SAME_AS_REACH_MS + 1000,
    );
    if (Math.max(0, needed.from) >= from && needed.to <= loaded.to)
      return { rows, copies, groups: groups.map(group => group.items) };
  }
}

/**
 * Settles the history around `changed`, which holds the old and new times of whatever was just
 * written. Returns the undeleted rows whose verdict changes, with the new one.
 */
export async function resettle<Row extends Settleable>(
  changed: Span,
  history: History<Row>,
): Promise<Row[]> {
  const { rows, copies, groups } = await loadAround(changed, history);
  const verdicts = await judgeGroups(groups, copies, history.activities);
  const settled = new Set(groups.flat().map(copy => copy.activity.id));
  return rows.flatMap(row => {
    if (!settled.has(row.id) && row.sport !== 'strength') return [];
    const verdict = verdicts.get(row.id) ?? ALONE;
    return fingerprint(verdict) === fingerprint(row)
      ? []
      : { ...row, ...verdict };
  });
}
