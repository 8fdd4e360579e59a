import { importRowsSchema, type Outcome } from '@eqt/core/api/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoading } from '~/hooks/useLoading';
import { request } from '~/lib/api/client';
import { Button } from '~/views/components/button';
import { Loaded } from '~/views/components/loaded';
import { ReportRow } from './reportRow';

interface Props {
  importId: string;
  outcome: Outcome;
  /** Changes when the import adds rows. */
  version: number;
  after?: number;
}

/** One page of rows, which ends in the next page once that is asked for. */
export function ReportRows(props: Props): ReactElement {
  const { importId, outcome, version, after = 0 } = props;
  const { t } = useTranslation();
  const [more, setMore] = useState(false);
  const path = `/imports/${importId}/rows`;
  const page = useLoading(
    [path, outcome, after].join(),
    () =>
      request(
        { method: 'GET', path, query: { outcome, after: String(after) } },
        importRowsSchema,
      ),
    version,
  );
  return (
    <Loaded from={page}>
      {({ rows, next }) => (
        <>
          {rows.map(row => (
            <ReportRow key={row.position} row={row} />
          ))}
          {next !== null &&
            (more ? (
              <ReportRows {...props} after={next} />
            ) : (
              <Button
                kind="link"
                label={t('Show more')}
                onPress={() => setMore(true)}
              />
            ))}
        </>
      )}
    </Loaded>
  );
}
