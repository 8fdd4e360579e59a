import type { Activity } from '@eqt/core/api/activities';
import type { DetailOutcome } from '@eqt/core/api/strava';
import { findActivities } from '../../changes/activityRows';
import { takeInActivities } from '../../changes/imports';
import { ownRow } from '../../db/ownership';
import type { Db } from '../../db/types';
import { takeTurn } from '../../turns';
import type { Services } from '../../services';
import { workingLink } from './link';
import { readStreams } from './reads';
import { markTrackless, sightingOf } from './sightings';
import { detailFrom } from './streams';

const findOwn = async (db: Db, userId: string, id: string): Promise<Activity> =>
  ownRow((await findActivities(db, [id]))[0], userId, 'activity');

async function fetchOnce(
  services: Services,
  userId: string,
  id: string,
): Promise<DetailOutcome> {
  const { db, clock } = services;
  const {
    detail: known,
    origin,
    externalId,
    deletedAt,
  } = await findOwn(db, userId, id);
  if (known) return 'stored';
  if (origin !== 'api' || deletedAt) return 'none';
  const sighting = await sightingOf(db, userId, externalId!);
  if (sighting?.trackless) return 'none';
  const { athleteId } = await workingLink(db, userId);
  if (sighting && sighting.athleteId !== athleteId) return 'hidden';

  const reader = { services, userId, askedAt: clock.now(), yielding: true };
  const { link, body } = await readStreams(reader, externalId!);
  const detail = body && detailFrom(body);
  // A 404 here is also what a typed-in activity gives, so it removes nothing.
  if (!detail)
    return (await markTrackless(db, link, externalId!)) ? 'none' : 'hidden';
  await takeTurn(services, userId, async (tx, turn) => {
    const row = await findOwn(tx, userId, id);
    if (!row.deletedAt && !row.detail)
      await takeInActivities(tx, turn, [{ ...row, detail }]);
  });
  return 'stored';
}

/** Gives an API import its splits and heights. Strava is asked once, however many phones open it. */
export const fetchDetail = (
  services: Services,
  userId: string,
  id: string,
): Promise<DetailOutcome> =>
  services.locks.holding(`strava streams ${userId} ${id}`, () =>
    fetchOnce(services, userId, id),
  );
