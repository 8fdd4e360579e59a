import type { Enrollment } from '@eqt/core/api/quests';
import { formatProgress } from '@eqt/core/quests/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '~/util/hooks/useAction';
import { useConfirm } from '~/hooks/useConfirm';
import { useUnits } from '~/util/hooks/useProfile';
import { commit } from '~/lib/data/commit';
import { abandonEnrollment } from '~/lib/data/enrollmentWrites';
import { Button } from '~/views/components/button';
import { Notice } from '~/views/components/notice';

export function Actions({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const units = useUnits();
  const abandon = useAction(() => commit(abandonEnrollment, enrollment));

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('Abandon {{title}}?', { title: enrollment.title }),
      message: t(
        'It stops at {{progress}}. Your activities stay. To count from another day instead, change its dates.',
        { progress: formatProgress(enrollment, units) },
      ),
      confirm: t('Abandon'),
    });
    if (sure) await abandon.run();
  }

  if (enrollment.state !== 'active') {
    return (
      <Button
        kind="secondary"
        icon="repeat"
        label={
          enrollment.state === 'completed'
            ? t('Do it again')
            : t('Try it again')
        }
        onPress={() =>
          navigation.navigate('Join', { questId: enrollment.questId })
        }
      />
    );
  }
  return (
    <>
      <Notice tone="error" message={abandon.error} />
      <Button
        kind="danger"
        label={t('Abandon quest')}
        busy={abandon.busy}
        onPress={ask}
      />
    </>
  );
}
