import type { Database } from './db/types';
import type { Logger } from './logger';

export type Live = {
  wake(athleteIds: string[]): void;
  close(): Promise<void>;
};

export const openLive: (
  parts: Pick<Database, 'db' | 'listen'> & { logger: Logger },
) => Promise<Live> = async () => ({ wake: () => {}, close: async () => {} });
