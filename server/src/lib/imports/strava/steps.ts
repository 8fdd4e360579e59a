import type { Span } from '@eqt/core/duplicates/spans';
import { toInstant } from '@eqt/core/time';
import type { Db } from '../../db/types';
import { partsByTime } from '../../pacing';
import type { Turn } from '../../turns';
import type { Services } from '../../services';
import { takeBack, takeIn } from '../report/batch';
import { saveImportSettings } from '../report/settings';
import type { Setback, Source } from '../tasks/source';
import {
  advance,
  complete,
  midStep,
  resumeStopped,
  type Task,
} from '../tasks/task';
import { limitLiftsAt } from './allowance';
import { failedWith, StravaFailure } from './failure';
import { workingLink, type StoredLink } from './link';
import { placeAfter, placeToResume, stillToList, type Listing } from './paging';
import { checkAccess, listPage, readActivity, type Reader } from './reads';
import { readRows, type Listed } from './rows';
import {
  firstStretch,
  markChecked,
  recordSightings,
  unlisted,
  withdrawn,
} from './sightings';
import { STRAVA_KINDS } from './tasks';

/** A million activities: only a listing that never ends gets this far. */
const MAX_PAGES = 5000;

/** With the waits between them, about three hours. */
const OUTAGE_RETRIES = 20;

/** Only a listing has a place. */
type StravaTask = Task<Listing | null>;
type Step = (
  reader: Reader,
  task: StravaTask,
) => Promise<StravaTask | undefined>;

const mayLieIn = ({ start }: Listed, { from, to }: Span): boolean =>
  !start || (start.to >= from && start.from < to);

async function store(
  tx: Db,
  turn: Turn,
  { id, importId }: StravaTask,
  link: StoredLink,
  listed: Listed[],
): Promise<void> {
  if (listed.length === 0) return;
  const otherSports = listed.flatMap(({ id, entry }) =>
    id && 'outcome' in entry && entry.outcome === 'unsupported' ? id : [],
  );
  await takeBack(tx, turn, importId, await withdrawn(tx, link, otherSports));
  await recordSightings(tx, link, id, listed);
  await takeIn(
    tx,
    turn,
    importId,
    listed.map(({ entry }) => entry),
  );
}

const inParts = partsByTime(50);

const list: Step = async (reader, task) => {
  const listing = task.place!;
  const page = listing.page!;
  if (page > MAX_PAGES) throw new Error('Strava’s listing never ends');
  const { link, body } = await listPage(reader, stillToList(listing), page);
  const listed = readRows(body);
  const wanted = listed.filter(row => mayLieIn(row, listing));
  const place = placeAfter(listing, listed);
  let moved: StravaTask | undefined;
  // A part that is stored again after a restart changes nothing.
  for await (const { part, isLast } of inParts(wanted)) {
    moved = await advance(
      reader.services,
      task,
      isLast ? { place } : midStep(task),
      (tx, turn) => store(tx, turn, task, link, part),
    );
    if (!moved) break;
  }
  return moved;
};

async function mirror(
  reader: Reader,
  task: StravaTask,
  id: string,
): Promise<StravaTask | undefined> {
  const { link, body } = await readActivity(reader, id);
  return advance(reader.services, task, {}, async (tx, turn) => {
    if (body) await store(tx, turn, task, link, readRows([body]));
    else
      await takeBack(tx, turn, task.importId, await withdrawn(tx, link, [id]));
    await markChecked(tx, task, id);
  });
}

const finish: Step = async ({ services }, task) => {
  await advance(services, task, {}, async (tx, turn) => {
    await complete(tx, turn, task);
    if (task.kind === 'lookBack')
      await saveImportSettings(tx, task.userId, {
        lookedAt: toInstant(turn.now),
      });
    // Strava answers again, so whatever stopped an import is over.
    await resumeStopped(tx, turn);
  });
  return undefined;
};

/** Absence from a listing proves nothing, so each missing import is asked for by its id. */
const checkUnlisted: Step = async (reader, task) => {
  const { db } = reader.services;
  const link = await workingLink(db, task.userId);
  const listing = task.place!;
  const stretch = await firstStretch(db, task.userId, listing);
  const ids = await unlisted(db, link, task.id, stretch);
  if (ids.length === 0) {
    if (stretch.to === listing.to) return finish(reader, task);
    const place = { ...listing, from: stretch.to };
    return advance(reader.services, task, { place });
  }
  for (const id of ids) {
    try {
      if (!(await mirror(reader, task, id))) return undefined;
    } catch (error) {
      // One activity can fail for days. It stays, and the next import asks again.
      if (reader.signal?.aborted || !failedWith(error, 'outage')) throw error;
      await markChecked(db, task, id);
    }
  }
  return task;
};

function setbackOf(failure: StravaFailure, now: number): Setback {
  const { kind, code, message, detail } = failure;
  return {
    error: { code, message },
    until:
      kind === 'limit' ? (detail.until ?? limitLiftsAt(null, now)) : undefined,
    retries: kind === 'outage' ? OUTAGE_RETRIES : 0,
    mendable: true,
  };
}

export const stravaSource = ({
  clock,
  logger,
}: Services): Source<Listing | null> => ({
  kinds: STRAVA_KINDS,
  slots: 4,
  lockOf: ({ userId }) => `strava tasks ${userId}`,
  placeToResume: place => place && placeToResume(place),

  async step(services, task, signal) {
    const { userId, createdAt, kind, place, subject } = task;
    const reader = { services, userId, signal, askedAt: Date.parse(createdAt) };
    if (place) return (place.page ? list : checkUnlisted)(reader, task);
    if (kind === 'access') await checkAccess(reader);
    else await mirror(reader, task, subject);
    return finish(reader, task);
  },

  setbackOf(error) {
    if (!(error instanceof StravaFailure)) return undefined;
    const { kind, detail } = error;
    if (detail.cause)
      logger.warn({ kind, cause: detail.cause }, 'Strava could not be read');
    return setbackOf(error, clock.now());
  },
});
