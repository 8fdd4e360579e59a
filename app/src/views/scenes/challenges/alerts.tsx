import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/util/hooks/useProfile';
import { commit } from '~/lib/data/commit';
import { gateway } from '~/lib/notifications/gateway';
import { setPref, usePrefs } from '~/lib/notifications/prefs';
import { query } from '~/lib/query';
import { Card } from '~/views/components/card';
import { ExactAlarmRow } from '~/views/components/exactAlarmRow';
import { ToggleRow } from '~/views/components/list/toggleRow';
import { Notice } from '~/views/components/notice';

const usePermission = query(() => gateway.permission());

/** The offer of window alerts, which are on unless the athlete has turned them off. `apply` is for Start. */
export function useAlertOffer(): {
  card: ReactElement;
  apply(): Promise<void>;
} {
  const { t } = useTranslation();
  const chosenBefore = !!useProfile().editedAt?.windows;
  const stored = usePrefs().data?.windows ?? false;
  const refused = usePermission().data === 'refused';
  const [chosen, choose] = useState<boolean>();
  const on = chosen ?? (stored || !chosenBefore);

  return {
    card: refused ? (
      <Notice
        tone="warning"
        message={t(
          'Notifications are blocked for this app, so set an alarm of your own.',
        )}
      />
    ) : (
      <Card flush>
        <ToggleRow
          title={t('Wake me for each window')}
          subtitle={t('An alert as it opens, and before you would miss it')}
          value={on}
          onChange={choose}
        />
        {on && <ExactAlarmRow />}
      </Card>
    ),
    async apply() {
      if (refused) return;
      const allowed = on && (await gateway.register()) !== null;
      if (allowed !== stored) await commit(setPref, 'windows', allowed);
    },
  };
}
