import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { ListRow } from '~/views/components/list/row';

const ANDROID_12 = 31;

/** Android delays a scheduled notification unless the athlete allows exact alarms. */
export function ExactAlarmRow(): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return null;
  return (
    <ListRow
      icon="alarm-outline"
      title={t('Allow alarms, for alerts on the minute')}
      subtitle={t(
        'Without that, Android may warn you after a window has closed.',
      )}
      onPress={() =>
        Linking.sendIntent(
          'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
        ).catch(Linking.openSettings)
      }
    />
  );
}
