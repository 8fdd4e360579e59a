import type { ActivitySummary } from '@eqt/core/api/activities';
import { relevantSpan } from '@eqt/core/quests/progress';
import { DAY_MS } from '@eqt/core/time';
import { serverNow } from './clock';
import { selectActivities } from './data/activities';
import { IS_IN_QUESTION } from './db/migrations/twins';
import { localQuery } from './query';
import { activeEnrollments } from './quests/queries';

/** Something that only the athlete can settle. `key` stays the same while it is open. */
export type Question = { key: string } & (
  { kind: 'pair'; ids: [string, string] } | { kind: 'sport'; id: string }
);

const RECENT_MS = 31 * DAY_MS;

/** The newest first. An old one that bears on no open quest stays on its activity. */
export const useQuestions = localQuery(
  ['activity', 'enrollment'],
  async (sql, accountId): Promise<Question[]> => {
    const quests = await activeEnrollments(sql, accountId);
    const bearsOnQuest = (start: number, ...rows: ActivitySummary[]): boolean =>
      quests.some(quest => {
        const { from, to } = relevantSpan(quest);
        return (
          quest.kind === 'distance' &&
          start >= from &&
          start <= to &&
          rows.some(row => row.sportGuessed || row.sport === quest.sport)
        );
      });

    const questions = new Map<string, Question>();
    const asking = await selectActivities(
      sql,
      accountId,
      `AND ${IS_IN_QUESTION} ORDER BY started_at DESC, distance_m DESC`,
    );
    const abouts = await selectActivities(
      sql,
      accountId,
      'AND id IN (SELECT value FROM json_each(?))',
      JSON.stringify(asking.flatMap(row => row.twins?.question?.about ?? [])),
    );
    const aboutById = new Map(abouts.map(row => [row.id, row]));
    for (const row of asking) {
      const about = aboutById.get(row.twins?.question?.about ?? '');
      const start = Date.parse(row.startedAt);
      if (
        start < serverNow() - RECENT_MS &&
        !bearsOnQuest(start, row, about ?? row)
      )
        continue;
      if (row.sportGuessed && !row.duplicateOf) {
        const key = `sport ${row.id}`;
        questions.set(key, { key, kind: 'sport', id: row.id });
      }
      // One answer settles all the copies that are set aside for one activity.
      const other = about?.duplicateOf ?? about?.id;
      const key = `pair ${row.duplicateOf ?? row.id}`;
      if (other && other !== row.id && !questions.has(key))
        questions.set(key, { key, kind: 'pair', ids: [row.id, other] });
    }
    return [...questions.values()];
  },
);
