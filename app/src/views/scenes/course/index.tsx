import { legAt, lineAlong, type Stretch } from '@eqt/core/trail/along';
import { trailOf, type Trail } from '@eqt/core/trail/trail';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useTheme } from '~/hooks/useTheme';
import type { SceneProps } from '~/lib/routes/params';
import { useJourney, type Journey } from '~/lib/quests/journey';
import { formatDay } from '~/util/dates';
import { SPACE } from '~/util/theme';
import { IconButton } from '~/views/components/button/iconButton';
import { Card } from '~/views/components/card';
import { Inline } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { RouteMap } from '~/views/components/map';
import { Stepper } from '~/views/components/postcard/stepper';
import { PlaceTile } from '~/views/components/postcard/tile';
import { QuestNotFound } from '~/views/components/questFacts/notes';
import { drawCourse } from '~/views/components/questMap/drawing';
import { MapCredit } from '~/views/components/questMap/credit';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';

/** The least that the map shows on either side of the athlete. */
const REACH_M = 2000;

function CourseMap({
  trail,
  quest,
  ...way
}: Journey & { trail: Trail }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const { places, lengthM } = trail;
  const progress = way.enrollment?.progress;
  const last = way.steps.at(-1);
  const nextIndex =
    progress === undefined
      ? 0
      : (legAt(trail, progress)?.to.index ?? places.length - 1);
  const [chosen, setChosen] = useState(nextIndex);
  const [shown, setShown] = useState<Stretch>();
  const place = places[chosen];

  const content = useMemo(
    () =>
      drawCourse(trail, units, { progress, last, chosen, onChoose: setChosen }),
    [trail, units, progress, last, chosen],
  );
  const focus = useMemo(() => shown && lineAlong(trail, shown), [trail, shown]);

  function stepTo(index: number): void {
    setChosen(index);
    setShown([
      places[index - 1]?.amount ?? 0,
      places[index + 1]?.amount ?? lengthM,
    ]);
  }
  function showAthlete(at: number): void {
    setChosen(nextIndex);
    setShown([
      Math.max(0, Math.min(last?.before ?? at, at - REACH_M)),
      Math.max(places[nextIndex]?.amount ?? 0, at + REACH_M),
    ]);
  }

  const footer = (place || last) && (
    <>
      {last && (
        <Inline>
          <View style={[styles.key, { backgroundColor: colors.info }]} />
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {`${last.activity.title} · ${formatDay(last.at)}`}
          </AppText>
        </Inline>
      )}
      {place && <PlaceTile wide {...{ trail, place }} {...way} />}
      {place && <Stepper {...{ trail, place }} onStep={stepTo} />}
    </>
  );
  return (
    <Screen fixed quiet footer={footer}>
      <RouteMap
        {...content}
        focus={focus}
        interactive
        label={t('Route of {{title}}', { title: quest.title })}
      />
      {progress !== undefined && (
        <Card flush style={styles.locate}>
          <IconButton
            icon="locate"
            label={t('Show where I am')}
            onPress={() => showAthlete(Math.min(progress, lengthM))}
          />
        </Card>
      )}
      <MapCredit quest={quest} />
    </Screen>
  );
}

export function CourseScene({
  route: { params },
}: SceneProps<'Course'>): ReactElement {
  const loading = useJourney(params.questId, params.enrollmentId ?? null);
  const journey = loading.data;
  const trail = trailOf(journey?.quest, journey?.enrollment?.target);
  return journey && trail ? (
    <CourseMap {...journey} trail={trail} />
  ) : (
    <Screen>
      <Loaded from={loading}>{() => <QuestNotFound />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  key: { width: 18, height: 5, borderRadius: 3 },
  locate: { position: 'absolute', top: SPACE.s, left: SPACE.s },
});
