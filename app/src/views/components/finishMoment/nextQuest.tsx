import type { Enrollment } from '@eqt/core/api/quests';
import { raceFactsOf } from '@eqt/core/catalogue/quests';
import { suggestAfter } from '@eqt/core/catalogue/suggest';
import { formatAmount } from '@eqt/core/quests/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useEnrollments } from '~/hooks/useRows';
import { navigationRef } from '~/lib/routes/ref';
import { RADIUS, SPACE } from '~/util/theme';
import { QuestArt } from '../badgeArt';
import { Icon } from '../icon';
import { Column } from '../layout';
import { Tappable } from '../tappable';
import { AppText } from '../text';

export function NextQuest({
  after,
  onLeave,
}: {
  after: Enrollment;
  onLeave: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { data: enrollments } = useEnrollments();
  const quest = enrollments && suggestAfter(after, enrollments);
  if (!quest) return null;
  const { id, title, kind, target } = quest;
  return (
    <Tappable
      style={styles.offer}
      onPress={() => {
        onLeave();
        navigationRef.navigate('Join', { questId: id });
      }}
    >
      <QuestArt id={id} title={title} size={52} />
      <Column gap="none" grow>
        <AppText variant="caption" color="onFill" italic>
          {t('Where next?')}
        </AppText>
        <AppText color="onFill" bold>
          {title}
        </AppText>
        <AppText variant="caption" color="onFill">
          {[
            formatAmount(kind, target, units),
            ...(raceFactsOf(id)?.countries ?? []),
          ].join(' · ')}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color="onFill" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    margin: SPACE.l,
    marginTop: 0,
    padding: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
});
