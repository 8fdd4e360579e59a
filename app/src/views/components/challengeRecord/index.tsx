import { templateOf } from '@eqt/core/catalogue/challenges';
import { isOpen } from '@eqt/core/challenges/windows';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallenges } from '~/lib/challenges/useChallenges';
import { outcomeOf, tallyOf } from '~/lib/challenges/wording';
import { formatDay } from '~/util/dates';
import { Button } from '../button';
import { Card } from '../card';
import { ListRow } from '../list/row';

const SHOWN_AT_FIRST = 5;

/** The attempts that have ended, but for those cancelled with nothing done. */
export function ChallengeRecord(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  const ended = (useChallenges().data?.attempts ?? []).filter(
    attempt =>
      !isOpen(attempt) &&
      (attempt.state !== 'cancelled' || attempt.windowsDone > 0),
  );
  if (ended.length === 0) return null;

  return (
    <Card flush title={t('Challenge record')}>
      {ended.slice(0, all ? undefined : SHOWN_AT_FIRST).map(attempt => (
        <ListRow
          key={attempt.id}
          icon={attempt.state === 'finished' ? 'trophy' : 'timer-outline'}
          title={templateOf(attempt).title}
          subtitle={[
            tallyOf(attempt),
            outcomeOf(attempt),
            formatDay(attempt.startAt),
          ].join(' · ')}
          onPress={() =>
            navigation.navigate('LiveChallenge', { id: attempt.id })
          }
        />
      ))}
      {!all && ended.length > SHOWN_AT_FIRST && (
        <Button
          kind="link"
          label={t('Show all attempts')}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}
