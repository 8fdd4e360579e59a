import * as Location from 'expo-location';
import type { LocationAccess } from './access';
import { simulatedGps } from './simulator';

const ACCESS: Record<Location.PermissionStatus, LocationAccess> = {
  granted: 'whileInUse',
  denied: 'refused',
  undetermined: 'unasked',
};

/** A page never gets more than `whileInUse`. */
export async function getLocationAccess(): Promise<LocationAccess> {
  if (simulatedGps()) return 'whileInUse';
  return ACCESS[(await Location.getForegroundPermissionsAsync()).status];
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  if (simulatedGps()) return 'whileInUse';
  return ACCESS[(await Location.requestForegroundPermissionsAsync()).status];
}
