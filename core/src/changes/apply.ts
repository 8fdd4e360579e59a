import * as activities from './activities';
import * as attempts from './attempts';
import type { Change, Changes } from './change';
import type { Context, Effects, Setting } from './context';
import { abandonQuest, joinQuest, reopenQuest } from './enrollments';
import { editEnrollment, saveExpedition, saveGoal } from './goals';
import { handBack } from './handBack';
import { editQuest } from './ownQuests';
import { passTime, recount } from './upkeep';
import { measureWindows } from './windows';

const HANDLERS = {
  ...activities,
  joinQuest,
  abandonQuest,
  reopenQuest,
  editEnrollment,
  saveExpedition,
  saveGoal,
  editQuest,
  startAttempt: attempts.startAttempt,
  reportWindow: attempts.reportWindow,
  cancelAttempt: attempts.cancelAttempt,
  handBack,
  passTime,
  recount,
};

/** What a change answers with, such as the row as it then stands. */
export type ResultOf<Type extends keyof Changes> = Awaited<
  ReturnType<(typeof HANDLERS)[Type]>
>;

const handlers: {
  [Type in keyof Changes]: (
    context: Context,
    change: Change<Type>,
  ) => Promise<ResultOf<Type>>;
} = HANDLERS;

export type Applied<Type extends keyof Changes> = Effects & {
  result: ResultOf<Type>;
};

/**
 * The one way to change an athlete's activities, quests, attempts and badges, on the phone and on the
 * server: it stores the rows, settles duplicates, moves quests and awards. Any change may be repeated.
 */
export async function applyChange<Type extends keyof Changes>(
  setting: Setting,
  change: Change<Type> & { type: Type },
): Promise<Applied<Type>> {
  const effects: Effects = {
    added: [],
    resettled: [],
    progress: [],
    badges: [],
  };
  const at =
    'at' in change && change.at ? Date.parse(change.at as string) : Infinity;
  const context = { ...setting, effects, madeAt: Math.min(setting.now, at) };
  const result = await handlers[change.type](context, change);
  if (change.type in activities) await measureWindows(context);
  return { ...effects, result };
}
