import { getNote, setNote } from './notes';
import type { Sql } from '../db/database';

/** What only this phone knows of its attempts. */
export interface AttemptNotes {
  /** The last window that it passed by its own measure, which it may have to take back. */
  proved?: { id: string; index: number };
  /** By attempt, the first window whose result reached the server too late. */
  late?: Record<string, number>;
  /** The last result that the athlete has looked at. */
  seen?: string;
}

export const readNotes = async (
  sql: Sql,
  accountId: string,
): Promise<AttemptNotes> =>
  (await getNote<AttemptNotes>(sql, accountId, 'attempts')) ?? {};

export const addNotes = async (
  sql: Sql,
  accountId: string,
  notes: AttemptNotes,
): Promise<void> =>
  setNote(sql, accountId, 'attempts', {
    ...(await readNotes(sql, accountId)),
    ...notes,
  });

export async function noteLate(
  sql: Sql,
  accountId: string,
  { id, index }: { id: string; index: number },
): Promise<void> {
  const { late } = await readNotes(sql, accountId);
  await addNotes(sql, accountId, { late: { [id]: index, ...late } });
}
