import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenu } from '~/hooks/useMenu';
import { useQuestMoves, type Moves } from '~/lib/quests/moves';
import { reasonText } from '~/util/questWords';
import { Button } from '../button';
import { Card } from '../card';
import { Column } from '../layout';
import { Loaded } from '../loaded';
import { Skeleton } from '../skeleton';
import { AppText } from '../text';
import { Move } from './move';

/** One line a reason, so that ten quests take little room. */
function Skipped({ skipped }: Pick<Moves, 'skipped'>): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useMenu();
  const movable = skipped
    .filter(
      ({ reason, enrollment }) =>
        reason === 'beforeStart' && enrollment.state === 'active',
    )
    .map(({ enrollment }) => ({
      value: enrollment.id,
      label: enrollment.title,
    }));

  async function moveStart(): Promise<void> {
    const enrollmentId =
      movable.length === 1
        ? movable[0]?.value
        : await menu({ title: t('Of which quest?'), options: movable });
    if (enrollmentId) navigation.navigate('QuestDates', { enrollmentId });
  }

  return [...new Set(skipped.map(entry => entry.reason))].map(reason => (
    <Column key={reason} gap="none">
      <AppText variant="small">
        {t('Not counted toward {{titles}}', {
          titles: skipped
            .filter(entry => entry.reason === reason)
            .map(entry => entry.enrollment.title)
            .join(', '),
        })}
      </AppText>
      <AppText variant="small" color="muted" italic>
        {reasonText(reason)}
      </AppText>
      {reason === 'beforeStart' && movable.length > 0 && (
        <Button
          kind="link"
          small
          icon="calendar-outline"
          label={t('Move the start earlier')}
          style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
          onPress={moveStart}
        />
      )}
    </Column>
  ));
}

export function QuestMoves({
  activityId,
}: {
  activityId: string;
}): ReactElement {
  const { t } = useTranslation();
  const moves = useQuestMoves(activityId);
  return (
    <Card title={t('Quests')}>
      <Loaded from={moves} skeleton={<Skeleton rows={1} />}>
        {({ counted, skipped, otherSports }) => (
          <>
            {counted.map(move => (
              <Move key={move.enrollment.id} {...move} />
            ))}
            <Skipped skipped={skipped} />
            {counted.length + skipped.length === 0 && (
              <AppText color="muted">
                {otherSports
                  ? t('Your active quests are for other sports.')
                  : t(
                      'You were on no quest. Join one with an earlier start date, and this can still count.',
                    )}
              </AppText>
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
