import { useState } from 'react';
import { useAction } from '~/util/hooks/useAction';
import { api } from '~/lib/api/client';
import { query } from '~/lib/query';
import { syncNow } from '~/lib/sync/scheduler';

export interface Walks {
  /** Undefined until the server has said. */
  counted: boolean | undefined;
  setCounted: (counted: boolean) => void;
  error: string | undefined;
}

const useSettings = query(() => api('getImportSettings'));

/** The athlete's switch for imported walks and hikes, which the server keeps. */
export function useWalks(): Walks {
  const { data, reload } = useSettings();
  const [chosen, setChosen] = useState<boolean>();
  const save = useAction(async (includeWalks: boolean) => {
    setChosen(includeWalks);
    await api('saveImportSettings', { includeWalks }).catch(error => {
      setChosen(chosen);
      throw error;
    });
    reload();
    void syncNow();
  });
  return {
    counted: chosen ?? data?.includeWalks,
    setCounted: save.run,
    error: save.error,
  };
}
