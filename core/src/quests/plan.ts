import type { Enrollment } from '../api/quests';
import { takeLater, type Edited } from '../edits';
import { toInstant } from '../time';
import { earliestStart, startingAt } from './join';
import { isOpen } from './progress';

/** The dates of a try that the athlete can change. */
export type Plan = Pick<Enrollment, 'startedAt' | 'finishBy'>;

export const planOf = ({
  startedAt,
  finishBy,
  editedAt,
}: Enrollment): Edited<Plan> => ({ fields: { startedAt, finishBy }, editedAt });

/** A finish is fixed, and a try that another has followed must keep off its days. */
export const startMayMove = (
  enrollment: Enrollment,
  existing: readonly Enrollment[],
): boolean =>
  isOpen(enrollment) &&
  !existing.some(
    other =>
      other.questId === enrollment.questId &&
      other.id !== enrollment.id &&
      other.state !== 'abandoned' &&
      other.startedAt > enrollment.startedAt,
  );

/** The try with the later of each date, before it is counted again. */
export function replanned(
  enrollment: Enrollment,
  edit: Edited<Partial<Plan>>,
  existing: readonly Enrollment[],
): Enrollment {
  const { finishBy } = edit.fields;
  const { fields, editedAt } = takeLater(
    planOf(enrollment),
    startMayMove(enrollment, existing)
      ? edit
      : { ...edit, fields: { finishBy } },
  );
  const edited = { ...enrollment, finishBy: fields.finishBy, editedAt };
  if (fields.startedAt === enrollment.startedAt) return edited;
  // The phone that moved it may not have known of an earlier try's finish.
  const start = Math.max(
    Date.parse(fields.startedAt),
    earliestStart(enrollment.questId, existing) ?? 0,
  );
  return startingAt(edited, toInstant(start), existing);
}

/** The time that an even pace aims at: the athlete's own date while it lies ahead, or else the deadline. */
export function paceEnd(
  { startedAt, finishBy, deadline }: Plan & Pick<Enrollment, 'deadline'>,
  now: number,
): number | null {
  const limit = deadline === null ? null : Date.parse(deadline);
  const own = finishBy === null ? 0 : Date.parse(finishBy);
  return own > Math.max(now, Date.parse(startedAt))
    ? Math.min(own, limit ?? own)
    : limit;
}
