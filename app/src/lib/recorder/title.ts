import { t } from 'i18next';
import type { Recording } from './recording';

export function defaultTitle({
  sport,
  startedAt,
}: Pick<Recording, 'sport' | 'startedAt'>): string {
  const run = sport === 'run';
  const hour = new Date(startedAt).getHours();
  if (hour < 4 || hour >= 22) return run ? t('Night run') : t('Night ride');
  if (hour < 12) return run ? t('Morning run') : t('Morning ride');
  if (hour < 17) return run ? t('Afternoon run') : t('Afternoon ride');
  return run ? t('Evening run') : t('Evening ride');
}
