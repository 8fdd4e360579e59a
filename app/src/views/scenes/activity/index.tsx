import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SceneProps } from '~/lib/routes/params';
import { WithActivity } from '~/views/components/withActivity';
import { ActivityPage } from './page';

/** Both the summary after Finish and the detail of any activity. */
export function ActivityScene({
  route,
  navigation,
}: SceneProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const { id, justFinished } = route.params;

  useLayoutEffect(() => {
    if (justFinished) navigation.setOptions({ title: t('Summary') });
  }, [justFinished, navigation, t]);

  return (
    <WithActivity id={id}>
      {activity => <ActivityPage key={id} {...{ activity, justFinished }} />}
    </WithActivity>
  );
}
