import type { Request } from 'express';
import { Middleware } from 'express-zod-api';
import type { Services } from '../lib/services';

export const servicesOf = (request: Request): Services =>
  request.app.locals.services;

export const withServices = new Middleware({
  handler: async ({ request, response }) => ({
    services: servicesOf(request),
    request,
    response,
  }),
});
