import type { Sport } from '@eqt/core/api/common';
import { t } from 'i18next';

export const SPORT_ICONS = {
  run: 'run',
  ride: 'bicycle',
  strength: 'barbell',
} as const;

export const sportName = (sport: Sport): string =>
  ({ run: t('Run'), ride: t('Ride'), strength: t('Strength') })[sport];

/** Options for `Choices`. */
export const sportChoices = <Chosen extends Sport>(
  sports: readonly Chosen[],
): { value: Chosen; label: string; icon: (typeof SPORT_ICONS)[Sport] }[] =>
  sports.map(sport => ({
    value: sport,
    label: sportName(sport),
    icon: SPORT_ICONS[sport],
  }));
