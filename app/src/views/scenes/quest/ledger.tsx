import { closesAt } from '@eqt/core/quests/contribution';
import { isOpen } from '@eqt/core/quests/progress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/hooks/useProfile';
import type { QuestDetail } from '~/lib/quests/detail';
import { formatDay } from '~/util/dates';
import { exactAmount, reasonText } from '~/util/questWords';
import { ActivityRow } from '~/views/components/activityRow';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';

const PAGE = 30;

function Paged<Item>({
  items,
  first,
  row,
}: {
  items: Item[];
  first: number;
  row: (item: Item) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  const hidden = items.length - count;
  return (
    <>
      {items.slice(0, count).map(row)}
      {hidden > 0 && (
        <Button
          kind="link"
          small
          label={t('Show {{number}} more', { number: Math.min(hidden, PAGE) })}
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </>
  );
}

export function CountedActivities({
  enrollment,
  ledger: { steps, untraced },
}: QuestDetail): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { kind, state } = enrollment;
  const exact = (amount: number): string => exactAmount(kind, amount, units);
  return (
    <Card flush title={t('Activities that count')}>
      <Paged
        items={[...steps].reverse()}
        first={5}
        row={({ activity, amount, after }) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            figure={`+${exact(amount)}`}
            subtitle={[
              formatDay(activity.startedAt),
              Date.parse(activity.endedAt) > closesAt(enrollment)
                ? t('the part before the quest closed')
                : t('total {{amount}}', { amount: exact(after) }),
            ].join(' · ')}
          />
        )}
      />
      {untraced > 0 && !isOpen(enrollment) && (
        <ListRow
          icon="lock-closed-outline"
          title={t('{{amount}} stays on your record', {
            amount: exact(untraced),
          })}
          subtitle={t('From activities since deleted.')}
        />
      )}
      {steps.length === 0 && untraced === 0 && (
        <ListRow
          color="muted"
          title={t('None yet')}
          subtitle={
            state === 'active'
              ? t('Record, log or import one, and it counts by itself.')
              : undefined
          }
        />
      )}
    </Card>
  );
}

export function SkippedActivities({
  ledger: { skipped },
}: QuestDetail): ReactElement | null {
  const { t } = useTranslation();
  // Another sport is the reason that surprises least, so those wait to be asked for.
  const [otherSportsShown, showOtherSports] = useState(false);
  if (skipped.length === 0) return null;
  const newestFirst = [...skipped].sort(
    (a, b) =>
      Date.parse(b.activity.startedAt) - Date.parse(a.activity.startedAt),
  );
  const otherSports = newestFirst.filter(
    ({ reason }) => reason === 'otherSport',
  );
  const row = ({
    activity,
    reason,
  }: (typeof skipped)[number]): ReactElement => (
    <ActivityRow
      key={activity.id}
      activity={activity}
      subtitle={`${formatDay(activity.startedAt)}\n${reasonText(reason)}`}
    />
  );
  return (
    <Card flush title={t('Not counted')}>
      <Paged
        items={newestFirst.filter(({ reason }) => reason !== 'otherSport')}
        first={3}
        row={row}
      />
      {otherSportsShown
        ? otherSports.map(row)
        : otherSports.length > 0 && (
            <Button
              kind="link"
              small
              label={t('Show other sports')}
              onPress={() => showOtherSports(true)}
            />
          )}
    </Card>
  );
}
