import type { ManualActivity } from '@eqt/core/activities/manualEntry';
import { formatDistance } from '@eqt/core/units/format';
import { useTranslation } from 'react-i18next';
import { useMenu } from '~/hooks/useMenu';
import { useUnits } from '~/util/hooks/useProfile';
import { findOverlap } from '~/lib/activities/overlap';
import { readOnce } from '~/lib/data/commit';
import type { Answer } from '~/lib/twins/pairs';
import { formatMoment } from '~/util/dates';

/** A typed time proves little, so this asks about an entry that overlaps another activity. */
export function useOverlapCheck(): (
  entry: ManualActivity,
) => Promise<{ id: string; answer: Answer } | 'cancelled' | undefined> {
  const { t } = useTranslation();
  const units = useUnits();
  const ask = useMenu();

  return async entry => {
    const other = await readOnce(findOverlap, entry);
    if (!other) return undefined;
    const answer = await ask<Answer>({
      title: t('This overlaps “{{title}}”', { title: other.title }),
      message: t(
        'Its {{distance}} from {{start}} count already. Is this the same outing?',
        {
          distance: formatDistance(other.distanceM, units),
          start: formatMoment(other.startedAt),
        },
      ),
      options: [
        { value: 'same', label: t('Save as the same outing') },
        { value: 'both', label: t('Save and count both') },
      ],
    });
    return answer ? { id: other.id, answer } : 'cancelled';
  };
}
