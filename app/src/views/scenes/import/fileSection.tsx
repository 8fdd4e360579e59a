import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { AppText } from '~/views/components/text';
import { UploadProgress } from './uploadProgress';
import { useFileUpload } from './useFileUpload';

interface Props {
  onStarted: (importId: string) => void;
}

export function FileSection({ onStarted }: Props): ReactElement {
  const { t } = useTranslation();
  const { choose, sending, error } = useFileUpload(onStarted);
  const steps = [
    t('On strava.com, open Settings, then My Account.'),
    t('Under "Download your account", request your archive.'),
    t('Save the zip that Strava mails you, and choose it here.'),
  ];
  return (
    <Card title={t('Import a Strava archive or files')}>
      {steps.map((step, index) => (
        <Inline key={step} gap="m">
          <NumberCircle value={index + 1} />
          <AppText variant="small" grow>
            {step}
          </AppText>
        </Inline>
      ))}
      <AppText variant="small" color="muted">
        {t(
          'Or choose FIT, GPX or TCX files, a zip of them, or an export from this app. Nothing counts twice, and uploads are deleted once they have been read.',
        )}
      </AppText>
      <Notice tone="error" message={error} />
      {sending ? (
        <UploadProgress {...sending} />
      ) : (
        <Button
          kind="secondary"
          icon="document-attach-outline"
          label={t('Choose files')}
          onPress={() => choose()}
        />
      )}
    </Card>
  );
}
