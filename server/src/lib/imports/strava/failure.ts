import { Refusal } from '@eqt/core/refusal';
import { MINUTE_MS, SECOND_MS } from '@eqt/core/time';

const LIMIT_PERIOD_MS = 15 * MINUTE_MS;

/** Never a 401: the app takes that to mean that its own session has ended. */
const FAILURES = {
  unconfigured: [
    409,
    'strava_not_configured',
    'This server has no Strava keys. You can still import an archive or files.',
  ],
  unlinked: [409, 'strava_not_connected', 'Connect Strava first.'],
  revoked: [
    409,
    'strava_reconnect',
    'Strava no longer accepts this connection. Reconnect Strava.',
  ],
  scope: [
    409,
    'strava_reconnect',
    'Reconnect Strava, and leave "View data about your activities" ticked.',
  ],
  badCode: [
    400,
    'strava_code_invalid',
    'Strava did not accept this approval. Connect again.',
  ],
  unavailable: [
    503,
    'strava_unavailable',
    'Strava import is unavailable: Strava is refusing this server. Whoever runs it can mend that, and your connection stays.',
  ],
  sealed: [
    503,
    'strava_unavailable',
    'Strava import is unavailable: this server was started with the wrong secret key. Whoever runs it can mend that, and your connection stays.',
  ],
  limit: [
    429,
    'strava_limit',
    'Strava is over its limit of calls. Try again later.',
  ],
  outage: [503, 'strava_down', 'Strava is not answering. Try again later.'],
} as const;

export type FailureKind = keyof typeof FAILURES;

export class StravaFailure extends Refusal {
  constructor(
    readonly kind: FailureKind,
    /** `until` is when a limit lifts, as seen at `now`. `cause` is for the operator's log, and holds no secret. */
    readonly detail: { until?: number; now?: number; cause?: string } = {},
  ) {
    const [status, code, message] = FAILURES[kind];
    const { now = 0, until = now + LIMIT_PERIOD_MS } = detail;
    const retryAfterSec =
      kind === 'limit' ? Math.ceil((until - now) / SECOND_MS) : undefined;
    super(status, code, message, retryAfterSec);
  }
}

export const failedWith = (
  error: unknown,
  ...kinds: FailureKind[]
): error is StravaFailure =>
  error instanceof StravaFailure && kinds.includes(error.kind);
