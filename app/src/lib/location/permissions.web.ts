import * as Location from 'expo-location';
import type { LocationAccess } from './access';

const ACCESS: Record<Location.PermissionStatus, LocationAccess> = {
  granted: 'whileInUse',
  denied: 'refused',
  undetermined: 'unasked',
};

/** A page never gets more than `whileInUse`. */
export async function getLocationAccess(): Promise<LocationAccess> {
  if (globalThis.simulator) return 'whileInUse';
  return ACCESS[(await Location.getForegroundPermissionsAsync()).status];
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  if (globalThis.simulator) return 'whileInUse';
  return ACCESS[(await Location.requestForegroundPermissionsAsync()).status];
}
