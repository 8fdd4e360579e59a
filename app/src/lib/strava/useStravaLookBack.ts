import { useOnForeground } from '~/hooks/useOnForeground';
import { api } from '~/lib/api/client';

/** Asks the server for what reached Strava while the app was closed. It arrives with a later pull. */
export function useStravaLookBack(): void {
  useOnForeground(() => {
    // Offline, the next opening asks again, and looks back as far as it must.
    api('lookBackOnStrava').catch(() => {});
  });
}
