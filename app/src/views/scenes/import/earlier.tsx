import type { Import } from '@eqt/core/api/imports';
import { formatNumber } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoment } from '~/util/dates';
import { ListRow } from '~/views/components/list/row';
import { isFruitless, useHeadline } from './status';

export function EarlierImport({
  report,
  onPress,
}: {
  report: Import;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const state = useHeadline(report);
  return (
    <ListRow
      icon={
        report.kind === 'file' ? 'document-outline' : 'cloud-download-outline'
      }
      title={formatMoment(report.createdAt)}
      subtitle={
        isFruitless(report)
          ? state
          : t('{{state}} · {{number}} imported', {
              state,
              number: formatNumber(report.imported),
            })
      }
      onPress={onPress}
    />
  );
}
