import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestions, type Question } from '~/lib/questions';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { TwinPair } from '~/views/components/duplicateTwins/pair';
import { SportQuestion } from '~/views/components/sportQuestion';

/** The app's open questions, one at a time. Draws nothing while there are none. */
export function Questions(): ReactElement | null {
  const { t } = useTranslation();
  const open = useQuestions().data ?? [];
  const [skipped, setSkipped] = useState(0);
  // An answered one stays in its place, so that a second tap can't answer the next.
  const [answered, setAnswered] = useState<Question>();
  useFocusEffect(useCallback(() => () => setAnswered(undefined), []));

  const shown = answered ?? open[skipped % open.length];
  if (!shown) return null;
  const others = open.filter(({ key }) => key !== shown.key).length;
  const onAnswer = (): void => setAnswered(shown);
  const next = (): void =>
    answered ? setAnswered(undefined) : setSkipped(skipped + 1);

  return (
    <Card
      title={shown.kind === 'pair' ? t('Recorded twice?') : t('Run or ride?')}
    >
      {shown.kind === 'pair' ? (
        <TwinPair key={shown.key} ids={shown.ids} onAnswer={onAnswer} />
      ) : (
        <SportQuestion key={shown.key} id={shown.id} onAnswer={onAnswer} />
      )}
      {(answered || others > 0) && (
        <Button
          small
          kind="link"
          icon={others ? 'arrow-forward' : 'checkmark'}
          label={
            others
              ? t('Next question ({{count}} more)', { count: others })
              : t('Done')
          }
          onPress={next}
        />
      )}
    </Card>
  );
}
