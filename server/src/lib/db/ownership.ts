import { Refusal } from '@eqt/core/refusal';

export const notYours = (): Refusal =>
  new Refusal(403, 'not_yours', 'That id belongs to another athlete.');

/** The row that a call names, or the refusal if there is none or it is someone else's. */
export function ownRow<Row extends { userId: string }>(
  row: Row | undefined,
  userId: string,
  noun: string,
): Row {
  if (!row) throw new Refusal(404, 'not_found', `There is no such ${noun}.`);
  if (row.userId !== userId) throw notYours();
  return row;
}
