import type { Waypoint } from '@eqt/core/api/expeditions';
import { t } from 'i18next';
import type { MapMarker } from '~/views/components/map/types';

export const markersOf = (waypoints: Waypoint[]): MapMarker[] =>
  waypoints.map((point, index) => ({
    point,
    label: point.name,
    kind:
      index === 0
        ? 'start'
        : index === waypoints.length - 1
          ? 'finish'
          : 'waypoint',
  }));

export function suggestedTitle(waypoints: Waypoint[]): string {
  const from = waypoints[0]?.name;
  const to = waypoints.at(-1)?.name;
  if (!from) return '';
  return to && to !== from
    ? t('{{from}} to {{to}}', { from, to })
    : t('{{from}} expedition', { from });
}
