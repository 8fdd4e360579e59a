import { activityInputSchema } from '@eqt/core/api/activities';
import type { ExpeditionInput } from '@eqt/core/api/expeditions';
import type { Quest } from '@eqt/core/api/quests';
import { t } from 'i18next';
import { attemptResends } from '../challenges/attemptWrites';
import { getActivity, selectActivities } from '../data/activities';
import { deletionOf, uploadOf } from '../data/activityWrites';
import { listEnrollments } from '../data/enrollments';
import { abandoningOf, joiningOf } from '../data/enrollmentWrites';
import { forgetOriginals } from '../data/originals';
import { listRecords } from '../data/records';
import { queueWrite, type Write } from '../data/writes';
import type { Sql } from '../db/database';

function expeditionOf(
  { id, title, sport, routeGeoJson }: Quest,
  enrollmentId: string,
  startedAt: string,
): Write {
  const waypoints = (routeGeoJson?.coordinates ?? []).map(([lon, lat]) => ({
    lat,
    lon,
  }));
  const body: Record<keyof ExpeditionInput, unknown> = {
    title,
    sport,
    waypoints,
    enrollmentId,
    startedAt,
  };
  return {
    subject: id,
    label: title,
    method: 'PUT',
    path: `/expeditions/${id}`,
    body,
  };
}

/** The server was restored from a backup: everything made in the app is sent again, ahead of the queue. */
export async function resendEverything(
  sql: Sql,
  accountId: string,
): Promise<void> {
  const queue = (write: Write): Promise<void> =>
    queueWrite(sql, accountId, write);
  const waiting = await sql.getAllAsync<{
    seq: number;
    subject: string;
    label: string;
    call: string;
  }>(
    'DELETE FROM writes WHERE account_id = ? RETURNING seq, subject, label, call',
    accountId,
  );

  for (const deletion of await listRecords(sql, accountId, 'deletion')) {
    await queue(deletionOf(deletion, t('Deleted activity')));
  }
  for (const { id, origin } of await selectActivities(sql, accountId, '')) {
    if (!origin)
      await queue(
        uploadOf(
          id,
          activityInputSchema.parse(await getActivity(sql, accountId, id)),
        ),
      );
  }
  const expeditions = new Map(
    (await listRecords(sql, accountId, 'quest')).map(quest => [
      quest.id,
      quest,
    ]),
  );
  for (const enrollment of (await listEnrollments(sql, accountId)).reverse()) {
    const expedition = expeditions.get(enrollment.questId);
    if (expedition)
      await queue(
        expeditionOf(expedition, enrollment.id, enrollment.startedAt),
      );
    expeditions.delete(enrollment.questId);
    await queue(joiningOf(enrollment));
    if (enrollment.state === 'abandoned') await queue(abandoningOf(enrollment));
  }
  for (const write of await attemptResends(sql, accountId)) await queue(write);

  for (const { subject, label, call } of waiting.sort(
    (a, b) => a.seq - b.seq,
  )) {
    await queue({ subject, label, ...JSON.parse(call) });
  }
  await forgetOriginals(sql, accountId);
}
