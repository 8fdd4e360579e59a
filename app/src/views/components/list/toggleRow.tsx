import type { ReactElement } from 'react';
import { ListRow } from './row';
import { SwitchFace } from './switchFace';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes a large target. */
export function ToggleRow({
  title,
  value,
  onChange,
  ...rest
}: Props): ReactElement {
  return (
    <ListRow
      title={title}
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={<SwitchFace on={value} />}
      {...rest}
    />
  );
}
