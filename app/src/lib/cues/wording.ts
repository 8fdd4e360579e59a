import type { Units } from '@eqt/core/api/common';
import type { Enrollment } from '@eqt/core/api/quests';
import { nextStop } from '@eqt/core/quests/stops';
import { HOUR_MS, MINUTE_MS } from '@eqt/core/time';
import { METRES_PER } from '@eqt/core/units/measures';
import { t } from 'i18next';
import { courseFor, nextStopText } from '~/util/questWords';
import type { Cue } from './due';

/** In whole words, since a voice spells out "km". */
const sayDistance = (count: number, units: Units): string =>
  units === 'km'
    ? t('{{count}} kilometres', {
        count,
        defaultValue_one: '{{count}} kilometre',
      })
    : t('{{count}} miles', { count, defaultValue_one: '{{count}} mile' });

const tenths = (metres: number, units: Units): number =>
  (10 * metres) / METRES_PER[units];

function sayTime(ms: number): string {
  const hours = Math.floor(ms / HOUR_MS);
  const minutes = Math.floor((ms % HOUR_MS) / MINUTE_MS);
  return [
    hours &&
      t('{{count}} hours', {
        count: hours,
        defaultValue_one: '{{count}} hour',
      }),
    (minutes || !hours) &&
      t('{{count}} minutes', {
        count: minutes,
        defaultValue_one: '{{count}} minute',
      }),
  ]
    .filter(Boolean)
    .join(' ');
}

function sayNextStop(
  enrollment: Enrollment | undefined,
  units: Units,
  say: (count: number) => string,
): string {
  const stop =
    enrollment && nextStop(courseFor(enrollment), enrollment.progress);
  if (!stop) return '';
  const amount = say(Math.max(1, Math.round(tenths(stop.left, units))) / 10);
  return stop.name
    ? `${t('{{amount}} to {{place}}', { amount, place: stop.name })}.`
    : `${t('{{amount}} to go', { amount })}.`;
}

/** The notification for a cue. An interval has none. */
export function noticeOf(
  cue: Cue,
  units: Units,
): { title: string; body: string } | null {
  switch (cue.type) {
    case 'interval':
      return null;
    case 'weakSignal':
      return {
        title: t('GPS is too weak to measure distance'),
        body: t('Find open sky, and check that precise location is on.'),
      };
    case 'cutOff':
      return {
        title: t('Your recording is paused'),
        body: t('It broke off over an hour ago. Tap to resume or finish it.'),
      };
    case 'stop': {
      const { enrollment, stop } = cue;
      const next = nextStopText(enrollment, units);
      return next
        ? {
            title: t('You reached {{milestone}}', { milestone: stop.name }),
            body: `${enrollment.title}: ${next}`,
          }
        : {
            title: t('Finish line: {{quest}}', { quest: enrollment.title }),
            body: t('Distance reached: the badge is yours at Finish'),
          };
    }
  }
}

export function speechOf(cue: Cue, units: Units): string {
  if (cue.type === 'interval') {
    const distance = Math.floor(tenths(cue.metres, units)) / 10;
    const next = sayNextStop(cue.nearest, units, String);
    return `${sayDistance(distance, units)}, ${sayTime(cue.ms)}. ${next}`.trim();
  }
  const { title, body } = noticeOf(cue, units)!;
  if (cue.type !== 'stop') return `${title}.`;
  const next = sayNextStop(cue.enrollment, units, count =>
    sayDistance(count, units),
  );
  return `${title}. ${next || `${body}.`}`;
}
