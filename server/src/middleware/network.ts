import { Middleware } from 'express-zod-api';
import { servicesOf } from './services';

/** Room for a club that signs up together on one network. */
const ENTRIES = { name: 'entries', points: 1000, seconds: 600 };

export const limitByNetwork = new Middleware({
  handler: async ({ request }) => {
    const network = request.ip ?? 'unknown';
    await servicesOf(request).limits.consume(ENTRIES, network);
    return { network };
  },
});
