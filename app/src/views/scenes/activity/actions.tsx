import type { Activity } from '@eqt/core/api/activities';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useUnits } from '~/util/hooks/useProfile';
import { outlookLines } from '~/lib/corrections/wording';
import { commit, readOnce } from '~/lib/data/commit';
import { foresee } from '~/lib/data/foresee';
import { changeSport as saveSport } from '~/lib/recorder/sport';
import { SPORT_ICONS } from '~/util/sports';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { Notice } from '~/views/components/notice';
import { EditRow } from './editRow';
import { useDelete } from './useDelete';
import { useSameOuting } from './useSameOuting';

interface Props {
  activity: Activity;
}

export function Actions({ activity }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const remove = useDelete(activity);
  const sameOuting = useSameOuting(activity);
  const other = activity.sport === 'run' ? 'ride' : 'run';
  const changeLabel =
    other === 'ride' ? t('Change to a ride') : t('Change to a run');
  const changeSport = useAction(async () => {
    const change = {
      type: 'editActivity',
      id: activity.id,
      sport: other,
    } as const;
    const outlook = await readOnce(foresee, change);
    const agreed = await confirm({
      title: other === 'ride' ? t('Was this a ride?') : t('Was this a run?'),
      message: [
        t('Its distance moves to the quests of that sport.'),
        ...outlookLines(outlook, units),
      ].join(' '),
      confirm: changeLabel,
      destructive: false,
    });
    if (agreed) await commit(saveSport, activity.id, other);
  });

  return (
    <>
      <Card flush>
        <EditRow activity={activity} />
        {activity.sport !== 'strength' && (
          <ListRow
            icon={SPORT_ICONS[other]}
            title={changeLabel}
            onPress={() => changeSport.run()}
          />
        )}
        {activity.sport !== 'strength' && !activity.duplicateOf && (
          <ListRow
            icon="copy-outline"
            title={t('Same outing as…')}
            onPress={() => sameOuting.run()}
          />
        )}
        {activity.source === 'gps' && !!activity.polyline && (
          <ListRow
            icon="cut-outline"
            title={t('Cut a stretch')}
            subtitle={t('The drive home, or a lift in the middle')}
            onPress={() => navigation.navigate('Cut', { id: activity.id })}
          />
        )}
        <ListRow
          icon="trash-outline"
          color="bad"
          title={t('Delete activity')}
          onPress={() => remove.run()}
        />
      </Card>
      <Notice
        tone="error"
        message={remove.error ?? changeSport.error ?? sameOuting.error}
      />
      <Notice tone="good" message={sameOuting.result} />
    </>
  );
}
