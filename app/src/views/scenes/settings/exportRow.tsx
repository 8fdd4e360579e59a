import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '~/hooks/useConfirm';
import { useProfile } from '~/util/hooks/useProfile';
import { exportAccount } from '~/lib/export';
import { Button } from '~/views/components/button';
import { Column } from '~/views/components/layout';
import { ProgressBar } from '~/views/components/progressBar';
import { ActionRow } from './actionRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { id } = useProfile();
  const [percent, setPercent] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function share(): Promise<void> {
    running.current = new AbortController();
    setPercent(0);
    await exportAccount(id, {
      signal: running.current.signal,
      onProgress: done => setPercent(Math.floor(100 * done)),
      acceptGap: (message, count) =>
        confirm({
          title: t('This export may be incomplete'),
          message,
          confirm: t('Export the {{count}} activities here', {
            count,
            defaultValue_one: 'Export the {{count}} activity here',
          }),
          destructive: false,
        }),
    }).finally(() => setPercent(null));
  }

  return (
    <>
      <ActionRow
        icon="download-outline"
        title={t('Export my data')}
        subtitle={
          percent === null
            ? t(
                'One zip: everything as JSON, and a GPX for each recording made here',
              )
            : t('Packing… {{percent}}%', { percent })
        }
        work={share}
      />
      {percent !== null && (
        <Column padded gap="s">
          <ProgressBar label={t('Export')} share={percent / 100} />
          <Button
            small
            kind="secondary"
            label={t('Cancel export')}
            onPress={() => running.current?.abort()}
          />
        </Column>
      )}
    </>
  );
}
