import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function QuestsScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
