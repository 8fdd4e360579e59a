import type { Shortfall } from '@eqt/core/changes/shortfalls';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useUnits } from '~/util/hooks/useProfile';
import { reopenQuests, useShortfalls } from '~/lib/corrections/shortfalls';
import { shortfallText } from '~/lib/corrections/wording';
import { commit } from '~/lib/data/commit';
import { Notice } from '../notice';

interface Props {
  /** An enrolment's id, or that of an activity which helped to finish a quest. */
  id: string;
  onReopened?: () => void;
}

/** Says when a finished quest's activities no longer reach its target, and offers to reopen it. */
export function Shortfalls({ id, onReopened }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const confirm = useConfirm();
  const { data: shortfalls = [] } = useShortfalls(id);
  const reopen = useAction(async (shortfall: Shortfall) => {
    const agreed = await confirm({
      title: t('Give the badge back?'),
      message: t('You earn it again when you reach the target.'),
      confirm: t('Reopen and give it back'),
    });
    if (!agreed) return;
    await commit(reopenQuests, [shortfall.finished]);
    onReopened?.();
  });

  return (
    <>
      {shortfalls.map(shortfall => (
        <Notice
          key={shortfall.finished.id}
          tone="warning"
          title={t('This finish is now short')}
          message={`${shortfallText(shortfall, units)} ${t('The badge is yours unless you reopen the quest.')}`}
          action={{
            label: t('Reopen the quest'),
            onPress: () => reopen.run(shortfall),
          }}
        />
      ))}
      <Notice tone="error" message={reopen.error} />
    </>
  );
}
