import type { Span } from '@eqt/core/duplicates/spans';
import { and, eq } from 'drizzle-orm';
import { stravaLinks, stravaTasks } from '../../db/schema/strava';
import { endImport } from '../report/lifecycle';
import { failedWith, StravaFailure } from './failure';
import { workingLink } from './link';
import { checkAccess, listPage, readActivity, type Reader } from './reads';
import { readRows, type Listed } from './rows';
import { markChecked, provenGone, unlisted } from './sightings';
import type { Task } from './tasks';
import { placeAfter, stillToList } from './paging';
import { advance, takeBack, takeIn } from './store';

/** A million activities: only a listing that never ends gets this far. */
const MAX_PAGES = 5000;

/** Gives the task as it then stands, or nothing if it has ended. */
type Step = (reader: Reader, task: Task) => Promise<Task | undefined>;

const mayLieIn = ({ start }: Listed, { from, to }: Span): boolean =>
  !start || (start.to >= from && start.from < to);

const list: Step = async (reader, task) => {
  const [page, range] = [task.page!, task.range!];
  if (page > MAX_PAGES)
    throw new StravaFailure('unavailable', { cause: 'endless listing' });
  const { link, body } = await listPage(reader, stillToList(range), page);
  const listed = readRows(body, task.includeWalks);
  const wanted = listed.filter(row => mayLieIn(row, range));
  return advance(reader.services, task, placeAfter(task, listed), (tx, turn) =>
    takeIn(tx, turn, task, link, wanted),
  );
};

async function mirror(
  reader: Reader,
  task: Task,
  id: string,
): Promise<Task | undefined> {
  const { link, body } = await readActivity(reader, id);
  return advance(reader.services, task, {}, async (tx, turn) => {
    if (body)
      await takeIn(tx, turn, task, link, readRows([body], task.includeWalks));
    else await takeBack(tx, turn, task, await provenGone(tx, link, id));
    await markChecked(tx, task, id);
  });
}

const finish: Step = async ({ services }, task) => {
  await advance(services, task, {}, async (tx, turn) => {
    const ownLink = eq(stravaLinks.userId, task.userId);
    if (task.importId) {
      await tx
        .update(stravaLinks)
        .set({ lastImportAt: task.createdAt })
        .where(ownLink);
      return endImport(tx, turn, task.importId, {});
    }
    if (task.kind === 'lookBack') {
      await tx
        .update(stravaLinks)
        .set({ lookedAt: task.createdAt })
        .where(ownLink);
    }
    // An event that came again meanwhile keeps its task, for another look.
    const answered = task.range
      ? undefined
      : eq(stravaTasks.repeats, task.repeats);
    await tx
      .delete(stravaTasks)
      .where(and(eq(stravaTasks.id, task.id), answered));
  });
  return undefined;
};

/** Absence from a listing proves nothing, so each missing import is asked for by its id. */
const checkUnlisted: Step = async (reader, task) => {
  const { db } = reader.services;
  const ids = await unlisted(db, await workingLink(db, task.userId), task);
  if (ids.length === 0) return finish(reader, task);
  for (const id of ids) {
    try {
      if (!(await mirror(reader, task, id))) return undefined;
    } catch (error) {
      // One activity can fail for days. It stays, and the next import asks again.
      if (reader.signal.aborted || !failedWith(error, 'outage')) throw error;
      await markChecked(db, task, id);
    }
  }
  return task;
};

export const takeStep: Step = async (reader, task) => {
  if (task.range) return (task.page ? list : checkUnlisted)(reader, task);
  if (task.kind === 'access') await checkAccess(reader);
  else await mirror(reader, task, task.subject);
  return finish(reader, task);
};
