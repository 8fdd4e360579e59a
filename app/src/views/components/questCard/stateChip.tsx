import type { Enrollment } from '@eqt/core/api/quests';
import { MINUTE_MS } from '@eqt/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '~/hooks/useNow';
import { timeLeftText } from '~/util/questWords';
import { Chip } from '../chip';

function TimeLeft({ deadline }: { deadline: string }): ReactElement {
  return (
    <Chip
      icon="time-outline"
      label={timeLeftText(deadline, useNow(MINUTE_MS / 4))}
    />
  );
}

/** How a quest ended, or the time that it has left. */
export function StateChip({
  enrollment: { state, deadline },
}: {
  enrollment: Enrollment;
}): ReactElement | null {
  const { t } = useTranslation();
  switch (state) {
    case 'completed':
      return <Chip icon="checkmark" color="good" label={t('Completed')} />;
    case 'failed':
      return <Chip icon="time-outline" color="bad" label={t('Out of time')} />;
    case 'abandoned':
      return <Chip color="muted" label={t('Abandoned')} />;
    default:
      return deadline ? <TimeLeft deadline={deadline} /> : null;
  }
}
