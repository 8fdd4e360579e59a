import { climbAlong, legAt } from '@eqt/core/trail/along';
import type { Trail } from '@eqt/core/trail/trail';
import { formatHeight } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import type { QuestOverview } from '~/lib/quests/overview';
import { formatDay } from '~/util/dates';
import { nextStopText } from '~/util/questWords';
import { climbText, whereText } from '~/util/trailWords';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { LegProfile } from '~/views/components/courseProfile/leg';
import { Icon } from '~/views/components/icon';
import { Column, Inline } from '~/views/components/layout';
import { QuestBar } from '~/views/components/questCard/bar';
import { QuestFigure } from '~/views/components/questCard/figure';
import { StateChip } from '~/views/components/questCard/stateChip';
import { Shortfalls } from '~/views/components/shortfall';
import { StatRow } from '~/views/components/stat';
import { SyncChip } from '~/views/components/sync/chip';
import { AppText } from '~/views/components/text';

type Props = QuestOverview & { trail: Trail | null };

/** The leg that the athlete is on, and their own climb beside the course's. */
function Whereabouts({ enrollment, climbM, trail }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { state, target } = enrollment;
  const progress = Math.min(enrollment.progress, target);
  const leg = trail?.relief && legAt(trail, progress);
  const climb = trail && climbAlong(trail, [0, progress]);
  return (
    <>
      {state === 'active' && (
        <Inline align="flex-start">
          <Icon name="location" size={20} />
          <AppText bold>
            {trail?.relief
              ? whereText(trail, enrollment, units)
              : nextStopText(enrollment, units)}
          </AppText>
        </Inline>
      )}
      {state === 'active' && leg && (
        <LegProfile {...{ trail, progress }} {...leg} />
      )}
      {trail && progress > 0 && (
        <Column gap="xs">
          <StatRow
            icon="person-outline"
            label={t('Your climb')}
            value={formatHeight(climbM, units)}
          />
          {climb && (
            <StatRow
              icon="trending-up"
              label={
                progress < target ? t('Course climb so far') : t('Course climb')
              }
              value={(progress < target ? climbText : formatHeight)(
                climb.upM,
                units,
              )}
            />
          )}
        </Column>
      )}
    </>
  );
}

export function Standing(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enrollment } = props;
  const { id, state, startedAt } = enrollment;
  return (
    <Card>
      <Column gap="s">
        <QuestFigure enrollment={enrollment} />
        <QuestBar enrollment={enrollment} height={10} />
        <Inline wrap>
          <AppText variant="small" color="muted" italic>
            {t('Started {{day}}', { day: formatDay(startedAt) })}
          </AppText>
          <StateChip enrollment={enrollment} />
          <SyncChip subject={id} />
        </Inline>
      </Column>
      {state === 'completed' && <Shortfalls id={id} />}
      <Whereabouts {...props} />
      {state === 'completed' && (
        <Inline align="stretch">
          <Button
            kind="secondary"
            grow
            icon="ribbon"
            label={t('View badge')}
            onPress={() => navigation.navigate('Badge', { badgeId: id })}
          />
          <Button
            kind="secondary"
            grow
            icon="share-outline"
            label={t('Share')}
            onPress={() => navigation.navigate('Share', { id })}
          />
        </Inline>
      )}
      {state === 'failed' && (
        <AppText variant="small" color="muted">
          {t(
            'Anything done before the deadline still counts when it is synced or imported.',
          )}
        </AppText>
      )}
    </Card>
  );
}
