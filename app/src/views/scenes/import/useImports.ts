import { importListSchema, type Import } from '@eqt/core/api/imports';
import { useEffect, useState } from 'react';
import { useLoading, type Loading } from '~/hooks/useLoading';
import { request } from '~/lib/api/client';
import { syncNow } from '~/lib/sync/scheduler';

const RUNNING_POLL_MS = 600;
const IDLE_POLL_MS = 3000;

export const isUnfinished = ({ state }: Import): boolean =>
  state === 'running' || state === 'waiting';

export const tallyOf = (report: Import): number =>
  report.imported + report.duplicates + report.unsupported + report.unreadable;

/** The latest imports, read again for as long as one is under way. */
export function useImports(): Loading<Import[]> {
  const [answers, setAnswers] = useState(0);
  const imports = useLoading('imports', () =>
    request({ method: 'GET', path: '/imports' }, importListSchema)
      .then(reply => reply.imports)
      .finally(() => setAnswers(count => count + 1)),
  );
  const { data = [], error, reload } = imports;

  const running = !error && data.some(({ state }) => state === 'running');
  const watching = Boolean(error) || data.some(isUnfinished);
  useEffect(() => {
    if (!watching) return;
    const timer = setTimeout(reload, running ? RUNNING_POLL_MS : IDLE_POLL_MS);
    return () => clearTimeout(timer);
  }, [answers, watching, running, reload]);

  // What has been fetched is usable at once.
  const progress = data.map(each => `${each.state} ${tallyOf(each)}`).join();
  useEffect(() => {
    if (progress) void syncNow();
  }, [progress]);

  return imports;
}
