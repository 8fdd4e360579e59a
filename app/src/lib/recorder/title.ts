import type { DistanceSport } from '@eqt/core/api/common';
import { t } from 'i18next';
import type { Recording } from './recording';

type Titles = Record<DistanceSport, string>;

const titles = (): Record<
  'night' | 'morning' | 'afternoon' | 'evening' | 'plain',
  Titles
> => ({
  night: { run: t('Night run'), ride: t('Night ride') },
  morning: { run: t('Morning run'), ride: t('Morning ride') },
  afternoon: { run: t('Afternoon run'), ride: t('Afternoon ride') },
  evening: { run: t('Evening run'), ride: t('Evening ride') },
  plain: { run: t('Run'), ride: t('Ride') },
});

export function defaultTitle({
  sport,
  startedAt,
}: Pick<Recording, 'sport' | 'startedAt'>): string {
  const { night, morning, afternoon, evening } = titles();
  const hour = new Date(startedAt).getHours();
  if (hour < 4 || hour >= 22) return night[sport];
  if (hour < 12) return morning[sport];
  return (hour < 17 ? afternoon : evening)[sport];
}

/** What a default title becomes for another sport. Undefined for one that the athlete wrote. */
export const titleForSport = (
  title: string,
  sport: DistanceSport,
): string | undefined =>
  Object.values(titles()).find(
    pair =>
      pair[sport === 'run' ? 'ride' : 'run'].toLowerCase() ===
      title.toLowerCase(),
  )?.[sport];
