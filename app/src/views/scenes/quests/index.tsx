import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '~/lib/routes/params';
import { useListedEnrollments } from '~/lib/quests/listed';
import { SPACE } from '~/util/theme';
import { Choices } from '~/views/components/chip/choices';
import { Loaded } from '~/views/components/loaded';
import { Screen } from '~/views/components/screen';
import { Catalogue } from './catalogue';
import { Expeditions, MyQuests } from './joined';

const SEGMENTS = {
  catalogue: Catalogue,
  mine: MyQuests,
  expeditions: Expeditions,
};

export function QuestsScene({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Quests'>): ReactElement {
  const { t } = useTranslation();
  const enrollments = useListedEnrollments();
  const segment = route.params?.segment ?? 'catalogue';
  const Segment = SEGMENTS[segment] ?? Catalogue;
  return (
    <Screen fixed>
      <View style={styles.segments}>
        <Choices
          segmented
          label={t('Show')}
          value={segment}
          onSelect={chosen => navigation.setParams({ segment: chosen })}
          options={[
            { value: 'catalogue', label: t('Catalogue') },
            { value: 'mine', label: t('My Quests') },
            { value: 'expeditions', label: t('Expeditions') },
          ]}
        />
      </View>
      <Loaded from={enrollments}>
        {data => <Segment enrollments={data} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.xs,
  },
});
