import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useActivity } from '~/hooks/useRows';
import { commit } from '~/lib/data/commit';
import { discardParked } from '~/lib/data/perform';
import { retryParked, type ParkedWrite } from '~/lib/data/writes';
import { editRouteOf } from '~/lib/routes/editRoute';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';

export function ParkedCard({ write }: { write: ParkedWrite }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { data: activity } = useActivity(write.subject);
  const retry = useAction(() => commit(retryParked, write.subject));
  const discard = useAction(async () => {
    const sure = await confirm({
      title: t('Discard this change?'),
      message: t(
        "The phone goes back to what the server has. If the server never had it, it's gone.",
      ),
      confirm: t('Discard the change'),
    });
    if (sure) await commit(discardParked, write.subject);
  });

  return (
    <Card title={write.label}>
      <Notice
        tone="error"
        title={t('The server refused it')}
        message={write.refusal}
      />
      <Notice tone="error" message={retry.error ?? discard.error} />
      {activity && !activity.origin && (
        <Button
          label={t('Correct it')}
          onPress={() => navigation.navigate(...editRouteOf(activity))}
        />
      )}
      <Inline>
        <Button
          grow
          kind="secondary"
          label={t('Try again')}
          onPress={() => retry.run()}
        />
        <Button
          grow
          kind="danger"
          label={t('Discard')}
          onPress={() => discard.run()}
        />
      </Inline>
    </Card>
  );
}
