import type { Activity } from '@eqt/core/api/activities';
import { formatDistance } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useUnits } from '~/util/hooks/useProfile';
import { commit } from '~/lib/data/commit';
import {
  answerPair,
  usePair,
  type Answer,
  type Pair,
  type PairIds,
} from '~/lib/twins/pairs';
import { countLabel, questionText, reasonText } from '~/lib/twins/wording';
import { Button } from '~/views/components/button';
import { Column, Inline } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { AppText } from '~/views/components/text';
import { Side } from './side';
import { useSketches } from './sketch';

interface Props {
  ids: PairIds;
  /** The copy that is on screen already. */
  openId?: string;
  /** Called before the answer is stored. */
  onAnswer?: () => void;
}

/** Two copies of an outing side by side, with the reason and the athlete's say. */
export function TwinPair(props: Props): ReactElement {
  return (
    <Loaded from={usePair(props.ids)}>
      {pair => pair && <Copies {...props} pair={pair} />}
    </Loaded>
  );
}

/** What counts now, unless the specification's rule has set a much longer copy aside. Undefined means both. */
function likelyOf(copies: Activity[]): Activity | undefined {
  const aside = copies.find(copy => copy.duplicateOf);
  if (!aside) return undefined;
  const { question, reason } = aside.twins ?? {};
  return question?.kind === 'longer' && reason !== 'rawFile'
    ? aside
    : copies.find(copy => copy !== aside);
}

function Copies({
  ids,
  openId,
  onAnswer,
  pair: { copies, both, isAnswered },
}: Props & { pair: Pair }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const sketches = useSketches(copies);
  const { run: say, error } = useAction((answer: Answer) => {
    onAnswer?.();
    return commit(answerPair, ids, answer);
  });

  // A label breaks before its figure, never inside it.
  const distance = (metres: number): string =>
    formatDistance(metres, units, 1).replace(' ', '\u00a0');
  const aside = copies.find(copy => copy.duplicateOf);
  const counter = copies.find(copy => copy !== aside)!;
  const question = (aside ? [aside] : copies)
    .map(copy => copy.twins?.question)
    .find(Boolean);
  const likely = likelyOf(copies);
  const bothCount = isAnswered
    ? t('You chose to count both.')
    : t('Both count for now, but one may repeat the other.');

  // No answer changes the height of what is above the buttons, so a second tap lands where the first did.
  return (
    <Column gap="s">
      <Inline align="stretch">
        {copies.map((copy, place) => (
          <Side
            key={copy.id}
            activity={copy}
            sketch={sketches?.[place]}
            open={copy.id === openId}
          />
        ))}
      </Inline>
      <Inline align="stretch">
        {copies.map((copy, place) => (
          <Button
            key={copy.id}
            small
            grow
            kind={copy === likely ? 'primary' : 'secondary'}
            label={countLabel(copies, place, distance(copy.distanceM))}
            onPress={() => say({ only: copy.id })}
          />
        ))}
      </Inline>
      <Button
        small
        kind={likely ? 'secondary' : 'primary'}
        label={
          aside
            ? t('Count both: adds {{distance}}', {
                distance: distance(both.addsM),
              })
            : t('Count both: {{distance}} in all', {
                distance: distance(copies[0].distanceM + copies[1].distanceM),
              })
        }
        onPress={() => say('both')}
      />
      <AppText variant="small" role="status">
        {question && (
          <AppText
            variant="small"
            bold
          >{`${questionText(question.kind)} `}</AppText>
        )}
        {aside ? reasonText(aside, counter) : bothCount}
        {both.finishes !== undefined &&
          ` ${t('Counting both would finish {{quest}}.', { quest: both.finishes })}`}
      </AppText>
      <Notice tone="error" message={error} />
      {isAnswered && (
        <Button
          kind="link"
          small
          icon="arrow-undo"
          label={t('Undo my choice')}
          onPress={() => say('undo')}
        />
      )}
    </Column>
  );
}
