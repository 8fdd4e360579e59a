import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { abandon, closeEarlierTries, joinQuest } from '@eqt/core/quests/join';
import { deviceNow } from '../clock';
import type { Sql } from '../db/database';
import { listRecords } from './records';
import { applyWrite, type Write } from './writes';

export const joiningOf = ({
  id,
  title,
  questId,
  startedAt,
}: Enrollment): Write => ({
  subject: id,
  label: title,
  method: 'PUT',
  path: `/enrollments/${id}`,
  body: { questId, startedAt },
});

export const abandoningOf = ({ id, title }: Enrollment): Write => ({
  subject: id,
  label: title,
  method: 'POST',
  path: `/enrollments/${id}/abandon`,
});

/** For "now", take `startedAt` from `deviceNow`, the clock that a recording starts by. */
export async function storeEnrollment(
  sql: Sql,
  accountId: string,
  request: { id: string; quest: Quest; startedAt: string },
): Promise<void> {
  const existing = await listRecords(sql, accountId, 'enrollment');
  const joined = joinQuest({
    ...request,
    userId: accountId,
    existing,
    now: deviceNow(),
  });
  await applyWrite(sql, accountId, joiningOf(joined), async editor => {
    for (const row of [...closeEarlierTries(joined, existing), joined])
      await editor.put('enrollment', row);
  });
}

export const abandonEnrollment = (
  sql: Sql,
  accountId: string,
  enrollment: Enrollment,
): Promise<void> =>
  applyWrite(sql, accountId, abandoningOf(enrollment), editor =>
    editor.put('enrollment', abandon(enrollment)),
  );
