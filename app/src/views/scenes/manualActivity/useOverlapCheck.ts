import type { ManualActivity } from '@eqt/core/activities/manualEntry';
import type { ActivitySummary, Pause } from '@eqt/core/api/activities';
import { spansMeet, withoutGaps, type Span } from '@eqt/core/duplicates/spans';
import { formatDistance } from '@eqt/core/units/format';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/hooks/useConfirm';
import { useProfile, useUnits } from '~/hooks/useProfile';
import { selectActivities } from '~/lib/data/activities';
import { read } from '~/lib/db';
import type { Sql } from '~/lib/db/database';
import { formatMoment } from '~/util/dates';

const toSpan = ({ from, to }: Pause): Span => ({
  from: Date.parse(from),
  to: Date.parse(to),
});

/** The first counting run or ride that was under way during the entry. */
async function findOverlap(
  sql: Sql,
  accountId: string,
  { startedAt: from, endedAt: to }: ManualActivity,
): Promise<ActivitySummary | undefined> {
  const others = await selectActivities(
    sql,
    accountId,
    `AND duplicate_of IS NULL AND sport != 'strength' AND ended_at > ? AND started_at < ? ORDER BY ended_at`,
    from,
    to,
  );
  return others.find(
    ({ hiddenStart, startedAt, endedAt, pauses }) =>
      !hiddenStart &&
      withoutGaps(
        toSpan({ from: startedAt, to: endedAt }),
        pauses.map(toSpan),
      ).some(piece => spansMeet(piece, toSpan({ from, to }))),
  );
}

/** Resolves to whether to save. An entry made by hand never matches as a duplicate, so only the athlete can tell. */
export function useOverlapCheck(): (entry: ManualActivity) => Promise<boolean> {
  const { t } = useTranslation();
  const { id } = useProfile();
  const units = useUnits();
  const confirm = useConfirm();

  return async entry => {
    const other = await read(sql => findOverlap(sql, id, entry));
    if (!other) return true;
    return confirm({
      title: t('This overlaps “{{title}}”', { title: other.title }),
      message: t(
        'Its {{distance}} from {{start}} count already. If it is the same outing, saving counts it twice.',
        {
          distance: formatDistance(other.distanceM, units),
          start: formatMoment(other.startedAt),
        },
      ),
      confirm: t('Save and count both'),
      destructive: false,
    });
  };
}
