import { raceFactsOf } from '@eqt/core/catalogue/quests';
import { climbAlong } from '@eqt/core/trail/along';
import type { Trail } from '@eqt/core/trail/trail';
import { formatHeight } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { QuestArt } from '../badgeArt';
import { Column, Inline } from '../layout';
import { AppText } from '../text';
import { Panorama } from './panorama';

interface Props {
  questId: string;
  title: string;
  trail: Trail | null;
  progress?: number;
}

/** The top of a quest's page: its name and medal over its picture. */
export function QuestHero({ title, ...picture }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { questId, trail } = picture;
  const climb = trail && climbAlong(trail, [0, trail.lengthM]);
  const lines = [
    raceFactsOf(questId)?.countries.join(' · '),
    climb &&
      t('{{height}} of climb', { height: formatHeight(climb.upM, units) }),
  ].filter(Boolean);
  return (
    <Panorama {...picture} detailed height={trail?.relief ? 180 : 84}>
      <Inline gap="m" padded align="flex-start" style={{ paddingBottom: 4 }}>
        <Column gap="xs" grow>
          <AppText variant="title" color="onFill" balanced>
            {title}
          </AppText>
          {lines.length > 0 && (
            <AppText variant="small" color="onFill">
              {lines.join('\n')}
            </AppText>
          )}
        </Column>
        <QuestArt id={questId} title={title} size={76} />
      </Inline>
    </Panorama>
  );
}
