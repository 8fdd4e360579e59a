import type { Expedition } from '../api/expeditions';
import type { Enrollment, Quest } from '../api/quests';
import { findCatalogueQuest } from '../catalogue/quests';
import { editMade } from '../edits';
import { expeditionQuest } from '../expeditions/plan';
import { goalQuest } from '../goals/quest';
import { checkStart, findTry } from '../quests/join';
import { replanned, startMayMove, type Plan } from '../quests/plan';
import { Refusal } from '../refusal';
import { toInstant } from '../time';
import type { Change } from './change';
import { found, idTaken, timeOf, type Context } from './context';
import { enrol, storeTry } from './enrollments';
import { storeMoves } from './progress';

/** A phone has checked its edit against all that it knew. Only a direct call is refused. */
function checkPlan(
  enrollment: Enrollment,
  { startedAt, finishBy }: Partial<Plan>,
  existing: Enrollment[],
  now: number,
): void {
  if (startedAt && startedAt !== enrollment.startedAt) {
    if (!startMayMove(enrollment, existing))
      throw new Refusal(
        409,
        'quest_over',
        'This try is over, so its start cannot move.',
      );
    checkStart({
      quest: { id: enrollment.questId },
      startedAt,
      existing: existing.filter(other => other !== enrollment),
      now,
    });
  }
  if (finishBy && finishBy <= (startedAt ?? enrollment.startedAt))
    throw new Refusal(
      400,
      'finish_before_start',
      'The finish-by date must lie after the start.',
    );
}

/** A new start counts the quest afresh. A finish-by date changes no progress. */
export async function editEnrollment(
  context: Context,
  change: Omit<Change<'editEnrollment'>, 'type'>,
): Promise<Enrollment> {
  const existing = await context.store.enrollments('all');
  const before = found(findTry(existing, change.id), 'enrolment');
  if (!change.at) checkPlan(before, change, existing, context.now);
  const { startedAt, finishBy } = change;
  const edit = editMade(
    { startedAt, finishBy },
    timeOf(context, change, before),
  );
  const after = replanned(before, edit, existing);
  if (after.startedAt !== before.startedAt)
    return storeTry(context, { before, after }, existing);
  await storeMoves(context, [{ before, after }]);
  return after;
}

const shapeOf = (quest: Quest): string =>
  JSON.stringify([
    quest.ownerId,
    quest.sport,
    quest.routeGeoJson ?? quest.target,
  ]);

/** Stores one of the athlete's own quests, and joins it. A repeat gives back what it made. */
async function saveOwnQuest(
  context: Context,
  made: Quest,
  join: { id: string; startedAt?: string; at?: string },
): Promise<Expedition> {
  const { store, now } = context;
  const known = findCatalogueQuest(made.id) ?? (await store.quest(made.id));
  const sameTitle = known?.editedAt?.title || known?.title === made.title;
  if (known && !(sameTitle && shapeOf(known) === shapeOf(made)))
    throw idTaken('quest');
  if (!known) await store.putQuests([made]);
  const quest = known ?? made;
  const startedAt = join.startedAt ?? toInstant(now);
  return {
    quest,
    enrollment: await enrol(context, quest, { ...join, startedAt }),
  };
}

export function saveExpedition(
  context: Context,
  change: Change<'saveExpedition'>,
): Promise<Expedition> {
  const { id, enrollmentId = id, startedAt, at } = change;
  const drawn = expeditionQuest(id, context.userId, change);
  return saveOwnQuest(context, drawn, { id: enrollmentId, startedAt, at });
}

export async function saveGoal(
  context: Context,
  change: Change<'saveGoal'>,
): Promise<Expedition> {
  const { id, startedAt, finishBy, at } = change;
  const made = goalQuest(id, context.userId, change);
  const saved = await saveOwnQuest(context, made, { id, startedAt, at });
  if (!finishBy || saved.enrollment.editedAt.finishBy) return saved;
  const enrollment = await editEnrollment(context, { id, finishBy, at });
  return { ...saved, enrollment };
}
