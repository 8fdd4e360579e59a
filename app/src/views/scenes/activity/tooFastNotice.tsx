import type { Activity } from '@eqt/core/api/activities';
import { hasImpossibleSplit } from '@eqt/core/track/impossiblePace';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordedSpan } from '~/lib/recorder/trim';
import { formatClock } from '~/util/dates';
import { Notice } from '~/views/components/notice';

interface Props {
  activity: Activity;
  span: RecordedSpan;
  onTrim: (endMs: number) => void;
}

export function TooFastNotice({
  activity: { sport, detail },
  span: { tooFastFrom },
  onTrim,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (
    tooFastFrom === null ||
    sport === 'strength' ||
    !hasImpossibleSplit(sport, detail?.kmSplits ?? [])
  )
    return null;
  const time = formatClock(tooFastFrom);
  return (
    <Notice
      tone="warning"
      title={t('Did you get into a vehicle?')}
      message={t(
        'From {{time}} the pace is beyond an athlete. Trim the end, or change the sport below.',
        { time },
      )}
      action={{
        label: t('Trim at {{time}}', { time }),
        onPress: () => onTrim(tooFastFrom),
      }}
    />
  );
}
