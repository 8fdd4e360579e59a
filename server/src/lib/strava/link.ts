import type { StravaLink } from '@eqt/core/api/strava';
import type { Db } from '../db/types';

export const readStravaLink = async (
  _db: Db,
  _athleteId: string,
): Promise<StravaLink | null> => null;
