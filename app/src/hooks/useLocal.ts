import { useEffect, useState } from 'react';
import { dataChanged } from '~/lib/data/events';
import { read } from '~/lib/db';
import type { Sql } from '~/lib/db/database';
import { useLoading, type Loading } from './useLoading';
import { useProfile } from './useProfile';

/** Runs a query on the athlete's local data, and again whenever that changes. `args` must be JSON. */
export function useLocal<Args extends unknown[], Data>(
  query: (sql: Sql, accountId: string, ...args: Args) => Promise<Data>,
  ...args: Args
): Loading<Data> {
  const { id } = useProfile();
  const [version, setVersion] = useState(0);
  useEffect(() => dataChanged.listen(() => setVersion(count => count + 1)), []);
  return useLoading(
    JSON.stringify([id, args]),
    () => read(sql => query(sql, id, ...args)),
    version,
  );
}
