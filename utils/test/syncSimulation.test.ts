import { afterAll, expect, test, vi } from 'vitest';
import { startMortalServer } from './simulation/server';
import { tellStory } from './simulation/story';

vi.mock('~/lib/location/updates', () => ({}));

const SEEDS = Number(process.env.SYNC_SEEDS ?? 20);
const AT_ONCE = 5;

const server = await startMortalServer();
afterAll(server.close);

test(
  `two phones and the server agree after ${SEEDS} stories of faults and kills`,
  { timeout: SEEDS * 20_000 },
  async () => {
    const met = {};
    let next = 1;
    async function tellStories() {
      while (next <= SEEDS) {
        const seed = next++;
        await tellStory(seed, server, met).catch(error => {
          error.message = `Seed ${seed}: ${error.message}`;
          throw error;
        });
      }
    }
    await Promise.all(Array.from({ length: AT_ONCE }, tellStories));

    console.log(met);
    expect(Object.keys(met)).toEqual(
      expect.arrayContaining([
        'droppedRequest',
        'lostReply',
        'repeat',
        'endedSession',
        'serverFault',
        'phoneKill',
        'serverKill',
      ]),
    );
  },
);
