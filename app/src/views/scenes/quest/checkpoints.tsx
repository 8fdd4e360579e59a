import { formatAmount, formatLeft } from '@eqt/core/quests/format';
import { stepReaching, stopsOf } from '@eqt/core/quests/stops';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/hooks/useProfile';
import type { QuestDetail } from '~/lib/quests/detail';
import { formatDay } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { AppText } from '~/views/components/text';

/** A long course first shows this many, around the athlete. */
const WINDOW = 6;

export function Checkpoints({
  enrollment,
  course,
  ledger,
}: QuestDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const [expanded, setExpanded] = useState(false);
  const { kind, progress, state } = enrollment;
  const stops = stopsOf(course);
  const passedCount = stops.filter(({ amount }) => amount <= progress).length;
  const whole = expanded || stops.length <= WINDOW + 1;
  const first = whole
    ? 0
    : Math.max(0, Math.min(passedCount - WINDOW / 2, stops.length - WINDOW));

  return (
    <Card
      flush
      title={course.checkpoints.length ? t('Checkpoints') : t('Milestones')}
    >
      {stops
        .slice(first, whole ? undefined : first + WINDOW)
        .map(({ name, amount }, offset) => {
          const index = first + offset;
          const passed = index < passedCount;
          const next = index === passedCount && state === 'active';
          const step = stepReaching(ledger.steps, amount);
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
                (() =>
                  navigation.navigate('Activity', { id: step.activity.id }))
              }
            />
          );
        })}
      {!whole && (
        <Button
          kind="link"
          small
          label={t('Show all {{total}} checkpoints', { total: stops.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Card>
  );
}
