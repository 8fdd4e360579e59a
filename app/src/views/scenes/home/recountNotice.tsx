import { formatDistance } from '@eqt/core/units/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useUnits } from '~/util/hooks/useProfile';
import { commit } from '~/lib/data/commit';
import { dismissRecount, type Recounted } from '~/lib/data/recount';
import { useRecounted } from '~/lib/twins/recounted';
import { formatDay } from '~/util/dates';
import { ActivityRow } from '~/views/components/activityRow';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Column, Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { AppText } from '~/views/components/text';

const PAGE = 10;

/** Tells the athlete, once, that an update moved their totals. */
export function RecountNotice(): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const recounted = useRecounted().data;
  const [shown, setShown] = useState(0);
  const dismiss = useAction(() => commit(dismissRecount));
  if (!recounted) return null;

  const sentence = ({ sport, metres }: Recounted['moves'][number]): string => {
    const distance = formatDistance(Math.abs(metres), units, 1);
    if (sport === 'run') {
      return metres < 0
        ? t('Your running total is {{distance}} less.', { distance })
        : t('Your running total is {{distance}} more.', { distance });
    }
    return metres < 0
      ? t('Your riding total is {{distance}} less.', { distance })
      : t('Your riding total is {{distance}} more.', { distance });
  };

  return (
    <Card flush title={t('Your totals were recounted')}>
      {recounted.activities.slice(0, shown).map(activity => (
        <ActivityRow
          key={activity.id}
          activity={activity}
          subtitle={[
            formatDay(activity.startedAt),
            activity.duplicateOf ? t('No longer counts') : t('Now counts'),
          ].join(' · ')}
        />
      ))}
      <Column padded style={shown === 0 && { paddingTop: 0 }}>
        <AppText variant="small" role="status">
          {[
            t(
              'This update is better at telling which activities are one outing.',
            ),
            ...recounted.moves.map(sentence),
            t('Your choices and badges stay.'),
          ].join(' ')}
        </AppText>
        <Inline>
          {shown < recounted.activities.length && (
            <Button
              small
              grow
              kind="secondary"
              label={shown ? t('Show more') : t('See which')}
              onPress={() => setShown(shown + PAGE)}
            />
          )}
          <Button
            small
            grow
            label={t('Got it')}
            onPress={() => dismiss.run()}
          />
        </Inline>
        <Notice tone="error" message={dismiss.error} />
      </Column>
    </Card>
  );
}
