import type { Activity } from '@eqt/core/api/activities';
import { titleOf } from '@eqt/core/duplicates/borrow';
import { formatDistance } from '@eqt/core/units/format';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '~/util/hooks/useAction';
import { unguarded } from '~/hooks/useLeaveGuard';
import { useMenu } from '~/hooks/useMenu';
import { useUnits } from '~/util/hooks/useProfile';
import { duplicatesOf } from '~/lib/data/activities';
import { deleteActivity } from '~/lib/data/activityWrites';
import { commit, readOnce } from '~/lib/data/commit';

/** Asks, naming any duplicates that would go too, then deletes and leaves the screen. */
export function useDelete(activity: Activity): Action<[]> {
  const { id } = activity;
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useNavigation();
  const ask = useMenu();

  return useAction(async () => {
    const duplicates = await readOnce(duplicatesOf, id);
    const count = duplicates.length;
    const answer = await ask<{ keep?: string }>({
      title: t('Delete “{{title}}”?', { title: titleOf(activity) }),
      message: count
        ? t(
            'It has {{count}} duplicates. They go too, unless you keep one to count in its place.',
            {
              count,
              defaultValue_one:
                'It has a duplicate. That goes too, unless you keep it to count in its place.',
            },
          )
        : t('Active quests lose what it added. Badges stay.'),
      options: [
        {
          value: {},
          label: count ? t('Delete all') : t('Delete'),
          destructive: true,
        },
        ...duplicates.map(duplicate => ({
          value: { keep: duplicate.id },
          label: t('Delete, and keep “{{title}}” ({{distance}})', {
            title: duplicate.title,
            distance: formatDistance(duplicate.distanceM, units),
          }),
        })),
      ],
    });
    if (!answer) return;
    await commit(deleteActivity, id, answer.keep);
    navigation.dispatch(unguarded(CommonActions.goBack()));
  });
}
