import type { StravaLink } from '@eqt/core/api/strava';
import { useLocal } from '~/hooks/useLocal';
import { getSingle } from '~/lib/data/records';
import type { Sql } from '~/lib/db/database';

const readLink = (sql: Sql, accountId: string): Promise<StravaLink | null> =>
  getSingle(sql, accountId, 'stravaLink');

/** Null if Strava is not connected, and undefined until that is known. */
export const useStravaLink = (): StravaLink | null | undefined =>
  useLocal(readLink).data;
