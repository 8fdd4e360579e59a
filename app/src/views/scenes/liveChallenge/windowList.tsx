import type { Attempt } from '@eqt/core/api/challenges';
import type { Units } from '@eqt/core/api/common';
import { templateOf } from '@eqt/core/catalogue/challenges';
import { hasPassed, windowOf } from '@eqt/core/challenges/windows';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useUnits } from '~/util/hooks/useProfile';
import type { OpenAttempt } from '~/lib/challenges/useChallenges';
import { doneOf, hoursOf } from '~/lib/challenges/wording';
import { formatClock } from '~/util/dates';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { NumberCircle } from '~/views/components/stat/numberCircle';

interface Props {
  attempt: Attempt;
  open: OpenAttempt | null;
}

function noteOn(index: number, { attempt, open }: Props, units: Units): string {
  const result = attempt.results.find(other => other.index === index);
  if (result?.loopMarkedAt)
    return t('Loop marked at {{time}}', {
      time: formatClock(result.loopMarkedAt),
    });
  if (result?.passed) return t('Distance done');
  if (open)
    return attempt.state === 'live' && open.window.index === index
      ? t('Open now')
      : t('Next');
  return result?.doneM
    ? t('Missed, with {{distance}} done', {
        distance: doneOf(
          result.doneM,
          templateOf(attempt).requiredM ?? 0,
          units,
        ),
      })
    : t('Missed');
}

/** The latest first: the window that is due or was missed, then those that were passed. */
export function WindowList(props: Props): ReactElement | null {
  const units = useUnits();
  const { attempt, open } = props;
  const count =
    attempt.windowsDone + (open || attempt.state === 'failed' ? 1 : 0);
  if (count === 0) return null;
  return (
    <Card flush title={t('Windows')}>
      {Array.from({ length: count }, (_, row) => count - row).map(index => (
        <ListRow
          key={index}
          left={
            <NumberCircle value={index} hollow={!hasPassed(attempt, index)} />
          }
          title={hoursOf(windowOf(attempt, index))}
          subtitle={noteOn(index, props, units)}
        />
      ))}
    </Card>
  );
}
