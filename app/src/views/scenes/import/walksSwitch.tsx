import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/views/components/card';
import { ToggleRow } from '~/views/components/list/toggleRow';
import { Notice } from '~/views/components/notice';
import type { Walks } from './useWalks';

export function WalksSwitch({
  counted,
  setCounted,
  error,
}: Walks): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card flush>
        <ToggleRow
          title={t('Count walks and hikes as runs')}
          subtitle={t('For all imports, earlier ones too')}
          value={counted ?? false}
          disabled={counted === undefined}
          onChange={setCounted}
        />
      </Card>
      <Notice tone="error" message={error} />
    </>
  );
}
