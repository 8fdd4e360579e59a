import { distanceSportSchema } from '@eqt/core/api/common';
import type { ExpeditionInput, Waypoint } from '@eqt/core/api/expeditions';
import { routeLengthM } from '@eqt/core/geo/route';
import { formatDistance } from '@eqt/core/units/format';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Action } from '~/util/hooks/useAction';
import { useUnits } from '~/util/hooks/useProfile';
import { sportChoices } from '~/util/sports';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Choices } from '~/views/components/chip/choices';
import { FormField } from '~/views/components/field/formField';
import { Inline } from '~/views/components/layout';
import { RouteMap } from '~/views/components/map';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { StatRow } from '~/views/components/stat';
import { AppText } from '~/views/components/text';
import { markersOf } from './waypoints';

export type Details = Pick<ExpeditionInput, 'title' | 'sport'>;

interface Props {
  waypoints: Waypoint[];
  form: UseFormReturn<Details>;
  save: Action<[]>;
  onBack: () => void;
}

export function NameStep({
  waypoints,
  form: { control },
  save,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const {
    field: { value: sport, onChange: setSport },
  } = useController({ control, name: 'sport' });

  return (
    <Screen
      footer={
        <>
          <Notice tone="error" message={save.error} />
          <Inline>
            <Button kind="secondary" label={t('Edit route')} onPress={onBack} />
            <Button
              grow
              label={t('Save expedition')}
              busy={save.busy}
              onPress={() => save.run()}
            />
          </Inline>
        </>
      }
    >
      <Card>
        <FormField control={control} name="title" label={t('Name')} />
        <Choices
          segmented
          label={t('Sport')}
          options={sportChoices(distanceSportSchema.options)}
          value={sport}
          onSelect={setSport}
        />
        <StatRow
          icon="trail-sign-outline"
          label={t('Length')}
          value={formatDistance(routeLengthM(waypoints), units, 1)}
        />
        <AppText variant="small" color="muted">
          {sport === 'run'
            ? t(
                'From now on, every run moves you along this route, wherever you do it.',
              )
            : t(
                'From now on, every ride moves you along this route, wherever you do it.',
              )}
        </AppText>
      </Card>
      <Card flush>
        <RouteMap
          height={260}
          label={t('Map of your expedition')}
          lines={[{ points: waypoints }]}
          markers={markersOf(waypoints)}
        />
      </Card>
    </Screen>
  );
}
