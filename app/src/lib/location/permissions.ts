import * as Location from 'expo-location';
import type { LocationAccess } from './access';

export async function getLocationAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, canAskAgain, ios, android } =
    await Location.getForegroundPermissionsAsync();
  // Android reports `denied` also where it will ask again, as after "Only this time".
  if (!granted) return canAskAgain ? 'unasked' : 'refused';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse')
    return 'approximate';
  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'whileInUse';
}

/** Explain first: from Android 11 on, the second request opens the system's settings. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted) await Location.requestBackgroundPermissionsAsync();
  return getLocationAccess();
}
