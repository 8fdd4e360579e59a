import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import { gateway } from '~/lib/notifications/gateway';
import { KINDS } from '~/lib/notifications/kinds';
import { usePrefs } from '~/lib/notifications/prefs';
import { updateSchedule } from '~/lib/notifications/schedule';
import { query } from '~/lib/query';
import { Card } from '~/views/components/card';
import { ExactAlarmRow } from '~/views/components/exactAlarmRow';
import { Column } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { KindToggle } from './toggle';

const usePermission = query(() => gateway.permission());

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const prefs = usePrefs();
  const permission = usePermission();
  // After one refusal Android would ask again, but the answer stands while this screen is open.
  const [declined, setDeclined] = useState(false);
  const refused =
    permission.data === 'refused' ||
    (declined && permission.data === 'unasked');
  const anyOn = KINDS.some(kind => prefs.data?.[kind]);

  async function allow(): Promise<boolean> {
    const allowed = (await gateway.register()) !== null;
    setDeclined(!allowed);
    permission.reload();
    await updateSchedule();
    return allowed;
  }
  const asking = useAction(allow);

  const hint = asking.error ? (
    <Notice tone="error" message={asking.error} />
  ) : refused && Platform.OS === 'web' ? (
    <Notice
      tone="warning"
      message={t(
        "Notifications are blocked. Allow them in your browser's settings for this site, then reload.",
      )}
    />
  ) : refused ? (
    <Notice
      tone="warning"
      message={t(
        "Notifications are blocked. Allow them for this app in your phone's settings.",
      )}
      action={{
        label: t('Open phone settings'),
        onPress: Linking.openSettings,
      }}
    />
  ) : anyOn && permission.data === 'unasked' ? (
    <Notice
      message={t('This device has not been allowed to show notifications yet.')}
      action={{ label: t('Allow notifications'), onPress: asking.run }}
    />
  ) : null;

  return (
    <Card flush title={t('Notifications')}>
      {hint && (
        <Column padded style={{ paddingTop: 0 }}>
          {hint}
        </Column>
      )}
      <Loaded from={prefs}>
        {values =>
          KINDS.map(kind => (
            <KindToggle
              key={kind}
              kind={kind}
              value={values[kind]}
              disabled={refused}
              allow={allow}
            />
          ))
        }
      </Loaded>
      {prefs.data?.windows && !refused && <ExactAlarmRow />}
    </Card>
  );
}
