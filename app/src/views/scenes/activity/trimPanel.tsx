import type { Activity } from '@eqt/core/api/activities';
import { HOUR_MS, MINUTE_MS } from '@eqt/core/time';
import { formatDistance } from '@eqt/core/units/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { useUnits } from '~/hooks/useProfile';
import { commit } from '~/lib/data/commit';
import { localQuery } from '~/lib/query';
import {
  previewTrim,
  trimRecording,
  type RecordedSpan,
} from '~/lib/recorder/trim';
import { formatClock, formatMoment } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';

const useTrimPreview = localQuery(['activity'], previewTrim);

interface Props {
  activity: Activity;
  span: RecordedSpan;
  endMs: number;
  /** Null closes the panel. */
  onChange: (endMs: number | null) => void;
}

export function TrimPanel({
  activity,
  span,
  endMs,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const kept = useTrimPreview(activity.id, endMs);
  const save = useAction(async () => {
    await commit(trimRecording, activity.id, endMs);
    onChange(null);
  });
  const earliest = Math.min(span.from + MINUTE_MS, span.to);
  const steps = [
    { ms: HOUR_MS, label: t('1 h') },
    { ms: 10 * MINUTE_MS, label: t('10 min') },
    { ms: MINUTE_MS, label: t('1 min') },
  ];
  const directions = [
    {
      sign: -1,
      symbol: '−',
      name: (step: string) => t('End {{step}} earlier', { step }),
      isAtLimit: endMs <= earliest,
    },
    {
      sign: 1,
      symbol: '+',
      name: (step: string) => t('End {{step}} later', { step }),
      isAtLimit: endMs >= span.to,
    },
  ];

  return (
    <>
      <StatRow
        icon="cut-outline"
        label={t('End at')}
        value={(isSameDay(span.from, span.to) ? formatClock : formatMoment)(
          endMs,
        )}
      />
      <StatRow
        icon="resize-outline"
        label={t('Distance kept')}
        value={kept.data === undefined ? '…' : formatDistance(kept.data, units)}
      />
      {directions.map(({ sign, symbol, name, isAtLimit }) => (
        <Inline key={sign}>
          {steps.map(({ ms, label }) => (
            <Button
              key={ms}
              grow
              small
              kind="secondary"
              label={`${symbol}${label}`}
              aria-label={name(label)}
              disabled={isAtLimit}
              onPress={() =>
                onChange(
                  Math.max(earliest, Math.min(span.to, endMs + sign * ms)),
                )
              }
            />
          ))}
        </Inline>
      ))}
      <AppText variant="small" color="muted">
        {t(
          'The points stay on this phone, so you can move the end back later.',
        )}
      </AppText>
      <Notice tone="error" message={save.error ?? kept.error} />
      <Inline>
        <Button
          grow
          kind="link"
          label={t('Cancel')}
          onPress={() => onChange(null)}
        />
        <Button
          grow
          label={t('Save trim')}
          busy={save.busy}
          onPress={() => save.run()}
        />
      </Inline>
    </>
  );
}
