import { toInstant } from '@eqt/core/time';
import { decodeRoute } from '@eqt/core/track/line';
import fc from 'fast-check';
import { expectWithin, line, START, trailFix } from './fixes';
import { app, ATHLETE, phone } from './phone';

const at = second => START + second * 1000;
const { finish } = phone;
const cuts = () => require('~/lib/recorder/cuts');
const saved = id => phone.query(app().getActivity, id);
const edit = (id, fields) =>
  phone.query(require('~/lib/data/activityWrites').changeActivity, id, fields);
const between = ([fromM, toM]) => ({ from: { atM: fromM }, to: { atM: toM } });
const sum = (items, name) =>
  items.reduce((total, item) => total + item[name], 0);

async function cut(id, ...stretches) {
  await phone.query(cuts().saveCuts, id, stretches.map(between));
  return saved(id);
}

/** 2 km in 500 s, a shuttle for 1.5 km in 100 s, and 6 km in 1,500 s. */
async function runWithShuttle() {
  await phone.start();
  await phone.deliver([
    ...line({ seconds: 500, speed: 4 }),
    ...line({ from: 501, fromM: 2015, seconds: 99, speed: 15 }),
    ...line({ from: 601, fromM: 3504, seconds: 1499, speed: 4 }),
  ]);
}

describe('a run with a shuttle in it', () => {
  beforeEach(runWithShuttle);

  test('is cut at Finish to the distance that was offered, and the cut can be undone', async () => {
    const [{ fromM, toM }] = phone.live().outline().fast.impossible;
    const activity = await finish({ without: 'impossible' });
    const { id, distanceM, movingSec, polyline, detail, pauses } = activity;
    expect(distanceM).toBeCloseTo(9500 - (toM - fromM), 1);
    expectWithin(distanceM, 8000, 20);
    expectWithin(movingSec, 2000, 5);
    expect(activity.endedAt).toBe(toInstant(at(2100)));
    expect(pauses).toHaveLength(1);
    expect(decodeRoute(polyline, detail)).toHaveLength(2);
    for (const split of detail.kmSplits.slice(0, 7))
      expectWithin(split.movingSec, 250, 3);

    const opened = await phone.query(cuts().openForCutting, id);
    expect(opened.cuts).toHaveLength(1);
    expect(await cut(id)).toMatchObject({
      distanceM: expect.closeTo(9500, 1),
      movingSec: 2100,
      pauses: [],
    });
  });

  test('leaves the cut out of challenge windows and of the exported points', async () => {
    const { id } = await finish({ without: 'impossible' });
    const { recordedDistanceM } = require('~/lib/recorder/recordedDistance');
    const span = { sport: 'run', from: at(250), to: at(850) };
    expectWithin(await phone.query(recordedDistanceM, span), 2000, 20);
    const segments = await require('~/lib/recorder/segments').recordedSegments(
      ATHLETE,
      id,
    );
    expect(segments).toHaveLength(2);
    expectWithin(segments.flat().length, 2000, 6);
  });

  test('points to the shuttle until it is cut', async () => {
    const { id } = await finish();
    const tooFastFrom = async () =>
      (await phone.query(cuts().recordedHere, id)).tooFastFrom;
    expectWithin(await tooFastFrom(), at(500), 3000);
    await cut(id, [2000, 3500]);
    expect(await tooFastFrom()).toBeNull();
  });

  test('starts later and ends earlier when its ends are cut, on the day that it was moved to', async () => {
    const { id } = await finish();
    await edit(id, { startedAt: toInstant(at(-86_400)) });
    const activity = await cut(id, [0, 1000], [8500, 9500]);
    expectWithin(Date.parse(activity.startedAt), at(250 - 86_400), 1000);
    expectWithin(Date.parse(activity.endedAt), at(1850 - 86_400), 1000);
    expect((await cut(id)).startedAt).toBe(toInstant(at(-86_400)));
  });

  test('is cut by an edit that names neither title nor sport', async () => {
    const { id } = await finish();
    expect(Object.keys((await cut(id, [2000, 3500])).editedAt).sort()).toEqual([
      'distanceM',
      'elapsedSec',
      'elevGainM',
      'movingSec',
      'track',
    ]);
  });

  test('cannot be cut away whole', async () => {
    const { id } = await finish();
    await expect(cut(id, [0, 5000], [5000, 9500])).rejects.toThrow(
      'Nothing would be left',
    );
    expectWithin((await saved(id)).distanceM, 9500, 1);
  });

  test('is measured again when another filter made its legs', async () => {
    const { id } = await finish();
    await app().transact(sql =>
      sql.execAsync(
        'DELETE FROM recording_outlines; UPDATE recording_legs SET moving_sec = NULL',
      ),
    );
    expectWithin((await cut(id, [2000, 3500])).movingSec, 2000, 5);
  });
});

