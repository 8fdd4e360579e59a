import type { Quest } from '@eqt/core/api/quests';
import { formatAmount } from '@eqt/core/quests/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { daysText } from '~/util/questWords';
import { SPORT_ICONS, sportName } from '~/util/sports';
import { Chip } from '../chip';
import { Inline } from '../layout';
import { AppText } from '../text';

interface Props {
  quest: Quest;
  joined?: boolean;
}

export function TermChips({ quest, joined }: Props): ReactElement {
  const { t } = useTranslation();
  const { sport, timeLimitDays } = quest;
  return (
    <>
      <Chip color="muted" icon={SPORT_ICONS[sport]} label={sportName(sport)} />
      {timeLimitDays ? (
        <Chip icon="time-outline" label={daysText(timeLimitDays)} />
      ) : (
        <Chip color="muted" label={t('No time limit')} />
      )}
      {joined && <Chip color="good" icon="checkmark" label={t('Joined')} />}
    </>
  );
}

/** A quest's target, sport and time limit. */
export function QuestTerms({ quest, joined }: Props): ReactElement {
  const units = useUnits();
  const { kind, target } = quest;
  return (
    <Inline justify="space-between" wrap>
      <AppText variant="large" color="accent">
        {formatAmount(kind, target, units)}
      </AppText>
      <Inline gap="xs" wrap style={{ flexShrink: 1 }}>
        <TermChips quest={quest} joined={joined} />
      </Inline>
    </Inline>
  );
}
