import type { Attempt } from '@eqt/core/api/challenges';
import { templateOf } from '@eqt/core/catalogue/challenges';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { addNotes } from '~/lib/data/attemptNotes';
import { resultKey, useChallenges } from '~/lib/challenges/useChallenges';
import { outcomeOf, tallyOf } from '~/lib/challenges/wording';
import { commit } from '~/lib/data/commit';
import { formatMoment } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Column } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

function reasonOf(attempt: Attempt, lateIndex?: number): string {
  const values = {
    index: attempt.windowsDone + 1,
    when: formatMoment(attempt.endedAt ?? attempt.startAt),
  };
  if (attempt.state === 'finished')
    return t('You passed every window, and earned the badge.');
  if (attempt.state === 'cancelled')
    return t('You ended it on {{when}}.', values);
  if (lateIndex === values.index)
    return t(
      'You passed window {{index}}, but this phone was offline for more than 24 hours after it, so the server could not accept it. Your activities are kept.',
      values,
    );
  if (
    attempt.results.some(
      ({ index, passed }) => passed && index === values.index,
    )
  ) {
    return t(
      'Window {{index}} reached the server only after a newer attempt had begun.',
      values,
    );
  }
  return templateOf(attempt).requireLoop
    ? t('Window {{index}} closed on {{when}} with no loop.', values)
    : t('Window {{index}} closed on {{when}}, short of the distance.', values);
}

function bestOf(attempt: Attempt, attempts: Attempt[]): string | null {
  const [best] = attempts
    .filter(other => other.templateId === attempt.templateId)
    .sort((a, b) => b.windowsDone - a.windowsDone);
  if (!best?.windowsDone) return null;
  return best.windowsDone > attempt.windowsDone
    ? t('Your best so far is {{tally}}.', { tally: tallyOf(best) })
    : t('That is your best so far.');
}

export function ResultCard({ attempt }: { attempt: Attempt }): ReactElement {
  const navigation = useNavigation();
  const finished = attempt.state === 'finished';
  const { attempts = [], late, unseen } = useChallenges().data ?? {};
  const isEndless = !templateOf(attempt).totalWindows;

  const seen = unseen?.id === attempt.id ? resultKey(attempt) : null;
  useEffect(() => {
    // If this fails, the result is only pointed out once more.
    if (seen) commit(addNotes, { seen }).catch(() => {});
  }, [seen]);

  return (
    <Card>
      <Column gap="xs" align="center" role="status">
        <Icon name={finished ? 'trophy' : 'timer-outline'} size={48} />
        {!isEndless && <AppText variant="title">{outcomeOf(attempt)}</AppText>}
        <AppText variant="figure" color="accent" center>
          {tallyOf(attempt)}
        </AppText>
        {isEndless && <AppText bold>{bestOf(attempt, attempts)}</AppText>}
        <AppText color="muted" center>
          {reasonOf(attempt, late?.[attempt.id])}
        </AppText>
      </Column>
      {finished ? (
        <Button
          label={t('See the badge')}
          onPress={() => navigation.navigate('Badge', { badgeId: attempt.id })}
        />
      ) : (
        <Button
          kind="secondary"
          label={t('Start another')}
          onPress={() =>
            navigation.navigate('Challenges', undefined, { pop: true })
          }
        />
      )}
    </Card>
  );
}
