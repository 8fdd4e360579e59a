import {
  distanceSportSchema,
  nameSchema,
  type DistanceSport,
} from '@eqt/core/api/common';
import { GOAL_LIMITS } from '@eqt/core/api/goals';
import type { FoundCourse } from '@eqt/core/goals/course';
import { goalQuest } from '@eqt/core/goals/quest';
import { typedTarget } from '@eqt/core/goals/typed';
import { formatAmount } from '@eqt/core/quests/format';
import { MINUTE_MS, toInstant } from '@eqt/core/time';
import { METRES_PER } from '@eqt/core/units/measures';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '~/util/hooks/useAction';
import { unguarded, useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useNow } from '~/hooks/useNow';
import { useProfile } from '~/util/hooks/useProfile';
import { deviceNow } from '~/lib/clock';
import { commit } from '~/lib/data/commit';
import { storeGoal } from '~/lib/quests/goals';
import { sportChoices } from '~/util/sports';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { FormField } from '~/views/components/field/formField';
import { Column } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { PlanPreview } from '~/views/components/questPlan/preview';
import { Screen } from '~/views/components/screen';
import { PeriodCard, periodAt } from './period';
import { GoalPicture } from './picture';

/** What the picture shows until a distance is typed, in the athlete's unit. */
const EXAMPLE = { run: 3000, ride: 8000 };

interface Props {
  /** Of the goal to be, so that saving again after a failure can't make two. */
  id: string;
  /** Without it, the goal is a plain distance. */
  race?: FoundCourse;
  /** Goes under the picture. */
  children?: ReactNode;
}

export function GoalForm({ id, race, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, units, sports } = useProfile();
  const now = useNow(MINUTE_MS, deviceNow);
  const [period, setPeriod] = useState(periodAt(race ? 'own' : 'year', now));
  const [sport, setSport] = useState<DistanceSport>(
    sports.find(each => each !== 'strength') ?? 'run',
  );
  const schema = z.object({
    distance: typedTarget(units),
    name: nameSchema(0, GOAL_LIMITS.titleChars),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: race?.name ?? '',
      distance: race ? (race.lengthM / METRES_PER[units]).toFixed(1) : '',
    },
  });
  const { name = '', distance } = useWatch({ control });
  useLeaveGuard(formState.isDirty || !!race);

  const typedM = schema.shape.distance.safeParse(distance).data;
  const targetM = typedM ?? race?.lengthM ?? EXAMPLE[sport] * METRES_PER[units];
  const amount = formatAmount('distance', targetM, units);
  const usualName =
    race?.name ||
    (period.name
      ? t('{{amount}} in {{period}}', { amount, period: period.name })
      : amount);
  const { start, finishBy } = period;
  const input = {
    title: name.trim() || usualName,
    sport,
    targetM,
    course: race?.course,
    startedAt: toInstant(start),
    finishBy,
  };
  const quest = goalQuest(id, userId, input);

  const save = useAction(async () => {
    await commit(storeGoal, id, input);
    navigation.dispatch(
      unguarded(StackActions.replace('Quest', { enrollmentId: id })),
    );
  });
  const footer = (
    <>
      <Notice tone="error" message={save.error} />
      <Button
        label={t('Start this quest')}
        busy={save.busy}
        onPress={() => handleSubmit(() => save.run())()}
      />
    </>
  );

  return (
    <Screen flush footer={footer}>
      <GoalPicture quest={quest} />
      <Column padded>
        {children}
        <Card>
          <Choices
            segmented
            label={t('Sport')}
            options={sportChoices(distanceSportSchema.options)}
            value={sport}
            onSelect={setSport}
          />
          <FormField
            control={control}
            name="distance"
            label={t('Distance ({{units}})', { units })}
            placeholder={race ? undefined : String(EXAMPLE[sport])}
            hint={race && t("Change it if the race's official length differs.")}
            inputMode="decimal"
          />
          <FormField
            control={control}
            name="name"
            label={t('Name')}
            placeholder={usualName}
          />
        </Card>
        <PeriodCard {...{ period, now }} presets={!race} onChange={setPeriod} />
        {typedM !== undefined && (
          <Card title={t('With these dates')}>
            <PlanPreview {...{ quest, start, finishBy, now }} existing={[]} />
          </Card>
        )}
      </Column>
    </Screen>
  );
}
