import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function RecordScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
