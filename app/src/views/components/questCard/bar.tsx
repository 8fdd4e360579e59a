import type { Enrollment } from '@eqt/core/api/quests';
import { milestonesOf } from '@eqt/core/quests/milestones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { courseFor } from '~/util/questWords';
import { ProgressBar } from '../progressBar';

const COLORS = {
  active: 'brand',
  completed: 'good',
  failed: 'muted',
  abandoned: 'muted',
} as const;

/** More would leave little of the bar. */
const MOST_NOTCHES = 30;

/** A quest's bar, notched at its milestones. */
export function QuestBar({
  enrollment,
  height,
}: {
  enrollment: Enrollment;
  height?: number;
}): ReactElement {
  const { t } = useTranslation();
  const { title, progress, target, state } = enrollment;
  const notches = milestonesOf(courseFor(enrollment)).map(
    ({ amount }) => amount / target,
  );
  return (
    <ProgressBar
      label={t('Progress on {{title}}', { title })}
      share={progress / target}
      notches={notches.length > MOST_NOTCHES ? [] : notches}
      color={COLORS[state]}
      height={height}
    />
  );
}
