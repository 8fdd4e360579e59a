import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { challengeTemplates } from '../src/catalogue/challenges';
import { planReminders } from '../src/notifications/reminders';
import { planWindowAlerts } from '../src/notifications/windowAlerts';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../src/time';

const START = new Date(2027, 4, 3, 8).getTime();

const enrollment = (fields = {}) => ({
  id: 'ride',
  title: '500 km in 8 days',
  kind: 'distance',
  state: 'active',
  target: 500_000,
  progress: 0,
  startedAt: toInstant(START),
  deadline: toInstant(START + 8 * DAY_MS),
  ...fields,
});

const attemptAt = (template, fields = {}) => ({
  id: 'attempt',
  templateId: template.id,
  startAt: toInstant(START),
  state: 'live',
  windowsDone: 0,
  results: [],
  ...fields,
});
const endless = challengeTemplates.find(
  template => template.totalWindows === null,
);

describe('reminders', () => {
  it('start on the first evening that a quest is behind an even pace', () => {
    const [first] = planReminders([enrollment({ progress: 200_000 })], START);
    expect(first).toMatchObject({
      at: new Date(2027, 4, 6, 18).getTime(),
      remaining: 300_000,
      daysLeft: 5,
    });
  });

  it('leave the first day in peace', () => {
    expect(planReminders([enrollment()], START)[0].at).toBe(
      new Date(2027, 4, 4, 18).getTime(),
    );
  });

  it.each([
    ['untimed', { deadline: null }],
    ['abandoned', { state: 'abandoned' }],
    ['nearly done', { progress: 499_000 }],
    ['overdue', { deadline: toInstant(START + HOUR_MS) }],
  ])('say nothing of a quest that is %s', (_, fields) => {
    expect(planReminders([enrollment(fields)], START + DAY_MS)).toEqual([]);
  });

  it('name the quest that is furthest behind', () => {
    const quests = [
      enrollment({ progress: 10_000 }),
      enrollment({ id: 'worst' }),
    ];
    expect(planReminders(quests, START)[0].enrollmentId).toBe('worst');
  });

  it('come at most once a day, however often they are planned', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 0, max: 9 * DAY_MS })),
        offsets => {
          const times = offsets.flatMap(offset =>
            planReminders(
              [enrollment(), enrollment({ id: 'other' })],
              START + offset,
            ).map(({ at }) => at),
          );
          const days = times.map(at => new Date(at).toDateString());
          expect(new Set(days).size).toBe(new Set(times).size);
        },
      ),
    );
  });
});

describe('window alerts', () => {
  const minutes = alerts =>
    alerts.map(({ type, at }) => [type, (at - START) / MINUTE_MS]);

  it('warn before a window closes, and say nothing of windows that a miss would cancel', () => {
    expect(minutes(planWindowAlerts(attemptAt(endless), START))).toEqual([
      ['windowCloses', 50],
    ]);
  });

  it('drop the warning once the window is passed', () => {
    const passed = attemptAt(endless, {
      windowsDone: 1,
      results: [{ index: 1, passed: true }],
    });
    expect(minutes(planWindowAlerts(passed, START))[0]).toEqual([
      'windowOpens',
      60,
    ]);
  });

  it.each(['failed', 'finished', 'cancelled'])(
    'end with a %s attempt',
    state => {
      expect(planWindowAlerts(attemptAt(endless, { state }), START)).toEqual(
        [],
      );
    },
  );

  it('lie ahead, and with the reminders stay under the 64 of iOS', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...challengeTemplates),
        fc.integer({ min: -DAY_MS, max: 5 * DAY_MS }),
        (template, offset) => {
          const now = START + offset;
          const alerts = planWindowAlerts(attemptAt(template), now);
          expect(
            alerts.length + planReminders([enrollment()], now).length,
          ).toBeLessThan(64);
          for (const { at, index } of alerts) {
            expect(at).toBeGreaterThan(now);
            expect(index).toBeLessThanOrEqual(
              template.totalWindows ?? Infinity,
            );
          }
        },
      ),
    );
  });
});
