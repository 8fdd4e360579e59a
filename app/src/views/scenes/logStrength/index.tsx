import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function LogStrengthScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
