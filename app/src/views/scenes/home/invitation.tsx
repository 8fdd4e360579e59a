import { searchCatalogue } from '@eqt/core/catalogue/search';
import { trailOf } from '@eqt/core/trail/trail';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '~/util/hooks/useProfile';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Panorama } from '~/views/components/courseProfile/panorama';
import { Column } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

/** Stands where the lead quest will, with the picture of the catalogue's first. */
export function QuestInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quest = searchCatalogue('', useProfile().sports)[0]!;
  return (
    <Card flush>
      <Panorama questId={quest.id} trail={trailOf(quest)} height={84}>
        <Column padded>
          <AppText variant="large" color="onFill">
            {t('Cover a famous ultra, one training session at a time.')}
          </AppText>
        </Column>
      </Panorama>
      <Column padded>
        <Button
          kind="secondary"
          label={t('Pick a quest')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Quests',
              params: { segment: 'catalogue' },
            })
          }
        />
      </Column>
    </Card>
  );
}
