import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStravaLink } from '~/lib/strava/useStravaLink';
import { Card } from '~/views/components/card';
import { StravaConnect } from '~/views/components/stravaConnect';

/** Draws nothing unless reconnecting would help. */
export function StravaNotice(): ReactElement | null {
  const { t } = useTranslation();
  const reconnect = useStravaLink()?.reconnect;
  if (!reconnect) return null;
  return (
    <Card title={t('Strava needs you')}>
      <StravaConnect reconnect={reconnect} />
    </Card>
  );
}
