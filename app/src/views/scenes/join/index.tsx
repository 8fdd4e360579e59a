import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function JoinScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
