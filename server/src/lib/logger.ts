import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';
import type { Settings } from './settings';

export type { Logger };

/**
 * Errors carry what logs must not: a failed query holds its parameters, and a failed
 * HTTP call its headers. So only the kind, the message and the stack are kept.
 */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...describeError(error.cause), query: error.query.slice(0, 200) };
  }
  const { name, code, message, stack } = Object(error);
  return { type: name, code, message, stack };
}

/** Log a failure as `logger.error({ err }, 'What failed')`. */
export const createLogger = (
  settings: Settings,
  destination?: DestinationStream,
): Logger =>
  pino(
    { level: settings.LOG_LEVEL, serializers: { err: describeError } },
    destination,
  );
