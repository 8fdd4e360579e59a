import type { ImportRow } from '@eqt/core/api/imports';
import { formatDistance } from '@eqt/core/units/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { useUnits } from '~/hooks/useProfile';
import { usePairs } from '~/lib/activities/pairs';
import { api } from '~/lib/api/client';
import { syncNow } from '~/lib/sync/scheduler';
import { formatDay } from '~/util/dates';
import { Button } from '~/views/components/button';
import { TwinPair } from '~/views/components/duplicateTwins/pair';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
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
  const { title, startedAt, distanceM } = row;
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
      {!!reason && <AppText variant="small">{reason}</AppText>}
      {children}
    </ListRow>
  );
}

/** Shows the activity as it now stands on this phone, since the athlete can act on it from here. */
function DuplicateLine({
  row,
  id,
  open,
}: {
  row: ImportRow;
  id: string;
  open: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { data: pairs } = usePairs(id);
  const restore = useAction(async () => {
    await api('restoreActivity', { id });
    await syncNow();
  });

  if (pairs === undefined) return <Line row={row} />;
  const pair = pairs?.find(
    ({ duplicate, twin }) =>
      duplicate.id === id || row.match === 'covered' || twin.choice,
  );
  if (pair) {
    return (
      <Line row={row}>
        <TwinPair {...pair} />
      </Line>
    );
  }
  if (row.match === 'deleted' && !pairs) {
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
  const reason = {
    known: t('Already imported'),
    deleted: t('Restored'),
    covered: t('Overlapped another activity'),
  }[row.match ?? 'known'];
  return <Line row={row} reason={reason} onPress={pairs ? open : undefined} />;
}

export function ReportRow({ row }: { row: ImportRow }): ReactElement {
  const navigation = useNavigation();
  const { activityId: id } = row;
  if (!id) return <Line row={row} />;
  const open = (): void => navigation.navigate('Activity', { id });
  return row.match ? (
    <DuplicateLine row={row} id={id} open={open} />
  ) : (
    <Line row={row} onPress={open} />
  );
}
