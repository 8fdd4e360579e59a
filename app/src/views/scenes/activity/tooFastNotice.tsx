import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '~/util/dates';
import { Notice } from '~/views/components/notice';

export function TooFastNotice({
  id,
  from,
}: {
  id: string;
  from: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      title={t('Did you get into a vehicle?')}
      message={t(
        'From {{time}} the pace is beyond an athlete. Cut that stretch, or change the sport.',
        { time: formatClock(from) },
      )}
      action={{
        label: t('See the cut'),
        onPress: () => navigation.navigate('Cut', { id, tooFast: true }),
      }}
    />
  );
}
