import type { ProfileFields } from '@eqt/core/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/hooks/useAction';
import { commit } from '~/lib/data/commit';
import { changeProfile } from '~/lib/data/profileWrites';
import { requestLocationAccess } from '~/lib/location/permissions';
import { askLabel, mayDeclineFirst } from '~/lib/location/prompt';
import { store } from '~/store';
import { profileChanged } from '~/store/session';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/emptyState';
import { Notice } from '~/views/components/notice';
import { AppText } from '~/views/components/text';

export function LocationStep({
  fields,
}: {
  fields: ProfileFields;
}): ReactElement {
  const { t } = useTranslation();
  const finish = useAction(async () =>
    store.dispatch(profileChanged(await commit(changeProfile, fields))),
  );
  // Apart from `finish`, so that "Not now" still works while the system's question is open.
  // Record explains whatever is missing, so a request that fails blocks nothing.
  const allow = useAction(async () => {
    await requestLocationAccess().catch(() => {});
    await finish.run();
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
        <Notice tone="error" message={finish.error} />
        <Button
          label={askLabel()}
          busy={allow.busy}
          onPress={() => allow.run()}
        />
        {mayDeclineFirst() && (
          <Button
            kind="link"
            label={t('Not now')}
            onPress={() => finish.run()}
          />
        )}
      </EmptyState>
    </Card>
  );
}
