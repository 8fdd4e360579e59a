import { formatDistance, formatDuration } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { openSystemSettings } from '~/lib/location/systemSettings';
import { retrySaving } from '~/lib/recorder/controls';
import type { LiveRecording } from '~/lib/recorder/live';
import { formatClock } from '~/util/dates';
import { Notice } from '~/views/components/notice';

/** Less than this is a tunnel or a cold start. */
const WORTH_TELLING_SEC = 120;

export function UnsavedNotice({
  live,
}: {
  live: LiveRecording;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!live.unsaved) return null;
  return (
    <Notice
      tone="error"
      title={t("Can't save to this phone")}
      message={t(
        'Its storage may be full. Free some up without closing this app: your route is held in memory, and the figures will catch up.',
      )}
      action={{ label: t('Try again'), onPress: retrySaving }}
    />
  );
}

interface RecoveredProps {
  live: LiveRecording;
  onKeptMoving: () => void;
}

export function RecoveredNotice({
  live,
  onKeptMoving,
}: RecoveredProps): ReactElement | null {
  const { t } = useTranslation();
  if (!live.recovered || live.pausedAt === null) return null;
  return (
    <Notice
      title={t('Recording recovered')}
      message={t(
        'The app was closed. Everything up to {{time}} is safe, and the recording is paused.',
        {
          time: formatClock(live.pausedAt - live.clockShiftMs),
        },
      )}
      action={
        live.cutOff
          ? {
              label: t('I kept moving: resume and count the gap'),
              onPress: onKeptMoving,
            }
          : undefined
      }
    />
  );
}

export function LostSignalNotice({
  live,
}: {
  live: LiveRecording;
}): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { noGpsSec, bridgedM } = live.figures;
  if (noGpsSec < WORTH_TELLING_SEC) return null;
  const bridged =
    bridgedM === 0
      ? t('No distance was added for that time.')
      : t('{{distance}} was bridged in a straight line.', {
          distance: formatDistance(bridgedM, units),
        });
  const hint = t(
    'If the phone was locked, turn off battery saving for this app.',
  );
  return (
    <Notice
      tone="warning"
      title={t('GPS was lost for {{duration}}', {
        duration: formatDuration(noGpsSec),
      })}
      message={Platform.OS === 'web' ? bridged : `${bridged} ${hint}`}
      action={
        Platform.OS === 'android'
          ? {
              label: t('Battery settings'),
              onPress: () => openSystemSettings('battery'),
            }
          : undefined
      }
    />
  );
}
