import type { GoalInput } from '../api/goals';
import type { Quest } from '../api/quests';

/** A plain distance, or the athlete's own race. */
export function goalQuest(
  id: string,
  ownerId: string,
  { title, sport, targetM, course }: GoalInput,
): Quest {
  const quest: Quest = {
    id,
    ownerId,
    title,
    description: '',
    kind: 'distance',
    sport,
    target: targetM,
    exercise: null,
    timeLimitDays: null,
    inspiredBy: null,
    routeGeoJson: null,
    checkpoints: [],
  };
  if (!course) return quest;
  const { coordinates, marksM, heightsM, climbM, checkpoints } = course;
  const stretched = (mark: number, end: number): number =>
    Math.round((mark / end) * targetM);
  return {
    ...quest,
    routeGeoJson: { type: 'LineString', coordinates },
    routeProfile: {
      marksM: marksM.map(mark => stretched(mark, marksM.at(-1)!)),
      heightsM,
      climbM,
    },
    checkpoints: checkpoints.map(checkpoint => ({
      ...checkpoint,
      km: stretched(checkpoint.km, checkpoints.at(-1)!.km) / 1000,
    })),
  };
}
