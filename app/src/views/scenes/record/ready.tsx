import { distanceSportSchema, type DistanceSport } from '@eqt/core/api/common';
import { MINUTE_MS } from '@eqt/core/time';
import { isUsableFix, type Fix } from '@eqt/core/track/fix';
import { formatHeight } from '@eqt/core/units/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useProfile, useUnits } from '~/util/hooks/useProfile';
import { deviceNow } from '~/lib/clock';
import { canRecord } from '~/lib/location/access';
import { startRecording } from '~/lib/recorder/controls';
import { sportChoices } from '~/util/sports';
import { Button } from '~/views/components/button';
import { Choices } from '~/views/components/chip/choices';
import { NextCheckpoint } from '~/views/components/nextCheckpoint';
import { Notice } from '~/views/components/notice';
import { AccessNotice, type AccessProps } from './accessNotice';
import { CueCard } from './cueCard';
import { LiveMap } from './liveMap';
import { Page } from './page';
import { Sign } from './sign';
import { useAskToNotify } from './useCues';
import { useGpsSignal } from './useGpsSignal';

function GpsSign({ fix }: { fix: Fix | undefined }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  if (!fix)
    return <Sign icon="search" color="muted" label={t('Looking for GPS')} />;
  const detail =
    fix.accuracyM === null
      ? undefined
      : `±${formatHeight(fix.accuracyM, units)}`;
  return isUsableFix(fix) ? (
    <Sign icon="navigate" color="good" label={t('GPS ready')} detail={detail} />
  ) : (
    <Sign
      icon="warning"
      color="accent"
      label={t('Weak GPS: find open sky')}
      detail={detail}
    />
  );
}

interface Props extends AccessProps {
  sport: DistanceSport | undefined;
}

export function Ready({ sport: asked, ...accessProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, sports } = useProfile();
  const usual =
    sports.includes('ride') && !sports.includes('run') ? 'ride' : 'run';
  const [sport, setSport] = useState<DistanceSport>(asked ?? usual);
  const allowed = canRecord(accessProps.access);
  const fix = useGpsSignal(allowed);
  const start = useAction(() => startRecording(id, sport));
  const now = useNow(MINUTE_MS, deviceNow);
  useAskToNotify(sport, allowed);

  return (
    <Page
      footer={
        <>
          <Notice
            tone="error"
            title={t('Recording did not start')}
            message={start.error}
          />
          {allowed && <GpsSign fix={fix} />}
          <Choices
            segmented
            label={t('Sport')}
            options={sportChoices(distanceSportSchema.options)}
            value={sport}
            onSelect={setSport}
          />
          <Button
            icon="play"
            label={sport === 'run' ? t('Start run') : t('Start ride')}
            disabled={!allowed}
            busy={start.busy}
            onPress={() => start.run()}
          />
        </>
      }
    >
      <AccessNotice {...accessProps} />
      <NextCheckpoint sport={sport} liveDistanceM={0} startedAt={now} />
      <CueCard />
      <LiveMap lines={[]} position={fix && isUsableFix(fix) ? fix : null} />
    </Page>
  );
}
