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
  const settled = await settleAll(
    [
      chosen,
      ...others.map(row =>
        earlier.has(row.id) ? { ...row, choice: null } : row,
      ),
    ],
    history.activities,
  );
  return settled
    .filter(({ id }) => earlier.has(id))
    .filter(
      row => row.duplicateOf === chosen.id || row.id === chosen.duplicateOf,
    )
    .map(({ id }) => id);
}
