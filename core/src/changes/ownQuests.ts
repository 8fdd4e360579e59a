import type { Quest, QuestEdit } from '../api/quests';
import { editMade, takeLater, type Edited } from '../edits';
import { asOf } from '../quests/progress';
import type { Change } from './change';
import { found, timeOf, type Context } from './context';
import { abandonQuest } from './enrollments';
import { storeMoves } from './progress';

const editsOf = ({
  title,
  removed,
  editedAt = {},
}: Quest): Edited<QuestEdit> => ({
  fields: { title, removed },
  editedAt,
});

async function storeEdit(
  { store }: Context,
  quest: Quest,
  edit: Edited<QuestEdit>,
): Promise<Quest> {
  const { editedAt = {} } = quest;
  const later = takeLater({ fields: quest, editedAt }, edit);
  const after = { ...later.fields, editedAt: later.editedAt };
  await store.putQuests([after]);
  return after;
}

/** Tries and their badges carry the title of the athlete's own quest. */
export async function retitleTries(
  context: Context,
  questId: string,
): Promise<void> {
  const quest = await context.store.quest(questId);
  if (!quest) return;
  const tries = (await context.store.enrollments('all')).filter(
    row => row.questId === questId,
  );
  await storeMoves(
    context,
    tries.map(before => ({ before, after: { ...before, title: quest.title } })),
  );
}

/** Removing a quest abandons the try that is under way. Finishes and their badges stay. */
export async function editQuest(
  context: Context,
  change: Change<'editQuest'>,
): Promise<Quest> {
  const { store, now } = context;
  const { id, title, removed } = change;
  const before = found(await store.quest(id), 'quest of your own');
  const at = timeOf(context, change, editsOf(before));
  const after = await storeEdit(
    context,
    before,
    editMade({ title, removed }, at),
  );
  await retitleTries(context, id);
  if (!removed || !after.removed) return after;
  for (const row of await store.enrollments('unfinished')) {
    // A try that was begun after the removal, on another phone, goes on.
    const begun = row.questId === id && (row.joinedAt ?? '') <= at;
    if (begun && asOf(row, now).state === 'active')
      await abandonQuest(context, {
        type: 'abandonQuest',
        id: row.id,
        abandonedAt: at,
      });
  }
  return after;
}

/** Takes in a phone's copy, after a restore. */
export async function mergeQuest(
  context: Context,
  given: Quest,
): Promise<void> {
  const own = await context.store.quest(given.id);
  if (own) await storeEdit(context, own, editsOf(given));
  else await context.store.putQuests([{ ...given, ownerId: context.userId }]);
}
