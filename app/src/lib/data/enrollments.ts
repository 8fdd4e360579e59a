import type { Enrollment, Quest } from '@eqt/core/api/quests';
import { findCatalogueQuest } from '@eqt/core/catalogue/quests';
import { findTry } from '@eqt/core/quests/join';
import { asOf } from '@eqt/core/quests/progress';
import { serverNow } from '../clock';
import type { Sql } from '../db/database';
import { getRecord, listRecords } from './records';

/** Newest first. Progress is up to date with every local change, sent or not. */
export async function listEnrollments(
  sql: Sql,
  accountId: string,
): Promise<Enrollment[]> {
  const enrollments = await listRecords(sql, accountId, 'enrollment');
  return enrollments
    .map(enrollment => asOf(enrollment, serverNow()))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

export async function getEnrollment(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Enrollment | null> {
  const enrollment =
    (await getRecord(sql, accountId, 'enrollment', id)) ??
    findTry(await listRecords(sql, accountId, 'enrollment'), id);
  return enrollment ? asOf(enrollment, serverNow()) : null;
}

/** From the catalogue, or one of the athlete's expeditions. */
export const getQuest = async (
  sql: Sql,
  accountId: string,
  id: string,
): Promise<Quest | null> =>
  findCatalogueQuest(id) ?? getRecord(sql, accountId, 'quest', id);
