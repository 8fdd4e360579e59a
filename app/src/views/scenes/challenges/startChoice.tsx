import { MAX_DAYS_AHEAD } from '@eqt/core/challenges/attempts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@eqt/core/time';
import { parseTimeOfDay } from '@eqt/core/units/parse';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { formatClock } from '~/util/dates';
import { Choices } from '~/views/components/chip/choices';
import { Field } from '~/views/components/field';
import { DateField } from '~/views/components/field/dateField';

interface DayAndTime {
  day: Date;
  time: string;
}

/** What was typed for "Later" is kept while another start is tried. */
export type Plan =
  | { when: 'now' | 'hour'; later?: DayAndTime }
  | { when: 'later'; later: DayAndTime };

/** By the local clock, whose hours begin at half past in some zones. */
function nextFullHour(now: number): number {
  const local = now - new Date(now).getTimezoneOffset() * MINUTE_MS;
  return now + HOUR_MS - (local % HOUR_MS);
}

/** The fields are filled when they first show, since by then an hour may have passed, or the clock been corrected. */
function choose(when: Plan['when'], { later }: Plan, now: number): Plan {
  if (when !== 'later') return { when, later };
  const hour = nextFullHour(now);
  return {
    when,
    later: later ?? { day: new Date(hour), time: formatClock(hour) },
  };
}

/** The start, or what is wrong with the typed one. */
export function startOf({ when, later }: Plan, now: number): number | string {
  if (when !== 'later') return when === 'now' ? now : nextFullHour(now);
  const typed = parseTimeOfDay(later.time);
  if (!('value' in typed)) return t('Start time must look like 20:00.');
  const start = new Date(later.day).setHours(0, typed.value, 0, 0);
  if (start <= now) return t('That time has passed.');
  return start <= now + MAX_DAYS_AHEAD * DAY_MS
    ? start
    : t('It must start within {{days}} days.', { days: MAX_DAYS_AHEAD });
}

interface Props {
  plan: Plan;
  now: number;
  onChange: (plan: Plan) => void;
}

export function StartChoice({ plan, now, onChange }: Props): ReactElement {
  const start = startOf(plan, now);
  return (
    <>
      <Choices
        segmented
        label={t('Start')}
        value={plan.when}
        onSelect={when => onChange(choose(when, plan, now))}
        options={[
          { value: 'now', label: t('Now') },
          {
            value: 'hour',
            label: t('At {{time}}', { time: formatClock(nextFullHour(now)) }),
          },
          { value: 'later', label: t('Later') },
        ]}
      />
      {plan.when === 'later' && (
        <>
          <DateField
            label={t('Day')}
            value={plan.later.day}
            onChange={day =>
              onChange({ ...plan, later: { ...plan.later, day } })
            }
            minDate={new Date(now)}
            maxDate={new Date(now + MAX_DAYS_AHEAD * DAY_MS)}
          />
          <Field
            label={t('Start time')}
            value={plan.later.time}
            onChangeText={time =>
              onChange({ ...plan, later: { ...plan.later, time } })
            }
            keyboardType="numbers-and-punctuation"
            error={typeof start === 'string' ? start : undefined}
          />
        </>
      )}
    </>
  );
}
