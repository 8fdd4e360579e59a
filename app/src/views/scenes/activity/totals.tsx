import type { Activity } from '@eqt/core/api/activities';
import { totalReps, totalVolumeKg } from '@eqt/core/strength/totals';
import { formatLoad } from '@eqt/core/strength/format';
import { SECOND_MS } from '@eqt/core/time';
import { descentM } from '@eqt/core/track/heights';
import {
  formatDistance,
  formatDuration,
  formatHeight,
  formatNumber,
  formatRate,
} from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';

export function Totals({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { sport, sets, distanceM, movingSec, elevGainM } = activity;

  if (sport === 'strength') {
    const volumeKg = totalVolumeKg(sets);
    return (
      <>
        <AppText variant="figure" color="accent">
          {t('{{count}} reps', {
            count: totalReps(sets),
            defaultValue_one: '{{count}} rep',
          })}
        </AppText>
        <StatRow
          icon="layers-outline"
          label={t('Sets')}
          value={formatNumber(sets.length)}
        />
        {volumeKg > 0 && (
          <StatRow
            icon="barbell-outline"
            label={t('Volume')}
            value={formatLoad(volumeKg, units)}
          />
        )}
      </>
    );
  }

  const elapsedSec =
    (Date.parse(activity.endedAt) - Date.parse(activity.startedAt)) / SECOND_MS;
  const lossM = descentM(activity);
  return (
    <>
      <AppText variant="figure" color="accent">
        {formatDistance(distanceM, units)}
      </AppText>
      <StatRow
        icon="speedometer-outline"
        label={sport === 'run' ? t('Pace') : t('Speed')}
        value={formatRate(sport, distanceM, movingSec, units)}
      />
      <StatRow
        icon="stopwatch-outline"
        label={t('Moving time')}
        value={formatDuration(movingSec)}
      />
      <StatRow
        icon="time-outline"
        label={t('Elapsed time')}
        value={formatDuration(Math.max(elapsedSec, movingSec))}
      />
      <StatRow
        icon="trending-up"
        label={t('Climb')}
        value={formatHeight(elevGainM, units)}
      />
      {lossM !== null && (
        <StatRow
          icon="trending-down"
          label={t('Descent')}
          value={formatHeight(lossM, units)}
        />
      )}
    </>
  );
}
