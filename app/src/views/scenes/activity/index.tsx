import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function ActivityScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
