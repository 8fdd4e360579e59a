import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function ImportScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
