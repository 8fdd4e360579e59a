import {
  formatAmount,
  formatProgress,
  percentDone,
} from '@eqt/core/quests/format';
import type { Reach } from '@eqt/core/quests/withinReach';
import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useUnits } from '~/util/hooks/useProfile';
import { commit } from '~/lib/data/commit';
import { acceptOffer } from '~/lib/quests/offer';
import { useRacesWithinReach } from '~/lib/quests/withinReach';
import { affiliationNote } from '~/util/questWords';
import { SPORT_ICONS } from '~/util/sports';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Column } from '~/views/components/layout';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { ProgressBar } from '~/views/components/progressBar';
import { AppText } from '~/views/components/text';

const dateOf = (instant: string): string => format(instant, 'd MMM yyyy');

function Race({ quest, enrollment }: Reach): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { startedAt, completedAt, progress, target } = enrollment;
  const standing = completedAt
    ? t('All {{length}} covered by {{date}}', {
        length: formatAmount('distance', target, units),
        date: format(completedAt, 'd MMM'),
      })
    : `${formatProgress(enrollment, units)} · ${percentDone(enrollment)}%`;

  const join = useAction(async () => {
    const agreed = await confirm({
      title: quest.title,
      message: completedAt
        ? `${standing}. ${t('Joining earns its badge at once.')}`
        : standing,
      confirm: t('Join from {{date}}', { date: dateOf(startedAt) }),
      destructive: false,
    });
    if (!agreed) return;
    const id = randomUUID();
    await commit(acceptOffer, { id, quest, startedAt });
    navigation.navigate('Quest', { enrollmentId: id });
  });

  return (
    <ListRow
      icon={completedAt ? 'trophy' : SPORT_ICONS[quest.sport]}
      title={quest.title}
      subtitle={standing}
      right={
        <AppText color="accent" bold>
          {t('Join')}
        </AppText>
      }
      onPress={() => join.run()}
    >
      {!completedAt && (
        <ProgressBar label={quest.title} share={progress / target} height={6} />
      )}
      <Notice tone="error" message={join.error} />
    </ListRow>
  );
}

/** The races that the training has covered or got furthest along, each to be joined from when it began. */
export function NextStep(): ReactElement | null {
  const { t } = useTranslation();
  const { data: races = [] } = useRacesWithinReach();
  if (!races[0]) return null;
  return (
    <Card title={t('Races within reach')} flush>
      <Column padded style={{ paddingTop: 0, paddingBottom: SPACE.s }}>
        <AppText variant="small">
          {t('Join from {{date}}, and your training since then counts.', {
            date: dateOf(races[0].enrollment.startedAt),
          })}
        </AppText>
      </Column>
      {races.map(race => (
        <Race key={race.quest.id} {...race} />
      ))}
      <Column padded style={{ paddingVertical: SPACE.s }}>
        <AppText variant="caption" color="muted" italic>
          {affiliationNote()}
        </AppText>
      </Column>
    </Card>
  );
}
