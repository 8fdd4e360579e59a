import type { Activity } from '../api/activities';
import type { Enrollment } from '../api/quests';
import { stepsOf } from '../quests/ledger';
import { asOf, finishOf, relevantSpan } from '../quests/progress';
import { judgeAttempts } from './attempts';
import type { Context } from './context';
import { countAfresh, storeMoves } from './progress';
import { settleDuplicatesAround } from './settle';

const ALL_TIME = { from: 0, to: Date.UTC(9999, 0) };

export async function passTime(context: Context): Promise<void> {
  await judgeAttempts(context);
  await storeMoves(
    context,
    (await context.store.enrollments('unfinished')).map(before => ({
      before,
      after: asOf(before, context.now),
    })),
  );
}

/** A finish that was stored without its record gets one from the activities that it has now. */
async function withRecord(
  { store }: Context,
  enrollment: Enrollment,
): Promise<Enrollment> {
  const { completedAt, finish } = enrollment;
  if (!completedAt || finish) return enrollment;
  const efforts = await store.outlines({
    ...relevantSpan(enrollment),
    to: Date.parse(completedAt),
  });
  const steps = stepsOf(enrollment, efforts);
  return { ...enrollment, finish: finishOf(enrollment, steps) };
}

export async function recountQuests(context: Context): Promise<void> {
  for (const before of await context.store.enrollments('unfinished')) {
    const after = await countAfresh(context, before);
    await storeMoves(context, [{ before, after }]);
  }
}

export async function recount(context: Context): Promise<void> {
  const { store } = context;
  // First, so that each record holds the activities that the earlier rules finished with.
  for (const before of await store.enrollments('all')) {
    const after = await withRecord(context, before);
    await storeMoves(context, [{ before, after }]);
  }
  const moved = new Map<string, Activity>();
  await settleDuplicatesAround(context, await store.outlines(ALL_TIME), moved);
  await store.putActivities([...moved.values()]);
  await recountQuests(context);
}
