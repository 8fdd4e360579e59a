import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getActivity } from '~/lib/data/activities';
import { commit, readOnce } from '~/lib/data/commit';
import type { SceneProps } from '~/lib/routes/params';
import { query } from '~/lib/query';
import { openForCutting } from '~/lib/recorder/cuts';
import { EmptyState } from '~/views/components/emptyState';
import { Loaded } from '~/views/components/loaded';
import { Screen } from '~/views/components/screen';
import { ActivityGone } from '~/views/components/withActivity';
import { Editor } from './editor';

const useOpened = query(async (id: string) => ({
  recording: await commit(openForCutting, id),
  activity: await readOnce(getActivity, id),
}));

export function CutScene({ route }: SceneProps<'Cut'>): ReactElement {
  const { t } = useTranslation();
  const { id, tooFast } = route.params;
  const opened = useOpened(id);
  const { recording, activity } = opened.data ?? {};

  if (recording && activity && activity.sport !== 'strength')
    return (
      <Editor
        {...{ id, recording }}
        sport={activity.sport}
        cutsTooFast={!!tooFast}
      />
    );

  const phone = activity?.detail?.recordedOn;
  return (
    <Screen>
      <Loaded from={opened}>
        {() =>
          activity ? (
            <EmptyState
              icon="phone-portrait-outline"
              title={t('The points are on another phone')}
              message={
                phone
                  ? t(
                      'This was recorded on “{{phone}}”, and only that phone has its points. Cut it there, and the change arrives here.',
                      { phone },
                    )
                  : t(
                      'Only the phone that recorded this has its points. Cut it there, and the change arrives here.',
                    )
              }
            />
          ) : (
            <ActivityGone />
          )
        }
      </Loaded>
    </Screen>
  );
}
