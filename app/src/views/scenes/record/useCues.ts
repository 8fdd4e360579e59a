import type { DistanceSport } from '@eqt/core/api/common';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { getCueSettings } from '~/lib/cues/settings';
import { gateway } from '~/lib/notifications/gateway';
import { localQuery } from '~/lib/query';
import { useActiveEnrollments } from '~/lib/quests/queries';

export const useCueSettings = localQuery(['note'], getCueSettings);

/**
 * Asks to show notifications before Start, so that no dialog holds that up. Android needs them for
 * the recording's own, and iOS only once there is a checkpoint to announce. A refusal stops nothing.
 */
export function useAskToNotify(sport: DistanceSport, allowed: boolean): void {
  const alerts = useCueSettings().data?.alerts;
  const hasQuest = useActiveEnrollments().data?.some(
    enrollment => enrollment.sport === sport,
  );
  const wanted =
    Platform.OS === 'android' || (Platform.OS === 'ios' && alerts && hasQuest);
  useEffect(() => {
    if (allowed && wanted) gateway.register().catch(() => {});
  }, [allowed, wanted]);
}
