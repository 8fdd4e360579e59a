import type { Activity } from '@eqt/core/api/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivity } from '~/hooks/useRows';
import { EmptyState } from '../emptyState';
import { Loaded } from '../loaded';
import { Screen } from '../screen';

interface Props {
  id: string;
  children: (activity: Activity) => ReactElement;
}

export function ActivityGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trash-outline"
      title={t('This activity is gone')}
      message={t('It was deleted, here or on another phone.')}
    />
  );
}

/** A screen about one activity, which may be loading or gone. */
export function WithActivity({ id, children }: Props): ReactElement {
  const activity = useActivity(id);
  if (activity.data) return children(activity.data);
  return (
    <Screen>
      <Loaded from={activity}>{() => <ActivityGone />}</Loaded>
    </Screen>
  );
}
