import { useNetInfo } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { PlainMap } from './plain';
import { TileMap } from './tileMap';
import type { SurfaceProps } from './types';

/** The device's own map where it can get tiles, and the plain one elsewhere. */
export function MapSurface(props: SurfaceProps): ReactElement {
  const { isConnected, isInternetReachable } = useNetInfo();
  const [stalled, setStalled] = useState(false);
  // Google's map crashes the app if it is mounted without a key.
  const mountable =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  const offline = isConnected === false || isInternetReachable === false;

  return mountable && !offline && !stalled ? (
    <TileMap {...props} onStall={() => setStalled(true)} />
  ) : (
    <PlainMap {...props} />
  );
}
