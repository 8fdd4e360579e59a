import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { DAY_MS, HOUR_MS, toInstant } from '@eqt/core/time';
import { network } from '../support/network';

export const questNamed = title =>
  catalogueQuests.find(quest => quest.title === title);

export const daysAgo = days => Date.now() - days * DAY_MS;

export const activity = (km, start, fields = {}) => ({
  sport: 'run',
  source: 'manual',
  title: `${km} km outing`,
  startedAt: toInstant(start),
  endedAt: toInstant(start + HOUR_MS),
  movingSec: 3600,
  distanceM: km * 1000,
  elevGainM: 100,
  ...fields,
});

/** Writes on the server, as another phone would. Returns the new row's id. */
export async function putElsewhere({ token }, table, body) {
  const id = crypto.randomUUID();
  const reply = await network.server.handle({
    method: 'PUT',
    path: `/${table}/${id}`,
    token,
    body,
  });
  expect(reply).toMatchObject({ status: 200 });
  return id;
}

export const joined = (account, title, days) =>
  putElsewhere(account, 'enrollments', {
    questId: questNamed(title).id,
    startedAt: toInstant(daysAgo(days)),
  });

export const covered = (account, km, days, fields) =>
  putElsewhere(account, 'activities', activity(km, daysAgo(days), fields));
