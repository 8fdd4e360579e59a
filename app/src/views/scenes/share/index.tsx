import type { Units } from '@eqt/core/api/common';
import type { Badge } from '@eqt/core/api/quests';
import { searchKey } from '@eqt/core/friends/search';
import { trailOf } from '@eqt/core/trail/trail';
import { t } from 'i18next';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useAction } from '~/util/hooks/useAction';
import { useProfile } from '~/util/hooks/useProfile';
import { sharePicture } from '~/lib/export/picture';
import type { SceneProps } from '~/lib/routes/params';
import { useBadges } from '~/lib/quests/badges';
import { useQuestDetail, type QuestDetail } from '~/lib/quests/detail';
import { visitTo } from '~/lib/quests/journey';
import { formatDays } from '~/util/dates';
import { placeHeightText, placeRankText } from '~/util/trailWords';
import { designOf } from '~/views/components/badgeArt/design';
import { Button } from '~/views/components/button';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { QuestNotFound } from '~/views/components/questFacts/notes';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';
import { figuresTo, raceCredits } from './credits';
import { POSTER } from './poster';
import { BadgePoster, PlacePoster } from './posters';

const PIXELS = { width: 3 * POSTER.width, height: 3 * POSTER.height };

interface Picture {
  title: string;
  drawing: ReactElement;
}

function badgePicture(
  badge: Badge,
  detail: QuestDetail | null,
  athlete: string,
  units: Units,
): Picture {
  const design = designOf(badge, detail?.quest, units);
  const credits = {
    athlete,
    dates: formatDays(
      detail?.enrollment.startedAt ?? badge.earnedAt,
      badge.earnedAt,
    ),
    figures: detail
      ? figuresTo(detail, detail.enrollment.target, units)
      : [{ value: design.ribbon, label: t('Against the clock') }],
    ...raceCredits(detail?.quest),
  };
  return {
    title: badge.title,
    drawing: (
      <BadgePoster
        {...{ design, credits }}
        trail={trailOf(detail?.quest, detail?.enrollment.target)}
        headline={
          badge.sourceType === 'quest'
            ? t('Quest complete')
            : t('Challenge complete')
        }
      />
    ),
  };
}

/** Null for a place that has not been reached. */
function placePicture(
  detail: QuestDetail,
  index: number,
  athlete: string,
  units: Units,
): Picture | null {
  const { quest, enrollment, ledger } = detail;
  const trail = trailOf(quest, enrollment.target);
  const place = trail?.places[index];
  const visit = place && visitTo(place, { enrollment, steps: ledger.steps });
  if (!trail || !visit) return null;
  const credits = {
    athlete,
    dates:
      visit.at === undefined ? '' : formatDays(enrollment.startedAt, visit.at),
    figures: figuresTo(detail, place.amount, units),
    ...raceCredits(quest),
  };
  return {
    title: place.name,
    drawing: (
      <PlacePoster
        {...{ trail, place, credits }}
        stampedAt={index ? visit.at : undefined}
        caption={[
          placeRankText(trail, place),
          placeHeightText(trail, place, units),
        ]
          .filter(Boolean)
          .join(' · ')}
      />
    ),
  };
}

const fileNameOf = (title: string): string =>
  searchKey(title)
    .match(/[a-z\d]+/g)
    ?.join('-') ?? 'endurance-quest';

function Preview({ title, drawing }: Picture): ReactElement {
  const svg = useRef<Svg>(null);
  const share = useAction(async () => {
    if (svg.current) await sharePicture(svg.current, fileNameOf(title), PIXELS);
  });
  const inBrowser = Platform.OS === 'web';
  return (
    <Screen
      quiet
      footer={
        <>
          <Notice tone="error" message={share.error} />
          <Button
            icon={inBrowser ? 'download-outline' : 'share-outline'}
            label={
              inBrowser ? t('Download the picture') : t('Share the picture')
            }
            busy={share.busy}
            onPress={share.run}
          />
        </>
      }
    >
      <View
        accessible
        role="img"
        aria-label={t('Your picture of {{title}}', { title })}
        style={styles.poster}
      >
        <Svg
          ref={svg}
          testID="poster"
          width="100%"
          height="100%"
          viewBox={`0 0 ${POSTER.width} ${POSTER.height}`}
        >
          {drawing}
        </Svg>
      </View>
      <AppText variant="small" color="muted" italic center>
        {t('Only this picture is shared.')}
      </AppText>
    </Screen>
  );
}

export function ShareScene({
  route: { params },
}: SceneProps<'Share'>): ReactElement {
  const { displayName, units } = useProfile();
  const badges = useBadges();
  const loading = useQuestDetail(params.id);
  const detail = loading.data;
  const badge = badges.data?.find(({ id }) => id === params.id);
  const picture =
    params.checkpoint === undefined
      ? badge &&
        detail !== undefined &&
        badgePicture(badge, detail, displayName, units)
      : detail && placePicture(detail, params.checkpoint, displayName, units);
  return picture ? (
    <Preview {...picture} />
  ) : (
    <Screen>
      <Loaded from={loading}>
        {() => <Loaded from={badges}>{() => <QuestNotFound />}</Loaded>}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: {
    aspectRatio: POSTER.width / POSTER.height,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
});
