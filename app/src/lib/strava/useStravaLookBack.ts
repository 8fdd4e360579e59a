import { emptySchema } from '@eqt/core/api/common';
import { useOnForeground } from '~/hooks/useOnForeground';
import { request } from '~/lib/api/client';

/** Asks the server for what reached Strava while the app was closed. It arrives with a later pull. */
export function useStravaLookBack(): void {
  useOnForeground(() => {
    // Offline, the next opening asks again, and looks back as far as it must.
    request({ method: 'POST', path: '/strava/look-back' }, emptySchema).catch(
      () => {},
    );
  });
}
