import type { Clock } from './clock';
import type { Database, Db } from './db/types';
import type { Jobs } from './jobs';
import type { Live } from './live';
import type { Locks } from './locks';
import type { Logger } from './logger';
import type { RateLimits } from './rateLimits';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/** What endpoints and jobs work with. Inside a transaction use its `tx`, and no service that queries. */
export type Services = {
  settings: Settings;
  /** `PUBLIC_URL`, or else the address that the server listens on. */
  publicUrl: string;
  clock: Clock;
  logger: Logger;
  db: Db;
  transaction: Database['transaction'];
  jobs: Jobs;
  locks: Locks;
  limits: RateLimits;
  secrets: Secrets;
  live: Live;
};
