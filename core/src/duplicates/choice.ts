import type { Activity } from '../api/activities';
import { DAY_MS } from '../time';
import { clash, toCandidates } from './candidate';
import type { LoadSpan, Settleable } from './settle';

type Choice = Activity['choice'];

/**
 * The rows whose `choice` to write when the athlete rules on `activity`. The
 * newest "instead" wins, so it withdraws the earlier ones that stand against it.
 * Resettle the times of all of them afterwards.
 */
export async function applyChoice<Row extends Settleable>(
  activity: Row,
  choice: Choice,
  load: LoadSpan<Row>,
): Promise<Row[]> {
  const ruled = { ...activity, choice };
  const [own] = toCandidates([ruled]);
  if (choice !== 'instead' || !own) return [ruled];

  const nearby = await load({
    from: Math.max(0, own.from - DAY_MS),
    to: own.to,
  });
  const overruled = nearby.filter(
    row =>
      row.id !== activity.id &&
      row.choice === 'instead' &&
      (row.id === activity.duplicateOf ||
        toCandidates([row]).some(other => clash(own, other))),
  );
  return [ruled, ...overruled.map(row => ({ ...row, choice: null }))];
}
