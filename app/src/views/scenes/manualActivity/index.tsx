import { hasTypedFigures } from '@eqt/core/activities/correction';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SceneProps } from '~/lib/routes/params';
import { WithActivity } from '~/views/components/withActivity';
import { EntryForm } from './form';
import { RedateForm } from './redateForm';

/** Adds a run or a ride by hand, or corrects the one with `id`. */
export function ManualActivityScene({
  route,
  navigation,
}: SceneProps<'ManualActivity'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: t('Edit activity') });
  }, [id, navigation, t]);

  if (!id) return <EntryForm />;
  return (
    <WithActivity id={id}>
      {activity =>
        hasTypedFigures(activity) ? (
          <EntryForm activity={activity} />
        ) : (
          <RedateForm activity={activity} />
        )
      }
    </WithActivity>
  );
}
