import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Twins } from '@eqt/core/api/twins';
import { t } from 'i18next';

const WATCH =
  /watch|forerunner|f[eē]nix|epix|enduro|instinct|venu|v[ií]voactive|suunto|coros|polar|amazfit/i;

type Device = 'phone' | 'watch' | 'strava' | 'file' | 'typed';

function deviceOf({ source, deviceName }: ActivitySummary): Device {
  if (source === 'gps') return 'phone';
  if (source === 'manual') return 'typed';
  return source === 'strava' && WATCH.test(deviceName ?? '') ? 'watch' : source;
}

export const sourceName = ({ source }: ActivitySummary): string =>
  ({
    gps: t('Recorded here'),
    manual: t('Added by hand'),
    strava: t('Strava'),
    file: t('File'),
  })[source];

/** Names a copy by where it came from or, if the other came from there too, by its place. */
export function countLabel(
  copies: readonly [ActivitySummary, ActivitySummary],
  place: number,
  distance: string,
): string {
  const [first, second] = copies.map(deviceOf);
  if (first === second) {
    return place === 0
      ? t('Count the first, {{distance}}', { distance })
      : t('Count the second, {{distance}}', { distance });
  }
  return {
    phone: t("Count the phone's {{distance}}", { distance }),
    watch: t("Count the watch's {{distance}}", { distance }),
    strava: t("Count Strava's {{distance}}", { distance }),
    file: t("Count the file's {{distance}}", { distance }),
    typed: t('Count the typed {{distance}}', { distance }),
  }[(place === 0 ? first : second)!];
}

function byTime(aside: ActivitySummary, counter: ActivitySummary): string {
  if (aside.hiddenStart || counter.hiddenStart)
    return t('Strava hides a start time, but the day and the figures match.');
  if (aside.source === 'manual')
    return t('A device measured this outing too, so the entry is set aside.');
  if (counter.source === 'gps' && aside.source !== 'gps')
    return t('You recorded most of this time here, so the import is skipped.');
  return t('They share most of their time, so the longer one counts.');
}

/** Why `aside` doesn't count. */
export function reasonText(
  aside: ActivitySummary,
  counter: ActivitySummary,
): string {
  return {
    time: byTime(aside, counter),
    route: t(
      'They cover the same ground in the same direction, and the times fit.',
    ),
    guess: t('They look like one outing, but nothing proves it.'),
    rawFile: t(
      'The file is of an outing that came from Strava, where you may have cropped or named it.',
    ),
    named: t('You said that these are one outing.'),
    chosen: t('You chose which of these counts.'),
  }[aside.twins?.reason ?? 'time'];
}

export const questionText = (
  kind: NonNullable<Twins['question']>['kind'],
): string =>
  kind === 'longer' ? t('Which copy should count?') : t('One outing, or two?');
