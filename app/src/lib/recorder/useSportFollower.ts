import { useEffect } from 'react';
import { commit } from '../data/commit';
import { localQuery } from '../query';
import { followSport, recordingsOfAnotherSport } from './sport';

const useOutdated = localQuery(['activity'], recordingsOfAnotherSport);

/** Works a recording's figures out again when another phone has changed its sport. */
export function useSportFollower(): void {
  const ids = useOutdated().data;
  useEffect(() => {
    // After a failure it is still outdated, so the next change of any activity tries again.
    for (const id of ids ?? []) commit(followSport, id).catch(() => {});
  }, [ids]);
}
