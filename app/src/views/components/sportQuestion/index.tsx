import type { DistanceSport } from '@eqt/core/api/common';
import { formatDistance, formatRate } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useUnits } from '~/util/hooks/useProfile';
import { useActivity } from '~/hooks/useRows';
import { commit } from '~/lib/data/commit';
import { changeSport } from '~/lib/recorder/sport';
import { formatDay } from '~/util/dates';
import { SPORT_ICONS } from '~/util/sports';
import { Button } from '~/views/components/button';
import { Column, Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { AppText } from '~/views/components/text';

interface Props {
  id: string;
  /** Called before the answer is stored. */
  onAnswer?: () => void;
}

const SPORTS = ['run', 'ride'] as const;

/** For an import whose file named no sport, at a speed that could be either. */
export function SportQuestion({ id, onAnswer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const activity = useActivity(id).data;
  const { run: say, error } = useAction((sport: DistanceSport) => {
    onAnswer?.();
    return commit(changeSport, id, sport);
  });
  if (!activity) return null;
  const { title, startedAt, distanceM, movingSec } = activity;
  const labels = { run: t('Count as a run'), ride: t('Count as a ride') };
  const counted = {
    run: t('It counts as a run.'),
    ride: t('It counts as a ride.'),
  };

  return (
    <Column gap="s">
      <AppText variant="small">
        {t(
          'The file of “{{title}}” on {{day}} names no sport, and {{distance}} at {{speed}} could be either.',
          {
            title,
            day: formatDay(startedAt),
            distance: formatDistance(distanceM, units, 1),
            speed: formatRate('ride', distanceM, movingSec, units),
          },
        )}
      </AppText>
      <Inline align="stretch">
        {SPORTS.map(sport => (
          <Button
            key={sport}
            small
            grow
            kind={sport === activity.sport ? 'primary' : 'secondary'}
            icon={SPORT_ICONS[sport]}
            label={labels[sport]}
            onPress={() => say(sport)}
          />
        ))}
      </Inline>
      {!activity.sportGuessed && activity.sport !== 'strength' && (
        <AppText variant="small" role="status">
          {counted[activity.sport]}
        </AppText>
      )}
      <Notice tone="error" message={error} />
    </Column>
  );
}
