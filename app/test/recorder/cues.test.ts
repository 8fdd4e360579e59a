import { setTimeout as sleep } from 'node:timers/promises';
import { Vibration } from 'react-native';
import { speaker } from '../support/audio';
import { centre } from '../support/notifications';
import { fixAt, line } from './fixes';
import { app, phone } from './phone';
import { join } from './quests';

// On this shorter target, Lyon Ridge lies at 207 m, Red Star Ridge at 317 m and the finish at 2,016 m.
const joinRace = () =>
  phone.query(join, 'Western States 100', { target: 2015.7 });

const choose = settings =>
  phone.query(require('~/lib/cues/settings').changeCueSettings, settings);

const run = (from, to, every = 1) =>
  phone.carry(line({ from, fromM: 2.5 * from, seconds: to - from, every }));

/** What was said, once the app has let go of the speaker. */
const heard = async () => {
  do await sleep(5);
  while (speaker.active);
  return speaker.words();
};

beforeEach(async () => {
  centre.wipe();
  speaker.wipe();
  app();
  await require('~/lib/notifications/gateway').gateway.register();
  await phone.start();
  phone.lock();
});

test('a checkpoint buzzes and notifies within a delivery of being reached, once, and in silence', async () => {
  await joinRace();
  await run(0, 80);
  expect(centre.titles()).toEqual([]);
  await run(81, 85);
  expect(centre.shown).toMatchObject([
    {
      content: {
        title: 'You reached Lyon Ridge',
        body: 'Western States 100: 0.1 km to Red Star Ridge',
        data: { push: { destination: { screen: 'Record' } } },
      },
    },
  ]);
  await run(86, 120);
  expect(centre.shown).toHaveLength(1);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(await heard()).toEqual([]);
});

test('restarts repeat no cue and swallow none', async () => {
  await joinRace();
  await choose({ speech: true });
  await run(0, 90);
  await heard();
  phone.kill();
  await run(95, 140, 5);
  phone.kill();
  await phone.open();
  await app().resumeRecording();
  await run(141, 150);

  expect(centre.titles()).toEqual([
    'You reached Lyon Ridge',
    'You reached Red Star Ridge',
  ]);
  expect(await heard()).toEqual([
    'You reached Lyon Ridge. 0.1 kilometres to Red Star Ridge.',
    'You reached Red Star Ridge. 0.2 kilometres to Duncan Canyon.',
  ]);
});

test('after lost signal only the furthest stop is announced, here the finish', async () => {
  await joinRace();
  await run(0, 20);
  await run(820, 850);
  expect(centre.titles()).toEqual(['Finish line: Western States 100']);
});

test('what an earlier activity passed is not announced, and nor is a quest of another sport', async () => {
  await joinRace();
  await choose({ alerts: false });
  await run(0, 100);
  await phone.finish();
  await choose({ alerts: true });
  for (const [sport, from] of [
    ['ride', 200],
    ['run', 400],
  ]) {
    expect(centre.titles()).toEqual([]);
    phone.at(from);
    await phone.open();
    await phone.start(sport);
    await run(from, from + 10);
    expect(centre.titles()).toEqual([]);
    await run(from + 11, from + 40);
    await phone.finish();
  }
  expect(centre.titles()).toEqual(['You reached Red Star Ridge']);
});

test('each chosen distance is spoken over lowered music, which then comes back', async () => {
  await phone.query(join, 'Western States 100');
  await choose({ speech: true, every: { of: 'distance', amount: 1 } });
  await run(0, 820, 5);

  expect(await heard()).toEqual([
    '1 kilometre, 6 minutes. 15.6 to Lyon Ridge.',
    '2 kilometres, 13 minutes. 14.6 to Lyon Ridge.',
  ]);
  expect(speaker.heard.every(({ ducked }) => ducked)).toBe(true);
  expect(speaker.isDucking()).toBe(false);
  expect(centre.titles()).toEqual([]);
});

test('each chosen time is spoken in miles too, but not during a pause', async () => {
  await phone.query(require('~/lib/data/storage').storeRows, 'profile', [
    { units: 'mi' },
  ]);
  await choose({ speech: true, every: { of: 'time', amount: 30 } });
  await run(0, 3500, 20);
  await app().pauseRecording();
  await run(3520, 3700, 20);
  expect(await heard()).toEqual(['2.7 miles, 30 minutes.']);

  await phone.open();
  await app().resumeRecording();
  await run(3705, 3710, 5);
  expect((await heard())[1]).toBe('5.4 miles, 1 hour 1 minute.');
});

test('a phone with no voice records on, and its log says why it was silent', async () => {
  speaker.hasVoice = false;
  await choose({ speech: true, every: { of: 'distance', amount: 1 } });
  await run(0, 420, 10);
  await heard();
  expect(speaker.isDucking()).toBe(false);
  const { id, distanceM } = await phone.finish();
  expect(distanceM).toBeCloseTo(1050, -1);
  expect(
    await phone.query(require('~/lib/recorder/logText').logText, id),
  ).toContain('speech failed');
});

test('a minute of useless fixes is reported to the pocket, once', async () => {
  const vague = (from, to) =>
    phone.carry(
      line({ from, seconds: to - from }).map(fix => ({
        ...fix,
        accuracyM: 80,
      })),
    );
  await vague(0, 55);
  expect(centre.titles()).toEqual([]);
  await vague(56, 200);
  await run(201, 220);
  await vague(221, 300);
  expect(centre.titles()).toEqual(['GPS is too weak to measure distance']);
});

test('a recording that the task gives up on says that it is paused', async () => {
  await run(0, 20);
  phone.kill();
  await phone.deliver([fixAt(9000, 5000)]);
  expect(centre.titles()).toEqual(['Your recording is paused']);
});
