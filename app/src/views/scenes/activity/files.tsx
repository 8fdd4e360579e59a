import type { Activity } from '@eqt/core/api/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useProfile } from '~/util/hooks/useProfile';
import { shareGpx, shareRecordingLog } from '~/lib/export/activityFiles';
import { localQuery } from '~/lib/query';
import { hasLog } from '~/lib/recorder/log';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';

const useHasLog = localQuery([], hasLog);

interface Props {
  activity: Activity;
  /** This phone recorded it. */
  hasPoints: boolean;
}

export function Files({ activity, hasPoints }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useProfile();
  const logged = useHasLog(activity.id).data;
  const gpx = useAction(() => shareGpx(id, activity));
  const log = useAction(() => shareRecordingLog(id, activity));
  if (!activity.polyline && !logged) return null;

  return (
    <>
      <Card flush>
        {!!activity.polyline && (
          <ListRow
            icon="download-outline"
            title={t('Export as GPX')}
            subtitle={
              hasPoints
                ? t('Every point, with its time and height')
                : t('The route alone, with no times')
            }
            disabled={gpx.busy}
            onPress={() => gpx.run()}
          />
        )}
        {logged && (
          <ListRow
            icon="document-text-outline"
            title={t('Share recording log')}
            subtitle={t('For reporting a fault. It holds no positions')}
            disabled={log.busy}
            onPress={() => log.run()}
          />
        )}
      </Card>
      <Notice tone="error" message={gpx.error ?? log.error} />
    </>
  );
}
