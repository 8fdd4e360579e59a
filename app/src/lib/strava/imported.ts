import type { Activity } from '@eqt/core/api/activities';
import type { Sql } from '~/lib/db/database';
import { ORIGIN } from '~/lib/db/migrations/origins';
import { localQuery } from '~/lib/query';

export async function countImported(
  sql: Sql,
  accountId: string,
  origin: NonNullable<Activity['origin']>,
): Promise<number> {
  const counted = await sql.getFirstAsync<{ count: number }>(
    `SELECT count(*) AS count FROM activities INDEXED BY activities_by_origin WHERE account_id = ? AND ${ORIGIN} = ?`,
    accountId,
    origin,
  );
  return counted?.count ?? 0;
}

export const useImportedCount = localQuery(['activity'], countImported);
