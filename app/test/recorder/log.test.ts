import { battery } from '../support/battery';
import { clock } from '../support/clock';
import { gps } from '../support/location';
import { line } from './fixes';
import { app, phone } from './phone';

const run = (from, to) =>
  phone.carry(line({ from, fromM: 2.5 * from, seconds: to - from }));

test('the log tells of deliveries, gaps, restarts, clocks, permission and battery, and of no place', async () => {
  battery.level = 0.8;
  await phone.start();
  phone.lock();
  await run(0, 300);
  clock.errorMs = -120_000;
  battery.level = 0.77;
  await run(301, 620);
  phone.kill();
  gps.set({ permission: 'whileInUse' });
  await run(700, 730);
  await phone.open();
  await app().pauseRecording();
  const { id } = await phone.finish();
  const text = await phone.query(require('~/lib/recorder/logText').logText, id);

  for (const expected of [
    /0:00 {2}start .*system=(ios|android)/,
    /0:00 {2}battery {2}percent=80/,
    /5:05 {2}clock corrected {2}phoneSec=120/,
    /10:00 {2}deliveries {2}deliveries=120 fixes=601 unusable=0 boots=0/,
    /10:00 {2}battery {2}percent=77/,
    /11:4\d {2}task restarted/,
    /11:4\d {2}gap {2}seconds=8\d/,
    /11:4\d {2}location {2}access=whileInUse/,
    /12:10 {2}app launched/,
    /12:10 {2}paused\n/,
    /12:10 {2}deliveries .*boots=[1-9]/,
  ])
    expect(text).toMatch(expected);
  expect(text).not.toMatch(/\d\.\d{3}|lat=|lon=|2026/);
});
