import type { Waypoint } from '../api/expeditions';
import type { Checkpoint } from '../api/quests';
import { haversineM } from '../geo/distance';

/** The named waypoints, between a start and a finish. Empty if none has a name. */
export function namedCheckpoints(waypoints: Waypoint[]): Checkpoint[] {
  if (!waypoints.some(({ name }) => name)) return [];
  let metres = 0;
  const all = waypoints.map((point, index) => {
    metres += haversineM(waypoints[index - 1] ?? point, point);
    return { ...point, km: Math.round(metres) / 1000 };
  });
  const [start, finish] = [all[0]!, all.at(-1)!];
  const checkpoints = [{ ...start, name: start.name ?? 'Start' }];
  for (const { name, ...place } of all) {
    // A place that was picked twice in a row is reached once.
    if (name && place.km > checkpoints.at(-1)!.km && place.km < finish.km)
      checkpoints.push({ ...place, name });
  }
  return [...checkpoints, { ...finish, name: finish.name ?? 'Finish' }];
}
