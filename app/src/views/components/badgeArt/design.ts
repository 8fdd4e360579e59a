import type { Point, Units } from '@eqt/core/api/common';
import type { Badge, Quest } from '@eqt/core/api/quests';
import {
  challengeTemplates,
  findChallengeTemplate,
} from '@eqt/core/catalogue/challenges';
import { sceneryOf } from '@eqt/core/catalogue/quests';
import { formatAmount } from '@eqt/core/quests/format';
import { routePoints } from '@eqt/core/quests/stops';
import { formatDistance } from '@eqt/core/units/format';
import { t } from 'i18next';
import { EMBLEMS } from './emblems';
import { EDGES, randomFrom } from './geometry';
import { SCENERIES, type Scenery } from './sceneries';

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

/** Challenges take the sceneries in turn, and an expedition draws one by its id. */
function sceneryFor(id: string): Scenery {
  const all = Object.values(SCENERIES);
  const turn = challengeTemplates.findIndex(template => template.id === id);
  const index = turn < 0 ? Math.floor(randomFrom(id)() * all.length) : turn;
  return SCENERIES[sceneryOf(id) ?? ''] ?? all[index % all.length]!;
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
  route: routePoints(quest ?? undefined),
  ...(sourceType === 'challenge'
    ? challengeLook(designId)
    : questLook(quest, units)),
});
