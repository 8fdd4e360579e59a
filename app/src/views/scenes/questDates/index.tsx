import type { Enrollment } from '@eqt/core/api/quests';
import { earliestStart } from '@eqt/core/quests/join';
import { DAY_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { unguarded, useLeaveGuard } from '~/hooks/useLeaveGuard';
import { useNow } from '~/hooks/useNow';
import { deviceNow } from '~/lib/clock';
import { commit } from '~/lib/data/commit';
import type { SceneProps } from '~/lib/routes/params';
import { changePlan } from '~/lib/quests/goals';
import { useOwnOffer, type Offer } from '~/lib/quests/offer';
import { formatMoment } from '~/util/dates';
import { SaveButton } from '~/views/components/button/saveButton';
import { Card } from '~/views/components/card';
import { DateField } from '~/views/components/field/dateField';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { QuestNotFound } from '~/views/components/questFacts/notes';
import { FinishByField } from '~/views/components/questPlan/finishBy';
import { PlanPreview } from '~/views/components/questPlan/preview';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';

function DatesForm({
  enrollment,
  quest,
  existing,
}: Offer & { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS, deviceNow);
  /** Only what the athlete has changed here. */
  const [dates, setDates] = useState<{
    startedAt?: string;
    finishBy?: string | null;
  }>({});
  const { startedAt, finishBy } = { ...enrollment, ...dates };
  const changed = Object.keys(dates).length > 0;
  const start = Date.parse(startedAt);
  const earliest = earliestStart(quest.id, existing) ?? 0;
  useLeaveGuard(changed);
  const save = useAction(async () => {
    if (changed) await commit(changePlan, enrollment, dates);
    navigation.dispatch(unguarded(CommonActions.goBack()));
  });

  return (
    <Screen footer={<SaveButton save={save} />}>
      <AppText variant="title">{enrollment.title}</AppText>
      <Card title={t('Finish by')}>
        <FinishByField
          value={finishBy}
          onChange={chosen => setDates({ ...dates, finishBy: chosen })}
          now={now}
          deadline={
            quest.timeLimitDays
              ? start + quest.timeLimitDays * DAY_MS
              : undefined
          }
        />
      </Card>
      <Card>
        <DateField
          label={t('Start date')}
          value={new Date(start)}
          onChange={day =>
            setDates({
              ...dates,
              startedAt: toInstant(Math.max(day.getTime(), earliest)),
            })
          }
          minDate={startOfDay(Math.max(earliest, DAY_MS))}
          maxDate={new Date(now)}
        />
        <AppText variant="small" color="muted">
          {t('Every activity from {{moment}} counts.', {
            moment: formatMoment(start),
          })}
        </AppText>
      </Card>
      <Card title={t('With these dates')}>
        <PlanPreview {...{ quest, existing, start, finishBy, now }} />
      </Card>
    </Screen>
  );
}

export function QuestDatesScene({
  route,
}: SceneProps<'QuestDates'>): ReactElement {
  const { t } = useTranslation();
  const offer = useOwnOffer(route.params.enrollmentId);
  if (offer.data?.enrollment.state === 'active')
    return <DatesForm {...offer.data} />;
  return (
    <Screen>
      <Loaded from={offer}>
        {data =>
          data ? (
            <Notice
              message={t('This quest is over, so its dates are fixed.')}
            />
          ) : (
            <QuestNotFound />
          )
        }
      </Loaded>
    </Screen>
  );
}
