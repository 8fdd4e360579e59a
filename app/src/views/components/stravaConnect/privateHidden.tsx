import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { connectStrava } from '~/lib/strava/connect';
import { Notice } from '~/views/components/notice';

/** Says what a working link can't see, for an athlete who unticked private activities at Strava. */
export function PrivateHidden(): ReactElement {
  const { t } = useTranslation();
  const { run, error } = useAction(connectStrava);
  return (
    <>
      <Notice
        tone="warning"
        title={t('Private activities are left out')}
        message={t(
          'Strava is hiding what you set to "Only You", so it won’t arrive or count. To include it, tick "View data about your private activities" at Strava, then import again.',
        )}
        action={{ label: t('Change this at Strava'), onPress: () => run() }}
      />
      <Notice tone="error" message={error} />
    </>
  );
}
