import type { Badge } from '@eqt/core/api/quests';
import { formatAmount } from '@eqt/core/quests/format';
import { isFromHistory } from '@eqt/core/quests/history';
import {
  formatDuration,
  formatHeight,
  formatNumber,
} from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { useQuestDetail } from '~/lib/quests/detail';
import { affiliationNote, daysTakenText } from '~/util/questWords';
import { SPORT_ICONS } from '~/util/sports';
import { fromHistoryNote } from '~/util/trailWords';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';

/** What the badge took. */
export function QuestStory({ badge }: { badge: Badge }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { data } = useQuestDetail(badge.sourceId);
  if (!data) return null;
  const { id, kind, sport, target, startedAt, finish } = data.enrollment;
  const steps = finish?.steps ?? [];
  return (
    <Card>
      {isFromHistory(data.enrollment) && (
        <AppText variant="small" color="muted" italic>
          {fromHistoryNote()}
        </AppText>
      )}
      <StatRow
        icon={SPORT_ICONS[sport]}
        label={t('Target')}
        value={formatAmount(kind, target, units)}
      />
      <StatRow
        icon="calendar-outline"
        label={t('Took')}
        value={daysTakenText(startedAt, badge.earnedAt)}
      />
      {steps.length > 0 && (
        <>
          <StatRow
            icon="list"
            label={t('Activities')}
            value={formatNumber(steps.length)}
          />
          <StatRow
            icon="star-outline"
            label={t('Biggest session')}
            value={formatAmount(
              kind,
              Math.max(...steps.map(step => step.amount)),
              units,
            )}
          />
        </>
      )}
      {!!finish?.steps.length && kind === 'distance' && (
        <>
          <StatRow
            icon="time-outline"
            label={t('Moving time')}
            value={formatDuration(finish.movingSec)}
          />
          <StatRow
            icon="trending-up"
            label={t('Climb')}
            value={formatHeight(finish.elevGainM, units)}
          />
        </>
      )}
      {steps.length > data.ledger.steps.length && (
        <AppText variant="caption" color="muted">
          {t(
            'These are the figures of the finish. Some of its activities have since been deleted.',
          )}
        </AppText>
      )}
      <Button
        kind="secondary"
        label={t('See the quest')}
        onPress={() =>
          navigation.navigate('Quest', { enrollmentId: id }, { pop: true })
        }
      />
      {!!data.quest?.inspiredBy && (
        <AppText variant="caption" color="muted" italic>
          {affiliationNote()}
        </AppText>
      )}
    </Card>
  );
}
