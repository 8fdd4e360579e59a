import { earliestStart } from '@eqt/core/quests/join';
import { DAY_MS, MINUTE_MS, toInstant } from '@eqt/core/time';
import { trailOf } from '@eqt/core/trail/trail';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { deviceNow } from '~/lib/clock';
import { commit } from '~/lib/data/commit';
import type { SceneProps } from '~/lib/routes/params';
import { acceptOffer, useOffer, type Offer } from '~/lib/quests/offer';
import { formatMoment } from '~/util/dates';
import { SPACE } from '~/util/theme';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { QuestHero } from '~/views/components/courseProfile/hero';
import { DateField } from '~/views/components/field/dateField';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { Album } from '~/views/components/postcard/album';
import { QuestTerms } from '~/views/components/questFacts';
import { QuestNotFound, RouteNote } from '~/views/components/questFacts/notes';
import { QuestMap } from '~/views/components/questMap';
import { FinishByField } from '~/views/components/questPlan/finishBy';
import { PlanPreview } from '~/views/components/questPlan/preview';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';
import { Column } from '~/views/components/layout';

function JoinForm({
  quest,
  existing,
  onOpen,
}: Offer & { onOpen: (enrollmentId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS, deviceNow);
  const [day, setDay] = useState<Date | null>(null);
  const [finishBy, setFinishBy] = useState<string | null>(null);
  const active = existing.find(({ state }) => state === 'active');
  const earliest = earliestStart(quest.id, existing) ?? 0;
  // On the day of the last finish, a repeat starts right after it.
  const start =
    day || earliest > now ? Math.max(day?.getTime() ?? 0, earliest) : null;
  const trail = trailOf(quest);
  const tooSoon = earliest > now + DAY_MS;

  // The choice of a date sits low on the page, so it moves to the top as it unfolds.
  const page = useRef<ScrollView>(null);
  const choiceTop = useRef(0);
  const showChoice = (): void => {
    if (day && !finishBy)
      page.current?.scrollTo({ y: choiceTop.current - SPACE.m });
  };

  const join = useAction(async () => {
    const id = randomUUID();
    await commit(
      acceptOffer,
      {
        id,
        quest,
        startedAt: toInstant(start ?? deviceNow()),
      },
      finishBy,
    );
    onOpen(id);
  });

  const footer = (
    <>
      <Notice tone="error" message={join.error} />
      {active && !join.busy ? (
        <Button
          label={t('Open your quest')}
          onPress={() => onOpen(active.id)}
        />
      ) : (
        <Button
          label={t('Join')}
          busy={join.busy}
          disabled={tooSoon}
          onPress={join.run}
        />
      )}
    </>
  );

  return (
    <Screen fixed footer={footer}>
      <ScrollView ref={page} tabIndex={0} onContentSizeChange={showChoice}>
        <QuestHero questId={quest.id} title={quest.title} trail={trail} />
        <Column padded>
          <Card>
            <QuestTerms quest={quest} joined={!!active} />
            {!!quest.description && <AppText>{quest.description}</AppText>}
          </Card>
        </Column>
        {!active && (
          <Column
            padded
            style={{ paddingTop: 0 }}
            onLayout={({ nativeEvent }) => {
              choiceTop.current = nativeEvent.layout.y;
            }}
          >
            <Card title={t('Count activities from')}>
              <Choices
                segmented
                label={t('Count activities from')}
                value={day ? 'earlier' : 'now'}
                onSelect={choice =>
                  setDay(choice === 'now' ? null : (day ?? startOfDay(now)))
                }
                options={[
                  { value: 'now', label: t('Now') },
                  { value: 'earlier', label: t('An earlier date') },
                ]}
              />
              {day && (
                <DateField
                  label={t('Start date')}
                  value={day}
                  onChange={setDay}
                  minDate={startOfDay(Math.max(earliest, DAY_MS))}
                  maxDate={new Date(now)}
                />
              )}
              {start !== earliest && (
                <AppText variant="small" color="muted">
                  {!day
                    ? t(
                        "Only activities from now on count. An earlier date counts today's too.",
                      )
                    : isSameDay(day, now)
                      ? t(
                          "All of today's activities count. Tap the date to go further back.",
                        )
                      : t('Every activity from the start of that day counts.')}
                </AppText>
              )}
              {start === earliest && (
                <Notice
                  message={t(
                    'A repeat starts after your last finish, {{moment}}.',
                    { moment: formatMoment(earliest) },
                  )}
                />
              )}
              {!tooSoon && (
                <PlanPreview {...{ quest, existing, start, finishBy, now }} />
              )}
            </Card>
            {!quest.timeLimitDays && (
              <Card title={t('Finish by')}>
                <FinishByField
                  value={finishBy}
                  onChange={setFinishBy}
                  now={now}
                />
              </Card>
            )}
          </Column>
        )}
        <Column padded style={{ paddingTop: 0 }}>
          {trail && <QuestMap trail={trail} />}
          {!!trail?.places.length && <Album trail={trail} steps={[]} />}
          <RouteNote quest={quest} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

export function JoinScene({
  route,
  navigation,
}: SceneProps<'Join'>): ReactElement {
  const offer = useOffer(route.params.questId);
  if (offer.data)
    return (
      <JoinForm
        {...offer.data}
        onOpen={enrollmentId => navigation.replace('Quest', { enrollmentId })}
      />
    );
  return (
    <Screen>
      <Loaded from={offer}>{() => <QuestNotFound />}</Loaded>
    </Screen>
  );
}
