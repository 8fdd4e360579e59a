import { ACCOUNT_DELETED } from '@eqt/core/api/accounts';
import { Refusal } from '@eqt/core/refusal';
import { Middleware } from 'express-zod-api';
import { wasDeleted } from '../lib/accounts/deletion';
import { athleteOfToken } from '../lib/accounts/sessions';
import { servicesOf } from './services';

/** Room for a phone that sends weeks of queued writes at full speed. */
const CALLS = { name: 'calls', points: 20_000, seconds: 600 };

export const requireAthlete = new Middleware({
  security: { type: 'bearer' },
  handler: async ({ request }) => {
    const services = servicesOf(request);
    const [, token] =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const athlete = token && (await athleteOfToken(services, token));
    if (!athlete) {
      throw token && (await wasDeleted(services.db, token))
        ? new Refusal(401, ACCOUNT_DELETED, 'Your account has been deleted.')
        : new Refusal(401, 'signed_out', 'Sign in to go on.');
    }
    await services.limits.consume(CALLS, athlete.id);
    return { athlete, token };
  },
});
