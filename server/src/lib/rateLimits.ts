import { DAY_MS } from '@eqt/core/time';
import createHttpError from 'http-errors';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './db/types';
import { digest } from './secrets';
import type { Settings } from './settings';

export type RateLimit = { name: string; points: number; seconds: number };

export type RateLimits = {
  /** Counts one use by `key`, and refuses with a 429 past the limit. */
  consume(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
  prune(): Promise<void>;
};

function tooManyRequests({ msBeforeNext }: RateLimiterRes): Error {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  return createHttpError(
    429,
    `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
    { headers: { 'Retry-After': String(seconds) } },
  );
}

export function createRateLimits(
  { query }: Database,
  settings: Settings,
): RateLimits {
  const limiter = (limit: RateLimit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: { query },
      storeType: 'client',
      schemaName: 'limits',
      tableName: 'counts',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.points * settings.RATE_LIMIT_FACTOR,
      duration: limit.seconds,
    });
  return {
    async consume(limit, key) {
      try {
        await limiter(limit).consume(digest(key));
      } catch (error) {
        throw error instanceof RateLimiterRes ? tooManyRequests(error) : error;
      }
    },
    async reset(limit, key) {
      await limiter(limit).delete(digest(key));
    },
    async prune() {
      await query({
        // No limit lasts two days, so a later expiry came from a clock that was ahead.
        text: 'delete from limits.counts where expire not between $1 and $2',
        values: [Date.now(), Date.now() + 2 * DAY_MS],
      });
    },
  };
}
