import type { Units } from '@eqt/core/api/common';
import type { Enrollment } from '@eqt/core/api/quests';
import { findCatalogueQuest } from '@eqt/core/catalogue/quests';
import { formatAmount, formatLeft } from '@eqt/core/quests/format';
import type { Reason } from '@eqt/core/quests/ledger';
import { courseOf, type Course } from '@eqt/core/quests/milestones';
import { nextStop } from '@eqt/core/quests/stops';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@eqt/core/time';
import { formatDistance } from '@eqt/core/units/format';
import { t } from 'i18next';

export const courseFor = (enrollment: Enrollment): Course =>
  courseOf(enrollment, findCatalogueQuest(enrollment.questId));

export const daysText = (count: number): string =>
  t('{{count}} days', { count, defaultValue_one: '{{count}} day' });

export const activitiesText = (count: number): string =>
  t('{{count}} activities', { count, defaultValue_one: '{{count}} activity' });

/** Days are rounded up; on the last one it counts whole hours, then minutes. */
export function timeLeftText(deadline: string, now: number): string {
  const left = Math.max(0, Date.parse(deadline) - now);
  if (left > DAY_MS)
    return t('{{count}} days left', {
      count: Math.ceil(left / DAY_MS),
      defaultValue_one: '{{count}} day left',
    });
  if (left >= HOUR_MS)
    return t('{{count}} hours left', {
      count: Math.floor(left / HOUR_MS),
      defaultValue_one: '{{count}} hour left',
    });
  return t('{{minutes}} min left', { minutes: Math.ceil(left / MINUTE_MS) });
}

/** "4.8 km to Foresthill", or null once the target is reached. */
export function nextStopText(
  enrollment: Enrollment,
  units: Units,
): string | null {
  const stop = nextStop(courseFor(enrollment), enrollment.progress);
  if (!stop) return null;
  const amount = formatLeft(enrollment, stop.amount, units);
  return stop.name
    ? t('{{amount}} to {{place}}', { amount, place: stop.name })
    : t('{{amount}} to go', { amount });
}

/** Finer than a quest's headline, so that it can be checked against the activities. */
export const exactAmount = (
  kind: Enrollment['kind'],
  amount: number,
  units: Units,
): string =>
  kind === 'distance'
    ? formatDistance(amount, units)
    : formatAmount(kind, amount, units);

export const reasonText = (reason: Reason): string =>
  ({
    deleted: t('Deleted'),
    otherSport: t('Another sport'),
    duplicate: t('A duplicate of another activity'),
    beforeStart: t('Before the quest started'),
    afterDeadline: t('After the deadline'),
    otherExercise: t('Another exercise'),
    nothingToAdd: t('No distance or load to add'),
    afterFinish: t('After the quest was finished'),
    arrivedAfterFinish: t('Arrived after the quest was finished'),
    afterAbandoning: t('After the quest was abandoned'),
  })[reason];

export const affiliationNote = (): string =>
  t("Not affiliated with or endorsed by the race's organisers.");

/** In days of 24 hours, as time limits are, so that a finish in time never reads as over the limit. */
export const daysTakenText = (from: string, to: string): string =>
  daysText(
    Math.max(1, Math.ceil((Date.parse(to) - Date.parse(from)) / DAY_MS)),
  );
