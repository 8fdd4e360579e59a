import { SECOND_MS } from '@eqt/core/time';
import { useEffect, useRef } from 'react';
import { useProfile } from '~/util/hooks/useProfile';
import { canRecord, type LocationAccess } from '~/lib/location/access';
import { getLocationAccess } from '~/lib/location/permissions';
import { query } from '~/lib/query';
import { reconcileRecording } from '~/lib/recorder/recovery';

/** Location can be switched off from the quick settings, and no event tells the app. */
const CHECK_EVERY_MS = 3 * SECOND_MS;

const useAccess = query(getLocationAccess, { pollMs: () => CHECK_EVERY_MS });

export function useLocationAccess(): {
  access: LocationAccess | undefined;
  reload: () => void;
} {
  const { id } = useProfile();
  const { data, error, reload } = useAccess();
  const access = data ?? (error ? 'unasked' : undefined);

  // The updates do not come back by themselves when access does.
  const blocked = access !== undefined && !canRecord(access);
  const wasBlocked = useRef(false);
  useEffect(() => {
    if (wasBlocked.current && !blocked) reconcileRecording(id).catch(() => {});
    wasBlocked.current = blocked;
  }, [blocked, id]);

  return { access, reload };
}
