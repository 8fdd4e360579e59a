import type { Activity } from '@eqt/core/api/activities';
import type { ImportRow } from '@eqt/core/api/imports';
import { formatDistance } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useUnits } from '~/util/hooks/useProfile';
import { useActivity } from '~/hooks/useRows';
import { api } from '~/lib/api/client';
import { syncNow } from '~/lib/sync/scheduler';
import { usePartners } from '~/lib/twins/pairs';
import { formatDay } from '~/util/dates';
import { Button } from '~/views/components/button';
import { TwinPair } from '~/views/components/duplicateTwins/pair';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { SportQuestion } from '~/views/components/sportQuestion';
import { AppText } from '~/views/components/text';

type LineProps = { row: ImportRow; reason?: string | null } & Pick<
  Parameters<typeof ListRow>[0],
  'onPress' | 'right' | 'children'
>;

function Line({
  row,
  reason = row.reason,
  children,
  ...rest
}: LineProps): ReactElement {
  const units = useUnits();
  const { title, file, startedAt, distanceM } = row;
  const facts = [
    startedAt && formatDay(startedAt),
    distanceM !== null && formatDistance(distanceM, units),
  ];
  return (
    <ListRow
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      {...rest}
    >
      {!!file && file !== title && (
        <AppText variant="caption" color="muted">
          {file}
        </AppText>
      )}
      {!!reason && <AppText variant="small">{reason}</AppText>}
      {children}
    </ListRow>
  );
}

const hasDoubts = (activity: Activity): boolean =>
  Boolean(
    activity.duplicateOf ?? activity.choice ?? activity.twins?.question,
  ) || activity.sportGuessed;

/** What there is to settle about a row, or to take back. */
function Doubts({ id, sportGuessed }: Activity): ReactElement {
  const [other] = usePartners(id).data ?? [];
  const [asksSport] = useState(sportGuessed);
  return (
    <>
      {asksSport && <SportQuestion id={id} />}
      {other && <TwinPair ids={[id, other]} />}
    </>
  );
}

/** Shows the activity as it now stands on this phone, since the athlete can act on it from here. */
function StoredLine({ row, id }: { row: ImportRow; id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activity = useActivity(id).data;
  const restore = useAction(async () => {
    await api('restoreActivity', { id });
    await syncNow();
  });
  // Once shown, the answers stay in their place.
  const [isInDoubt, setInDoubt] = useState(false);
  if (!isInDoubt && activity && hasDoubts(activity)) setInDoubt(true);
  const open = (): void => navigation.navigate('Activity', { id });

  if (activity === undefined) return <Line row={row} />;
  if (activity && isInDoubt) {
    return (
      <Line row={row}>
        <Doubts {...activity} />
      </Line>
    );
  }
  if (row.match === 'deleted' && !activity) {
    const button = (
      <Button
        kind="secondary"
        small
        label={t('Restore')}
        aria-label={t('Restore {{title}}', { title: row.title })}
        busy={restore.busy}
        onPress={() => restore.run()}
      />
    );
    return (
      <Line row={row} reason={t('Deleted by you')} right={button}>
        <Notice tone="error" message={restore.error} />
      </Line>
    );
  }
  if (!row.match) return <Line row={row} onPress={open} />;
  const reason = {
    known: t('Already here'),
    deleted: t('Restored'),
    covered: t('Recorded twice'),
  }[row.match];
  return (
    <Line row={row} reason={reason} onPress={activity ? open : undefined} />
  );
}

export function ReportRow({ row }: { row: ImportRow }): ReactElement {
  const { activityId: id } = row;
  return id ? <StoredLine row={row} id={id} /> : <Line row={row} />;
}
