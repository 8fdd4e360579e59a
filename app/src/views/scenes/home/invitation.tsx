import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestArt } from '~/views/components/badgeArt';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

const SHOWCASE = catalogueQuests.filter(({ title }) =>
  [
    'Western States 100',
    'Ultra-Trail du Mont-Blanc',
    'Ötztaler Radmarathon',
  ].includes(title),
);

export function QuestInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Inline justify="center">
        {SHOWCASE.map(({ id, title }) => (
          <QuestArt key={id} id={id} title={title} size={80} />
        ))}
      </Inline>
      <AppText color="muted" center>
        {t('Cover a famous ultra, one training session at a time.')}
      </AppText>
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
    </Card>
  );
}
