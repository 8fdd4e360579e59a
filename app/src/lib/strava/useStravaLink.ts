import type { StravaLink } from '@eqt/core/api/strava';
import { getSingle } from '~/lib/data/records';
import { localQuery } from '../query';

const useLink = localQuery(['stravaLink'], (sql, accountId) =>
  getSingle(sql, accountId, 'stravaLink'),
);

/** Null if Strava is not connected, and undefined until that is known. */
export const useStravaLink = (): StravaLink | null | undefined =>
  useLink().data;
