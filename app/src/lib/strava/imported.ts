import type { Activity } from '@eqt/core/api/activities';
import type { Sql } from '~/lib/db/database';
import { localQuery } from '~/lib/query';

export async function countImported(
  sql: Sql,
  accountId: string,
  origin: NonNullable<Activity['origin']>,
): Promise<number> {
  const counted = await sql.getFirstAsync<{ count: number }>(
    "SELECT count(*) AS count FROM activities WHERE account_id = ? AND json_extract(summary, '$.origin') = ?",
    accountId,
    origin,
  );
  return counted?.count ?? 0;
}

export const useImportedCount = localQuery(['activity'], countImported);
