import type { StrengthLog } from '@eqt/core/strength/log';
import type { LoadUnit } from '@eqt/core/units/parse';
import { getNote, setNote } from '../data/notes';
import type { Sql } from '../db/database';
import { localQuery } from '../query';

/** A workout as far as it was typed, with its day in milliseconds. */
export type Draft = Omit<StrengthLog, 'day'> & { day: number };

/** It is read once, when the form opens: the form itself is what writes it. */
export const useWorkoutDraft = localQuery(
  [],
  async (sql: Sql, accountId: string) => ({
    draft: await getNote<Draft>(sql, accountId, 'workoutDraft'),
    unit: await getNote<LoadUnit>(sql, accountId, 'loadUnit'),
  }),
);

export const keepDraft = (
  sql: Sql,
  accountId: string,
  log: StrengthLog | null,
): Promise<void> =>
  setNote(sql, accountId, 'workoutDraft', log && { ...log, day: +log.day });

export const rememberLoadUnit = (
  sql: Sql,
  accountId: string,
  unit: LoadUnit,
): Promise<void> => setNote(sql, accountId, 'loadUnit', unit);
