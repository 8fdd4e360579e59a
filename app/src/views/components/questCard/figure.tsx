import type { Enrollment } from '@eqt/core/api/quests';
import { percentDone, progressParts } from '@eqt/core/quests/format';
import type { ReactElement } from 'react';
import { useUnits } from '~/util/hooks/useProfile';
import { Inline } from '../layout';
import { AppText } from '../text';

/** How far a quest has come, in large type: "42.2/171 km" and "24%". */
export function QuestFigure({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement {
  const { value, target, unit } = progressParts(enrollment, useUnits());
  return (
    <Inline justify="space-between" align="baseline">
      <AppText variant="large" color="muted">
        <AppText variant="figure" color="accent">
          {value}
        </AppText>
        {`/${target} ${unit}`}
      </AppText>
      <AppText
        variant="large"
        color="accent"
      >{`${percentDone(enrollment)}%`}</AppText>
    </Inline>
  );
}
