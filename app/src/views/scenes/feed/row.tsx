import type { FeedEntry } from '@eqt/core/api/friends';
import { formatAmount } from '@eqt/core/quests/format';
import {
  formatDistance,
  formatDuration,
  formatHeight,
  formatRate,
} from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { SPORT_ICONS } from '~/util/sports';
import { BadgeArt } from '~/views/components/badgeArt';
import { ListRow } from '~/views/components/list/row';
import { AppText } from '~/views/components/text';

export function FeedRow({ entry }: { entry: FeedEntry }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const name = entry.athlete.displayName;

  if (entry.type === 'badge') {
    return (
      <ListRow
        icon="ribbon"
        title={t('{{name}} earned a badge', { name })}
        subtitle={entry.title}
        right={<BadgeArt badge={entry} size={48} />}
      />
    );
  }

  const { sport, distanceM, movingSec, elevGainM, reps, volumeKg } = entry;
  const [total, ...facts] =
    sport === 'strength'
      ? [
          formatAmount('reps', reps, units),
          volumeKg > 0 && formatAmount('volume', volumeKg, units),
        ]
      : [
          formatDistance(distanceM, units),
          formatDuration(movingSec),
          formatRate(sport, distanceM, movingSec, units),
          elevGainM >= 1 &&
            t('{{height}} climb', { height: formatHeight(elevGainM, units) }),
        ];
  const details = facts.filter(Boolean).join(' · ');
  return (
    <ListRow
      icon={SPORT_ICONS[sport]}
      title={name}
      subtitle={entry.title}
      right={
        <AppText color="accent" bold>
          {total}
        </AppText>
      }
    >
      {!!details && (
        <AppText variant="small" color="muted">
          {details}
        </AppText>
      )}
    </ListRow>
  );
}