test('silence before Finish goes with a cut end, and comes back with it', async () => {
  await phone.start();
  await phone.deliver(line({ seconds: 400 }));
  phone.at(900);
  const { id } = await finish();
  expect((await cut(id, [900, 1000])).detail.noGpsSec).toBe(0);
  expect((await cut(id)).detail.noGpsSec).toBe(500);
});

test('whatever is cut, the preview is what is saved, the splits add up, and undoing restores it all', async () => {
  await phone.start();
  await phone.deliver(Array.from({ length: 900 }, (_, s) => trailFix(s)));
  await app().pauseRecording();
  phone.at(1000);
  await app().resumeRecording();
  await phone.deliver(
    Array.from({ length: 1500 }, (_, s) =>
      trailFix(s + (s < 700 ? 1000 : 1200)),
    ),
  );
  const whole = await finish();
  const { id } = whole;

  const edges = fc.uniqueArray(fc.integer({ min: 0, max: 20 }), {
    minLength: 2,
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(edges, async twentieths => {
      const ends = [...twentieths]
        .sort((a, b) => a - b)
        .map(n => (n * whole.distanceM) / 20);
      const stretches = ends.flatMap((atM, i) =>
        i % 2 ? [[ends[i - 1], atM]] : [],
      );
      const keptM = stretches.reduce(
        (left, [fromM, toM]) => left - (toM - fromM),
        whole.distanceM,
      );
      fc.pre(keptM > 1);
      const preview = await phone.query(
        cuts().previewCuts,
        id,
        stretches.map(between),
      );
      const { distanceM, movingSec, elevGainM, detail, polyline } = await cut(
        id,
        ...stretches,
      );
      expect([distanceM, movingSec, elevGainM]).toEqual([
        preview.distanceM,
        Math.round(preview.movingSec),
        preview.elevGainM,
      ]);
      expectWithin(distanceM, keptM, 0.1);
      for (const splits of [detail.kmSplits, detail.mileSplits])
        for (const name of ['distanceM', 'movingSec', 'elevGainM'])
          expectWithin(sum(splits, name), preview[name], 0.5);
      expectWithin(detail.heights.at(-1)[0], keptM, 1);
      expect(decodeRoute(polyline, detail).length).toBeGreaterThan(0);
    }),
    { numRuns: 25, seed: 14 },
  );

  const { editedAt: _, detail, ...restored } = await cut(id);
  expect(whole).toMatchObject({
    ...restored,
    distanceM: expect.closeTo(restored.distanceM, 6),
    elevGainM: expect.closeTo(restored.elevGainM, 6),
    polyline: expect.any(String),
  });
  expect(detail.kmSplits).toEqual(whole.detail.kmSplits);
  expect(detail.bridgedM).toBeCloseTo(whole.detail.bridgedM, 6);
  expect(detail.noGpsSec).toBeCloseTo(whole.detail.noGpsSec, 6);
  expect(decodeRoute(restored.polyline, detail)).toEqual(
    decodeRoute(whole.polyline, whole.detail),
  );
});

describe('a ride recorded as a run, with a kilometre of no GPS', () => {
  const sport = () => require('~/lib/recorder/sport');

  beforeEach(async () => {
    await phone.start();
    await phone.deliver([
      ...line({ seconds: 375, speed: 8 }),
      ...line({ from: 500, fromM: 4000, seconds: 375, speed: 8 }),
    ]);
  });

  test('is 7 km when it is finished as a ride', async () => {
    expect(await finish({ sport: 'ride' })).toMatchObject({
      sport: 'ride',
      title: expect.stringMatching(/ ride$/),
      distanceM: expect.closeTo(7000, -1),
    });
  });

  test("follows a later change of sport, with a default title but not the athlete's own", async () => {
    const { id, distanceM } = await finish();
    expectWithin(distanceM, 6000, 5);
    await phone.query(sport().changeSport, id, 'ride');
    expect(await saved(id)).toMatchObject({
      title: expect.stringMatching(/ ride$/),
      distanceM: expect.closeTo(7000, -1),
    });
    await edit(id, { title: 'Commute' });
    await phone.query(sport().changeSport, id, 'run');
    expect(await saved(id)).toMatchObject({
      title: 'Commute',
      distanceM: expect.closeTo(distanceM, 6),
    });
  });

  test('keeps its cut through a change of sport', async () => {
    const { id } = await finish();
    await cut(id, [5000, 6000]);
    await phone.query(sport().changeSport, id, 'ride');
    expectWithin((await saved(id)).distanceM, 6000, 5);
  });

  test('keeps a distance that the athlete typed', async () => {
    const { id } = await finish();
    await edit(id, { distanceM: 12_000 });
    await phone.query(sport().changeSport, id, 'ride');
    expect((await saved(id)).distanceM).toBe(12_000);
    expect(await phone.query(sport().recordingsOfAnotherSport)).toEqual([]);
  });
});
