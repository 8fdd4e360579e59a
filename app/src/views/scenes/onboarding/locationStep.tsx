import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { requestLocationAccess } from '~/lib/location/permissions';
import { askLabel, mayDeclineFirst } from '~/lib/location/prompt';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/emptyState';
import { AppText } from '~/views/components/text';

export function LocationStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  // Record explains whatever is missing, so a request that fails blocks nothing.
  const allow = useAction(async () => {
    await requestLocationAccess().catch(() => {});
    onDone();
  });

  return (
    <Card flush>
      <EmptyState
        icon="navigate-circle-outline"
        title={t('Record with the phone in your pocket')}
        message={t(
          'The app needs precise, always-on location to keep recording while the phone is locked. Choose "Always" or "Allow all the time", and leave "Precise" on.',
        )}
      >
        <AppText variant="small" color="muted" center>
          {t(
            'Location is used only while you record. Friends never see your routes.',
          )}
        </AppText>
        <Button
          label={askLabel()}
          busy={allow.busy}
          onPress={() => allow.run()}
        />
        {mayDeclineFirst() && (
          <Button kind="link" label={t('Not now')} onPress={onDone} />
        )}
      </EmptyState>
    </Card>
  );
}
