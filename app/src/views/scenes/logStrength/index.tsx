import { loadUnitOf } from '@eqt/core/strength/format';
import { asStrengthLog } from '@eqt/core/strength/log';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { useWorkoutDraft } from '~/lib/activities/workoutDraft';
import type { SceneProps } from '~/lib/routes/params';
import { Loaded } from '~/views/components/loaded';
import { Screen } from '~/views/components/screen';
import { WithActivity } from '~/views/components/withActivity';
import { emptyLog, WorkoutForm } from './form';

/** Logs a workout, or corrects the one with `id`. */
export function LogStrengthScene({
  route,
  navigation,
}: SceneProps<'LogStrength'>): ReactElement {
  const { t } = useTranslation();
  const usual = loadUnitOf(useUnits());
  const kept = useWorkoutDraft();
  const id = route.params?.id;
  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: t('Edit workout') });
  }, [id, navigation, t]);

  if (id)
    return (
      <WithActivity id={id}>
        {activity => (
          <WorkoutForm
            activity={activity}
            blank={asStrengthLog(activity, usual)}
          />
        )}
      </WithActivity>
    );
  if (!kept.data)
    return (
      <Screen>
        <Loaded from={kept}>{() => null}</Loaded>
      </Screen>
    );
  const { draft, unit } = kept.data;
  return <WorkoutForm blank={emptyLog(unit ?? usual)} draft={draft} />;
}
