import type { DistanceSport } from '@eqt/core/api/common';
import { withRecording } from '@eqt/core/quests/live';
import { nextStop } from '@eqt/core/quests/stops';
import { MINUTE_MS } from '@eqt/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { useUnits } from '~/util/hooks/useProfile';
import { deviceNow } from '~/lib/clock';
import { useActiveEnrollments } from '~/lib/quests/queries';
import { courseFor, nextStopText } from '~/util/questWords';
import { Icon } from '../icon';
import { Column, Inline } from '../layout';
import { AppText } from '../text';

interface Props {
  sport: DistanceSport;
  /** The recording so far, which no quest holds yet. */
  liveDistanceM: number;
  startedAt: number;
}

/** The nearest checkpoint of any quest that this recording moves, or a finish that it has reached. */
export function NextCheckpoint({
  sport,
  liveDistanceM,
  startedAt,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { data: enrollments = [] } = useActiveEnrollments();
  const now = useNow(MINUTE_MS / 4, deviceNow);
  const moved = withRecording(
    enrollments,
    { sport, distanceM: liveDistanceM, startedAt },
    now,
  )
    .map(enrollment => ({
      enrollment,
      left: nextStop(courseFor(enrollment), enrollment.progress)?.left ?? 0,
    }))
    .sort((a, b) => a.left - b.left);
  const shown = [
    moved.find(({ left }) => left === 0),
    moved.find(({ left }) => left > 0),
  ].filter(entry => entry !== undefined);
  if (shown.length === 0) return null;

  return (
    <Column gap="s">
      {shown.map(({ enrollment, left }) => (
        <Inline key={enrollment.id} gap="m" accessible>
          <Icon
            name={left ? 'location' : 'ribbon'}
            color={left ? 'brand' : 'good'}
            size={26}
          />
          <Column gap="none" grow>
            <AppText bold>
              {nextStopText(enrollment, units) ??
                t('Distance reached: the badge is yours at Finish')}
            </AppText>
            <AppText variant="small" color="muted" italic numberOfLines={1}>
              {enrollment.title}
            </AppText>
          </Column>
        </Inline>
      ))}
    </Column>
  );
}
