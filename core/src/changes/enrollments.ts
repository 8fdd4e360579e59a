import type { Enrollment, Quest } from '../api/quests';
import { findCatalogueQuest } from '../catalogue/quests';
import {
  abandon,
  checkRoom,
  checkStart,
  closeEarlierTries,
  findTry,
  newEnrollment,
  sameTry,
  startingAt,
  unlessReplaced,
} from '../quests/join';
import { unfinished } from '../quests/reopen';
import { Refusal } from '../refusal';
import { toInstant } from '../time';
import type { Change } from './change';
import { found, idTaken, timeOf, type Context } from './context';
import { countAfresh, storeMoves, type Move } from './progress';

/** Counts the enrolment afresh and stores it, with the earlier tries that it replaces. */
export async function storeTry(
  context: Context,
  { before, after: changed }: Move,
  existing: readonly Enrollment[],
): Promise<Enrollment> {
  const moved = changed.startedAt !== before?.startedAt;
  const after = await countAfresh(
    context,
    moved ? unlessReplaced(changed, existing) : changed,
  );
  const replacing = moved && after.state !== 'abandoned';
  const replaced = (replacing ? closeEarlierTries(changed, existing) : []).map(
    row => ({
      before: findTry(existing, row.id),
      after: row,
    }),
  );
  await storeMoves(context, [...replaced, { before, after }]);
  return after;
}

/** Two joins of one try become one, from the earlier start, unless the athlete has since chosen one. */
export function joinedTwice(
  first: Enrollment,
  second: Enrollment,
  existing: readonly Enrollment[],
): Enrollment {
  const aliases = [
    ...new Set([...first.aliases, second.id, ...second.aliases]),
  ].filter(id => id !== first.id);
  const sooner =
    !first.completedAt &&
    !first.editedAt.startedAt &&
    second.startedAt < first.startedAt;
  return {
    ...(sooner ? startingAt(first, second.startedAt, existing) : first),
    aliases,
  };
}

export async function enrol(
  context: Context,
  quest: Quest,
  { id, startedAt, at }: { id: string; startedAt: string; at?: string },
): Promise<Enrollment> {
  const { store, userId } = context;
  const existing = await store.enrollments('all');
  const known = findTry(existing, id);
  if (known && known.questId !== quest.id) throw idTaken('quest');
  if (known) return known;

  const now = Math.min(context.now, at ? Date.parse(at) : Infinity);
  const request = { id, userId, quest, startedAt, existing, now };
  // A phone has checked its join against all that it knew. What it didn't know is merged, not refused.
  if (!at) checkStart(request);
  const joined = newEnrollment(request);
  const before = sameTry(joined, existing);
  if (!before) checkRoom(existing, now);
  const after = before ? joinedTwice(before, joined, existing) : joined;
  return storeTry(context, { before, after }, existing);
}

export async function joinQuest(
  context: Context,
  change: Change<'joinQuest'>,
): Promise<Enrollment> {
  const { questId } = change;
  const quest =
    findCatalogueQuest(questId) ?? (await context.store.quest(questId));
  return enrol(context, found(quest, 'quest'), change);
}

export async function abandonQuest(
  context: Context,
  { id, abandonedAt }: Change<'abandonQuest'>,
): Promise<Enrollment> {
  const existing = await context.store.enrollments('all');
  const before = found(findTry(existing, id), 'enrolment');
  const at = Math.min(
    context.now,
    abandonedAt ? Date.parse(abandonedAt) : Infinity,
  );
  const after = await countAfresh(context, abandon(before, toInstant(at)));
  await storeMoves(context, [{ before, after }]);
  return after;
}

/** Takes back a finish that the activities no longer reach, and its badge. */
export async function reopenQuest(
  context: Context,
  change: Change<'reopenQuest'>,
): Promise<Enrollment> {
  const existing = await context.store.enrollments('all');
  const before = found(findTry(existing, change.id), 'enrolment');
  const reopened = timeOf(context, change, before);
  if (!before.completedAt || reopened <= (before.editedAt.reopened ?? ''))
    return before;
  const after = await countAfresh(context, {
    ...unfinished(before, existing),
    editedAt: { ...before.editedAt, reopened },
  });
  if (!after.completedAt) {
    await storeMoves(context, [{ before, after }]);
    return after;
  }
  // The phone that asked did not know of the work that makes up the shortfall.
  if (change.at) return before;
  throw new Refusal(
    409,
    'finish_holds',
    'Your activities still reach the target, so the quest stays finished.',
  );
}
