import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../icon';
import { Column } from '../layout';
import { AppText } from '../text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <Column padded>
      <Column gap="s" align="center">
        <Icon name={icon} size={48} />
        <AppText variant="heading" center>
          {title}
        </AppText>
        <AppText color="muted" center>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}
