import type { FoundCourse } from '@eqt/core/goals/course';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import { useTheme } from '~/hooks/useTheme';
import type { SceneProps } from '~/lib/routes/params';
import { pickCourses } from '~/lib/quests/courseFile';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { CourseFacts } from './courseFacts';
import { GoalForm } from './form';
import { KindCard } from './kindCard';

/** The kinds of goal, and then the form for the chosen one. */
export function OwnGoalScene({
  navigation,
}: SceneProps<'OwnGoal'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [id] = useState(randomUUID);
  const [plain, setPlain] = useState(false);
  const [courses, setCourses] = useState<FoundCourse[]>([]);
  const [race, setRace] = useState<FoundCourse>();
  const pick = useAction(async () => {
    const found = (await pickCourses()) ?? [];
    setCourses(found);
    setRace(found[0]);
  });

  if (plain) return <GoalForm id={id} />;
  if (race)
    return (
      <GoalForm key={courses.indexOf(race)} id={id} race={race}>
        <CourseFacts courses={courses} chosen={race} onChoose={setRace} />
      </GoalForm>
    );
  return (
    <Screen>
      <Notice
        tone="error"
        title={t("That file can't be used")}
        message={pick.error}
      />
      <KindCard
        like="Tor des Géants"
        icon="document-outline"
        title={t('My own race')}
        text={t(
          "Choose its GPX file. You get the race's profile, and its waypoints as checkpoints.",
        )}
        onPress={() => pick.run()}
      >
        {pick.busy && (
          <ActivityIndicator color={colors.brand} aria-label={t('Loading')} />
        )}
      </KindCard>
      <KindCard
        like="The First Hundred"
        icon="calendar-outline"
        title={t('A distance')}
        text={t('Set your own total for this year, this month or any dates.')}
        onPress={() => setPlain(true)}
      />
      <KindCard
        like="The Push-up Month"
        icon="compass-outline"
        title={t('An expedition')}
        text={t('Draw any route in the world on the map.')}
        onPress={() => navigation.replace('ExpeditionBuilder')}
      />
    </Screen>
  );
}
