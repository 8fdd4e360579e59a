import type { Point, Units } from '@eqt/core/api/common';
import type { Badge, Quest } from '@eqt/core/api/quests';
import { findChallengeTemplate } from '@eqt/core/catalogue/challenges';
import { formatAmount } from '@eqt/core/quests/format';
import { trailOf } from '@eqt/core/trail/trail';
import { formatDistance } from '@eqt/core/units/format';
import { t } from 'i18next';
import { sceneryFor, type Scenery } from '../scenery/sceneries';
import { EMBLEMS } from './emblems';
import { EDGES } from './geometry';

export type BadgeIdentity = Pick<Badge, 'sourceType' | 'designId' | 'title'>;

export interface Design {
  seed: string;
  title: string;
  edge: string;
  scenery: Scenery;
  /** The words on the ribbon. */
  ribbon: string;
  route: Point[];
  /** Drawn when there is no route. */
  emblem?: string;
}

function challengeLook(id: string): Pick<Design, 'edge' | 'ribbon' | 'emblem'> {
  const template = findChallengeTemplate(id);
  return {
    edge: EDGES.challenge,
    emblem: template?.requireLoop ? EMBLEMS.loop : EMBLEMS.clock,
    ribbon: template?.totalWindows
      ? t('{{hours}} hours', {
          hours: (template.totalWindows * template.windowMin) / 60,
        })
      : t('Challenge'),
  };
}

function questLook(
  quest: Quest | null | undefined,
  units: Units,
): Pick<Design, 'edge' | 'ribbon' | 'emblem'> {
  // A friend's expedition: its route is theirs alone.
  if (!quest)
    return {
      edge: EDGES.expedition,
      emblem: EMBLEMS.expedition,
      ribbon: t('Expedition'),
    };
  return {
    edge: EDGES[quest.ownerId ? 'expedition' : quest.sport],
    emblem: EMBLEMS[quest.exercise ?? quest.sport],
    ribbon:
      quest.kind === 'distance' && quest.target >= 10_000
        ? formatDistance(quest.target, units, 0)
        : formatAmount(quest.kind, quest.target, units),
  };
}

export const designOf = (
  { sourceType, designId, title }: BadgeIdentity,
  quest: Quest | null | undefined,
  units: Units,
): Design => ({
  seed: designId,
  title,
  scenery: sceneryFor(designId),
  route: trailOf(quest)?.points ?? [],
  ...(sourceType === 'challenge'
    ? challengeLook(designId)
    : questLook(quest, units)),
});
