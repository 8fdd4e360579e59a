import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { challengeTemplateSchema } from '../src/api/challenges';
import { challengeTemplates } from '../src/catalogue/challenges';
import { cancelAttempt, startAttempt } from '../src/challenges/attempts';
import { challengeBadge, judgeAttempt } from '../src/challenges/judge';
import { applyProof } from '../src/challenges/proof';
import { windowAt, windowSchedule } from '../src/challenges/windows';
import { HOUR_MS, toInstant } from '../src/time';

const [miles, untilFailure, sixLoops] = challengeTemplates;
const START = Date.parse('2027-03-27T22:00:00Z');
const hour = hours => START + hours * HOUR_MS;

const begin = (
  template,
  { at = 0, now = at, others = [], id = `from ${at}` } = {},
) =>
  startAttempt({
    id,
    userId: 'u',
    templateId: template.id,
    startAt: toInstant(hour(at)),
    others,
    now: hour(now),
  });
const loop = (index, at = index - 0.2) => ({
  index,
  doneM: 0,
  measuredAt: null,
  loopMarkedAt: toInstant(hour(at)),
});
const ran = (index, doneM, at) => ({
  index,
  doneM,
  measuredAt: toInstant(hour(at)),
  loopMarkedAt: null,
});
const prove = (attempt, proof, now, others = []) =>
  applyProof(judgeAttempt(attempt, hour(now)), proof, others, hour(now));
const refusal = code => expect.objectContaining({ code });

test('the bundled templates fit the schema', () => {
  expect(
    challengeTemplateSchema
      .array()
      .parse(challengeTemplates)
      .map(one => one.totalWindows),
  ).toEqual([12, null, 6, 12, 24]);
});

describe('windows', () => {
  test('are half-open', () => {
    const attempt = begin(sixLoops);
    expect(
      [hour(1) - 1, hour(1)].map(time => windowAt(attempt, time).index),
    ).toEqual([1, 2]);
    expect(judgeAttempt(attempt, hour(1) - 1).state).toBe('live');
    expect(judgeAttempt(attempt, hour(1))).toMatchObject({
      state: 'failed',
      endedAt: toInstant(hour(1)),
    });
    expect(() => prove(attempt, loop(1, 1), 1)).toThrow(/outside window 1/);
  });

  test('keep their length through a daylight-saving night', () => {
    const berlin = new Intl.DateTimeFormat('de', {
      timeStyle: 'short',
      timeZone: 'Europe/Berlin',
    });
    const windows = windowSchedule(begin(miles), START, 3);
    expect(windows.map(({ from }) => berlin.format(from))).toEqual([
      '23:00',
      '04:00',
      '08:00',
    ]);
    expect(windows.map(({ from, to }) => to - from)).toEqual(
      Array(3).fill(4 * HOUR_MS),
    );
  });

  test('are listed from the open one to the last, or to the limit', () => {
    const indexes = (template, now) =>
      windowSchedule(begin(template), hour(now), 4).map(({ index }) => index);
    expect(indexes(sixLoops, 4.5)).toEqual([5, 6]);
    expect(indexes(sixLoops, 9)).toEqual([]);
    expect(indexes(untilFailure, 100)).toEqual([101, 102, 103, 104]);
  });
});

describe('an attempt', () => {
  test('until failure ends as failed, with its count and no badge', () => {
    const ended = judgeAttempt(
      prove(prove(begin(untilFailure), loop(1), 0.9), loop(2), 1.9),
      hour(50),
    );
    expect(ended).toMatchObject({
      state: 'failed',
      windowsDone: 2,
      endedAt: toInstant(hour(3)),
    });
    expect(challengeBadge(ended)).toBeNull();
  });

  test('finishes at its last pass, in whatever order and however often the proofs come', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 2, 6], { minLength: 8 }),
        order => {
          const attempt = order.reduce(
            (last, index) => prove(last, loop(index), 10),
            begin(sixLoops),
          );
          expect(attempt).toMatchObject({ state: 'finished', windowsDone: 6 });
          expect(challengeBadge(attempt).earnedAt).toBe(loop(6).loopMarkedAt);
        },
      ),
    );
  });

  test('needs the whole distance in each window, and banks nothing', () => {
    const short = prove(begin(miles), ran(1, 6437, 1), 1);
    expect(short.windowsDone).toBe(0);
    const far = prove(short, ran(1, 20_000, 3), 3);
    expect(prove(far, ran(1, 6437, 1), 3).windowsDone).toBe(1);
    expect(judgeAttempt(far, hour(8)).state).toBe('failed');
    expect(() => prove(far, ran(2, 7000, 4.5), 3)).toThrow(
      refusal('proof_in_future'),
    );
  });

  test('takes only the kind of proof that its template asks for', () => {
    expect(() => prove(begin(miles), loop(1), 1)).toThrow(/by distance/);
    expect(() => prove(begin(sixLoops), ran(1, 9000, 0.5), 0.6)).toThrow(
      /loopMarkedAt is missing/,
    );
    expect(() => prove(begin(sixLoops), loop(7), 7)).toThrow(/only 6 windows/);
  });

  test('stays failed after a missed window, whatever follows', () => {
    expect(prove(begin(sixLoops), loop(2), 1.9)).toMatchObject({
      state: 'failed',
      windowsDone: 0,
    });
  });

  test('is not reinstated once a newer one has begun, but keeps the proof', () => {
    const late = prove(begin(sixLoops), loop(1), 1.5, [
      begin(miles, { at: 1.2 }),
    ]);
    expect(late).toMatchObject({
      state: 'failed',
      results: [{ passed: true }],
    });
  });

  test('is reinstated past a newer one that was cancelled before its start', () => {
    const neverBegun = cancelAttempt(
      begin(miles, { at: 5, now: 1.1 }),
      hour(1.2),
    );
    expect(prove(begin(sixLoops), loop(1), 1.5, [neverBegun]).state).toBe(
      'live',
    );
  });

  test('holds the one slot while scheduled, and frees it when its window is missed', () => {
    const scheduled = begin(sixLoops, { at: 2, now: 0 });
    expect(scheduled.state).toBe('scheduled');
    expect(() => begin(miles, { others: [scheduled] })).toThrow(
      refusal('attempt_live'),
    );
    expect(begin(miles, { at: 3, others: [scheduled] }).state).toBe('live');
  });

  test('cannot be backdated over windows that another has passed', () => {
    const cancelled = cancelAttempt(
      prove(begin(miles), ran(1, 7000, 1), 1),
      hour(2),
    );
    expect(() =>
      begin(miles, { at: 0.1, now: 2, others: [cancelled] }),
    ).toThrow(refusal('attempt_overlaps'));
  });

  test('is cancelled as of when the athlete stopped, if it was open then', () => {
    const failed = judgeAttempt(begin(sixLoops), hour(3));
    expect(cancelAttempt(failed, hour(0.5)).state).toBe('cancelled');
    expect(cancelAttempt(failed, hour(2)).state).toBe('failed');
    expect(() => prove(cancelAttempt(failed, hour(0.5)), loop(1), 3)).toThrow(
      refusal('attempt_ended'),
    );
  });
});
