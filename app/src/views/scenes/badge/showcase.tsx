import type { Badge } from '@eqt/core/api/quests';
import { trailOf } from '@eqt/core/trail/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuest } from '~/hooks/useRows';
import { formatDay } from '~/util/dates';
import { BadgeArt } from '~/views/components/badgeArt';
import { Card } from '~/views/components/card';
import { Panorama } from '~/views/components/courseProfile/panorama';
import { Column } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

/** The medal, over the course that earned it. */
export function Showcase({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation();
  const trail = trailOf(useQuest(badge.designId).data);
  return (
    <Card flush>
      <Panorama
        questId={badge.designId}
        trail={trail}
        progress={trail?.lengthM}
        height={80}
        stage
      >
        <Column padded align="center" style={{ paddingBottom: 0 }}>
          <Column gap="none">
            <AppText variant="title" color="onFill" center>
              {badge.title}
            </AppText>
            <AppText variant="small" color="onFill" italic center>
              {t('Earned {{day}}', { day: formatDay(badge.earnedAt) })}
            </AppText>
          </Column>
          <BadgeArt badge={badge} size={200} />
        </Column>
      </Panorama>
    </Card>
  );
}
