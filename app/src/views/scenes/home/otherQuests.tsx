import type { Enrollment } from '@eqt/core/api/quests';
import { formatProgress } from '@eqt/core/quests/format';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTrail } from '~/hooks/useTrail';
import { SPORT_ICONS } from '~/util/sports';
import { SPACE } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ProfileStrip } from '~/views/components/courseProfile/strip';
import { Icon } from '~/views/components/icon';
import { Column, Inline } from '~/views/components/layout';
import { QuestBar } from '~/views/components/questCard/bar';
import { StateChip } from '~/views/components/questCard/stateChip';
import { Tappable } from '~/views/components/tappable';
import { AppText } from '~/views/components/text';

/** More would push the week and the latest activities far down. */
const SHOWN = 3;

function Row({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const { id, title, sport, progress, deadline } = enrollment;
  const trail = useTrail(enrollment);
  return (
    <Tappable
      style={styles.row}
      onPress={() => navigation.navigate('Quest', { enrollmentId: id })}
    >
      <Inline gap="m">
        <View style={[styles.picture, !trail?.relief && styles.centred]}>
          {trail?.relief ? (
            <ProfileStrip trail={trail} progress={progress} height={36} />
          ) : (
            <Icon name={SPORT_ICONS[sport]} size={26} />
          )}
        </View>
        <Column gap="xs" grow>
          <Inline gap="none" justify="space-between" wrap>
            <AppText
              variant="small"
              bold
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <AppText variant="small" color="accent" bold>
              {formatProgress(enrollment, units)}
            </AppText>
          </Inline>
          <QuestBar enrollment={enrollment} height={6} />
          {!!deadline && <StateChip enrollment={enrollment} />}
        </Column>
      </Inline>
    </Tappable>
  );
}

export function OtherQuests({
  enrollments,
}: {
  enrollments: Enrollment[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  if (!enrollments.length) return null;
  const whole = unfolded || enrollments.length <= SHOWN;
  return (
    <Card flush style={styles.card}>
      {enrollments.slice(0, whole ? undefined : SHOWN - 1).map(enrollment => (
        <Row key={enrollment.id} enrollment={enrollment} />
      ))}
      {!whole && (
        <Button
          kind="link"
          small
          label={t('Show {{number}} more quests', {
            number: enrollments.length - SHOWN + 1,
          })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs },
  row: { paddingLeft: SPACE.s, paddingRight: SPACE.l, paddingVertical: 6 },
  picture: { width: 64 },
  centred: { alignItems: 'center' },
  title: { paddingRight: SPACE.s },
});
