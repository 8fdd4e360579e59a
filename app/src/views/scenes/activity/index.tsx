import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivity } from '~/hooks/useRows';
import type { SceneProps } from '~/lib/nav/params';
import { EmptyState } from '~/views/components/emptyState';
import { Loaded } from '~/views/components/loaded';
import { Screen } from '~/views/components/screen';
import { ActivityPage } from './page';

/** Both the summary after Finish and the detail of any activity. */
export function ActivityScene({
  route,
  navigation,
}: SceneProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const { id, justFinished } = route.params;
  const activity = useActivity(id);

  useLayoutEffect(() => {
    if (justFinished) navigation.setOptions({ title: t('Summary') });
  }, [justFinished, navigation, t]);

  if (activity.data)
    return (
      <ActivityPage
        key={id}
        activity={activity.data}
        justFinished={justFinished}
      />
    );
  return (
    <Screen>
      <Loaded from={activity}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('This activity is gone')}
            message={t('It was deleted, here or on another phone.')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
