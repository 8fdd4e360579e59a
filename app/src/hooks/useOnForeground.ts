import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Runs `work` on mounting and each time the app comes to the front. iOS mounts the screens even
 * when it starts the app in the background, and that is not the athlete opening it.
 */
export function useOnForeground(work: () => void): void {
  const run = useEffectEvent(work);
  useEffect(() => {
    if (AppState.currentState !== 'background') run();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') run();
    });
    return () => subscription.remove();
  }, []);
}
