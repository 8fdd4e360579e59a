import { SECOND_MS } from '@eqt/core/time';
import { LOST_SIGNAL_SEC } from '@eqt/core/track/fix';
import {
  formatDuration,
  formatHeight,
  formatNumber,
  rateParts,
} from '@eqt/core/units/format';
import { METRES_PER } from '@eqt/core/units/measures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { useUnits } from '~/util/hooks/useProfile';
import { deviceNow } from '~/lib/clock';
import type { LiveRecording } from '~/lib/recorder/live';
import { Card } from '~/views/components/card';
import { Column, Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';
import { Sign } from './sign';

function Figure({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Column
      grow
      gap="none"
      align="center"
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
    >
      <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="small" color="muted" center>
        {label}
      </AppText>
    </Column>
  );
}

function State({
  live,
  silent,
}: {
  live: LiveRecording;
  silent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (live.pausedAt !== null)
    return <Sign icon="pause-circle" color="info" label={t('Paused')} />;
  if (live.weakSignal)
    return (
      <Sign icon="warning" color="bad" label={t('GPS too weak to measure')} />
    );
  if (silent)
    return <Sign icon="warning" color="bad" label={t('No GPS signal')} />;
  if (live.figures.autoPaused)
    return <Sign icon="hourglass" color="info" label={t('Auto-paused')} />;
  return <Sign icon="radio-button-on" color="good" label={t('Recording')} />;
}

export function Figures({ live }: { live: LiveRecording }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const tick = useNow(SECOND_MS / 2, deviceNow);
  const silent =
    useNow(SECOND_MS, Date.now) - live.heardAt > LOST_SIGNAL_SEC * SECOND_MS;
  const { sport, startedAt, figures } = live;
  // Fixes can be ahead of the last tick, and elapsed time must not trail moving time.
  const now = Math.max(tick + live.clockShiftMs, figures.lastFixAt ?? 0);
  const distance = formatNumber(figures.distanceM / METRES_PER[units], 2);
  const current = rateParts(
    sport,
    silent || live.weakSignal ? 0 : figures.speed,
    1,
    units,
  );
  const average = rateParts(sport, figures.distanceM, figures.movingSec, units);
  const { unit } = average;

  return (
    <Card>
      <Column gap="none">
        <State live={live} silent={silent} />
        <Inline
          justify="center"
          align="baseline"
          accessible
          role="group"
          aria-label={`${t('Distance')}: ${distance} ${units}`}
        >
          <AppText
            variant="hero"
            color="brand"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {distance}
          </AppText>
          <AppText variant="large" color="muted">
            {units}
          </AppText>
        </Inline>
      </Column>
      <Inline align="flex-start">
        <Figure
          label={t('Elapsed')}
          value={formatDuration(Math.floor((now - startedAt) / SECOND_MS))}
        />
        <Figure label={t('Moving')} value={formatDuration(figures.movingSec)} />
      </Inline>
      <Inline align="flex-start">
        <Figure
          label={
            sport === 'run'
              ? t('Pace {{unit}}', { unit })
              : t('Speed {{unit}}', { unit })
          }
          value={current.value}
        />
        <Figure label={t('Average {{unit}}', { unit })} value={average.value} />
      </Inline>
      <Inline align="flex-start">
        <Figure
          label={t('Climb')}
          value={formatHeight(figures.elevGainM, units)}
        />
        <Figure
          label={t('Altitude')}
          value={
            figures.altM === null ? '–' : formatHeight(figures.altM, units)
          }
        />
      </Inline>
    </Card>
  );
}
