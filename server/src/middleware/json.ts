import { Refusal } from '@eqt/core/refusal';
import type { RequestHandler } from 'express';

/** Any other body would be read as an empty one, and refused for the wrong reason. */
export const requireJsonBody: RequestHandler = (request, _response, next) => {
  const hasBody = Number(request.headers['content-length']) > 0;
  if (hasBody && !request.is('json') && request.path !== '/imports/file') {
    throw new Refusal(
      415,
      'not_json',
      'Send the body as JSON, with "Content-Type: application/json".',
    );
  }
  next();
};
