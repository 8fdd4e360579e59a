import { formatAmount } from '@eqt/core/quests/format';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { useEnrollments } from '~/hooks/useRows';
import { formatDay } from '~/util/dates';
import { daysTakenText } from '~/util/questWords';
import { SPORT_ICONS } from '~/util/sports';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { AppText } from '~/views/components/text';

export function FinishedRecord(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { data: enrollments = [] } = useEnrollments();
  const finished = enrollments
    .flatMap(({ completedAt, ...rest }) =>
      completedAt ? [{ ...rest, completedAt }] : [],
    )
    .sort((a, b) => Date.parse(b.completedAt) - Date.parse(a.completedAt));
  if (finished.length === 0) return null;
  return (
    <Card flush title={t('Finished quests')}>
      {finished.map(
        ({ id, title, sport, kind, target, startedAt, completedAt }) => (
          <ListRow
            key={id}
            icon={SPORT_ICONS[sport]}
            title={title}
            subtitle={`${formatDay(completedAt)} · ${daysTakenText(startedAt, completedAt)}`}
            right={
              <AppText color="accent" bold>
                {formatAmount(kind, target, units)}
              </AppText>
            }
            onPress={() => navigation.navigate('Quest', { enrollmentId: id })}
          />
        ),
      )}
    </Card>
  );
}
