import type { Attempt, ChallengeTemplate } from '@eqt/core/api/challenges';
import type { Units } from '@eqt/core/api/common';
import { templateOf } from '@eqt/core/catalogue/challenges';
import type { ChallengeWindow } from '@eqt/core/challenges/windows';
import { SECOND_MS } from '@eqt/core/time';
import { formatDistance, formatDuration } from '@eqt/core/units/format';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import { formatClock } from '~/util/dates';
import type { OpenAttempt } from './useChallenges';

export function ruleOf(
  { knownAs, requiredM, windowMin, totalWindows }: ChallengeTemplate,
  units: Units,
): string {
  const values = {
    task: requiredM
      ? t('Run {{distance}}', { distance: formatDistance(requiredM, units) })
      : t('Mark a loop'),
    every: t('every {{count}} hours', {
      count: windowMin / 60,
      defaultValue_one: 'every hour',
    }),
    times: totalWindows,
    knownAs,
  };
  return totalWindows
    ? t('{{knownAs}}. {{task}} {{every}}, {{times}} times', values)
    : t('{{knownAs}}. {{task}} {{every}}, for as long as you can', values);
}

/** "23 loops" or "7 of 12 windows". */
export function tallyOf(attempt: Attempt): string {
  const { requireLoop, totalWindows: total } = templateOf(attempt);
  const done = attempt.windowsDone;
  if (!total)
    return t('{{count}} loops', {
      count: done,
      defaultValue_one: '{{count}} loop',
    });
  return requireLoop
    ? t('{{done}} of {{total}} loops', { done, total })
    : t('{{done}} of {{total}} windows', { done, total });
}

/** A challenge with no last window always ends with a miss, which is no failure. */
export function outcomeOf(attempt: Attempt): string {
  if (attempt.state === 'finished') return t('Finished');
  if (attempt.state === 'cancelled') return t('Cancelled');
  return templateOf(attempt).totalWindows ? t('Failed') : t('Ended');
}

/** Rounded up, so that it reads 0:00 only when the time is over. */
export const countdownOf = ({ leftMs }: OpenAttempt): string =>
  formatDuration(Math.ceil(leftMs / SECOND_MS));

/** Never rounded up to the requirement while a few metres are missing. */
export function doneOf(doneM: number, requiredM: number, units: Units): string {
  const done = formatDistance(doneM, units);
  const looksDone =
    doneM < requiredM && done === formatDistance(requiredM, units);
  return looksDone
    ? formatDistance(requiredM - (units === 'km' ? 10 : 16), units)
    : done;
}

export const hoursOf = ({ from, to }: ChallengeWindow): string =>
  `${format(from, 'EEE')} ${formatClock(from)} – ${formatClock(to)}`;
