import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { trailOf } from '@eqt/core/trail/trail';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '~/views/components/card';
import { Panorama } from '~/views/components/courseProfile/panorama';
import { Icon, type IconName } from '~/views/components/icon';
import { Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

interface Props {
  /** The title of the catalogue's quest that lends its picture. */
  like: string;
  icon: IconName;
  title: string;
  text: string;
  onPress: () => void;
  /** In place of the chevron. */
  children?: ReactNode;
}

export function KindCard({
  like,
  icon,
  title,
  text,
  onPress,
  children,
}: Props): ReactElement {
  const quest = catalogueQuests.find(each => each.title === like)!;
  return (
    <Card flush onPress={onPress}>
      <Panorama questId={quest.id} trail={trailOf(quest)} height={72}>
        <Inline padded>
          <Icon name={icon} color="onFill" />
          <AppText variant="large" color="onFill">
            {title}
          </AppText>
        </Inline>
      </Panorama>
      <Inline padded>
        <AppText variant="small" grow>
          {text}
        </AppText>
        {children || <Icon name="chevron-forward" size={18} color="muted" />}
      </Inline>
    </Card>
  );
}
