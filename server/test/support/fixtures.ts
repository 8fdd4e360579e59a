import { randomUUID } from 'node:crypto';
import type { Activity, ActivityInput } from '@eqt/core/api/activities';
import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { MINUTE_MS, toInstant } from '@eqt/core/time';
import { type Client, ok } from './client';

const quest = (matches: (quest: Quest) => boolean): Quest =>
  catalogueQuests.find(matches)!;

export const RUN_100_KM = quest(
  each =>
    each.sport === 'run' && each.target === 100_000 && !each.timeLimitDays,
);
export const RIDE_500_KM_IN_8_DAYS = quest(
  each => each.target === 500_000 && each.timeLimitDays === 8,
);
export const PULL_UPS_1000 = quest(
  each => each.kind === 'reps' && each.target === 1000,
);

/** The body of `PUT /activities/:id`: a recorded 10 km in an hour, unless told otherwise. */
export function runAt(
  start: number | string,
  {
    minutes = 60,
    ...fields
  }: Partial<ActivityInput> & { minutes?: number } = {},
): Partial<ActivityInput> {
  const startMs = new Date(start).getTime();
  return {
    sport: 'run',
    source: 'gps',
    title: 'Morning run',
    startedAt: toInstant(startMs),
    endedAt: toInstant(startMs + minutes * MINUTE_MS),
    movingSec: minutes * 60,
    distanceM: 10_000,
    elevGainM: 50,
    ...fields,
  };
}

export const save = (
  athlete: Client,
  body: Partial<ActivityInput>,
  id: string = randomUUID(),
): Promise<Activity> => ok(athlete.put<Activity>(`/activities/${id}`, body));

export const join = (
  athlete: Client,
  { id: questId }: Quest,
  startedAt: string,
): Promise<Enrollment> =>
  ok(
    athlete.put<Enrollment>(`/enrollments/${randomUUID()}`, {
      questId,
      startedAt,
    }),
  );
