import type { ChallengeTemplate } from '@eqt/core/api/challenges';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { ruleOf } from '~/lib/challenges/wording';
import type { SceneProps } from '~/lib/routes/params';
import { Card } from '~/views/components/card';
import { ChallengeBar } from '~/views/components/challengeBar';
import { ChallengeRecord } from '~/views/components/challengeRecord';
import { ListRow } from '~/views/components/list/row';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';
import { Confirmation } from './confirmation';

export function ChallengesScene({
  navigation,
}: SceneProps<'Challenges'>): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [chosen, setChosen] = useState<ChallengeTemplate>();

  if (chosen) {
    return (
      <Confirmation
        template={chosen}
        onClose={() => setChosen(undefined)}
        onStarted={id => navigation.replace('LiveChallenge', { id })}
      />
    );
  }
  return (
    <Screen refreshable header={<ChallengeBar />}>
      <AppText color="muted">
        {t(
          'The clock never stops. Do the work inside every window: miss one, and the attempt is over.',
        )}
      </AppText>
      <Card flush>
        {challengeTemplates.map(template => (
          <ListRow
            key={template.id}
            icon={template.requireLoop ? 'repeat' : 'run'}
            title={template.title}
            subtitle={ruleOf(template, units)}
            onPress={() => setChosen(template)}
          />
        ))}
      </Card>
      <ChallengeRecord />
    </Screen>
  );
}
