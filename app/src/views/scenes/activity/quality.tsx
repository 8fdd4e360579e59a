import type { TrackDetail } from '@eqt/core/api/activities';
import { formatDistance, formatDuration } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { openSystemSettings } from '~/lib/location/systemSettings';
import { Card } from '~/views/components/card';
import { Notice } from '~/views/components/notice';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';

interface Props {
  detail: TrackDetail;
  /** Recorded by this app, so the phone's settings may be to blame. */
  isFromPhone: boolean;
}

/** A tunnel or a slow first fix takes less than this. */
const SUSPICIOUS_SEC = 120;

export function Quality({ detail, isFromPhone }: Props): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { noGpsSec, bridgedM } = detail;
  if (!bridgedM && noGpsSec < SUSPICIOUS_SEC) return null;
  const batterySettings = {
    label: t('Battery settings'),
    onPress: () => openSystemSettings('battery'),
  };

  return (
    <Card title={t('Recording quality')}>
      <StatRow
        icon="locate-outline"
        label={t('Time without GPS')}
        value={formatDuration(noGpsSec)}
      />
      {bridgedM > 0 && (
        <>
          <StatRow
            icon="git-commit-outline"
            label={t('Distance bridged')}
            value={formatDistance(bridgedM, units)}
          />
          <AppText variant="small" color="muted">
            {t('Lost signal counts as a straight line, dashed on the map.')}
          </AppText>
        </>
      )}
      {isFromPhone && noGpsSec >= SUSPICIOUS_SEC && (
        <Notice
          tone="warning"
          message={t(
            'If the phone was locked, battery saving may have stopped GPS. Turn it off for this app in the battery settings, and allow location all the time.',
          )}
          action={Platform.OS === 'web' ? undefined : batterySettings}
        />
      )}
    </Card>
  );
}
