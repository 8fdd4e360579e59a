import { withdrawActivity } from '../activities/delete';
import { mergeActivity } from '../activities/merge';
import type { Activity } from '../api/activities';
import type { Attempt } from '../api/challenges';
import type { Enrollment } from '../api/quests';
import { findChallengeTemplate } from '../catalogue/challenges';
import { mergeAttempt } from '../challenges/merge';
import { findTry, sameTry } from '../quests/join';
import { mergeEnrollment } from '../quests/merge';
import { toInstant } from '../time';
import { judgeAttempts, storeAttempt } from './attempts';
import type { Change } from './change';
import type { Context } from './context';
import { joinedTwice, storeTry } from './enrollments';
import { mergeQuest, retitleTries } from './ownQuests';
import { storeRevisions, type Revision } from './settle';
import { recountQuests } from './upkeep';

async function mergeActivities(
  context: Context,
  offered: Activity[],
): Promise<void> {
  const { store, userId, now } = context;
  const known = [
    ...(await store.activities(offered.map(({ id }) => id))),
    ...(await store.imported(offered.flatMap(row => row.externalId ?? []))),
  ];
  const revisions = new Map<string, Revision>(
    known.map(row => [row.id, { before: row, after: row }]),
  );
  for (const given of offered) {
    const row = { ...given, userId, duplicateOf: null, twins: null };
    const sameImport = [...revisions.values()].find(
      ({ after }) => row.externalId && after.externalId === row.externalId,
    );
    const own = revisions.get(row.id) ?? sameImport;
    const after = own ? mergeActivity(own.after, row) : row;
    revisions.set(after.id, { ...own, after });
    // It was imported again under a new id, and the phone must let go of the old one.
    if (after.id !== row.id)
      revisions.set(row.id, { after: withdrawActivity(row, toInstant(now)) });
  }
  // Until all of the phone's rows are here, a total can be too high.
  await storeRevisions(context, [...revisions.values()], { mayFinish: false });
}

async function mergeTries(
  context: Context,
  offered: Enrollment[],
  restoredAt: number,
): Promise<void> {
  const { store, userId } = context;
  const stored = await store.enrollments('all');
  const isNew = ({ id }: Enrollment): number => Number(!findTry(stored, id));
  // The tries that are here already come first, so that they have ended before their repeats arrive.
  const inOrder = [...offered].sort(
    (a, b) => isNew(a) - isNew(b) || a.startedAt.localeCompare(b.startedAt),
  );
  for (const given of inOrder) {
    const row = { ...given, userId };
    const existing = await store.enrollments('all');
    const before =
      findTry(existing, row.id) ??
      (row.state === 'abandoned' ? undefined : sameTry(row, existing));
    const own = before && joinedTwice(before, row, existing);
    const after = mergeEnrollment(own, row, existing, restoredAt);
    await storeTry(context, { before, after }, existing);
  }
}

async function mergeAttempts(
  context: Context,
  offered: Attempt[],
  restoredAt: number,
): Promise<void> {
  const { userId, now } = context;
  const byStart = offered
    .filter(row => findChallengeTemplate(row.templateId))
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  for (const row of byStart) {
    const all = await judgeAttempts(context);
    const after = mergeAttempt({ ...row, userId }, all, { restoredAt, now });
    const before = all.find(({ id }) => id === row.id);
    await storeAttempt(context, after, before);
  }
}

/** Merges what a phone had from the server with what a backup left of it. Nothing that either holds is lost. */
export async function handBack(
  context: Context,
  change: Change<'handBack'>,
): Promise<void> {
  await mergeActivities(context, change.activities);
  for (const quest of change.quests) await mergeQuest(context, quest);
  await mergeTries(context, change.enrollments, change.restoredAt);
  for (const questId of new Set([
    ...change.quests.map(({ id }) => id),
    ...change.enrollments.map(row => row.questId),
  ]))
    await retitleTries(context, questId);
  await mergeAttempts(context, change.attempts, change.restoredAt);
  if (!change.more) await recountQuests(context);
}
