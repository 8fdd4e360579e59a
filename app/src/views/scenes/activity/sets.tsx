import type { StrengthSet } from '@eqt/core/api/activities';
import { exerciseName } from '@eqt/core/strength/exercises';
import { formatLoad } from '@eqt/core/strength/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { Card } from '~/views/components/card';
import { ListRow } from '~/views/components/list/row';
import { NumberCircle } from '~/views/components/stat/numberCircle';
import { AppText } from '~/views/components/text';

export function Sets({ sets }: { sets: StrengthSet[] }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <Card flush title={t('Sets')}>
      {sets.map(({ exercise, reps, loadKg, loadUnit }, index) => (
        <ListRow
          key={index}
          left={<NumberCircle value={index + 1} />}
          title={exerciseName(exercise)}
          right={
            <AppText color="accent" bold>
              {loadKg > 0
                ? `${reps} × ${formatLoad(loadKg, units, loadUnit)}`
                : t('{{count}} reps', {
                    count: reps,
                    defaultValue_one: '{{count}} rep',
                  })}
            </AppText>
          }
        />
      ))}
    </Card>
  );
}
