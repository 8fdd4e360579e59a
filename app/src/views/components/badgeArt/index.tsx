import type { Quest } from '@eqt/core/api/quests';
import { findCatalogueQuest } from '@eqt/core/catalogue/quests';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { useQuest } from '~/hooks/useRows';
import { designOf, type BadgeIdentity } from './design';
import { Medal } from './medal';

type Props = BadgeIdentity & { size: number };

const Drawing = memo(function Drawing({
  quest,
  size,
  ...badge
}: Props & { quest?: Quest | null }): ReactElement {
  return <Medal design={designOf(badge, quest, useUnits())} size={size} />;
});

function ExpeditionDrawing(props: Props): ReactElement | null {
  const { data: quest } = useQuest(props.designId);
  return quest === undefined ? null : <Drawing {...props} quest={quest} />;
}

/** A badge's artwork. Screen readers skip it, so put the title beside it. */
export function BadgeArt({
  badge: { sourceType, designId, title },
  size,
}: {
  badge: BadgeIdentity;
  size: number;
}): ReactElement {
  const props = { sourceType, designId, title, size };
  const quest = findCatalogueQuest(designId);
  return (
    <View aria-hidden testID="badge-art" style={{ width: size, height: size }}>
      {quest || sourceType === 'challenge' ? (
        <Drawing {...props} quest={quest} />
      ) : (
        <ExpeditionDrawing {...props} />
      )}
    </View>
  );
}

/** The badge that a quest would earn. */
export const QuestArt = ({
  id,
  title,
  size,
}: {
  id: string;
  title: string;
  size: number;
}): ReactElement => (
  <BadgeArt badge={{ sourceType: 'quest', designId: id, title }} size={size} />
);
