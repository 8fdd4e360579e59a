import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useIsOffline } from '~/lib/network';
import { PlainMap } from './plain';
import { TileMap } from './tileMap';
import type { SurfaceProps } from './types';

/** The device's own map where it can get tiles, and the plain one elsewhere. */
export function MapSurface(props: SurfaceProps): ReactElement {
  const offline = useIsOffline();
  const [stalled, setStalled] = useState(false);
  // Google's map crashes the app if it is mounted without a key.
  const mountable =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;

  return mountable && !offline && !stalled ? (
    <TileMap {...props} onStall={() => setStalled(true)} />
  ) : (
    <PlainMap {...props} />
  );
}
