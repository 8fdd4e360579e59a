import type { ActivitySummary } from '@eqt/core/api/activities';
import type { Reason } from '@eqt/core/quests/ledger';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherSports, useQuestDetail } from '~/lib/quests/detail';
import { formatDay } from '~/util/dates';
import { reasonText } from '~/util/questWords';
import { ActivityRow } from '~/views/components/activityRow';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Icon } from '~/views/components/icon';
import { ListRow } from '~/views/components/list/row';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { Skeleton } from '~/views/components/skeleton';

const PAGE = 30;

type Props = { enrollmentId: string };

const row = (activity: ActivitySummary, reason: Reason): ReactElement => (
  <ActivityRow
    key={activity.id}
    activity={activity}
    subtitle={`${formatDay(activity.startedAt)}\n${reasonText(reason)}`}
  />
);

function OtherSports({ enrollmentId }: Props): ReactElement {
  const { t } = useTranslation();
  const { more, ...list } = useOtherSports(enrollmentId);
  return (
    <Loaded from={list} skeleton={<Skeleton rows={1} />}>
      {activities => (
        <>
          {activities.map(activity => row(activity, 'otherSport'))}
          {!activities.length && (
            <ListRow color="muted" title={t('None in other sports')} />
          )}
          <Notice tone="error" message={more?.error} />
          {more && (
            <Button
              kind="link"
              small
              label={t('Show more')}
              busy={more.busy}
              onPress={() => more.run()}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

function Unfolded({ enrollmentId }: Props): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(PAGE);
  // Another sport is the reason that surprises least, so those wait to be asked for.
  const [withOthers, setWithOthers] = useState(false);
  return (
    <Loaded
      from={useQuestDetail(enrollmentId)}
      skeleton={<Skeleton rows={1} />}
    >
      {detail => {
        const skipped = detail?.ledger.skipped ?? [];
        return (
          <>
            {skipped
              .slice(-count)
              .reverse()
              .map(({ activity, reason }) => row(activity, reason))}
            {!skipped.length && (
              <ListRow
                color="muted"
                title={t('Nothing of this sport was left out')}
              />
            )}
            {skipped.length > count && (
              <Button
                kind="link"
                small
                label={t('Show more')}
                onPress={() => setCount(count + PAGE)}
              />
            )}
            {withOthers ? (
              <OtherSports enrollmentId={enrollmentId} />
            ) : (
              <Button
                kind="link"
                small
                label={t('Show other sports')}
                onPress={() => setWithOthers(true)}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

/** Folded away, and read only once it is opened. */
export function SkippedActivities({ enrollmentId }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Card flush>
      <ListRow
        title={t('Not counted')}
        subtitle={t('Activities from around this time, and why')}
        aria-label={t('Not counted')}
        aria-expanded={open}
        right={
          <Icon
            name={open ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="muted"
          />
        }
        onPress={() => setOpen(!open)}
      />
      {open && <Unfolded enrollmentId={enrollmentId} />}
    </Card>
  );
}
