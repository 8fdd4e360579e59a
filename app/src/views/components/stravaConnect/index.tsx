import type { ReconnectReason } from '@eqt/core/api/strava';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useFeatures } from '~/hooks/useFeatures';
import { connectStrava } from '~/lib/strava/connect';
import { Button } from '~/views/components/button';
import { Column } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { AppText } from '~/views/components/text';

/** The way to a working link: says why one is needed, and opens Strava. */
export function StravaConnect({
  reconnect,
}: {
  reconnect?: ReconnectReason | null;
}): ReactElement {
  const { t } = useTranslation();
  const features = useFeatures();
  const { run, busy, error } = useAction(connectStrava);
  if (features && !features.strava) {
    return (
      <AppText variant="small" color="muted">
        {t(
          "This server has no Strava keys, so it can't connect to Strava. You can still import your Strava archive or a watch's files.",
        )}
      </AppText>
    );
  }
  const why = {
    first: t(
      'Bring in your runs and rides. An outing that you also recorded here counts once.',
    ),
    revoked: t(
      'Strava no longer lets this app in, so new activities are not arriving. What you imported is safe.',
    ),
    scope: t(
      'Strava is not sharing your activities. Reconnect, and leave "View data about your activities" ticked.',
    ),
  };
  return (
    <Column>
      <AppText variant="small">{why[reconnect ?? 'first']}</AppText>
      <Notice tone="error" message={error} />
      <Button
        icon="link"
        label={reconnect ? t('Reconnect Strava') : t('Connect with Strava')}
        busy={busy}
        onPress={() => run()}
      />
    </Column>
  );
}
