import { STATUS_CODES } from 'node:http';
import { Refusal } from '@eqt/core/refusal';
import type { Request, Response } from 'express';
import { InputValidationError } from 'express-zod-api';
import { isHttpError } from 'http-errors';
import { z } from 'zod';
import { servicesOf } from '../middleware/services';

export const BODY_LIMIT_MB = 2;
const ISSUES_SHOWN = 5;

const BODY_PROBLEMS: Record<string, string> = {
  'entity.parse.failed': 'The body is not a valid JSON object.',
  'entity.too.large': `The body is larger than ${BODY_LIMIT_MB} MB.`,
};

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const problem = message.endsWith('received undefined')
    ? 'is missing'
    : message.replace(/^Invalid input: /, '');
  return path.length ? `${z.core.toDotPath(path)}: ${problem}` : problem;
}

function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof InputValidationError) {
    const issues = error.cause.issues.slice(0, ISSUES_SHOWN).map(describeIssue);
    return new Refusal(400, 'invalid_input', issues.join('; '));
  }
  if (error instanceof URIError) {
    return new Refusal(400, 'invalid_input', 'The address is malformed.');
  }
  if (isHttpError(error) && error.expose) {
    return new Refusal(
      error.status,
      STATUS_CODES[error.status]!.toLowerCase().replace(/\W+/g, '_'),
      BODY_PROBLEMS[error.type] ?? error.message,
    );
  }
  return null;
}

export function sendError(
  error: unknown,
  request: Request,
  response: Response,
): void {
  const refusal = asRefusal(error);
  if (!refusal) {
    servicesOf(request).logger.error(
      { err: error, method: request.method, route: request.route?.path },
      'A request failed',
    );
  }
  if (response.headersSent) return void response.destroy();
  if (isHttpError(error) && error.headers) response.set(error.headers);
  if (refusal?.retryAfterSec)
    response.set('Retry-After', String(refusal.retryAfterSec));
  response.status(refusal?.status ?? 500).json({
    error: {
      code: refusal?.code ?? 'server_error',
      message: refusal?.message ?? 'The server could not do that. Try again.',
    },
  });
}
