import { type Health } from '@eqt/core/api/accounts';
import { useEffect } from 'react';
import { api } from '~/lib/api/client';
import { store, useAppState } from '~/store';
import { featuresLearned } from '~/store/connection';

/** Which optional parts the server has, as it last said; null if it never has. */
export function useFeatures(): Health['features'] | null {
  const reachable = useAppState(state => state.connection.trouble === null);
  useEffect(() => {
    api('getHealth').then(
      ({ features }) => store.dispatch(featuresLearned(features)),
      () => {},
    );
  }, [reachable]);
  return useAppState(state => state.connection.features);
}
