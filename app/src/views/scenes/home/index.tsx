import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function HomeScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
