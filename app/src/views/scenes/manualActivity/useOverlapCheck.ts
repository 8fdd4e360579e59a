import type { ManualActivity } from '@eqt/core/activities/manualEntry';
import { formatDistance } from '@eqt/core/units/format';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/hooks/useConfirm';
import { useUnits } from '~/hooks/useProfile';
import { findOverlap } from '~/lib/activities/overlap';
import { readOnce } from '~/lib/data/commit';
import { formatMoment } from '~/util/dates';

/** Resolves to whether to save. An entry made by hand never matches as a duplicate, so only the athlete can tell. */
export function useOverlapCheck(): (entry: ManualActivity) => Promise<boolean> {
  const { t } = useTranslation();
  const units = useUnits();
  const confirm = useConfirm();

  return async entry => {
    const other = await readOnce(findOverlap, entry);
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
