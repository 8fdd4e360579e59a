import { useEffect, type ReactElement } from 'react';
import { useProfile } from '~/util/hooks/useProfile';
import { useReopenOffer } from '~/hooks/useReopenOffer';
import { FinishMoment } from '~/views/components/finishMoment';
import { NotificationBanner } from '~/views/components/notificationBanner';
import { useChallengeReporter } from '../challenges/useChallengeReporter';
import { useNotifications } from '../notifications/useNotifications';
import { useRecordingRecovery } from './useRecordingRecovery';
import { useDeadlines } from '../quests/useDeadlines';
import { useSportFollower } from '../recorder/useSportFollower';
import { useStravaLookBack } from '../strava/useStravaLookBack';
import { useSync } from '../sync/useSync';
import { clearCopies } from '../upload/copies';

/** What runs for a signed-in athlete, whichever screen is open. */
export function Shell(): ReactElement {
  useSync(useProfile().id);
  useRecordingRecovery();
  useSportFollower();
  useDeadlines();
  useReopenOffer();
  useChallengeReporter();
  useNotifications();
  useStravaLookBack();
  useEffect(clearCopies, []);
  return (
    <>
      <FinishMoment />
      <NotificationBanner />
    </>
  );
}
