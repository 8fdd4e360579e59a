import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function BadgeScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
