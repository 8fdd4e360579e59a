import type { Quest } from '@eqt/core/api/quests';
import { trailOf } from '@eqt/core/trail/trail';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { designOf } from '~/views/components/badgeArt/design';
import { Medal } from '~/views/components/badgeArt/medal';
import { Panorama } from '~/views/components/courseProfile/panorama';
import { Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

/** The goal and its medal, as they will look. */
export function GoalPicture({ quest }: { quest: Quest }): ReactElement {
  const { id, title } = quest;
  const trail = trailOf(quest);
  const badge = { sourceType: 'quest', designId: id, title } as const;
  return (
    <Panorama
      questId={id}
      trail={trail}
      detailed
      height={trail?.relief ? 150 : 48}
    >
      <Inline gap="m" align="flex-start" padded style={{ paddingBottom: 0 }}>
        <AppText variant="large" color="onFill" grow>
          {title}
        </AppText>
        <View aria-hidden>
          <Medal design={designOf(badge, quest, useUnits())} size={76} />
        </View>
      </Inline>
    </Panorama>
  );
}
