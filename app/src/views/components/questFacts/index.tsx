import type { Quest } from '@eqt/core/api/quests';
import { formatAmount } from '@eqt/core/quests/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/hooks/useProfile';
import { daysText } from '~/util/questWords';
import { SPORT_ICONS, sportName } from '~/util/sports';
import { QuestArt } from '../badgeArt';
import { Chip } from '../chip';
import { Column, Inline } from '../layout';
import { AppText } from '../text';

/** A quest as it is offered: its badge, name, target, sport and time limit. */
export function QuestFacts({
  quest,
  joined,
}: {
  quest: Quest;
  joined?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { id, title, kind, target, sport, timeLimitDays } = quest;
  return (
    <Inline gap="m">
      <QuestArt id={id} title={title} size={88} />
      <Column gap="xs" grow>
        <AppText bold>{title}</AppText>
        <AppText variant="large" color="accent">
          {formatAmount(kind, target, units)}
        </AppText>
        <Inline gap="xs" wrap>
          <Chip
            color="muted"
            icon={SPORT_ICONS[sport]}
            label={sportName(sport)}
          />
          {timeLimitDays ? (
            <Chip icon="time-outline" label={daysText(timeLimitDays)} />
          ) : (
            <Chip color="muted" label={t('No time limit')} />
          )}
          {joined && <Chip color="good" icon="checkmark" label={t('Joined')} />}
        </Inline>
      </Column>
    </Inline>
  );
}
