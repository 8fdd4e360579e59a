import { STRAVA_RETURN } from '@eqt/core/api/strava';

export const returnPlace = (): {
  returnTo: 'phone' | 'browser';
  url: string;
} => ({
  returnTo: 'phone',
  url: STRAVA_RETURN.phone,
});
