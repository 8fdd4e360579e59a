import { STRAVA_RETURN } from '@eqt/core/api/strava';
import { maybeCompleteAuthSession } from 'expo-web-browser';

// The pop-up loads the app too. There, this hands Strava's answer to the window that opened it.
maybeCompleteAuthSession();

export const returnPlace = (): {
  returnTo: 'phone' | 'browser';
  url: string;
} => ({
  returnTo: 'browser',
  url: window.location.origin + STRAVA_RETURN.browser,
});
