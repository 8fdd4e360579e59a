import { type Import } from '@eqt/core/api/imports';
import { useEffect } from 'react';
import { api } from '~/lib/api/client';
import { query, type Loading } from '~/lib/query';
import { useStravaLink } from '~/lib/strava/useStravaLink';
import { syncNow } from '~/lib/sync/scheduler';

const RUNNING_POLL_MS = 600;
const IDLE_POLL_MS = 3000;

export const isUnfinished = ({ state }: Import): boolean =>
  state === 'running' || state === 'waiting';

export const tallyOf = (report: Import): number =>
  report.imported + report.duplicates + report.unsupported + report.unreadable;

const useImportList = query(async () => (await api('getImports', {})).imports, {
  pollMs({ data = [], error }) {
    if (!error && data.some(({ state }) => state === 'running'))
      return RUNNING_POLL_MS;
    return error || data.some(isUnfinished) ? IDLE_POLL_MS : 0;
  },
});

/** The latest imports, read again for as long as one is under way. */
export function useImports(): Loading<Import[]> {
  const imports = useImportList();
  const { data = [], reload } = imports;

  // A new connection sets a stopped import going again.
  const mustReconnect = Boolean(useStravaLink()?.reconnect);
  useEffect(
    () => (mustReconnect ? reload : undefined),
    [mustReconnect, reload],
  );

  // What has been fetched is usable at once.
  const progress = data.map(each => `${each.state} ${tallyOf(each)}`).join();
  useEffect(() => {
    if (progress) void syncNow();
  }, [progress]);

  return imports;
}
