import { healthSchema } from '@eqt/core/api/accounts';
import { toInstant } from '@eqt/core/time';
import { publicEndpoints } from '../express/factories';
import { VERSION } from '../lib/paths';

export const getHealth = publicEndpoints.build({
  shortDescription:
    "Whether the server is ready, its clock and what it's set up for",
  output: healthSchema,
  handler: async ({ ctx: { services } }) => {
    const { db, clock, settings } = services;
    await db.execute('select 1');
    return {
      now: toInstant(clock.now()),
      version: VERSION,
      features: {
        strava: Boolean(settings.STRAVA_CLIENT_ID),
        apple: Boolean(settings.APPLE_BUNDLE_ID),
        mail: Boolean(settings.SMTP_URL),
      },
    };
  },
});
