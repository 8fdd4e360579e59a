import { useEffect } from 'react';
import { AppState } from 'react-native';
import { store } from '~/store';
import { queries } from '~/store/queries';

const { onFocus, onFocusLost } = queries.internalActions;

/** Polling rests while the app is in the background, and the open queries run again on its return. */
export function useQueryFocus(): void {
  useEffect(() => {
    const tell = (state: string): void => {
      if (state === 'active') store.dispatch(onFocus());
      if (state === 'background') store.dispatch(onFocusLost());
    };
    tell(AppState.currentState);
    const subscription = AppState.addEventListener('change', tell);
    return () => subscription.remove();
  }, []);
}
