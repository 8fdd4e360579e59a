import type { Fix } from '@eqt/core/track/fix';

/** What expo-location and the browser have in common. */
interface Position {
  timestamp: number;
  coords: Record<'latitude' | 'longitude', number> &
    Record<'altitude' | 'altitudeAccuracy' | 'accuracy', number | null>;
}

export function toFix({ timestamp, coords }: Position): Fix {
  const { altitude, altitudeAccuracy } = coords;
  // Android reports an unknown altitude as 0, and iOS with a negative accuracy.
  const unknownAltitude = altitude === 0 || (altitudeAccuracy ?? 0) < 0;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: unknownAltitude ? null : altitude,
    accuracyM: coords.accuracy,
  };
}
