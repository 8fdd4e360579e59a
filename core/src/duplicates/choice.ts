import { bearingOf } from './copy';
import { loadAround, settleAll, type History, type Settleable } from './settle';

/** The newest "instead" wins: these are the earlier ones that stand against `chosen`, to be withdrawn. */
export async function overruledBy(
  chosen: Settleable,
  history: History<Settleable>,
): Promise<string[]> {
  const { rows } = await loadAround(bearingOf(chosen), history);
  const others = rows.filter(({ id }) => id !== chosen.id);
  const earlier = new Set(
    others.flatMap(({ id, choice }) => (choice === 'instead' ? id : [])),
  );
  if (earlier.size === 0) return [];
  const settleWithout = (withdrawn: Set<string>): Promise<Settleable[]> =>
    settleAll(
      [
        chosen,
        ...others.map(row =>
          withdrawn.has(row.id) ? { ...row, choice: null } : row,
        ),
      ],
      history.activities,
    );
  const overruled = new Set(
    (await settleWithout(earlier))
      .filter(({ id }) => earlier.has(id))
      .filter(
        row => row.duplicateOf === chosen.id || row.id === chosen.duplicateOf,
      )
      .map(({ id }) => id),
  );
  // One that is left may come to count in the place of those, and hide it in turn.
  for (;;) {
    const counter = (await settleWithout(overruled))[0]!.duplicateOf;
    if (!counter || !earlier.has(counter) || overruled.has(counter))
      return [...overruled];
    overruled.add(counter);
  }
}
