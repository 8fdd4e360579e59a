import { useOnForeground } from '~/hooks/useOnForeground';
import { useProfile } from '~/util/hooks/useProfile';
import { navigationRef } from '../routes/ref';
import { reconcileRecording } from '../recorder/recovery';

/** Opens the app on a recording that an earlier process left open. */
export function useRecordingRecovery(): void {
  const { id } = useProfile();
  useOnForeground(() =>
    reconcileRecording(id).then(
      found => found && navigationRef.navigate('Record'),
      // Start tries again, and shows the failure.
      () => {},
    ),
  );
}
