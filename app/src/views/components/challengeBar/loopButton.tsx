import { templateOf } from '@eqt/core/catalogue/challenges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { markLoop, undoLoop } from '~/lib/challenges/attemptWrites';
import type { OpenAttempt } from '~/lib/challenges/useChallenges';
import { commit } from '~/lib/data/commit';
import { Button } from '../button';
import { Inline } from '../layout';
import { Notice } from '../notice';

/** Undo stands beside it, never in its place, so that a double tap marks one loop. */
export function LoopButton({
  attempt,
  passed,
}: OpenAttempt): ReactElement | null {
  const { t } = useTranslation();
  const change = useAction((write: typeof markLoop) =>
    commit(write, attempt.id),
  );
  if (!templateOf(attempt).requireLoop) return null;
  return (
    <>
      <Notice tone="error" message={change.error} />
      <Inline>
        <Button
          grow
          icon="checkmark"
          label={t('Mark loop')}
          disabled={attempt.state !== 'live' || passed}
          onPress={() => change.run(markLoop)}
        />
        <Button
          kind="secondary"
          label={t('Undo')}
          disabled={!passed}
          onPress={() => change.run(undoLoop)}
        />
      </Inline>
    </>
  );
}
