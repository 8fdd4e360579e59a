import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/views/components/button';
import { Column } from '~/views/components/layout';
import { ProgressBar } from '~/views/components/progressBar';
import { AppText } from '~/views/components/text';
import type { Sending } from './useFileUpload';

const megabytes = (bytes: number): string =>
  (bytes / 1e6).toLocaleString('en', {
    maximumFractionDigits: bytes < 1e7 ? 1 : 0,
  });

export function UploadProgress({
  name,
  bytes,
  share,
  waiting,
  cancel,
}: Sending): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="s">
      <AppText bold numberOfLines={1} ellipsizeMode="middle">
        {name}
      </AppText>
      <ProgressBar label={t('Upload')} share={share} />
      <AppText variant="small" color="muted">
        {t('Uploading: {{sent}} of {{total}} MB. Keep the app open.', {
          sent: megabytes(share * bytes),
          total: megabytes(bytes),
        })}
        {waiting > 0 &&
          ` ${t('{{number}} more to send.', { number: waiting })}`}
      </AppText>
      <Button kind="secondary" label={t('Cancel upload')} onPress={cancel} />
    </Column>
  );
}
