import type { Enrollment } from '@eqt/core/api/quests';
import { formatProgress, percentDone } from '@eqt/core/quests/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { useTrail } from '~/hooks/useTrail';
import { formatDay } from '~/util/dates';
import { nextStopText } from '~/util/questWords';
import { QuestArt } from '../badgeArt';
import { Card } from '../card';
import { ProfileStrip } from '../courseProfile/strip';
import { Column, Inline } from '../layout';
import { AppText } from '../text';
import { QuestBar } from './bar';
import { StateChip } from './stateChip';

export function QuestCard({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { id, questId, title, state, completedAt, startedAt } = enrollment;
  const trail = useTrail(enrollment);
  return (
    <Card onPress={() => navigation.navigate('Quest', { enrollmentId: id })}>
      <Inline gap="m">
        <QuestArt id={questId} title={title} size={64} />
        <Column gap="xs" grow>
          <AppText bold numberOfLines={2}>
            {title}
          </AppText>
          <Inline gap="xs" justify="space-between" wrap>
            <AppText color="accent" bold>
              {formatProgress(enrollment, units)}
            </AppText>
            <AppText
              color="accent"
              bold
            >{`${percentDone(enrollment)}%`}</AppText>
          </Inline>
          {trail && state === 'active' && (
            <ProfileStrip
              trail={trail}
              progress={enrollment.progress}
              height={44}
            />
          )}
          <QuestBar enrollment={enrollment} />
          <Inline justify="space-between" gap="xs" wrap>
            <AppText variant="small" color="muted" italic>
              {state === 'active'
                ? nextStopText(enrollment, units)
                : completedAt
                  ? formatDay(completedAt)
                  : t('Started {{day}}', { day: formatDay(startedAt) })}
            </AppText>
            <StateChip enrollment={enrollment} />
          </Inline>
        </Column>
      </Inline>
    </Card>
  );
}
