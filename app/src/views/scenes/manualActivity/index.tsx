import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function ManualActivityScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
