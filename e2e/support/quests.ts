import { randomUUID } from 'node:crypto';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { DAY_MS, toInstant } from '@eqt/core/time';
import { ok } from '../../server/test/support/client';

export const questNamed = title =>
  catalogueQuests.find(quest => quest.title === title);

const daysAgo = days => Date.now() - days * DAY_MS;

/** Joins on the server, as another phone would. Returns the enrolment's id. */
export async function joinedDaysAgo(athlete, title, days) {
  const id = randomUUID();
  await ok(
    athlete.put(`/enrollments/${id}`, {
      questId: questNamed(title).id,
      startedAt: toInstant(daysAgo(days)),
    }),
  );
  return id;
}

/** Stores a run or ride on the server. Returns its id. */
export async function coveredDaysAgo(athlete, sport, km, days, fields = {}) {
  const id = randomUUID();
  const movingSec = Math.round(km * (sport === 'run' ? 330 : 130));
  await ok(
    athlete.put(`/activities/${id}`, {
      sport,
      source: 'manual',
      title: sport === 'run' ? 'Morning run' : 'Morning ride',
      startedAt: toInstant(daysAgo(days)),
      endedAt: toInstant(daysAgo(days) + movingSec * 1000),
      movingSec,
      distanceM: km * 1000,
      elevGainM: km * 12,
      ...fields,
    }),
  );
  return id;
}
