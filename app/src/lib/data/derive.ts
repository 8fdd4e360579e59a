import type { ActivitySummary } from '@eqt/core/api/activities';
import {
  badgeFor,
  evaluateEnrollment,
  isOpen,
  relevantSpan,
} from '@eqt/core/quests/progress';
import { serverNow } from '../clock';
import type { Sql } from '../db/database';
import { activitiesStarting, selectActivities } from './activities';
import { createEditor, type Editor } from './editor';
import { listRecords } from './records';
import { settleAround } from './twins';

/** The activities that writes about `subjects` changed, both as they were and as they are. */
async function changedActivities(
  { sql, accountId }: Editor,
  subjects: string[],
): Promise<ActivitySummary[]> {
  const originals = await sql.getAllAsync<{ id: string; json: string | null }>(
    `SELECT id, json_remove(json, '$.polyline', '$.detail') AS json FROM originals
     WHERE account_id = ? AND kind = 'activity' AND subject IN (SELECT value FROM json_each(?))`,
    accountId,
    JSON.stringify(subjects),
  );
  const current = await selectActivities(
    sql,
    accountId,
    'AND id IN (SELECT value FROM json_each(?))',
    JSON.stringify(originals.map(row => row.id)),
  );
  return [
    ...current,
    ...originals.flatMap(({ json }) => (json ? [JSON.parse(json)] : [])),
  ];
}

async function evaluateQuests(
  editor: Editor,
  changed: ActivitySummary[],
  subjects: string[],
): Promise<void> {
  const { sql, accountId } = editor;
  const earliest = Math.min(
    ...changed.map(activity => Date.parse(activity.startedAt)),
  );
  const affected = (await listRecords(sql, accountId, 'enrollment')).filter(
    enrollment =>
      isOpen(enrollment) &&
      (relevantSpan(enrollment).to >= earliest ||
        subjects.includes(enrollment.id) ||
        subjects.includes(enrollment.questId)),
  );
  if (!affected.length) return;

  const spans = affected.map(relevantSpan);
  const activities = await activitiesStarting(sql, accountId, {
    from: Math.min(...spans.map(span => span.from)),
    to: Math.max(...spans.map(span => span.to)),
  });
  for (const before of affected) {
    const after = evaluateEnrollment(before, activities, serverNow());
    if (after.progress === before.progress && after.state === before.state)
      continue;
    await editor.put('enrollment', after);
    if (after.state === 'completed') await editor.put('badge', badgeFor(after));
  }
}

/** Works out duplicates, progress and badges from unsent writes, as the server will. */
export async function derive(
  sql: Sql,
  accountId: string,
  subjects: string[],
  replaced: ActivitySummary[] = [],
): Promise<void> {
  const editor = createEditor(sql, accountId, null);
  const changed = [...replaced, ...(await changedActivities(editor, subjects))];
  const resettled = await settleAround(editor, changed);
  await evaluateQuests(editor, [...changed, ...resettled], subjects);
}
