import { seesPrivate } from '@eqt/core/strava/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { api } from '~/lib/api/client';
import { serverNow } from '~/lib/clock';
import { syncNow } from '~/lib/sync/scheduler';
import { formatDay } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Chip } from '~/views/components/chip';
import { Choices } from '~/views/components/chip/choices';
import { Calendar } from '~/views/components/field/calendar';
import { Notice } from '~/views/components/notice';
import { PrivateHidden } from '~/views/components/stravaConnect/privateHidden';
import { AppText } from '~/views/components/text';
import { daysOf, instantsOf, type Days, type Preset } from './range';

export type Range = Exclude<Preset, 'custom'> | Days;

interface Props {
  range: Range;
  onRange: (range: Range) => void;
  /** What the athlete let Strava show. */
  scope: string;
  /** An import from Strava is under way. */
  occupied: boolean;
  onStarted: (importId: string) => void;
}

export function StravaForm({
  range,
  onRange,
  scope,
  occupied,
  onStarted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const now = serverNow();
  const custom = typeof range === 'object';
  const days = custom ? range : daysOf(range, now);
  const start = useAction(async () => {
    const body = instantsOf(custom ? range : daysOf(range, serverNow()));
    // Recordings that are still on the phone must be there first, for the report to be true.
    await syncNow();
    onStarted((await api('importFromStrava', body)).id);
  });

  return (
    <>
      <Chip
        icon="checkmark-circle"
        color="good"
        label={t('Strava is connected')}
      />
      {!seesPrivate(scope) && <PrivateHidden />}
      <Choices<Preset>
        segmented
        label={t('Dates to import')}
        value={custom ? 'custom' : range}
        options={[
          { value: 'month', label: t('30 days') },
          { value: 'year', label: t('This year') },
          { value: 'all', label: t('All time') },
          { value: 'custom', label: t('Pick dates') },
        ]}
        onSelect={preset =>
          onRange(preset === 'custom' ? daysOf('month', now) : preset)
        }
      />
      {custom && (
        <Calendar
          mode="range"
          allowRangeReset
          startDate={days.first}
          endDate={days.last}
          maxDate={now}
          onChange={({ startDate, endDate }) =>
            onRange({
              first: Number(startDate ?? now),
              last: endDate ? Number(endDate) : undefined,
            })
          }
        />
      )}
      <AppText variant="small" color="muted" center role="status">
        {range === 'all'
          ? t('Everything up to today')
          : t('{{first}} to {{last}}', {
              first: formatDay(days.first),
              last: formatDay(days.last ?? days.first),
            })}
      </AppText>
      <Notice tone="error" message={start.error} />
      <Button
        icon="cloud-download-outline"
        label={t('Import')}
        busy={start.busy}
        disabled={occupied}
        onPress={() => start.run()}
      />
    </>
  );
}
