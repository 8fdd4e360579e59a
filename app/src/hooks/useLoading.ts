import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { messageOf } from '~/util/errors';

export interface Loading<Data> {
  /** Undefined until the first answer for this key. It stays while a reload runs or fails. */
  data: Data | undefined;
  error: string | undefined;
  reload: () => void;
}

interface Answer<Data> {
  key: string;
  data?: Data;
  error?: string;
}

/** Runs `load` whenever `key` or `version` changes. A null key loads nothing. */
export function useLoading<Data>(
  key: string | null,
  load: () => Promise<Data>,
  version = 0,
): Loading<Data> {
  const [answer, setAnswer] = useState<Answer<Data>>();
  const [reloads, setReloads] = useState(0);
  const loadLatest = useEffectEvent(load);

  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    loadLatest().then(
      data => wanted && setAnswer({ key, data }),
      (error: unknown) =>
        wanted &&
        setAnswer(last => ({
          key,
          data: last?.key === key ? last.data : undefined,
          error: messageOf(error),
        })),
    );
    return () => {
      wanted = false;
    };
  }, [key, version, reloads]);

  const reload = useCallback(() => setReloads(count => count + 1), []);
  const current = answer?.key === key ? answer : undefined;
  return { data: current?.data, error: current?.error, reload };
}
