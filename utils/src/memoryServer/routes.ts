import { newActivity } from '@eqt/core/activities/create';
import {
  blankTombstone,
  takenByDeletion,
  tombstone,
} from '@eqt/core/activities/delete';
import { editActivity } from '@eqt/core/activities/edit';
import { rememberEdits, reviseByUpload } from '@eqt/core/activities/revise';
import { profileFieldsSchema } from '@eqt/core/api/accounts';
import {
  activityDeletionSchema,
  activityEditSchema,
  activityInputSchema,
} from '@eqt/core/api/activities';
import { enrollmentInputSchema } from '@eqt/core/api/quests';
import type { Changes } from '@eqt/core/api/sync';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { withCourse } from '@eqt/core/catalogue/courses';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { applyChoice } from '@eqt/core/duplicates/choice';
import { settleDuplicates } from '@eqt/core/duplicates/settle';
import { abandon, closeEarlierTries, joinQuest } from '@eqt/core/quests/join';
import { badgeFor, evaluateEnrollment } from '@eqt/core/quests/progress';
import { toInstant } from '@eqt/core/time';
import { challengeRoutes, judgeAttempts } from './challenges';
import { find, type Context, type Handler } from './context';
import { expeditionRoutes } from './expeditions';
import { put } from './tables';

const PAGE = 500;

/** Works everything out afresh from the whole history. */
function settle({ account, now }: Context): void {
  const twins = settleDuplicates(account.activities);
  for (const activity of account.activities) {
    const duplicateOf = twins.get(activity.id) ?? null;
    if (duplicateOf !== activity.duplicateOf)
      put(account, 'activities', { ...activity, duplicateOf });
  }
  for (const before of account.enrollments) {
    const after = evaluateEnrollment(before, account.activities, now);
    if (after.progress === before.progress && after.state === before.state)
      continue;
    put(account, 'enrollments', after);
    if (after.state === 'completed') put(account, 'badges', badgeFor(after));
  }
}

const writing =
  (table: 'activities' | 'enrollments', write: Handler): Handler =>
  async context => {
    await write(context);
    settle(context);
    return find<{ id: string }>(context.account[table], context.id);
  };

function changes(context: Context): Changes {
  settle(context);
  judgeAttempts(context);
  const { account, query, now } = context;
  const from = Number(query.cursor ?? 0);
  const to = Math.min(from + PAGE, account.log.length);
  const page = new Set(account.log.slice(from, to));
  const changed = <Row extends object>(rows: Row[]): Row[] =>
    rows.filter(row => page.has(row));
  const { profile, notificationPrefs, stravaLink, friendships } = account;
  return {
    activities: changed(account.activities),
    quests: changed(account.quests),
    enrollments: changed(account.enrollments),
    attempts: changed(account.attempts),
    badges: changed(account.badges),
    ...{ profile, notificationPrefs, stravaLink, friendships },
    epoch: 'memory',
    cursor: String(to),
    more: to < account.log.length,
    now: toInstant(now),
  };
}

export const signedInRoutes: Record<string, Handler> = {
  ...challengeRoutes,
  ...expeditionRoutes,
  'GET /sync': changes,
  'GET /quests': ({ account }) => ({
    quests: [...catalogueQuests.map(withCourse), ...account.quests],
    challengeTemplates,
  }),
  'POST /auth/sign-out': ({ account }) => {
    account.token = null;
  },
  'PATCH /profile': ({ account, body }) => {
    const fields = profileFieldsSchema.partial().parse(body);
    return Object.assign(
      account.profile,
      fields,
      fields.displayName && { onboarded: true },
    );
  },
  'PUT /activities/:id': writing('activities', ({ account, id, body, now }) => {
    const upload = newActivity({
      id,
      userId: account.profile.id,
      input: activityInputSchema.parse(body),
      now,
    });
    const stored = account.activities.find(activity => activity.id === id);
    put(
      account,
      'activities',
      stored ? reviseByUpload(stored, upload) : { ...upload, beforeEdits: {} },
    );
  }),
  'PATCH /activities/:id': writing(
    'activities',
    async ({ account, id, body }) => {
      const stored = find(account.activities, id);
      const edit = activityEditSchema.parse(body);
      const edited = rememberEdits(stored, editActivity(stored, edit));
      const rows = edit.choice
        ? await applyChoice(
            edited,
            edited.choice,
            async () => account.activities,
          )
        : [edited];
      rows.forEach(row => put(account, 'activities', row));
    },
  ),
  'DELETE /activities/:id': writing(
    'activities',
    ({ account, id, query, now }) => {
      if (!account.activities.some(activity => activity.id === id)) {
        put(account, 'activities', {
          ...blankTombstone({ id, userId: account.profile.id, now }),
          beforeEdits: {},
        });
      }
      for (const row of takenByDeletion(
        account.activities,
        activityDeletionSchema.parse({ ...query, id }),
      )) {
        put(account, 'activities', tombstone(row, now));
      }
    },
  ),
  'PUT /enrollments/:id': writing(
    'enrollments',
    ({ account, id, body, now }) => {
      const { questId, startedAt } = enrollmentInputSchema.parse(body);
      const quest = find([...catalogueQuests, ...account.quests], questId);
      const existing = account.enrollments;
      const joined = joinQuest({
        id,
        userId: account.profile.id,
        quest,
        startedAt,
        existing,
        now,
      });
      [...closeEarlierTries(joined, existing), joined].forEach(row =>
        put(account, 'enrollments', row),
      );
    },
  ),
  'POST /enrollments/:id/abandon': writing('enrollments', ({ account, id }) =>
    put(account, 'enrollments', abandon(find(account.enrollments, id))),
  ),
};
