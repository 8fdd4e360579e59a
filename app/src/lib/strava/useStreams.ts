import type { DetailOutcome } from '@eqt/core/api/strava';
import { ApiError } from '~/lib/api/call';
import { api } from '~/lib/api/client';
import { query } from '~/lib/query';
import { syncNow } from '~/lib/sync/scheduler';

export type StreamsOutcome = DetailOutcome | 'unlinked' | 'limit';

const OUTCOME_OF: Record<string, StreamsOutcome> = {
  strava_not_connected: 'unlinked',
  strava_reconnect: 'unlinked',
  strava_limit: 'limit',
};

/**
 * Has the server fetch an import's splits and heights from Strava. They come with the activity's row.
 * Each attempt is a query of its own, so that it shows as under way.
 */
export const useStreams = query(
  async (id: string, _attempt: number): Promise<StreamsOutcome> => {
    try {
      const { outcome } = await api('fetchStravaStreams', { id });
      if (outcome === 'stored') await syncNow();
      return outcome;
    } catch (error) {
      const outcome = error instanceof ApiError && OUTCOME_OF[error.code];
      if (!outcome) throw error;
      return outcome;
    }
  },
);
