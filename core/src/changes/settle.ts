import equal from 'fast-deep-equal';
import type { Activity } from '../api/activities';
import { bearingOf } from '../duplicates/copy';
import { resettle, type History } from '../duplicates/settle';
import { groupByOverlap, type Span } from '../duplicates/spans';
import { DAY_MS } from '../time';
import type { Context } from './context';
import { moveQuests } from './progress';
import type { Outline, Store } from './store';

/** Changes this close together are settled from one read. */
const NEARBY_MS = 30 * DAY_MS;

/** `before` is missing for a new row. */
export type Revision = { before?: Activity; after: Activity };

const stretchesOf = (rows: Outline[]): Span[] =>
  groupByOverlap(
    rows.map(bearingOf).map(({ from, to }) => ({ from, to: to + NEARBY_MS })),
  ).map(({ from, to }) => ({ from, to: to - NEARBY_MS }));

/** The stored rows, with `pending` in their place. */
export const withPending = (
  store: Store,
  pending: Map<string, Activity>,
): History<Outline> => ({
  outlines: async span => [
    ...(await store.outlines(span)).filter(({ id }) => !pending.has(id)),
    ...pending.values(),
  ],
  activities: async ids => [
    ...(await store.activities(ids.filter(id => !pending.has(id)))),
    ...ids.flatMap(id => pending.get(id) ?? []),
  ],
});

/**
 * Decides which activities count around those that were `touched`. The rows whose verdict changes
 * are put into `pending`. Gives those that became duplicates, or ceased to be.
 */
export async function settleDuplicatesAround(
  { store, effects }: Context,
  touched: Outline[],
  pending: Map<string, Activity>,
): Promise<Activity[]> {
  const moved: Activity[] = [];
  for (const stretch of stretchesOf(touched)) {
    const verdicts = await resettle(stretch, withPending(store, pending));
    const neighbours = verdicts.flatMap(({ id }) =>
      pending.has(id) ? [] : id,
    );
    for (const row of await store.activities(neighbours))
      pending.set(row.id, row);
    for (const { id, duplicateOf, twins } of verdicts) {
      const before = pending.get(id)!;
      const row = { ...before, duplicateOf, twins };
      pending.set(id, row);
      if (!duplicateOf !== !before.duplicateOf) moved.push(row);
    }
  }
  effects.resettled.push(...moved);
  return moved;
}

/**
 * Every change to activities ends here: it settles duplicates, stores, moves quests and awards.
 * Gives the rows as they then stand, by id.
 */
export async function storeRevisions(
  context: Context,
  revisions: Revision[],
  options = { mayFinish: true },
): Promise<Map<string, Activity>> {
  const changed = revisions.filter(
    ({ before, after }) => !equal(before, after),
  );
  const pending = new Map(changed.map(({ after }) => [after.id, after]));
  const touched = changed
    .flatMap(({ before, after }) => (before ? [before, after] : [after]))
    .filter(row => !row.deletedAt);

  const moved = await settleDuplicatesAround(context, touched, pending);
  await context.store.putActivities([...pending.values()]);
  for (const { before, after } of changed)
    if (!before && !after.deletedAt)
      context.effects.added.push(pending.get(after.id)!);
  if (touched.length)
    await moveQuests(context, [...touched, ...moved], options);

  return new Map(
    revisions.map(({ after }) => [after.id, pending.get(after.id) ?? after]),
  );
}
