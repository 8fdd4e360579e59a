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
  includeWalks: boolean;
  onStarted: (importId: string) => void;
}

export function FileSection({ includeWalks, onStarted }: Props): ReactElement {
  const { t } = useTranslation();
  const { choose, sending, error } = useFileUpload(includeWalks, onStarted);
  const steps = [
    t('On strava.com, open Settings, then My Account.'),
    t('Under "Download your account", request your archive.'),
    t('Save the zip that Strava mails you, and choose it here.'),
  ];
  return (
    <Card title={t('Import a Strava archive or a file')}>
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
          "Or choose a watch's FIT, GPX or TCX file. Nothing counts twice, and the upload is deleted once it has been read.",
        )}
      </AppText>
      <Notice tone="error" message={error} />
      {sending ? (
        <UploadProgress {...sending} />
      ) : (
        <Button
          kind="secondary"
          icon="document-attach-outline"
          label={t('Choose a file')}
          onPress={() => choose()}
        />
      )}
    </Card>
  );
}
