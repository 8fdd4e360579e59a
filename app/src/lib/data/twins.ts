import type { ActivitySummary } from '@eqt/core/api/activities';
import { applyChoice } from '@eqt/core/duplicates/choice';
import { resettle, type LoadSpan } from '@eqt/core/duplicates/settle';
import { toInstant } from '@eqt/core/time';
import { getActivity, selectActivities } from './activities';
import type { Editor } from './editor';

// The plus keeps SQLite on the index by end, which is short for the recent days that writes touch.
const loaderFor =
  ({ sql, accountId }: Editor): LoadSpan<ActivitySummary> =>
  ({ from, to }) =>
    selectActivities(
      sql,
      accountId,
      'AND ended_at >= ? AND +started_at <= ?',
      toInstant(from),
      toInstant(to),
    );

async function putSummaries(
  editor: Editor,
  summaries: ActivitySummary[],
): Promise<void> {
  for (const summary of summaries) {
    const activity = await getActivity(
      editor.sql,
      editor.accountId,
      summary.id,
    );
    if (activity) await editor.put('activity', { ...activity, ...summary });
  }
}

/** Decides again which activities count around those that changed, and returns the ones that this moved. */
export async function settleAround(
  editor: Editor,
  changed: ActivitySummary[],
): Promise<ActivitySummary[]> {
  if (!changed.length) return [];
  const span = {
    from: Math.min(...changed.map(activity => Date.parse(activity.startedAt))),
    to: Math.max(...changed.map(activity => Date.parse(activity.endedAt))),
  };
  const moved = await resettle(span, loaderFor(editor));
  await putSummaries(editor, moved);
  return moved;
}

export async function storeChoice(
  editor: Editor,
  activity: ActivitySummary,
): Promise<void> {
  await putSummaries(
    editor,
    await applyChoice(activity, activity.choice, loaderFor(editor)),
  );
}
