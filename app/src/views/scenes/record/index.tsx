import type { ReactElement } from 'react';
import type { SceneProps } from '~/lib/routes/params';
import { useLiveRecording } from '~/lib/recorder/useLiveRecording';
import { Screen } from '~/views/components/screen';
import { Skeleton } from '~/views/components/skeleton';
import { Ready } from './ready';
import { Running } from './running';
import { useFinish } from './useFinish';
import { useLocationAccess } from './useLocationAccess';

export function RecordScene({ route }: SceneProps<'Record'>): ReactElement {
  const live = useLiveRecording();
  const { access, reload } = useLocationAccess();
  const finish = useFinish();

  if (live && access)
    return <Running {...{ live, access, finish }} onAccessAsked={reload} />;
  if (live === null && access && !finish.busy)
    return (
      <Ready
        sport={route.params?.sport}
        access={access}
        onAccessAsked={reload}
      />
    );
  return (
    <Screen quiet>
      <Skeleton />
    </Screen>
  );
}
