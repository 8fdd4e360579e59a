import { climbAlong, legAt, type Stretch } from '@eqt/core/trail/along';
import type { Trail } from '@eqt/core/trail/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { climbText } from '~/util/trailWords';
import { LegProfile } from '../courseProfile/leg';
import { ProfileStrip } from '../courseProfile/strip';
import { AppText } from '../text';

/** The part of a course that one activity covered, between the checkpoints on either side of it. */
export function CoveredStretch({
  trail,
  stretch,
}: {
  trail: Trail;
  stretch: Stretch;
}): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [since, progress] = [stretch[0], Math.min(stretch[1], trail.lengthM)];
  const from = legAt(trail, since)?.from;
  const to = legAt(trail, progress)?.to ?? trail.places.at(-1);
  const climb = climbAlong(trail, [since, progress]);
  return (
    <>
      {from && to ? (
        <LegProfile {...{ trail, from, to, since, progress }} />
      ) : (
        <ProfileStrip {...{ trail, since, progress }} height={72} />
      )}
      {climb && (
        <AppText variant="small">
          {t('Course: {{up}} up, {{down}} down', {
            up: climbText(climb.upM, units),
            down: climbText(climb.downM, units),
          })}
        </AppText>
      )}
    </>
  );
}
