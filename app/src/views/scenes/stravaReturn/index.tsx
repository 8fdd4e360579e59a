import { dismissAuthSession } from 'expo-web-browser';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import type { SceneProps } from '~/lib/routes/params';
import { finishConnecting } from '~/lib/strava/connect';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { Skeleton } from '~/views/components/skeleton';

/** Opens when Strava's answer comes as a link: on Android, from Strava's own app, or after a restart. */
export function StravaReturnScene({
  navigation,
  route,
}: SceneProps<'StravaReturn'>): ReactElement {
  const { t } = useTranslation();
  const { run, error } = useAction(async () => {
    await finishConnecting(route.params ?? {});
    if (navigation.isFocused()) navigation.popTo('Import');
  });
  const finish = useEffectEvent(run);
  useEffect(() => void finish(), [route.params]);
  useEffect(() => {
    // When Strava's own app answers, iOS leaves the consent sheet open.
    if (Platform.OS === 'ios') dismissAuthSession();
  }, []);

  return (
    <Screen>
      {!error && <Skeleton />}
      <Notice
        tone="error"
        message={error}
        action={{
          label: t('Back to Import'),
          onPress: () => navigation.popTo('Import'),
        }}
      />
    </Screen>
  );
}
