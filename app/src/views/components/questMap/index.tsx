import type { Trail } from '@eqt/core/trail/trail';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import type { Journey } from '~/lib/quests/journey';
import { SPACE } from '~/util/theme';
import { Card } from '../card';
import { Icon } from '../icon';
import { RouteMap } from '../map';
import { Tappable } from '../tappable';
import { MapCredit } from './credit';
import { drawCourse } from './drawing';

const HEIGHT = 270;

/** The route on a card, which opens it full screen. */
export function QuestMap({
  trail,
  enrollment,
}: Pick<Journey, 'enrollment'> & { trail: Trail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { quest } = trail;
  const progress = enrollment?.progress;
  const content = useMemo(
    () => drawCourse(trail, units, { progress }),
    [trail, units, progress],
  );
  return (
    <Card flush>
      <RouteMap
        {...content}
        height={HEIGHT}
        label={t('Route of {{title}}', { title: quest.title })}
      />
      <MapCredit quest={quest} />
      <Tappable
        aria-label={t('Open the map')}
        style={StyleSheet.absoluteFill}
        onPress={() =>
          navigation.navigate('Course', {
            questId: quest.id,
            enrollmentId: enrollment?.id,
          })
        }
      >
        <Card flush style={styles.expand}>
          <Icon name="expand" size={18} color="accent" />
        </Card>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  expand: { position: 'absolute', top: SPACE.s, right: SPACE.s, padding: 6 },
});
