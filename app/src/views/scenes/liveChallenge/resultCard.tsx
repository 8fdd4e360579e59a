import type { Attempt } from '@eqt/core/api/challenges';
import { templateOf } from '@eqt/core/catalogue/challenges';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { outcomeOf, tallyOf } from '~/lib/challenges/wording';
import { formatMoment } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { Column } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

function reasonOf(attempt: Attempt): string {
  const values = {
    index: attempt.windowsDone + 1,
    when: formatMoment(attempt.endedAt ?? attempt.startAt),
  };
  if (attempt.state === 'finished')
    return t('You passed every window, and earned the badge.');
  if (attempt.state === 'cancelled')
    return t('You ended it on {{when}}.', values);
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

export function ResultCard({ attempt }: { attempt: Attempt }): ReactElement {
  const navigation = useNavigation();
  const finished = attempt.state === 'finished';
  return (
    <Card>
      <Column gap="xs" align="center" role="status">
        <Icon name={finished ? 'trophy' : 'timer-outline'} size={48} />
        <AppText variant="title">{outcomeOf(attempt)}</AppText>
        <AppText variant="figure" color="accent" center>
          {tallyOf(attempt)}
        </AppText>
        <AppText color="muted" center>
          {reasonOf(attempt)}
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
