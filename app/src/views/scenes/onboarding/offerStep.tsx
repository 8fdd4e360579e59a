import type { ProfileFields } from '@eqt/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useFeatures } from '~/hooks/useFeatures';
import { commit } from '~/lib/data/commit';
import { changeProfile } from '~/lib/data/profileWrites';
import { navigationRef } from '~/lib/routes/ref';
import { store } from '~/store';
import { profileChanged } from '~/store/session';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/emptyState';
import { Notice } from '~/views/components/notice';

/** The app's screens exist only once onboarding has given way to them. */
function afterOnboarding(open: () => void): void {
  const stop = navigationRef.addListener('state', () => {
    if (!navigationRef.getRootState()?.routeNames.includes('Tabs')) return;
    stop();
    open();
  });
}

export function OfferStep({ fields }: { fields: ProfileFields }): ReactElement {
  const { t } = useTranslation();
  const hasStrava = useFeatures()?.strava !== false;
  const finish = useAction(async (open?: () => void) => {
    const profile = await commit(changeProfile, fields);
    if (open) afterOnboarding(open);
    store.dispatch(profileChanged(profile));
  });

  return (
    <Card flush>
      <EmptyState
        icon="trail-sign-outline"
        title={t('Where will your training take you?')}
        message={t(
          'Bring in what you have run and ridden, and see which great races it already covers. Or pick one, and start today.',
        )}
      >
        <Notice tone="error" message={finish.error} />
        <Button
          icon="cloud-download-outline"
          label={
            hasStrava ? t('Connect Strava') : t('Import an archive or files')
          }
          onPress={() => finish.run(() => navigationRef.navigate('Import'))}
        />
        <Button
          kind="secondary"
          icon="flag-outline"
          label={t('Pick a quest')}
          onPress={() =>
            finish.run(() =>
              navigationRef.navigate('Tabs', {
                screen: 'Quests',
                params: { segment: 'catalogue' },
              }),
            )
          }
        />
        <Button kind="link" label={t('Skip')} onPress={() => finish.run()} />
      </EmptyState>
    </Card>
  );
}
