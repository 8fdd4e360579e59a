import NetInfo, { useNetInfo } from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

// Left alone, NetInfo asks a Google address every minute, and every 5 s where there is no signal.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Only Android says by itself whether a connection reaches the internet. */
export function useIsOffline(): boolean {
  const { isConnected, isInternetReachable } = useNetInfo();
  return (
    isConnected === false ||
    (Platform.OS === 'android' && isInternetReachable === false)
  );
}

/** A phone in a pocket changes cell all day, and must not wake its radio for each. */
export const onNetworkChangeInFront = (listener: () => void): (() => void) =>
  NetInfo.addEventListener(() => {
    if (AppState.currentState !== 'background') listener();
  });
