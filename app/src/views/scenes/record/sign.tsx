import type { ReactElement } from 'react';
import type { ColorName } from '~/util/theme';
import { Icon, type IconName } from '~/views/components/icon';
import { Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

interface Props {
  icon: IconName;
  color: ColorName;
  label: string;
  /** May change every second, so it is not announced. */
  detail?: string;
}

export function Sign({ icon, color, label, detail }: Props): ReactElement {
  return (
    <Inline justify="center">
      <Icon name={icon} size={20} color={color} />
      <AppText variant="large" color={color} role="status" aria-live="polite">
        {label}
      </AppText>
      {!!detail && <AppText color="muted">{detail}</AppText>}
    </Inline>
  );
}
