import type { Units } from '@eqt/core/api/common';
import type { Quest } from '@eqt/core/api/quests';
import { creditOf } from '@eqt/core/catalogue/courses';
import { formatAmount } from '@eqt/core/quests/format';
import { climbAlong } from '@eqt/core/trail/along';
import { effortTo } from '@eqt/core/trail/ownClimb';
import { trailOf } from '@eqt/core/trail/trail';
import { formatHeight, formatNumber } from '@eqt/core/units/format';
import { t } from 'i18next';
import type { QuestDetail } from '~/lib/quests/detail';
import { climbText } from '~/util/trailWords';
import type { Credits } from './poster';

export const raceCredits = (
  quest: Quest | null | undefined,
): Pick<Credits, 'isRace' | 'notices'> => ({
  isRace: !!quest?.inspiredBy,
  notices: (quest && creditOf(quest)?.notices) ?? [],
});

/** What it took to get as far as `amount`. A figure of nothing is left out. */
export function figuresTo(
  { enrollment, quest, ledger }: QuestDetail,
  amount: number,
  units: Units,
): Credits['figures'] {
  const { kind, target } = enrollment;
  const trail = trailOf(quest, target);
  if (amount === 0)
    return [
      { value: formatAmount(kind, target, units), label: t('Ahead of me') },
    ];
  const courseM = trail && climbAlong(trail, [0, amount])?.upM;
  const { climbM: ownM, count } = effortTo(enrollment, ledger.steps, amount);
  const courseText = amount < target ? climbText : formatHeight;
  return [
    {
      value: formatAmount(kind, amount, units),
      label: kind === 'distance' ? t('Distance') : t('Total'),
    },
    ownM && { value: formatHeight(ownM, units), label: t('My climb') },
    courseM && { value: courseText(courseM, units), label: t('Course climb') },
    count && {
      value: formatNumber(count),
      label: count === 1 ? t('Activity') : t('Activities'),
    },
  ].filter(figure => !!figure);
}
