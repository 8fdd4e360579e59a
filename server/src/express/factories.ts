import { errorBodySchema } from '@eqt/core/api/common';
import { EndpointsFactory, ResultHandler } from 'express-zod-api';
import { requireAthlete } from '../middleware/athlete';
import { withServices } from '../middleware/services';
import { sendError } from './errors';

/** The output as it is, with no envelope. A handler that has answered by itself, as with a redirect, is left alone. */
export const plainJson = new ResultHandler({
  positive: output => output,
  negative: {
    statusCode: [400, 401, 403, 404, 409, 413, 429],
    schema: errorBodySchema,
  },
  handler: ({ error, output, request, response }) => {
    if (error) sendError(error, request, response);
    else if (!response.headersSent) response.json(output);
  },
});

export const publicEndpoints = new EndpointsFactory(plainJson).addMiddleware(
  withServices,
);

export const signedInEndpoints = publicEndpoints.addMiddleware(requireAthlete);
