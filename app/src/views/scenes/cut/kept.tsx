import type { DistanceSport } from '@eqt/core/api/common';
import type { KeptFigures } from '@eqt/core/track/cut';
import {
  formatDistance,
  formatDuration,
  formatRate,
} from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { Column, Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

interface Props {
  sport: DistanceSport;
  /** Undefined while they are worked out. */
  figures: KeptFigures | undefined;
  wholeM: number;
}

export function Kept({ sport, figures, wholeM }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const seconds = Math.round(figures?.movingSec ?? 0);
  return (
    <Inline accessible aria-live="polite" testID="kept">
      <Column gap="none" grow>
        <AppText bold>
          {t('Kept, of {{distance}}', {
            distance: formatDistance(wholeM, units),
          })}
        </AppText>
        <AppText variant="small" color="muted">
          {figures
            ? `${formatDuration(seconds)} · ${formatRate(sport, figures.distanceM, seconds, units)}`
            : '…'}
        </AppText>
      </Column>
      <AppText variant="title" color="accent" bold>
        {figures ? formatDistance(figures.distanceM, units) : '…'}
      </AppText>
    </Inline>
  );
}
