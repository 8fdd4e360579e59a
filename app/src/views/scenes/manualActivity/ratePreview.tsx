import type {
  ManualActivity,
  ManualEntry,
} from '@eqt/core/activities/manualEntry';
import { formatRate } from '@eqt/core/units/format';
import {
  parseDistance,
  parseDuration,
  type Parsed,
} from '@eqt/core/units/parse';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { StatRow } from '~/views/components/stat';

const orZero = (parsed: Parsed): number =>
  'value' in parsed ? parsed.value : 0;

/** Shows how the distance and time were read, so that a slip is seen before it is saved. */
export function RatePreview({
  control,
}: {
  control: Control<ManualEntry, unknown, ManualActivity>;
}): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [sport, distance, duration] = useWatch({
    control,
    name: ['sport', 'distance', 'duration'],
  });
  return (
    <StatRow
      icon="speedometer-outline"
      label={sport === 'run' ? t('Pace') : t('Speed')}
      value={formatRate(
        sport,
        orZero(parseDistance(distance, units)),
        orZero(parseDuration(duration)),
        units,
      )}
    />
  );
}
