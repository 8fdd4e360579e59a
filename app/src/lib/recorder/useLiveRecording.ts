import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useProfile } from '~/util/hooks/useProfile';
import { getLive, subscribeToLive, type LiveRecording } from './live';

/** Screens stay mounted in a pocket, where drawing each fix would only drain the battery. */
function subscribeWhileVisible(render: () => void): () => void {
  const renderIfVisible = (): void => {
    if (AppState.currentState !== 'background') render();
  };
  const unsubscribe = subscribeToLive(renderIfVisible);
  const appState = AppState.addEventListener('change', renderIfVisible);
  return () => {
    unsubscribe();
    appState.remove();
  };
}

/** The athlete's open recording: null if there is none, and undefined until that is known. */
export function useLiveRecording(): LiveRecording | null | undefined {
  const { id } = useProfile();
  const live = useSyncExternalStore(subscribeWhileVisible, getLive);
  return live && live.accountId !== id ? null : live;
}
