import { formatAmount, formatLeft } from '@eqt/core/quests/format';
import { stepReaching, stopsOf } from '@eqt/core/quests/stops';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import type { QuestOverview } from '~/lib/quests/overview';
import { formatDay } from '~/util/dates';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { AppText } from '~/views/components/text';

/** The quarters of a quest that has no checkpoints. */
export function Milestones({
  enrollment,
  course,
  reaching,
}: QuestOverview): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { kind, progress, state } = enrollment;
  const stops = stopsOf(course);
  const passedCount = stops.filter(({ amount }) => amount <= progress).length;

  return (
    <Card flush title={t('Milestones')}>
      {stops.map(({ name, amount }, index) => {
        const passed = index < passedCount;
        const next = index === passedCount && state === 'active';
        const step = stepReaching(reaching, amount);
        const toGo = next
          ? t('Next, in {{amount}}', {
              amount: formatLeft(enrollment, amount, units),
            })
          : undefined;
        return (
          <ListRow
            key={index}
            left={<NumberCircle value={index + 1} hollow={!passed} />}
            title={name ?? t('Finish')}
            color={passed || next ? 'text' : 'muted'}
            subtitle={
              step ? `${formatDay(step.at)} · ${step.activity.title}` : toGo
            }
            right={
              <AppText
                variant="small"
                color={passed ? 'accent' : 'muted'}
                bold={passed}
              >
                {formatAmount(kind, amount, units)}
              </AppText>
            }
            onPress={
              step &&
              (() => navigation.navigate('Activity', { id: step.activity.id }))
            }
          />
        );
      })}
    </Card>
  );
}
