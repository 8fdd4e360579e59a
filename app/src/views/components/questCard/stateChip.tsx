import type { Enrollment } from '@eqt/core/api/quests';
import { isOverdue } from '@eqt/core/quests/progress';
import { MINUTE_MS } from '@eqt/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { timeLeftText } from '~/util/questWords';
import { Chip } from '../chip';

function TimeLeft({
  enrollment,
  deadline,
}: {
  enrollment: Enrollment;
  deadline: string;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS / 4);
  return enrollment.state === 'failed' || isOverdue(enrollment, now) ? (
    <Chip icon="time-outline" color="bad" label={t('Out of time')} />
  ) : (
    <Chip icon="time-outline" label={timeLeftText(deadline, now)} />
  );
}

/** How a quest ended, or the time that it has left. */
export function StateChip({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement | null {
  const { t } = useTranslation();
  const { state, deadline } = enrollment;
  if (state === 'completed')
    return <Chip icon="checkmark" color="good" label={t('Completed')} />;
  if (state === 'abandoned')
    return <Chip color="muted" label={t('Abandoned')} />;
  return deadline ? (
    <TimeLeft enrollment={enrollment} deadline={deadline} />
  ) : null;
}
