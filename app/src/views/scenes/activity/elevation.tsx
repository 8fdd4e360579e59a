import type { Activity } from '@eqt/core/api/activities';
import { heightsAboveSea } from '@eqt/core/track/heights';
import { formatHeight } from '@eqt/core/units/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { Card } from '~/views/components/card';
import { StatRow } from '~/views/components/stat';
import { ElevationChart } from './elevationChart';

const CHART_HEIGHT = 150;

export function Elevation({
  activity,
}: {
  activity: Activity;
}): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const heights = heightsAboveSea(activity);
  if (heights.length < 2) return null;
  const altitudes = heights.map(([, altM]) => altM);
  const lowest = formatHeight(Math.min(...altitudes), units);
  const highest = formatHeight(Math.max(...altitudes), units);

  return (
    <Card title={t('Elevation')}>
      <View
        accessible
        role="img"
        aria-label={t('Elevation chart, from {{lowest}} to {{highest}}', {
          lowest,
          highest,
        })}
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <ElevationChart {...{ heights, width }} height={CHART_HEIGHT} />
        )}
      </View>
      <StatRow icon="arrow-up" label={t('Highest')} value={highest} />
      <StatRow icon="arrow-down" label={t('Lowest')} value={lowest} />
    </Card>
  );
}
