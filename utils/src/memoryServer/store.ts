import type { Store } from '@eqt/core/changes/store';
import { put, type Account, type Tables } from './tables';

/** An athlete's rows in arrays. */
export function arrayStore(account: Account): Store {
  const putAll =
    <Name extends keyof Tables>(table: Name) =>
    async (rows: Tables[Name][number][]): Promise<void> =>
      rows.forEach(row => put(account, table, row));
  const { activities, quests, enrollments, attempts } = account;
  return {
    activities: async ids => activities.filter(({ id }) => ids.includes(id)),
    imported: async ids =>
      activities.filter(row => row.externalId && ids.includes(row.externalId)),
    duplicatesOf: async id => activities.filter(row => row.duplicateOf === id),
    outlines: async ({ from, to }) =>
      activities.filter(
        ({ deletedAt, startedAt, endedAt }) =>
          !deletedAt &&
          Date.parse(startedAt) <= to &&
          Date.parse(endedAt) >= from,
      ),
    deletedImports: async ({ from, to }) =>
      activities.filter(({ deletedAt, origin, startedAt }) => {
        const start = Date.parse(startedAt);
        return deletedAt && origin && start >= from && start <= to;
      }),
    quest: async id => quests.find(quest => quest.id === id) ?? null,
    enrollments: async which =>
      enrollments.filter(row => which === 'all' || row.state !== 'completed'),
    attempts: async () => [...attempts],

    putActivities: putAll('activities'),
    putQuests: putAll('quests'),
    putEnrollments: putAll('enrollments'),
    putAttempts: putAll('attempts'),
    putBadges: putAll('badges'),
  };
}
