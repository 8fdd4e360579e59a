import { checkDates, newActivity } from '../activities/create';
import * as deletion from '../activities/delete';
import * as edits from '../activities/edit';
import { reviseByImport, reviseByUpload } from '../activities/revise';
import {
  activityEditSchema,
  type Activity,
  type ActivityEdit,
} from '../api/activities';
import { overruledBy } from '../duplicates/choice';
import { toInstant } from '../time';
import type { Change } from './change';
import { found, timeOf, type Context } from './context';
import { checkSameAs, withDeletedCopies } from './copies';
import { storeRevisions, type Revision } from './settle';

const find = async (
  { store }: Context,
  id: string,
): Promise<Activity | undefined> => (await store.activities([id]))[0];

/** Gives the first revision's row as it then stands. */
async function revise(
  context: Context,
  first: Revision,
  ...more: Revision[]
): Promise<Activity> {
  const rows = await storeRevisions(context, [first, ...more]);
  return rows.get(first.after.id)!;
}

export async function importActivities(
  context: Context,
  { activities }: Pick<Change<'importActivities'>, 'activities'>,
): Promise<{ activity: Activity; isNew: boolean }[]> {
  const known = await context.store.imported(
    activities.flatMap(({ externalId }) => externalId ?? []),
  );
  const revisions = new Map<string, Revision>(
    known.map(row => [row.externalId!, { before: row, after: row }]),
  );
  const arriving = await withDeletedCopies(
    context,
    activities,
    ({ externalId }) => !revisions.has(externalId ?? ''),
  );
  const placed = arriving.map(activity => {
    const key = activity.externalId ?? activity.id;
    const earlier = revisions.get(key);
    const after = earlier
      ? reviseByImport(earlier.after, activity, context.now)
      : activity;
    revisions.set(key, { ...earlier, after });
    return { id: after.id, isNew: !earlier };
  });
  const rows = await storeRevisions(context, [...revisions.values()]);
  return placed.map(({ id, isNew }) => ({ activity: rows.get(id)!, isNew }));
}

export async function withdrawImports(
  context: Context,
  { ids }: Change<'withdrawImports'>,
): Promise<void> {
  await storeRevisions(
    context,
    (await context.store.activities(ids)).map(before => ({
      before,
      after: deletion.withdrawActivity(before, toInstant(context.now)),
    })),
  );
}

export async function saveActivity(
  context: Context,
  { type: _, id, at, ...input }: Change<'saveActivity'>,
): Promise<Activity> {
  const upload = newActivity({ id, userId: context.userId, input });
  const before = await find(context, id);
  if (context.checksDates) checkDates(upload, context.now);
  if (!before) {
    const [row] = await importActivities(context, { activities: [upload] });
    return row!.activity;
  }
  const after = reviseByUpload(before, upload, timeOf(context, { at }, before));
  return revise(context, { before, after });
}

/** The earlier rulings on duplicates that a new one withdraws. */
async function withdrawnBy(
  { store }: Context,
  ruled: Activity,
  at: string,
): Promise<Revision[]> {
  if (ruled.choice !== 'instead') return [];
  const ids = await overruledBy(ruled, store);
  return (await store.activities(ids)).map(before => ({
    before,
    after: edits.editActivity(before, { choice: null }, at),
  }));
}

const editIn = (change: Change<'editActivity'>): ActivityEdit =>
  Object.fromEntries(
    activityEditSchema.keyof().options.map(name => [name, change[name]]),
  );

export async function editActivity(
  context: Context,
  change: Change<'editActivity'>,
): Promise<Activity> {
  const before = found(await find(context, change.id), 'activity');
  const at = timeOf(context, change, before);
  const after = edits.editActivity(before, editIn(change), at);
  if (context.checksDates && after.endedAt > before.endedAt)
    checkDates(after, context.now);
  if (change.sameAs) await checkSameAs(context, after, change.sameAs);
  const overruled = change.choice ? await withdrawnBy(context, after, at) : [];
  return revise(context, { before, after }, ...overruled);
}

/** Its duplicates go too, but for the one to `keep`. An unknown id gets a tombstone, since its upload may be on the way. */
export async function deleteActivity(
  context: Context,
  { id, keep, at }: Change<'deleteActivity'>,
): Promise<Activity> {
  const row = await find(context, id);
  const deletedAt = at ?? toInstant(context.now);
  if (!row) {
    const after = deletion.blankTombstone({ ...context, id }, deletedAt);
    return revise(context, { after });
  }
  const deleted = (before: Activity): Revision => ({
    before,
    after: deletion.deleteActivity(before, timeOf(context, { at }, before)),
  });
  const own = deleted(row);
  if (own.after === row) return row;
  const twins = await context.store.duplicatesOf(id);
  return revise(
    context,
    own,
    ...twins.filter(twin => twin.id !== keep).map(deleted),
  );
}

export async function restoreActivity(
  context: Context,
  { id }: Change<'restoreActivity'>,
): Promise<Activity> {
  const before = found(await find(context, id), 'activity');
  const after = deletion.restoreActivity(before, context.now);
  return revise(context, { before, after });
}
