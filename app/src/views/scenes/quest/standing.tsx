import { percentDone, progressParts } from '@eqt/core/quests/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/hooks/useProfile';
import type { QuestDetail } from '~/lib/quests/detail';
import { formatDay } from '~/util/dates';
import { nextStopText } from '~/util/questWords';
import { QuestArt } from '~/views/components/badgeArt';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Column, Inline } from '~/views/components/layout';
import { QuestBar } from '~/views/components/questCard/bar';
import { StateChip } from '~/views/components/questCard/stateChip';
import { RouteNote } from '~/views/components/questFacts/notes';
import { SyncChip } from '~/views/components/sync/chip';
import { AppText } from '~/views/components/text';

export function Standing({ enrollment, quest }: QuestDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, questId, title, state, startedAt } = enrollment;
  const { value, target, unit } = progressParts(enrollment, units);
  return (
    <Card>
      <Inline gap="m">
        <Column gap="xs" grow>
          <AppText variant="title">{title}</AppText>
          <Inline wrap>
            <AppText variant="small" color="muted" italic>
              {t('Started {{day}}', { day: formatDay(startedAt) })}
            </AppText>
            <StateChip enrollment={enrollment} />
            <SyncChip subject={id} />
          </Inline>
        </Column>
        <QuestArt id={questId} title={title} size={76} />
      </Inline>
      <Column gap="s">
        <Inline justify="space-between" align="baseline">
          <AppText variant="large" color="muted">
            <AppText variant="figure" color="accent">
              {value}
            </AppText>
            {`/${target} ${unit}`}
          </AppText>
          <AppText
            variant="large"
            color="accent"
          >{`${percentDone(enrollment)}%`}</AppText>
        </Inline>
        <QuestBar enrollment={enrollment} height={14} />
      </Column>
      {state === 'active' && (
        <Inline>
          <Icon name="location" size={20} />
          <AppText bold>{nextStopText(enrollment, units)}</AppText>
        </Inline>
      )}
      {state === 'completed' && (
        <Button
          kind="secondary"
          icon="ribbon"
          label={t('View badge')}
          onPress={() => navigation.navigate('Badge', { badgeId: id })}
        />
      )}
      {state === 'failed' && (
        <AppText variant="small" color="muted">
          {t(
            'Anything done before the deadline still counts when it is synced or imported.',
          )}
        </AppText>
      )}
      <RouteNote quest={quest} />
    </Card>
  );
}
