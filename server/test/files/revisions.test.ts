import { stravaArchive } from '@eqt/utils/files/archive';
import { importFile } from '@eqt/utils/files/drive';
import { fitFile } from '@eqt/utils/files/fitFile';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { activities } from '../../src/lib/db/schema/activities';
import { ok } from '../support/client';
import { DAY, useStrava } from '../strava/support';
import { runAt, save } from '../support/fixtures';
import { HOUR, line, row } from './support';

const world = useStrava();

const yesterday = () => Math.floor(world.clock.now() / DAY - 1) * DAY;
const archived = (id, startMs, fields = {}) =>
  row(0, {
    id,
    startMs,
    elapsedSec: 3600,
    movingSec: 3500,
    distanceM: 10_000,
    ...fields,
  });

describe.each(['archive api', 'api archive', 'api archive api archive'])(
  '%s',
  order => {
    async function deliver(ann, rows) {
      for (const source of order.split(' ')) {
        if (source === 'api') await ann.runImport();
        else await importFile(ann, 'export.zip', stravaArchive(rows));
      }
    }

    test('a known span outlasts an empty one', async () => {
      const ann = await world.athlete();
      const start = yesterday() + 6 * HOUR;
      await save(ann, runAt(start));
      const id = ann.onStrava.upload({
        start,
        distance: 10_050,
        elapsed_time: undefined,
        moving_time: undefined,
      });
      await deliver(ann, [archived(id, start)]);
      expect(await ann.totalKm()).toBe(10);
      expect((await ann.stored()).find(each => each.origin)).toMatchObject({
        endedAt: new Date(start + HOUR).toISOString(),
        movingSec: 3500,
        distanceM: 10_050,
      });
    });

    test('a known start outlasts a hidden one', async () => {
      const ann = await world.athlete();
      const rows = [
        [6, 10_000],
        [17, 10_100],
      ].map(([hour, distanceM]) => {
        const start = yesterday() + hour * HOUR;
        const id = ann.onStrava.upload({
          start,
          distance: distanceM,
          hideStart: true,
        });
        return archived(id, start, { distanceM });
      });
      await deliver(ann, rows);
      expect(await ann.totalKm()).toBe(20.1);
    });

    test("the archive's hidden start gives way to the API's known one", async () => {
      const ann = await world.athlete();
      const start = yesterday() + 6 * HOUR;
      await deliver(ann, [
        archived(ann.onStrava.upload({ start }), yesterday() + 1000),
      ]);
      expect(await ann.stored()).toMatchObject([
        { startedAt: new Date(start).toISOString(), hiddenStart: false },
      ]);
    });
  },
);

test.each([
  ['is hidden', false],
  ["takes its track's start", true],
])(
  'an archive row at 00:00:01 %s, and matches the recording',
  async (_name, hasTrack) => {
    const ann = await world.athlete();
    const startMs = yesterday() + 6 * HOUR;
    await save(ann, runAt(startMs));
    const file = hasTrack
      ? {
          name: 'activities/1.fit',
          content: fitFile([
            { sport: 'running', segments: [line({ startMs })] },
          ]),
        }
      : undefined;
    await importFile(
      ann,
      'export.zip',
      stravaArchive([archived(1, yesterday() + 1000, { file })]),
    );
    expect(await ann.totalKm()).toBe(10);
    expect((await ann.stored()).find(each => each.origin).hiddenStart).toBe(
      !hasTrack,
    );
  },
);

test('a file that comes again is read afresh, under what the athlete has said', async () => {
  const ann = await world.athlete();
  const segments = [line({ startMs: yesterday(), speed: 4 })];
  const file = fitFile([{ segments, distanceM: 2400 }]);
  await importFile(ann, 'a.fit', file);
  const [{ id, sportGuessed }] = await ann.stored();
  expect(sportGuessed).toBe(true);
  await ok(ann.patch(`/activities/${id}`, { sport: 'ride' }));
  // As an earlier release might have misread it.
  await world.server.services.db
    .update(activities)
    .set({ distanceM: 240_000 })
    .where(eq(activities.id, id));

  await importFile(ann, 'a.fit', file);
  expect(await ann.stored()).toMatchObject([
    { sport: 'ride', sportGuessed: false, distanceM: 2400 },
  ]);
});
