import { toInstant } from './time';

/** When the athlete last set each field of a row. A field that was never edited has no entry. */
export type Stamps = Record<string, string>;

/** A time for a new edit that follows every edit it has seen, whatever the clocks say. */
export const stampAfter = (stamps: Stamps, now: number): string =>
  toInstant(
    Math.max(now, ...Object.values(stamps).map(at => Date.parse(at) + 1)),
  );

export interface Edited<Fields> {
  fields: Fields;
  editedAt: Stamps;
}

/** The fields that are given, all set at one time. */
export const editMade = <Fields extends object>(
  fields: Fields,
  at: string,
): Edited<Fields> => ({
  fields,
  editedAt: Object.fromEntries(
    Object.entries(fields).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, at]],
    ),
  ),
});

/** The later edit wins, field by field. So edits may repeat, and arrive in any order. */
export function takeLater<Fields extends object>(
  own: Edited<Fields>,
  other: Edited<Partial<Fields>>,
): Edited<Fields> {
  const fields = { ...own.fields };
  const editedAt = { ...own.editedAt };
  for (const name of Object.keys(other.fields) as (keyof Fields & string)[]) {
    const [ownAt = '', otherAt] = [own.editedAt[name], other.editedAt[name]];
    const value = other.fields[name] as Fields[typeof name];
    if (!otherAt || otherAt < ownAt) continue;
    // Two edits of one millisecond are told apart by their values, the same way everywhere.
    if (
      otherAt === ownAt &&
      JSON.stringify(value) <= JSON.stringify(fields[name])
    )
      continue;
    fields[name] = value;
    editedAt[name] = otherAt;
  }
  return { fields, editedAt };
}
