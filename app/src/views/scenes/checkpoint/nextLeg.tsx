import { formatLeft } from '@eqt/core/quests/format';
import { climbAlong } from '@eqt/core/trail/along';
import type { Place, Trail } from '@eqt/core/trail/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { climbText } from '~/util/trailWords';
import { Card } from '~/views/components/card';
import { LegProfile } from '~/views/components/courseProfile/leg';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';

interface Props {
  trail: Trail;
  from: Place;
  progress?: number;
}

export function NextLeg({ trail, from, progress }: Props): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const to = trail.places[from.index + 1];
  if (!to) return null;
  const climb = climbAlong(trail, [from.amount, to.amount]);
  const standing = {
    kind: 'distance',
    target: trail.lengthM,
    progress: from.amount,
  } as const;
  return (
    <Card title={t('On to {{place}}', { place: to.name })}>
      {trail.relief && <LegProfile {...{ trail, from, to, progress }} />}
      <StatRow
        icon="arrow-forward"
        label={t('Distance')}
        value={formatLeft(standing, to.amount, units)}
      />
      {climb && (
        <>
          <StatRow
            icon="trending-up"
            label={t('Climb')}
            value={climbText(climb.upM, units)}
          />
          <StatRow
            icon="trending-down"
            label={t('Descent')}
            value={climbText(climb.downM, units)}
          />
        </>
      )}
      {trail.relief && !climb && (
        <AppText variant="caption" color="muted" italic>
          {t('The profile is schematic, so the climb is not known.')}
        </AppText>
      )}
    </Card>
  );
}
