import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function ExpeditionBuilderScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
