import type { Activity } from '@eqt/core/api/activities';
import {
  duplicateReason,
  type DuplicateReason,
} from '@eqt/core/duplicates/reason';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import type { Pair } from '~/lib/activities/pairs';
import { changeActivity } from '~/lib/data/activityWrites';
import { commit } from '~/lib/data/commit';
import { Button } from '~/views/components/button';
import { Column, Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { AppText } from '~/views/components/text';
import { Side } from './side';

interface Props extends Pair {
  openId?: string;
}

/** Two copies of an outing side by side, with the reason and the athlete's say. */
export function TwinPair({ duplicate, twin, openId }: Props): ReactElement {
  const { t } = useTranslation();
  const { run: rule, error } = useAction(
    (id: string, choice: Activity['choice']) =>
      commit(changeActivity, id, { choice }),
  );
  const reasons: Record<DuplicateReason, string> = {
    chosen: t('You chose which of these counts.'),
    sameDay: t(
      'Strava hides a start time here, but the day, sport and distance match.',
    ),
    twoRecordings: t(
      'Two recordings share most of their time, so the longer distance counts.',
    ),
    coveredByRecording: t(
      'You recorded most of this time here, so the import is skipped.',
    ),
    twoImports: t(
      'Two imports share most of their time, so the longer distance counts.',
    ),
    coveredByImport: t(
      'The import holds most of this recording and more besides, so the import counts.',
    ),
  };
  const both = duplicate.choice === 'both';
  const ruled = both ? duplicate : twin.choice === 'instead' && twin;
  // A choice changes the labels, and leaves each copy in its place.
  const sides = [duplicate, twin].sort(
    (a, b) =>
      Date.parse(a.startedAt) - Date.parse(b.startedAt) ||
      (a.id < b.id ? -1 : 1),
  );

  return (
    <Column gap="s">
      <AppText variant="small" role="status">
        {both
          ? t('You chose to count both.')
          : reasons[duplicateReason(duplicate, twin)]}
      </AppText>
      <Inline align="stretch">
        {sides.map(side => (
          <Side key={side.id} activity={side} open={side.id === openId} />
        ))}
      </Inline>
      <Notice tone="error" message={error} />
      {!both && (
        <Inline align="stretch">
          {sides.map(side => (
            <Button
              key={side.id}
              small
              grow
              kind={side === duplicate ? 'primary' : 'secondary'}
              label={
                side === duplicate
                  ? t('Count this one instead')
                  : t('Count both')
              }
              onPress={() =>
                rule(duplicate.id, side === duplicate ? 'instead' : 'both')
              }
            />
          ))}
        </Inline>
      )}
      {ruled && (
        <Button
          kind="link"
          small
          icon="arrow-undo"
          label={t('Undo my choice')}
          onPress={() => rule(ruled.id, null)}
        />
      )}
    </Column>
  );
}
