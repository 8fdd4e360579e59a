import type { Import } from '@eqt/core/api/imports';
import { formatNumber } from '@eqt/core/units/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '~/lib/api/client';
import { skipToken } from '~/lib/query';
import { pagedQuery } from '~/lib/query/paged';
import { formatMoment } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { isFruitless, useHeadline } from './status';

const FIRST_SHOWN = 5;

const useAllImports = pagedQuery(async (before: number | null) => {
  const page = await api('getImports', { before: before ?? undefined });
  return { items: page.imports, next: page.next };
});

function EarlierImport({
  report,
  onPress,
}: {
  report: Import;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const state = useHeadline(report);
  const outcome = isFruitless(report)
    ? state
    : t('{{state}} · {{number}} imported', {
        state,
        number: formatNumber(report.imported),
      });
  const isFile = report.kind === 'file';
  return (
    <ListRow
      icon={isFile ? 'document-outline' : 'cloud-download-outline'}
      title={isFile ? (report.name ?? t('A file')) : t('From Strava')}
      subtitle={`${formatMoment(report.createdAt)}\n${outcome}`}
      onPress={onPress}
    />
  );
}

interface Props {
  /** Kept up to date while any is under way. */
  latest: Import[];
  shownId: string | undefined;
  onChoose: (report: Import) => void;
}

export function EarlierImports({
  latest,
  shownId,
  onChoose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  const all = useAllImports(...(isUnfolded ? [] : ([skipToken] as const)));
  const older = (all.data ?? []).filter(
    report => !latest.some(({ id }) => id === report.id),
  );
  const others = [...latest, ...older].filter(({ id }) => id !== shownId);
  if (others.length === 0) return null;

  const unfold = (): void => setUnfolded(true);
  const showMore = isUnfolded
    ? all.error
      ? all.reload
      : all.more?.run
    : others.length > FIRST_SHOWN && unfold;
  return (
    <Card title={t('Other imports')} flush>
      {others.slice(0, isUnfolded ? undefined : FIRST_SHOWN).map(report => (
        <EarlierImport
          key={report.id}
          report={report}
          onPress={() => onChoose(report)}
        />
      ))}
      <Notice tone="error" message={all.error ?? all.more?.error} />
      {showMore && (
        <Button
          kind="link"
          label={t('Show older imports')}
          busy={all.more?.busy}
          onPress={() => showMore()}
        />
      )}
    </Card>
  );
}
