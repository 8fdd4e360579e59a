import { hasCheckpoints } from '@eqt/core/quests/milestones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useTheme } from '~/hooks/useTheme';
import { commit } from '~/lib/data/commit';
import { markSeen, type Arrival } from '~/lib/quests/arrivals';
import { courseFor } from '~/util/questWords';
import { ArrivalView } from '~/views/components/arrivalView';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Notice } from '~/views/components/notice';

const SHOWN = 3;

const isAtPlace = ({ enrollment }: Arrival): boolean =>
  hasCheckpoints(courseFor(enrollment));

/** One card for all that was reached since the athlete last looked, however much arrived. */
export function Arrivals({
  arrivals,
}: {
  arrivals: Arrival[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const see = useAction(() => commit(markSeen, arrivals));
  if (!arrivals.length) return null;
  const shown = [
    ...arrivals.filter(isAtPlace),
    ...arrivals.filter(arrival => !isAtPlace(arrival)),
  ].slice(0, SHOWN);
  const hidden = arrivals.length - shown.length;
  return (
    <Card flush style={{ borderColor: colors.brand }}>
      {shown.map((arrival, index) => (
        <ArrivalView
          key={arrival.enrollment.id}
          arrival={arrival}
          large={index === 0}
        />
      ))}
      <Notice tone="error" message={see.error} />
      <Button
        kind="link"
        small
        icon="checkmark"
        label={
          hidden
            ? t('Onward, past these and {{hidden}} more', { hidden })
            : t('Onward')
        }
        style={{ backgroundColor: colors.wash, borderRadius: 0 }}
        onPress={() => see.run()}
      />
    </Card>
  );
}
