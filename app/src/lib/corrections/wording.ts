import type { Doubt } from '@eqt/core/activities/doubts';
import type { Activity } from '@eqt/core/api/activities';
import type { Units } from '@eqt/core/api/common';
import type { Shortfall } from '@eqt/core/changes/shortfalls';
import { formatProgress } from '@eqt/core/quests/format';
import { exerciseName } from '@eqt/core/strength/exercises';
import { formatLoad } from '@eqt/core/strength/format';
import { formatNumber, formatRate } from '@eqt/core/units/format';
import { t } from 'i18next';
import type { Outlook } from '../data/foresee';

export const shortfallText = ({ reopened }: Shortfall, units: Units): string =>
  t('Your activities now reach {{progress}} of “{{title}}”.', {
    progress: formatProgress(reopened, units),
    title: reopened.title,
  });

/** What a change would do to badges, a sentence each. */
export const outlookLines = (
  { finishes, shortfalls }: Outlook,
  units: Units,
): string[] => [
  ...shortfalls.map(({ reopened }) =>
    t(
      '“{{title}}” would be short, at {{progress}}. You can then reopen it, which gives its badge back, or keep the badge.',
      { title: reopened.title, progress: formatProgress(reopened, units) },
    ),
  ),
  ...finishes.map(({ title }) =>
    t('It would finish “{{title}}”, and earn its badge.', { title }),
  ),
];

export function doubtText(
  doubt: Doubt,
  {
    sport,
    distanceM,
    movingSec,
  }: Pick<Activity, 'sport' | 'distanceM' | 'movingSec'>,
  units: Units,
): string {
  if (doubt.about === 'speed') {
    return sport === 'ride'
      ? t('That is a ride at {{rate}}.', {
          rate: formatRate(sport, distanceM, movingSec, units),
        })
      : t('That is a run at {{rate}}.', {
          rate: formatRate('run', distanceM, movingSec, units),
        });
  }
  const { exercise, reps, loadKg, loadUnit } = doubt.set;
  const name = exerciseName(exercise);
  return doubt.about === 'reps'
    ? t('{{name}} has {{reps}} reps in one set.', {
        name,
        reps: formatNumber(reps),
      })
    : t('{{name}} has a load of {{load}}.', {
        name,
        load: formatLoad(loadKg, units, loadUnit),
      });
}
