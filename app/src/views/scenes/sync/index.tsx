import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { listParked } from '~/lib/data/writes';
import { localQuery } from '~/lib/query';
import { syncNow } from '~/lib/sync/scheduler';
import { useAppState } from '~/store';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Loaded } from '~/views/components/loaded';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';
import { ParkedCard } from './parkedCard';

const useParked = localQuery(['write'], listParked);

export function SyncScene(): ReactElement {
  const { t } = useTranslation();
  const trouble = useAppState(state => state.connection.trouble);
  const waiting = useAppState(
    state => state.queue.entries.filter(entry => entry.refusal === null).length,
  );
  const parked = useParked();
  const sync = useAction(syncNow);

  return (
    <Screen quiet refreshable>
      <Notice tone="warning" message={trouble?.message} />
      <Card>
        <StatRow
          icon="cloud-upload-outline"
          label={t('Changes waiting to be sent')}
          value={String(waiting)}
        />
        <AppText variant="small" color="muted">
          {t(
            'Everything is saved on this phone first, and sent by itself whenever the server can be reached.',
          )}
        </AppText>
        <Button
          label={t('Sync now')}
          busy={sync.busy}
          onPress={() => sync.run()}
        />
      </Card>
      <Loaded from={parked}>
        {writes =>
          writes.map(write => <ParkedCard key={write.subject} write={write} />)
        }
      </Loaded>
    </Screen>
  );
}
