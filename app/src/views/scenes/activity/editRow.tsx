import { hasTypedFigures } from '@eqt/core/activities/correction';
import type { Activity } from '@eqt/core/api/activities';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editRouteOf } from '~/lib/routes/editRoute';
import { ListRow } from '~/views/components/list/row';

/** An import with a route has nothing to type: its source has the word on it. */
export function EditRow({
  activity,
}: {
  activity: Activity;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTyped = useMemo(() => hasTypedFigures(activity), [activity]);
  if (!isTyped && activity.origin) return null;
  const fields =
    activity.sport === 'strength'
      ? t('Sets, day and time')
      : isTyped
        ? t('Distance, time, climb and day')
        : t('Day and start time');
  return (
    <ListRow
      icon="create-outline"
      title={t('Edit')}
      subtitle={fields}
      onPress={() => navigation.navigate(...editRouteOf(activity))}
    />
  );
}
