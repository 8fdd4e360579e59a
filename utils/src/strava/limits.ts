import { DAY_MS, MINUTE_MS } from '@eqt/core/time';
import type { RequestHandler } from 'express';
import { refuse, type World } from './world';

/** Counts reads across all athletes, refused ones too, by quarter-hour and by UTC day. */
export function rateLimits(world: World): RequestHandler {
  const windows = [15 * MINUTE_MS, DAY_MS].map(lengthMs => ({
    lengthMs,
    index: 0,
    used: 0,
  }));
  return (_request, response, next) => {
    const usage = windows.map(window => {
      const index = Math.floor(world.now() / window.lengthMs);
      window.used = index === window.index ? window.used + 1 : 1;
      window.index = index;
      return window.used;
    });
    const limits = world.conditions.readLimits;
    response.set({
      'X-RateLimit-Limit': limits.map(limit => limit * 2).join(),
      'X-RateLimit-Usage': usage.join(),
      'X-ReadRateLimit-Limit': limits.join(),
      'X-ReadRateLimit-Usage': usage.join(),
    });
    if (usage.every((used, at) => used <= limits[at]!)) return next();
    refuse(response, 429, 'Rate Limit Exceeded', [
      'Application',
      'read rate limit',
      'exceeded',
    ]);
  };
}
