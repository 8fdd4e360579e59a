import { formatDistance } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { useLiveRecording } from '~/lib/recorder/useLiveRecording';
import { Button } from '~/views/components/button';
import { Notice } from '~/views/components/notice';

/** Leads to Record: to start, or back to the recording that is open. */
export function StartButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const live = useLiveRecording();
  const open = (): void => navigation.navigate('Record');
  if (!live) return <Button icon="play" label={t('Start')} onPress={open} />;

  const distance = formatDistance(live.figures.distanceM, units);
  return (
    <>
      {live.unsaved && (
        <Notice
          tone="error"
          message={t(
            "Your recording can't be saved. Open it to see what to do.",
          )}
        />
      )}
      {live.pausedAt === null ? (
        <Button
          icon="radio-button-on"
          label={t('Recording: {{distance}}', { distance })}
          onPress={open}
        />
      ) : (
        <Button
          icon="pause-circle"
          label={t('Paused: {{distance}}', { distance })}
          onPress={open}
        />
      )}
    </>
  );
}
