import { type Outcome } from '@eqt/core/api/imports';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '~/lib/api/client';
import { pagedQuery } from '~/lib/query/paged';
import { Button } from '~/views/components/button';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { ReportRow } from './reportRow';

const useRows = pagedQuery(
  async (after: number | null, importId: string, outcome: Outcome) => {
    const { rows, next } = await api('getImportRows', {
      id: importId,
      outcome,
      after: after ?? 0,
    });
    return { items: rows, next };
  },
);

interface Props {
  importId: string;
  outcome: Outcome;
  /** Changes when the import adds rows. */
  version: number;
}

export function ReportRows({
  importId,
  outcome,
  version,
}: Props): ReactElement {
  const { t } = useTranslation();
  const list = useRows(importId, outcome);
  const { more, reload } = list;
  const firstVersion = useRef(version);
  useEffect(() => {
    if (version !== firstVersion.current) reload();
  }, [version, reload]);

  return (
    <Loaded from={list}>
      {rows => (
        <>
          {rows.map(row => (
            <ReportRow key={row.position} row={row} />
          ))}
          <Notice tone="error" message={more?.error} />
          {more && (
            <Button
              kind="link"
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
