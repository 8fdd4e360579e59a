export function NextCheckpoint(_props: {
  sport: 'run' | 'ride';
  liveDistanceM: number;
}): null {
  return null;
}
