import { afterAll, expect, test } from 'vitest';
import { startMortalServer } from './simulation/server';
import { BACKUP_DAY, RESTORE_DAY, tellStory } from './simulation/story';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 20);
const AT_ONCE = 5;

const server = await startMortalServer();
afterAll(server.close);

/** The stories under way wait for each other on two days, when the operator acts. */
function backUpAndRestore(met) {
  const meeting = act => {
    const waiting = [];
    return () =>
      new Promise(resolve => {
        if (waiting.push(resolve) < AT_ONCE) return;
        const done = act();
        waiting.forEach(go => go(done));
      });
  };
  const days = {
    [BACKUP_DAY]: meeting(server.backUp),
    [RESTORE_DAY]: meeting(server.restore),
  };
  met.restore = (met.restore ?? 0) + 1;
  return async day => days[day]?.();
}

test(
  `two phones and the server agree after ${SEEDS} stories of faults, kills and restores`,
  { timeout: SEEDS * 20_000 },
  async () => {
    const met = {};
    for (let first = 1; first <= SEEDS; first += AT_ONCE) {
      const dawnOf = first % 20 === 1 ? backUpAndRestore(met) : undefined;
      await Promise.all(
        Array.from({ length: AT_ONCE }, (_, index) =>
          tellStory(first + index, server, met, dawnOf).catch(error => {
            error.message = `Seed ${first + index}: ${error.message}`;
            throw error;
          }),
        ),
      );
    }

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
        'restore',
      ]),
    );
  },
);
